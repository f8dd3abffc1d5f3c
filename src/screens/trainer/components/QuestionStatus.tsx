import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KimarijiText } from '../../../components/cards/KimarijiText';
import { Seconds } from '../../../components/metrics/Quantity';
import { LiveTimer } from '../../../components/session/LiveTimer';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { formatSeconds } from '../../../domain/time/formatDuration';
import { getQuestionCard, type TrainerRun } from '../../../domain/trainer/trainerRun';
import type { SessionClock } from '../../../hooks/session/useSessionClock';
import { useSetting } from '../../../hooks/useSettings';
import { RevealedAnswer } from './RevealedAnswer';

const STATUS_CLASS = 'min-h-12 flex-row items-center justify-center gap-2 px-gutter';

interface Props {
  run: TrainerRun;
  clock: SessionClock;
}

/** The line under the card: the running timer, then the outcome of the question. */
export function QuestionStatus({ run, clock }: Props): ReactNode {
  const { t } = useTranslation();
  const showNumber = useSetting('showNumber');
  const card = getQuestionCard(run);
  const answer = run.answers[run.questionIndex];

  if (answer?.correct === false) return <RevealedAnswer card={card} />;

  if (answer) {
    return (
      <View className={STATUS_CLASS}>
        <ThemedIcon icon={Check} color="primary" />
        <Seconds variant="metric" color="primary" durationMs={answer.reactionMs} />
        <KimarijiText card={card} color="primary" />
      </View>
    );
  }

  return (
    <View className={STATUS_CLASS}>
      <ThemedText variant="footnoteStrong" color="mutedForeground" className="flex-1">
        {showNumber && run.phase === 'asking' && t('cards.number', { number: card.id })}
      </ThemedText>
      <View className="flex-row items-end gap-0.5">
        <LiveTimer
          isPaused={clock.isPaused}
          getElapsedMs={clock.getElapsedMs}
          startAtMs={run.shownAtMs}
          formatTime={formatSeconds}
          fontSize={28}
          textAlign="right"
          className="w-[120px]"
        />
        <ThemedText
          aria-hidden
          variant="footnoteStrong"
          color="mutedForeground"
          className="w-10 pb-0.5"
        >
          {t('units.secondSymbol')}
        </ThemedText>
      </View>
      <ThemedText isLive variant="footnoteStrong" color="destructive" className="flex-1 text-right">
        {run.wrongSubmits > 0 && t('trainer.wrongCount', { count: run.wrongSubmits })}
      </ThemedText>
    </View>
  );
}
