import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/layout/Section';
import { MetricRow } from '../../components/metrics/MetricRow';
import { Seconds } from '../../components/metrics/Quantity';
import { AnswerList } from '../../components/results/AnswerList';
import { describeBestComparison } from '../../components/results/describeBestComparison';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { ResultLayout } from '../../components/results/ResultLayout';
import { MIN_BEST_CARD_COUNT } from '../../domain/sessions/PersonalBest';
import { sortWorstFirst, summarizeAnswers } from '../../domain/sessions/summarizeAnswers';
import { findNextLesson } from '../../domain/study/lessons';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import {
  getTrainerBestCandidate,
  MIN_BEST_DISTINCT_CARD_COUNT,
} from '../../domain/trainer/trainerBest';
import { getCompletedLessonId } from '../../domain/trainer/trainerSession';
import type { ScreenProps } from '../../navigation/types';

export function TrainerResultScreen({
  navigation,
  route,
}: ScreenProps<'TrainerResult'>): ReactNode {
  const { t } = useTranslation();
  const { config, answers, totalMs, bestComparison } = route.params;
  const summary = summarizeAnswers(answers);
  const nextLesson = findNextLesson(getCompletedLessonId(config, answers));
  const bestCandidate = getTrainerBestCandidate(answers);
  const caption = bestCandidate
    ? describeBestComparison(t, bestCandidate.valueMs, bestComparison.previousBestMs)
    : t('trainer.bestRequirement', {
        answerCount: MIN_BEST_CARD_COUNT,
        cardCount: MIN_BEST_DISTINCT_CARD_COUNT,
      });

  return (
    <ResultLayout
      onRepeat={() => navigation.replace('TrainerRun', config)}
      nextAction={
        nextLesson && {
          label: t('lessons.next'),
          onPress: () => navigation.replace('Lesson', { lessonNumber: nextLesson.number }),
        }
      }
      drill={{
        label: t('result.retryMissed'),
        config: {
          ...createDrillConfig(summary.missedCardIds, config.prompt),
          lessonId: config.lessonId,
        },
      }}
    >
      <AnswerList
        answers={sortWorstFirst(answers)}
        missLabel={t('trainer.skipped')}
        header={
          <>
            <ResultHeadline
              label={t('result.average')}
              newBestLabel={bestComparison.isNewBest ? t('trainer.newBest') : undefined}
              caption={caption}
            >
              <Seconds variant="metricLarge" durationMs={summary.averageMs} />
            </ResultHeadline>
            <MetricRow
              metrics={[
                { label: t('result.correct'), value: `${summary.correctCount}/${answers.length}` },
                { label: t('result.total'), durationMs: totalMs },
                { label: t('result.fastest'), durationMs: summary.fastestMs },
                { label: t('result.slowest'), durationMs: summary.slowestMs },
              ]}
            />
            <Section title={t('result.worstFirst')} />
          </>
        }
      />
    </ResultLayout>
  );
}
