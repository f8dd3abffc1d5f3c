import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelHint } from '../../../components/board/PanelHint';
import { ReadingText } from '../../../components/board/ReadingText';
import { CountdownRing } from '../../../components/session/CountdownRing';
import { type BoardRun, getReadCardId } from '../../../domain/board/boardRun';
import type { BoardConfig } from '../../../domain/board/boardSetup';
import { getCard } from '../../../domain/cards/deck';
import type { SessionClock } from '../../../hooks/session/useSessionClock';

interface Props {
  run: BoardRun;
  config: BoardConfig;
  clock: SessionClock;
}

export function BoardPrompt({ run, config, clock }: Props): ReactNode {
  const { t } = useTranslation();

  if (run.phase === 'waiting') return <ReadingText text="" />;

  if (run.phase !== 'preparing') {
    const { kimariji, kimarijiReading } = getCard(getReadCardId(run));
    return (
      <ReadingText
        text={kimariji}
        pronunciation={kimarijiReading === kimariji ? undefined : kimarijiReading}
      />
    );
  }

  return (
    <View className="items-center gap-2">
      {config.mode === 'blind' && run.advanceAtMs !== null && (
        <CountdownRing
          clock={clock}
          endsAtMs={run.advanceAtMs}
          durationMs={config.memoriseMs}
          size={76}
        />
      )}
      <PanelHint text={t(config.mode === 'blind' ? 'board.memoriseHint' : 'board.arrangeHint')} />
      {run.overflowCardIds.length > 0 && <PanelHint text={t('board.overflowHint')} />}
    </View>
  );
}
