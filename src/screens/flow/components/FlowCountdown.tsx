import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountdownRing } from '../../../components/session/CountdownRing';
import { ThemedText } from '../../../components/ThemedText';
import { COUNTDOWN_MS } from '../../../domain/flow/flowRun';
import type { SessionClock } from '../../../hooks/session/useSessionClock';

export function FlowCountdown({ clock }: { clock: SessionClock }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-6 bg-background">
      <CountdownRing clock={clock} endsAtMs={COUNTDOWN_MS} durationMs={COUNTDOWN_MS} size={168} />
      <ThemedText variant="rowTitle" color="mutedForeground">
        {t('flow.getReady')}
      </ThemedText>
    </View>
  );
}
