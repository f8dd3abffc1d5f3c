import sumBy from 'lodash-es/sumBy';

import type { Answer } from '../sessions/Attempt';
import type { PracticeMode } from '../sessions/Session';
import type { LocalDate } from '../time/localDate';

const MAX_AVERAGED_REACTION_MS = 60_000;

/** Sums over a set of answers. Totals of disjoint sets add up, so no screen reads attempts. */
export interface Totals {
  readonly attemptCount: number;
  readonly correctCount: number;
  /** The number of answers that pass `isTimedAnswer`. */
  readonly timedCount: number;
  /** The sum of `reactionMs` over those answers. */
  readonly reactionSumMs: number;
}

export interface CardTotals extends Totals {
  readonly mode: PracticeMode;
  readonly cardId: number;
  readonly lastAttemptAt: string;
}

export interface DailyTotals extends Totals {
  readonly mode: PracticeMode;
  readonly localDate: LocalDate;
}

/** True for the answers that averages use: correct, with `reactionMs` of at most 60,000. */
export function isTimedAnswer<Item extends Answer>(
  answer: Item,
): answer is Item & { reactionMs: number } {
  return (
    answer.correct && answer.reactionMs !== null && answer.reactionMs <= MAX_AVERAGED_REACTION_MS
  );
}

export function calculateTotals(answers: readonly Answer[]): Totals {
  const timedAnswers = answers.filter(isTimedAnswer);
  return {
    attemptCount: answers.length,
    correctCount: answers.filter(answer => answer.correct).length,
    timedCount: timedAnswers.length,
    reactionSumMs: sumBy(timedAnswers, answer => answer.reactionMs),
  };
}

export function sumTotals(addends: readonly Totals[]): Totals {
  return {
    attemptCount: sumBy(addends, totals => totals.attemptCount),
    correctCount: sumBy(addends, totals => totals.correctCount),
    timedCount: sumBy(addends, totals => totals.timedCount),
    reactionSumMs: sumBy(addends, totals => totals.reactionSumMs),
  };
}

/** Returns a ratio from 0 to 1, or `null` without attempts. */
export function getAccuracy({ attemptCount, correctCount }: Totals): number | null {
  return attemptCount === 0 ? null : correctCount / attemptCount;
}

/** Returns whole milliseconds, or `null` without timed answers. */
export function getAverageReactionMs({ timedCount, reactionSumMs }: Totals): number | null {
  return timedCount === 0 ? null : Math.round(reactionSumMs / timedCount);
}
