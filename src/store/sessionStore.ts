import { type Database, Q } from '@nozbe/watermelondb';

import { isNewBest, type PersonalBest } from '../domain/sessions/PersonalBest';
import type { SessionUpdate } from '../domain/sessions/sessionUpdate';
import { affectsSchedule, updateSchedule } from '../domain/study/updateSchedule';
import { fetchRecords, prepareUpdate, writeBatch } from './database/records';
import { prepareChanges, prepareUpserts } from './database/resolveChanges';
import {
  getCardRecordId,
  lessonCompletionsTable,
  personalBestsTable,
  reviewSchedulesTable,
  sessionsTable,
} from './database/tables';
import { prepareAttemptInserts } from './prepareAttemptInserts';

export interface SessionStore {
  /** Applies `updates` in order, in one batch. Saving the same updates again changes nothing. */
  saveSessionUpdates: (updates: readonly SessionUpdate[]) => Promise<void>;
  /** Marks every session that is `running` or `paused` as `abandoned`. */
  abandonOpenSessions: () => Promise<void>;
  getPersonalBest: (key: string) => Promise<PersonalBest | null>;
}

export function createSessionStore(database: Database): SessionStore {
  return {
    saveSessionUpdates(updates) {
      const sessions = updates.map(update => update.session);
      const attempts = updates.flatMap(update => update.newAttempts);
      const bests = updates.flatMap(update => update.best ?? []);
      const completedLessons = updates.flatMap(update => update.completedLesson ?? []);
      return writeBatch(database, async () => [
        ...(await prepareUpserts(database, sessionsTable, sessions)),
        ...(await prepareAttemptInserts(database, attempts)),
        ...(await prepareChanges(
          database,
          reviewSchedulesTable,
          attempts.filter(affectsSchedule),
          getCardRecordId,
          updateSchedule,
        )),
        ...(await prepareUpserts(database, personalBestsTable, bests, isNewBest)),
        ...(await prepareUpserts(database, lessonCompletionsTable, completedLessons)),
      ]);
    },

    abandonOpenSessions: () =>
      writeBatch(database, async () => {
        const openSessions = await fetchRecords(
          database,
          sessionsTable,
          Q.where('state', Q.oneOf(['running', 'paused'])),
        );
        return openSessions.map(session =>
          prepareUpdate(sessionsTable, { ...session, state: 'abandoned' }),
        );
      }),

    async getPersonalBest(key) {
      const [best] = await fetchRecords(database, personalBestsTable, Q.where('id', key));
      return best ?? null;
    },
  };
}
