import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePersonalBest } from '../../hooks/session/bestQueries';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

interface Props {
  bestKey: string;
  label: string;
  formatTime: (durationMs: number) => string;
}

/** Shows the time to beat on a set-up screen, if there is one. */
export function PersonalBestLine({ bestKey, label, formatTime }: Props): ReactNode {
  const { data: best } = usePersonalBest(bestKey);
  if (!best) return null;
  return (
    <View accessible className="mt-4 flex-row flex-wrap items-center gap-1.5">
      <ThemedIcon icon={Trophy} color="achievement" size={16} />
      <ThemedText variant="footnote" color="mutedForeground">
        {label}
      </ThemedText>
      <ThemedText isTabular variant="footnoteStrong">
        {formatTime(best.valueMs)}
      </ThemedText>
    </View>
  );
}
