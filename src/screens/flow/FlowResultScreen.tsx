import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/layout/Section';
import { MetricRow } from '../../components/metrics/MetricRow';
import { MISSING_VALUE, Quantity, Seconds } from '../../components/metrics/Quantity';
import { ValueRow } from '../../components/metrics/ValueRow';
import { AnswerList } from '../../components/results/AnswerList';
import { describeBestComparison } from '../../components/results/describeBestComparison';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { ResultLayout } from '../../components/results/ResultLayout';
import { CARD_COUNT } from '../../domain/cards/Card';
import {
  getAnswersToDrill,
  getFlowTotalMs,
  getOrientationAverageMs,
} from '../../domain/flow/flowResult';
import { MIN_BEST_CARD_COUNT } from '../../domain/sessions/PersonalBest';
import { formatClock } from '../../domain/time/formatDuration';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import type { ScreenProps } from '../../navigation/types';
import { MilestoneNotice } from './components/MilestoneNotice';

export function FlowResultScreen({ navigation, route }: ScreenProps<'FlowResult'>): ReactNode {
  const { t } = useTranslation();
  const { config, answers, bestComparison } = route.params;
  const { isNewBest, previousBestMs } = bestComparison;
  const totalMs = getFlowTotalMs(answers);
  const missCount = answers.filter(answer => !answer.correct).length;
  const answersToDrill = getAnswersToDrill(answers);
  const caption =
    answers.length >= MIN_BEST_CARD_COUNT
      ? describeBestComparison(t, totalMs, previousBestMs)
      : t('flow.bestRequirement', { cardCount: MIN_BEST_CARD_COUNT });

  const header = (
    <>
      <ResultHeadline
        label={t('flow.totalTime')}
        newBestLabel={isNewBest ? t('flow.newBest') : undefined}
        caption={caption}
      >
        <Quantity variant="metricLarge" value={formatClock(totalMs)} />
      </ResultHeadline>
      {answers.length === CARD_COUNT && (
        <MilestoneNotice bestMs={Math.min(totalMs, previousBestMs ?? totalMs)} />
      )}
      <MetricRow
        metrics={[
          { label: t('flow.cards'), value: String(answers.length) },
          { label: t('flow.perCard'), durationMs: totalMs / answers.length },
          {
            label: t('flow.misses'),
            value: config.mode === 'say' ? String(missCount) : MISSING_VALUE,
          },
        ]}
      />
      {config.invertsCards && (
        <>
          <ValueRow label={t('flow.upright')}>
            <Seconds durationMs={getOrientationAverageMs(answers, false)} />
          </ValueRow>
          <ValueRow label={t('flow.inverted')}>
            <Seconds durationMs={getOrientationAverageMs(answers, true)} />
          </ValueRow>
        </>
      )}
      <Section title={t('result.worstFirst')} />
    </>
  );

  return (
    <ResultLayout
      onRepeat={() => navigation.replace('FlowRun', config)}
      drill={{
        label: t('flow.drill'),
        config: createDrillConfig(answersToDrill.map(answer => answer.cardId)),
      }}
    >
      <AnswerList answers={answersToDrill} missLabel={t('flow.missed')} header={header} />
    </ResultLayout>
  );
}
