import sortBy from 'lodash-es/sortBy';

import type { Answer } from '../sessions/Attempt';
import { type BestCandidate, MIN_BEST_CARD_COUNT } from '../sessions/PersonalBest';
import { calculateTotals, getAverageReactionMs, isTimedAnswer } from '../statistics/totals';
import { getQuestionCount, type TrainerConfig } from './trainerSetup';

export const MIN_BEST_DISTINCT_CARD_COUNT = 5;

/** Runs share a best if they have the same prompt, question count, order and set of cards. */
export function getTrainerBestKey(config: TrainerConfig): string {
  const cardSet = sortBy(config.cardIds).join(',');
  return `trainer:${config.prompt}:${getQuestionCount(config)}:${config.order}:${cardSet}`;
}

/** Returns the average of `answers`, or `null` if it covers too few answers or cards to count. */
export function getTrainerBestCandidate(answers: readonly Answer[]): BestCandidate | null {
  const timedAnswers = answers.filter(isTimedAnswer);
  const distinctCardCount = new Set(timedAnswers.map(answer => answer.cardId)).size;
  const averageMs = getAverageReactionMs(calculateTotals(timedAnswers));
  const isEligible =
    timedAnswers.length >= MIN_BEST_CARD_COUNT && distinctCardCount >= MIN_BEST_DISTINCT_CARD_COUNT;
  return isEligible && averageMs !== null ? { valueMs: averageMs, splitsMs: [] } : null;
}
