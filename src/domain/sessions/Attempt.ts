import type { LocalDate } from '../time/localDate';
import type { PracticeMode } from './Session';

/** The result of one question, as a mode's reducer produces it. */
export interface Answer {
  readonly cardId: number;
  readonly correct: boolean;
  /** An integer, or `null` for an answer without a time, such as a skip. */
  readonly reactionMs: number | null;
  readonly wrongSubmits: number;
}

/** A stored answer. */
export interface Attempt extends Answer {
  readonly id: string;
  readonly sessionId: string;
  readonly mode: PracticeMode;
  readonly at: string;
  readonly localDate: LocalDate;
}
