import type { Database } from '@nozbe/watermelondb';

import type { LessonCompletion } from '../domain/study/studyRecords';
import { fetchRecords } from './database/records';
import { lessonCompletionsTable } from './database/tables';

export interface StudyStore {
  listLessonCompletions: () => Promise<LessonCompletion[]>;
}

export function createStudyStore(database: Database): StudyStore {
  return {
    listLessonCompletions: () => fetchRecords(database, lessonCompletionsTable),
  };
}
