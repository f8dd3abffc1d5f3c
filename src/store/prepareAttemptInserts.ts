import type { Database } from '@nozbe/watermelondb';
import uniqBy from 'lodash-es/uniqBy';

import type { Attempt } from '../domain/sessions/Attempt';
import { addToCardTotals, addToDailyTotals } from '../domain/statistics/addAttempt';
import {
  type BatchOperation,
  fetchRecordsById,
  prepareInsert,
  prepareUpdate,
} from './database/records';
import type { Table } from './database/Table';
import {
  attemptsTable,
  cardTotalsTable,
  dailyTotalsTable,
  getCardTotalsId,
  getDailyTotalsId,
} from './database/tables';

/** Inserts the `attempts` whose ids are not stored yet, and adds them to both totals tables. */
export async function prepareAttemptInserts(
  database: Database,
  attempts: readonly Attempt[],
): Promise<BatchOperation[]> {
  const storedAttempts = await fetchRecordsById(
    database,
    attemptsTable,
    attempts.map(attemptsTable.getId),
  );
  const newAttempts = uniqBy(attempts, attemptsTable.getId).filter(
    attempt => !storedAttempts.has(attempt.id),
  );

  async function prepareTotals<Item>(
    table: Table<Item>,
    getTotalsId: (attempt: Attempt) => string,
    addAttempt: (totals: Item | undefined, attempt: Attempt) => Item,
  ): Promise<BatchOperation[]> {
    const storedTotals = await fetchRecordsById(database, table, [
      ...new Set(newAttempts.map(getTotalsId)),
    ]);
    const changedTotals = new Map<string, Item>();
    for (const attempt of newAttempts) {
      const id = getTotalsId(attempt);
      changedTotals.set(id, addAttempt(changedTotals.get(id) ?? storedTotals.get(id), attempt));
    }
    return Array.from(changedTotals, ([id, totals]) =>
      storedTotals.has(id) ? prepareUpdate(table, totals) : prepareInsert(table, totals),
    );
  }

  return [
    ...newAttempts.map(attempt => prepareInsert(attemptsTable, attempt)),
    ...(await prepareTotals(cardTotalsTable, getCardTotalsId, addToCardTotals)),
    ...(await prepareTotals(dailyTotalsTable, getDailyTotalsId, addToDailyTotals)),
  ];
}
