import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveTimer } from '../../../components/session/LiveTimer';
import { ThemedText } from '../../../components/ThemedText';
import { formatClock } from '../../../domain/time/formatDuration';
import type { SessionClock } from '../../../hooks/session/useSessionClock';

interface Props {
  clock: SessionClock;
  startedAtMs: number | null;
  /** `null` without a best to compare with. */
  leadMs: number | null;
}

export function FlowClock({ clock, startedAtMs, leadMs }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[84px] pt-4">
      <LiveTimer
        isPaused={clock.isPaused}
        getElapsedMs={clock.getElapsedMs}
        startAtMs={startedAtMs}
        formatTime={formatClock}
        fontSize={38}
        textAlign="center"
      />
      {leadMs !== null && (
        <ThemedText
          isTabular
          variant="footnoteStrong"
          color={leadMs >= 0 ? 'primary' : 'mutedForeground'}
          className="text-center"
        >
          {t(leadMs >= 0 ? 'flow.ahead' : 'flow.behind', {
            seconds: (Math.abs(leadMs) / 1000).toFixed(1),
          })}
        </ThemedText>
      )}
    </View>
  );
}
