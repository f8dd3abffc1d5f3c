import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaResults } from '../../components/board/AreaResults';
import { formatFullArea } from '../../components/board/formatArea';
import { Section } from '../../components/layout/Section';
import { AnswerList } from '../../components/results/AnswerList';
import { AnswerSummaryHeader } from '../../components/results/AnswerSummaryHeader';
import { ResultLayout } from '../../components/results/ResultLayout';
import { findSlowestArea } from '../../domain/board/areaTotals';
import { sortWorstFirst, summarizeAnswers } from '../../domain/sessions/summarizeAnswers';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import type { ScreenProps } from '../../navigation/types';

export function BoardResultScreen({ navigation, route }: ScreenProps<'BoardResult'>): ReactNode {
  const { t } = useTranslation();
  const { answers, ...runParams } = route.params;
  const { missedCardIds } = summarizeAnswers(answers);
  const slowestArea = findSlowestArea(answers);

  const header = (
    <>
      <AnswerSummaryHeader
        answers={answers}
        caption={
          slowestArea
            ? t('board.slowestArea', { area: formatFullArea(t, slowestArea) })
            : t('board.noSlowestArea')
        }
      />
      <AreaResults answers={answers} />
      <Section title={t('result.worstFirst')} />
    </>
  );

  return (
    <ResultLayout
      repeatLabel={t('board.dealAgain')}
      onRepeat={() => navigation.replace('BoardRun', runParams)}
      drill={{ label: t('board.drillMissed'), config: createDrillConfig(missedCardIds) }}
    >
      <AnswerList answers={sortWorstFirst(answers)} missLabel={t('board.miss')} header={header} />
    </ResultLayout>
  );
}
