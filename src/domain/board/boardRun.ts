import { getItemAt } from '../collections/getItemAt';
import { getReactionMs, isDoubleTap } from '../sessions/promptTiming';
import type { AreaAnswer } from './areaTotals';
import { type BoardPosition, findBoardCard, moveCard, removeCard } from './board';
import type { BoardConfig } from './boardSetup';
import type { Deal } from './dealBoard';

/** The delay before a read. It outlasts the animation of the cards that move. */
export const READ_DELAY_MS = 700;
export const HIT_FEEDBACK_MS = 700;

export interface BoardAnswer extends AreaAnswer {
  /** `null` for "No card". */
  readonly touchedCardId: number | null;
}

/** A Simulator or Blind run. Every `…AtMs` value is in session time. */
export interface BoardRun extends Deal {
  readonly mode: BoardConfig['mode'];
  readonly phase: 'preparing' | 'waiting' | 'reading' | 'feedback' | 'complete';
  /** In Blind, exactly the cards that are turned face down. */
  readonly readingOrder: readonly number[];
  readonly readIndex: number;
  /** `null` unless a prompt is drawn and unanswered. */
  readonly shownAtMs: number | null;
  /** When the run advances without input, or `null` if it waits for the player. */
  readonly advanceAtMs: number | null;
  readonly lastAnswerAtMs: number;
  readonly answers: readonly BoardAnswer[];
}

export type BoardEvent =
  | { type: 'redealt'; run: BoardRun }
  | { type: 'cardMoved'; cardId: number; position: BoardPosition }
  | { type: 'advanced'; atMs: number }
  | { type: 'promptShown'; atMs: number }
  | { type: 'answered'; touchedCardId: number | null; atMs: number };

export function getReadCardId(run: BoardRun): number {
  return getItemAt(run.readingOrder, run.readIndex);
}

export function canArrangeCards({ phase }: BoardRun): boolean {
  return phase !== 'reading' && phase !== 'complete';
}

export function isLastRead(run: BoardRun): boolean {
  return run.readIndex === run.readingOrder.length - 1 || getBoardAfterRead(run).length === 0;
}

export function reduceBoardRun(run: BoardRun, event: BoardEvent): BoardRun {
  switch (event.type) {
    case 'redealt':
      return run.phase === 'preparing' ? event.run : run;
    case 'cardMoved':
      return arrangeCard(run, event.cardId, event.position);
    case 'advanced':
      return advanceRun(run, event.atMs);
    case 'promptShown':
      return { ...run, shownAtMs: event.atMs };
    case 'answered':
      return recordAnswer(run, event.touchedCardId, event.atMs);
  }
}

/** In Blind a read card stays, because closing its gap would move the memorised cards. */
function getBoardAfterRead(run: BoardRun): BoardRun['board'] {
  return run.mode === 'blind' ? run.board : removeCard(run.board, getReadCardId(run));
}

function arrangeCard(run: BoardRun, cardId: number, position: BoardPosition): BoardRun {
  if (!canArrangeCards(run)) return run;
  // Arranging between reads holds the next read until the player asks for it.
  const advanceAtMs = run.phase === 'preparing' ? run.advanceAtMs : null;
  return { ...run, board: moveCard(run.board, cardId, position), advanceAtMs };
}

function advanceRun(run: BoardRun, atMs: number): BoardRun {
  const waitingRun: BoardRun = { ...run, phase: 'waiting', advanceAtMs: atMs + READ_DELAY_MS };
  switch (run.phase) {
    case 'preparing':
      return waitingRun;
    case 'waiting':
      return run.advanceAtMs === null
        ? waitingRun
        : { ...run, phase: 'reading', advanceAtMs: null };
    case 'feedback':
      if (isDoubleTap(run.lastAnswerAtMs, atMs)) return run;
      if (isLastRead(run)) return { ...run, phase: 'complete', advanceAtMs: null };
      return { ...waitingRun, board: getBoardAfterRead(run), readIndex: run.readIndex + 1 };
    case 'reading':
    case 'complete':
      return run;
  }
}

function recordAnswer(run: BoardRun, touchedCardId: number | null, atMs: number): BoardRun {
  const reactionMs = getReactionMs(run.shownAtMs, atMs);
  if (reactionMs === null) return run;

  const cardId = getReadCardId(run);
  const readCard = findBoardCard(run.board, cardId);
  const correct = touchedCardId === (readCard ? cardId : null);
  const answer = {
    cardId,
    correct,
    reactionMs,
    wrongSubmits: 0,
    area: readCard ?? null,
    touchedCardId,
  };
  return {
    ...run,
    phase: 'feedback',
    lastAnswerAtMs: atMs,
    shownAtMs: null,
    advanceAtMs: correct ? atMs + HIT_FEEDBACK_MS : null,
    answers: [...run.answers, answer],
  };
}
