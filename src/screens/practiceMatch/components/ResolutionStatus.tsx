import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelHint } from '../../../components/board/PanelHint';
import { ReadOutcome } from '../../../components/board/ReadOutcome';
import { Seconds } from '../../../components/metrics/Quantity';
import type { ReadRecord } from '../../../domain/practiceMatch/PracticeMatch';
import { getTakeReactionMs } from '../../../domain/practiceMatch/reading';

function TakeStatus({ take }: Pick<ReadRecord, 'take'>): ReactNode {
  const { t } = useTranslation();
  if (!take) return <PanelHint text={t('board.emptyRead')} />;
  if (take.player === 'opponent') return <PanelHint text={t('practice.outcomes.lost')} />;
  const reactionMs = getTakeReactionMs(take);
  return (
    <>
      <ReadOutcome
        isSuccess
        label={t(reactionMs === null ? 'practice.earlyTake' : 'practice.outcomes.taken')}
      />
      {reactionMs !== null && <Seconds variant="screenTitle" durationMs={reactionMs} />}
    </>
  );
}

export function ResolutionStatus({ record: { take, fouls } }: { record: ReadRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-live="polite" className="grow items-center justify-center">
      <TakeStatus take={take} />
      {fouls.some(foul => foul.player === 'own') && (
        <ReadOutcome isSuccess={false} label={t('practice.outcomes.foul')} />
      )}
      {fouls.some(foul => foul.player === 'opponent') && (
        <PanelHint text={t('practice.outcomes.opponentFoul')} />
      )}
    </View>
  );
}
