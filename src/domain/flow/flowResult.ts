import { sortWorstFirst } from '../sessions/summarizeAnswers';
import { calculateTotals, getAverageReactionMs } from '../statistics/totals';
import type { FlowAnswer } from './flowRun';

/** Target times for 100 cards. */
const MILESTONES_MS = [300_000, 180_000, 120_000, 90_000, 60_000, 45_000, 35_000];
const SLOWEST_CARD_COUNT = 10;

export function getFlowTotalMs(answers: readonly FlowAnswer[]): number {
  return answers.at(-1)?.splitMs ?? 0;
}

/** Returns how far the run is ahead of the best at the same card. A lag is negative. */
export function getLeadMs(
  answers: readonly FlowAnswer[],
  bestSplitsMs: readonly number[],
): number | null {
  const bestSplitMs = bestSplitsMs[answers.length - 1];
  return bestSplitMs === undefined ? null : bestSplitMs - getFlowTotalMs(answers);
}

/** Returns the slowest milestone that `bestMs` has not reached, or `null` after the last. */
export function getNextMilestoneMs(bestMs: number): number | null {
  return MILESTONES_MS.find(milestoneMs => milestoneMs < bestMs) ?? null;
}

export function getOrientationAverageMs(
  answers: readonly FlowAnswer[],
  isInverted: boolean,
): number | null {
  return getAverageReactionMs(
    calculateTotals(answers.filter(answer => answer.isInverted === isInverted)),
  );
}

/** Returns every missed card, followed by the ten slowest of the others. */
export function getAnswersToDrill(answers: readonly FlowAnswer[]): FlowAnswer[] {
  const missCount = answers.filter(answer => !answer.correct).length;
  return sortWorstFirst(answers).slice(0, missCount + SLOWEST_CARD_COUNT);
}
