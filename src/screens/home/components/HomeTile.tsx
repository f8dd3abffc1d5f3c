import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeedbackPressable } from '../../../components/controls/FeedbackPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { SHADOWS } from '../../../theme/tokens';

/** A larger scale would break words inside a third of a narrow screen. */
const MAX_TILE_FONT_SCALE = 1.3;

interface Props {
  icon: LucideIcon;
  title: string;
  caption: string;
  onPress: () => void;
}

export function HomeTile({ icon, title, caption, onPress }: Props): ReactNode {
  return (
    <FeedbackPressable
      onPress={onPress}
      className="min-h-[104px] flex-1 justify-between gap-1 rounded-panel border border-divider bg-elevated py-3 pl-3 pr-1"
      style={SHADOWS.panel}
    >
      <ThemedIcon icon={icon} />
      <View>
        <ThemedText variant="label" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {title}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="mutedForeground"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {caption}
        </ThemedText>
      </View>
    </FeedbackPressable>
  );
}
