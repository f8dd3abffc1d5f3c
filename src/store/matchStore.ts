import { type Database, Q } from '@nozbe/watermelondb';

import type { Match } from '../domain/matches/Match';
import type { LocalDate } from '../domain/time/localDate';
import { fetchRecords } from './database/records';
import { matchesTable } from './database/tables';

export interface MatchStore {
  /** Returns the matches played on or after `startDate`. */
  listMatchesSince: (startDate: LocalDate) => Promise<Match[]>;
}

export function createMatchStore(database: Database): MatchStore {
  return {
    listMatchesSince: startDate =>
      fetchRecords(database, matchesTable, Q.where('date', Q.gte(startDate))),
  };
}
