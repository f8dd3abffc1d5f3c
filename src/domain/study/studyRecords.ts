import { createTextSchema } from '../text/playerText';
import type { LocalDate } from '../time/localDate';

export const MAX_MNEMONIC_LENGTH = 100;

export const mnemonicTextSchema = createTextSchema(MAX_MNEMONIC_LENGTH);

export interface Mnemonic {
  readonly cardId: number;
  /** Empty after the player removes it, so that restoring an older backup does not bring it back. */
  readonly text: string;
  readonly updatedAt: string;
}

export interface LessonCompletion {
  readonly lessonId: string;
  readonly completedAt: string;
}

/** The spaced repetition state of one card. */
export interface ReviewSchedule {
  readonly cardId: number;
  readonly stability: number;
  readonly difficulty: number;
  readonly dueDate: LocalDate;
  /** The latest day on which the card was rated. */
  readonly lastReviewDate: LocalDate;
  /** The latest day on which its torifuda was answered correctly. */
  readonly lastCorrectDate: LocalDate | null;
  readonly updatedAt: string;
}
