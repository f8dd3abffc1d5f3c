import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaResults } from '../../components/board/AreaResults';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MetricRow } from '../../components/metrics/MetricRow';
import { Quantity } from '../../components/metrics/Quantity';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { ResultLayout } from '../../components/results/ResultLayout';
import { summarizeAnswers } from '../../domain/sessions/summarizeAnswers';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import type { ScreenProps } from '../../navigation/types';
import { FoulsSection, KimarijiLengthSection, LostCardsSection } from './components/ReviewSections';

export function PracticeMatchReviewScreen({
  navigation,
  route,
}: ScreenProps<'PracticeMatchReview'>): ReactNode {
  const { t } = useTranslation();
  const { review, ...matchParams } = route.params;
  const { result, cardDiff, contestedReads, fouls } = review;
  const { averageMs, correctCount, missedCardIds: lostCardIds } = summarizeAnswers(contestedReads);
  const earlyTakeCount = contestedReads.filter(
    read => read.correct && read.reactionMs === null,
  ).length;

  return (
    <ResultLayout
      repeatLabel={t('practice.rematch')}
      onRepeat={() => navigation.replace('PracticeMatch', matchParams)}
      drill={{ label: t('practice.drillLost'), config: createDrillConfig(lostCardIds) }}
    >
      <ScrollContent>
        <ResultHeadline
          label={t('practice.level', { level: matchParams.setup.opponentLevel })}
          caption={t(`practice.resultCaptions.${result}`, { count: cardDiff })}
        >
          <Quantity
            variant="metricLarge"
            color={result === 'win' ? 'primary' : 'foreground'}
            value={t(`matches.results.${result}`)}
          />
        </ResultHeadline>
        <MetricRow
          metrics={[
            { label: t('practice.taken'), value: `${correctCount}/${contestedReads.length}` },
            { label: t('stats.average'), durationMs: averageMs },
            { label: t('practice.earlyTakes'), value: String(earlyTakeCount) },
            { label: t('matches.fouls'), value: String(fouls.length) },
          ]}
        />
        <FoulsSection fouls={fouls} />
        <AreaResults answers={contestedReads} />
        <KimarijiLengthSection reads={contestedReads} />
        <LostCardsSection cardIds={lostCardIds} />
      </ScrollContent>
    </ResultLayout>
  );
}
