import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Quantity } from '../../../components/metrics/Quantity';
import { CountdownRing } from '../../../components/session/CountdownRing';
import { ThemedText } from '../../../components/ThemedText';
import { getFlowTotalMs } from '../../../domain/flow/flowResult';
import { COUNTDOWN_MS, type FlowRun } from '../../../domain/flow/flowRun';
import { formatClock } from '../../../domain/time/formatDuration';
import type { SessionClock } from '../../../hooks/session/useSessionClock';
import { PreviousCard } from './PreviousCard';

interface Props {
  run: FlowRun;
  clock: SessionClock;
}

/** Covers the stack with the countdown before the first card, and with the time after the last. */
export function FlowOverlay({ run, clock }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-6 bg-background">
      {run.phase === 'countdown' ? (
        <>
          <CountdownRing
            clock={clock}
            endsAtMs={COUNTDOWN_MS}
            durationMs={COUNTDOWN_MS}
            size={168}
          />
          <ThemedText variant="rowTitle" color="mutedForeground">
            {t('flow.getReady')}
          </ThemedText>
        </>
      ) : (
        <>
          <Quantity variant="metricLarge" value={formatClock(getFlowTotalMs(run.answers))} />
          <PreviousCard cardId={run.answers.at(-1)?.cardId} />
        </>
      )}
    </View>
  );
}
