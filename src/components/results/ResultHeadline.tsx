import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Badge } from '../feedback/Badge';
import { ThemedText } from '../ThemedText';

function NewBestBadge({ label }: { label: string }): ReactNode {
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Badge icon={Trophy} color="achievement" label={label} />
    </Animated.View>
  );
}

interface Props {
  /** Names the main metric. */
  label: string;
  /** Replaces `label` when the run set a personal best. */
  newBestLabel?: string;
  caption: string;
  /** The main metric. */
  children: ReactNode;
}

export function ResultHeadline({ label, newBestLabel, caption, children }: Props): ReactNode {
  return (
    <View className="mt-2 items-start gap-1">
      {newBestLabel === undefined ? (
        <ThemedText variant="footnoteStrong" color="mutedForeground">
          {label}
        </ThemedText>
      ) : (
        <NewBestBadge label={newBestLabel} />
      )}
      {children}
      <ThemedText color="mutedForeground">{caption}</ThemedText>
    </View>
  );
}
