import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '../../domain/sessions/Attempt';
import { summarizeAnswers } from '../../domain/sessions/summarizeAnswers';
import { MetricRow } from '../metrics/MetricRow';
import { Seconds } from '../metrics/Quantity';
import { ResultHeadline } from './ResultHeadline';

interface Props {
  answers: readonly Answer[];
  caption: string;
}

/** The metrics of a run that is answered by touch and keeps no personal best. */
export function AnswerSummaryHeader({ answers, caption }: Props): ReactNode {
  const { t } = useTranslation();
  const { averageMs, correctCount, fastestMs, slowestMs } = summarizeAnswers(answers);
  return (
    <>
      <ResultHeadline label={t('result.average')} caption={caption}>
        <Seconds variant="metricLarge" durationMs={averageMs} />
      </ResultHeadline>
      <MetricRow
        metrics={[
          { label: t('board.hits'), value: String(correctCount) },
          { label: t('board.misses'), value: String(answers.length - correctCount) },
          { label: t('result.fastest'), durationMs: fastestMs },
          { label: t('result.slowest'), durationMs: slowestMs },
        ]}
      />
    </>
  );
}
