import { getItemAt } from '../collections/getItemAt';
import type { Answer } from '../sessions/Attempt';
import {
  getReactionMs,
  isDoubleTap,
  isDoubleTapOnNext,
  START_DELAY_MS,
} from '../sessions/promptTiming';
import type { ChangeQuestion } from './createChangeQuestions';

export const CORRECT_FEEDBACK_MS = 600;

/** Every `…AtMs` value is in session time. */
export interface ChangeRun {
  readonly phase: 'starting' | 'asking' | 'feedback' | 'complete';
  readonly questions: readonly ChangeQuestion[];
  readonly questionIndex: number;
  /** `null` unless a question is drawn and unanswered. */
  readonly shownAtMs: number | null;
  /** When the run advances without input, or `null` if it waits for the player. */
  readonly advanceAtMs: number | null;
  readonly lastAnswerAtMs: number;
  readonly answers: readonly Answer[];
}

type ChangeEvent =
  | { type: 'promptShown'; atMs: number }
  | { type: 'answered'; kimariji: string; atMs: number }
  | { type: 'advanced'; atMs: number };

export function createChangeRun(questions: readonly ChangeQuestion[]): ChangeRun {
  return {
    phase: 'starting',
    questions,
    questionIndex: 0,
    shownAtMs: null,
    advanceAtMs: START_DELAY_MS,
    lastAnswerAtMs: 0,
    answers: [],
  };
}

export function reduceChangeRun(run: ChangeRun, event: ChangeEvent): ChangeRun {
  switch (event.type) {
    case 'promptShown':
      return { ...run, shownAtMs: event.atMs };
    case 'answered':
      return recordAnswer(run, event.kimariji, event.atMs);
    case 'advanced':
      if (isDoubleTap(run.lastAnswerAtMs, event.atMs)) return run;
      return run.answers.length === run.questions.length
        ? { ...run, phase: 'complete', advanceAtMs: null }
        : { ...run, phase: 'asking', advanceAtMs: null, questionIndex: run.answers.length };
  }
}

function recordAnswer(run: ChangeRun, kimariji: string, atMs: number): ChangeRun {
  const reactionMs = getReactionMs(run.shownAtMs, atMs);
  if (reactionMs === null || isDoubleTapOnNext(run, atMs)) return run;

  const { card, currentKimariji } = getItemAt(run.questions, run.questionIndex);
  const correct = kimariji === currentKimariji;
  return {
    ...run,
    phase: 'feedback',
    shownAtMs: null,
    advanceAtMs: correct ? atMs + CORRECT_FEEDBACK_MS : null,
    lastAnswerAtMs: atMs,
    answers: [...run.answers, { cardId: card.id, correct, reactionMs, wrongSubmits: 0 }],
  };
}
