import { type Database, Q } from '@nozbe/watermelondb';
import range from 'lodash-es/range';

import { CARD_COUNT } from '../domain/cards/Card';
import { type FlowBest, getFlowBestKey } from '../domain/flow/flowSession';
import type { PracticeMode } from '../domain/sessions/Session';
import type { CardTotals, DailyTotals } from '../domain/statistics/totals';
import type { LocalDate } from '../domain/time/localDate';
import { fetchRecords, fetchRecordsById } from './database/records';
import { cardTotalsTable, dailyTotalsTable, personalBestsTable } from './database/tables';

export interface StatisticsStore {
  /** Returns at most one record for each card and practice mode. */
  listCardTotals: () => Promise<CardTotals[]>;
  /** Returns the days from `startDate` on, or all days for `null`, in date order. */
  listDailyTotals: (mode: PracticeMode, startDate: LocalDate | null) => Promise<DailyTotals[]>;
  /** Returns the best of each set size, largest set first. */
  listFlowBests: () => Promise<FlowBest[]>;
}

export function createStatisticsStore(database: Database): StatisticsStore {
  return {
    listCardTotals: () => fetchRecords(database, cardTotalsTable),

    listDailyTotals: (mode, startDate) =>
      fetchRecords(
        database,
        dailyTotalsTable,
        Q.where('local_date', Q.gte(startDate ?? '')),
        Q.where('mode', mode),
        Q.sortBy('local_date'),
      ),

    async listFlowBests() {
      const cardCounts = range(CARD_COUNT, 0);
      const bests = await fetchRecordsById(
        database,
        personalBestsTable,
        cardCounts.map(getFlowBestKey),
      );
      return cardCounts.flatMap(cardCount => {
        const best = bests.get(getFlowBestKey(cardCount));
        return best ? { cardCount, totalMs: best.valueMs } : [];
      });
    },
  };
}
