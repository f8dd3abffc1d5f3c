import { type Database, Q } from '@nozbe/watermelondb';

import type { HomeCounters } from '../domain/statistics/HomeCounters';
import type { LocalDate } from '../domain/time/localDate';
import { fetchRecords } from './database/records';
import { personalBestsTable, sessionsTable } from './database/tables';
import { type KeyValueStorage, readValue, writeValue } from './keyValueStorage';

export interface HomeCountersStore {
  /** Returns the result of the latest `refreshHomeCounters`, if that was for `localDate`. */
  getCachedHomeCounters: (localDate: LocalDate) => HomeCounters | undefined;
  /** Reads the counters from the database and caches them. */
  refreshHomeCounters: (localDate: LocalDate) => Promise<HomeCounters>;
}

export function createHomeCountersStore(
  database: Database,
  storage: KeyValueStorage,
): HomeCountersStore {
  return {
    getCachedHomeCounters(localDate) {
      const counters = readValue(storage, 'homeCounters');
      return counters?.localDate === localDate ? counters : undefined;
    },

    async refreshHomeCounters(localDate) {
      // A condition on `state` would let SQLite choose that index and scan every finished session.
      const sessions = await fetchRecords(
        database,
        sessionsTable,
        Q.where('local_date', localDate),
      );
      const [lowestBest] = await fetchRecords(
        database,
        personalBestsTable,
        Q.where('key', Q.like('trainer:%')),
        Q.sortBy('value_ms'),
        Q.take(1),
      );
      const counters = {
        localDate,
        sessionCount: sessions.filter(session => session.state === 'finished').length,
        bestAverageMs: lowestBest?.valueMs ?? null,
      };
      writeValue(storage, 'homeCounters', counters);
      return counters;
    },
  };
}
