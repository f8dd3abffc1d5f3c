import type { Card } from '../cards/Card';
import { getCard } from '../cards/deck';
import { isCorrectAnswer } from '../cards/isCorrectAnswer';
import { getItemAt } from '../collections/getItemAt';
import type { Answer } from '../sessions/Attempt';
import {
  getReactionMs,
  isDoubleTap,
  isDoubleTapOnNext,
  START_DELAY_MS,
} from '../sessions/promptTiming';

export const FLASH_DURATION_MS = 250;

/** Every `…AtMs` value is in session time, which excludes pauses. */
export interface TrainerRun {
  readonly phase: 'starting' | 'asking' | 'flashing' | 'revealing' | 'complete';
  readonly questionCardIds: readonly number[];
  readonly questionIndex: number;
  /** `null` until the current prompt is drawn. */
  readonly shownAtMs: number | null;
  readonly lastAnswerAtMs: number;
  /** Wrong submissions for the question being asked. */
  readonly wrongSubmits: number;
  /** Increments whenever the text input must be emptied. */
  readonly inputResetCount: number;
  readonly answers: readonly Answer[];
}

export type TrainerEvent =
  | { type: 'promptShown'; atMs: number }
  | { type: 'textChanged'; text: string; atMs: number }
  | { type: 'textSubmitted'; text: string; atMs: number }
  | { type: 'skipped'; atMs: number }
  | { type: 'advanced'; atMs: number };

export function createTrainerRun(questionCardIds: readonly number[]): TrainerRun {
  return {
    phase: 'starting',
    questionCardIds,
    questionIndex: 0,
    shownAtMs: null,
    lastAnswerAtMs: 0,
    wrongSubmits: 0,
    inputResetCount: 0,
    answers: [],
  };
}

export function getQuestionCard(run: TrainerRun): Card {
  return getCard(getItemAt(run.questionCardIds, run.questionIndex));
}

export function isFullyAnswered(run: TrainerRun): boolean {
  return run.answers.length === run.questionCardIds.length;
}

/** Returns the time at which the run advances without input, or `null` if it waits for input. */
export function getAutoAdvanceAtMs(run: TrainerRun): number | null {
  if (run.phase === 'starting') return START_DELAY_MS;
  return run.phase === 'flashing' ? run.lastAnswerAtMs + FLASH_DURATION_MS : null;
}

export function reduceTrainerRun(run: TrainerRun, event: TrainerEvent): TrainerRun {
  switch (event.type) {
    case 'promptShown':
      return run.phase === 'asking' ? { ...run, shownAtMs: event.atMs } : run;
    case 'textChanged':
      return judgeText(run, event.text, event.atMs);
    case 'textSubmitted':
      return submitText(run, event.text, event.atMs);
    case 'skipped':
      return skipQuestion(run, event.atMs);
    case 'advanced':
      return advanceRun(run, event.atMs);
  }
}

function isAcceptingInput(run: TrainerRun, atMs: number): boolean {
  return getReactionMs(run.shownAtMs, atMs) !== null;
}

function judgeText(run: TrainerRun, text: string, atMs: number): TrainerRun {
  const reactionMs = getReactionMs(run.shownAtMs, atMs);
  if (reactionMs === null) return resetInput(run);
  // Text that does not match is not wrong yet: flick and toggle keyboards pass through other kana.
  return isCorrectAnswer(text, getQuestionCard(run)) ? recordAnswer(run, reactionMs, atMs) : run;
}

function submitText(run: TrainerRun, text: string, atMs: number): TrainerRun {
  if (!isAcceptingInput(run, atMs) || text.trim() === '') return run;
  if (isCorrectAnswer(text, getQuestionCard(run))) return judgeText(run, text, atMs);
  return resetInput({ ...run, wrongSubmits: run.wrongSubmits + 1 });
}

function skipQuestion(run: TrainerRun, atMs: number): TrainerRun {
  if (!isAcceptingInput(run, atMs) || isDoubleTapOnNext(run, atMs)) return run;
  return recordAnswer(run, null, atMs);
}

/** Records a correct answer, or a skip if `reactionMs` is `null`. */
function recordAnswer(run: TrainerRun, reactionMs: number | null, atMs: number): TrainerRun {
  const correct = reactionMs !== null;
  const answer = {
    cardId: getQuestionCard(run).id,
    correct,
    reactionMs,
    wrongSubmits: run.wrongSubmits,
  };
  return {
    ...run,
    phase: correct ? 'flashing' : 'revealing',
    shownAtMs: null,
    lastAnswerAtMs: atMs,
    wrongSubmits: 0,
    answers: [...run.answers, answer],
  };
}

function advanceRun(run: TrainerRun, atMs: number): TrainerRun {
  if (run.phase === 'asking' || run.phase === 'complete') return run;
  if (run.phase === 'revealing' && isDoubleTap(run.lastAnswerAtMs, atMs)) return run;
  if (isFullyAnswered(run)) return { ...run, phase: 'complete' };
  return resetInput({ ...run, phase: 'asking', questionIndex: run.answers.length });
}

function resetInput(run: TrainerRun): TrainerRun {
  return { ...run, inputResetCount: run.inputResetCount + 1 };
}
