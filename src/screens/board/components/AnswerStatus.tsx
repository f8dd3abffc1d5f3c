import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelHint } from '../../../components/board/PanelHint';
import { ReadOutcome } from '../../../components/board/ReadOutcome';
import { Seconds } from '../../../components/metrics/Quantity';
import type { BoardAnswer } from '../../../domain/board/boardRun';
import { getCard } from '../../../domain/cards/deck';

export function AnswerStatus({ answer }: { answer: BoardAnswer | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!answer) return null;
  const { correct, reactionMs, area, touchedCardId } = answer;

  if (correct) {
    return (
      <>
        <ReadOutcome isSuccess label={t(area ? 'board.hit' : 'board.emptyRead')} />
        <Seconds variant="metric" durationMs={reactionMs} />
      </>
    );
  }

  return (
    <>
      <ReadOutcome isSuccess={false} label={t('board.miss')} />
      {!area && <PanelHint text={t('board.emptyRead')} />}
      <PanelHint
        text={
          touchedCardId === null
            ? t('board.wasPresent')
            : t('board.touched', { kimariji: getCard(touchedCardId).kimariji })
        }
      />
    </>
  );
}
