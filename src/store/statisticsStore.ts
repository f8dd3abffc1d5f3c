import type { Database } from '@nozbe/watermelondb';

import type { CardTotals } from '../domain/statistics/totals';
import { fetchRecords } from './database/records';
import { cardTotalsTable } from './database/tables';

export interface StatisticsStore {
  /** Returns at most one record for each card and practice mode. */
  listCardTotals: () => Promise<CardTotals[]>;
}

export function createStatisticsStore(database: Database): StatisticsStore {
  return {
    listCardTotals: () => fetchRecords(database, cardTotalsTable),
  };
}
