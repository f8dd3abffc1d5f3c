import type { Layout } from '../layouts/Layout';
import type { Match } from '../matches/Match';
import type { Attempt } from '../sessions/Attempt';
import type { PersonalBest } from '../sessions/PersonalBest';
import type { Session } from '../sessions/Session';
import type { LessonCompletion, Mnemonic, ReviewSchedule } from '../study/studyRecords';

/** The record type of each array in a backup file. Derived totals are not among them. */
export interface BackupRecords {
  sessions: Session;
  attempts: Attempt;
  personalBests: PersonalBest;
  layouts: Layout;
  matches: Match;
  mnemonics: Mnemonic;
  lessonCompletions: LessonCompletion;
  reviewSchedules: ReviewSchedule;
}

export type CollectionName = keyof BackupRecords;
