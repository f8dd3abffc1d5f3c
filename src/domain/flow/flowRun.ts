import { getItemAt } from '../collections/getItemAt';
import { type RandomSource, shuffleItems } from '../random/random';
import type { Answer } from '../sessions/Attempt';
import { getReactionMs } from '../sessions/promptTiming';
import type { FlowConfig } from './flowSetup';

export const COUNTDOWN_MS = 3000;
/** Taps after the last card are discarded for this long, so that none reaches the result screen. */
export const FINISH_DELAY_MS = 700;

interface FlowCard {
  readonly cardId: number;
  readonly isInverted: boolean;
}

/** One card that the player has passed. In "reveal" mode, `correct` is always true. */
export interface FlowAnswer extends FlowCard, Answer {
  /** The time from the start of the run. */
  readonly splitMs: number;
}

export interface FlowRun {
  readonly phase: 'countdown' | 'running' | 'finishing' | 'complete';
  readonly cards: readonly FlowCard[];
  readonly cardIndex: number;
  /** The session time at which the first card was drawn. */
  readonly startedAtMs: number | null;
  /** `null` until the current card is drawn. */
  readonly shownAtMs: number | null;
  /** When the countdown or the finish delay ends. `null` in the other phases. */
  readonly advanceAtMs: number | null;
  readonly answers: readonly FlowAnswer[];
}

export type FlowEvent =
  | { type: 'advanced' }
  | { type: 'cardShown'; atMs: number }
  | { type: 'cardAnswered'; correct: boolean; atMs: number };

export function createFlowRun(config: FlowConfig, random: RandomSource): FlowRun {
  const cards = shuffleItems(config.cardIds, random).map(cardId => ({
    cardId,
    isInverted: config.invertsCards && random() < 0.5,
  }));
  return {
    phase: 'countdown',
    cards,
    cardIndex: 0,
    startedAtMs: null,
    shownAtMs: null,
    advanceAtMs: COUNTDOWN_MS,
    answers: [],
  };
}

export function reduceFlowRun(run: FlowRun, event: FlowEvent): FlowRun {
  switch (event.type) {
    case 'advanced':
      return {
        ...run,
        phase: run.phase === 'countdown' ? 'running' : 'complete',
        advanceAtMs: null,
      };
    case 'cardShown':
      return { ...run, shownAtMs: event.atMs, startedAtMs: run.startedAtMs ?? event.atMs };
    case 'cardAnswered':
      return advanceCard(run, event.correct, event.atMs);
  }
}

function advanceCard(run: FlowRun, correct: boolean, atMs: number): FlowRun {
  const reactionMs = getReactionMs(run.shownAtMs, atMs);
  if (reactionMs === null || run.startedAtMs === null) return run;

  const splitMs = Math.round(atMs - run.startedAtMs);
  const answer = {
    ...getItemAt(run.cards, run.cardIndex),
    correct,
    reactionMs,
    wrongSubmits: 0,
    splitMs,
  };
  const answeredRun = { ...run, shownAtMs: null, answers: [...run.answers, answer] };
  const isLastCard = run.cardIndex === run.cards.length - 1;
  return isLastCard
    ? { ...answeredRun, phase: 'finishing', advanceAtMs: atMs + FINISH_DELAY_MS }
    : { ...answeredRun, cardIndex: run.cardIndex + 1 };
}
