import max from 'lodash-es/max';
import min from 'lodash-es/min';
import orderBy from 'lodash-es/orderBy';
import uniq from 'lodash-es/uniq';

import { calculateTotals, getAverageReactionMs } from '../statistics/totals';
import type { Answer } from './Attempt';

interface AnswerSummary {
  readonly correctCount: number;
  readonly averageMs: number | null;
  readonly fastestMs: number | null;
  readonly slowestMs: number | null;
  readonly missedCardIds: readonly number[];
}

export function summarizeAnswers(answers: readonly Answer[]): AnswerSummary {
  const totals = calculateTotals(answers);
  const correctTimesMs = answers
    .filter(answer => answer.correct)
    .flatMap(answer => answer.reactionMs ?? []);
  return {
    correctCount: totals.correctCount,
    averageMs: getAverageReactionMs(totals),
    fastestMs: min(correctTimesMs) ?? null,
    slowestMs: max(correctTimesMs) ?? null,
    missedCardIds: uniq(answers.filter(answer => !answer.correct).map(answer => answer.cardId)),
  };
}

/** Puts missed answers first, then the others from slowest to fastest. */
export function sortWorstFirst<Item extends Answer>(answers: readonly Item[]): Item[] {
  return orderBy(
    answers,
    [answer => answer.correct, answer => answer.reactionMs ?? 0],
    ['asc', 'desc'],
  );
}
