import { MIN_BEST_CARD_COUNT } from '../sessions/PersonalBest';
import type { SessionCompletion, SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import { getFlowTotalMs } from './flowResult';
import type { FlowRun } from './flowRun';
import type { FlowConfig } from './flowSetup';

export interface FlowBest {
  readonly cardCount: number;
  readonly totalMs: number;
}

export function getFlowBestKey(cardCount: number): string {
  return `flow:${cardCount}`;
}

export function getFlowPlan({ cardIds, filterDesc }: FlowConfig): SessionPlan {
  return {
    mode: 'flow',
    filterDesc,
    cardCount: cardIds.length,
    bestKey: getFlowBestKey(cardIds.length),
  };
}

function getCompletion({ answers }: FlowRun): SessionCompletion {
  const totalMs = getFlowTotalMs(answers);
  const bestCandidate = { valueMs: totalMs, splitsMs: answers.map(answer => answer.splitMs) };
  return { totalMs, bestCandidate: answers.length >= MIN_BEST_CARD_COUNT ? bestCandidate : null };
}

export function getFlowProgress(run: FlowRun, { mode }: FlowConfig): SessionProgress {
  return {
    // "reveal" cannot know whether the player was right, so it records no attempts.
    answers: mode === 'say' ? run.answers : [],
    hasUnrecordedProgress: run.answers.length > 0,
    completion: run.answers.length === run.cards.length ? getCompletion(run) : null,
    isResultReady: run.phase === 'complete',
  };
}
