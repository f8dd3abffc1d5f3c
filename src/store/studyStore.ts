import type { Database } from '@nozbe/watermelondb';

import type { Mnemonic, ReviewSchedule } from '../domain/study/studyRecords';
import { fetchRecords, writeBatch } from './database/records';
import { prepareUpserts } from './database/resolveChanges';
import { lessonCompletionsTable, mnemonicsTable, reviewSchedulesTable } from './database/tables';

/** Lesson completions and review schedules are written with the session that changes them. */
export interface StudyStore {
  listCompletedLessonIds: () => Promise<string[]>;
  listReviewSchedules: () => Promise<ReviewSchedule[]>;
  listMnemonics: () => Promise<Mnemonic[]>;
  saveMnemonic: (mnemonic: Mnemonic) => Promise<void>;
}

export function createStudyStore(database: Database): StudyStore {
  return {
    async listCompletedLessonIds() {
      const completions = await fetchRecords(database, lessonCompletionsTable);
      return completions.map(completion => completion.lessonId);
    },
    listReviewSchedules: () => fetchRecords(database, reviewSchedulesTable),
    listMnemonics: () => fetchRecords(database, mnemonicsTable),
    saveMnemonic: mnemonic =>
      writeBatch(database, () => prepareUpserts(database, mnemonicsTable, [mnemonic])),
  };
}
