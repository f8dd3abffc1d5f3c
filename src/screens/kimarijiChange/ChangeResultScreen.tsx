import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/layout/Section';
import { AnswerList } from '../../components/results/AnswerList';
import { AnswerSummaryHeader } from '../../components/results/AnswerSummaryHeader';
import { ResultLayout } from '../../components/results/ResultLayout';
import { sortWorstFirst, summarizeAnswers } from '../../domain/sessions/summarizeAnswers';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import type { ScreenProps } from '../../navigation/types';

export function ChangeResultScreen({ navigation, route }: ScreenProps<'ChangeResult'>): ReactNode {
  const { t } = useTranslation();
  const { setup, answers } = route.params;
  const { correctCount, missedCardIds } = summarizeAnswers(answers);

  const header = (
    <>
      <AnswerSummaryHeader
        answers={answers}
        caption={t('change.resultCaption', { correctCount, questionCount: answers.length })}
      />
      <Section title={t('result.worstFirst')} />
    </>
  );

  return (
    <ResultLayout
      onRepeat={() => navigation.replace('ChangeRun', setup)}
      drill={{ label: t('board.drillMissed'), config: createDrillConfig(missedCardIds) }}
    >
      <AnswerList answers={sortWorstFirst(answers)} missLabel={t('board.miss')} header={header} />
    </ResultLayout>
  );
}
