import type { Database } from '@nozbe/watermelondb';

import type { Attempt } from '../domain/sessions/Attempt';
import { addToCardTotals, addToDailyTotals } from '../domain/statistics/addAttempt';
import { type BatchOperation, prepareChange, prepareInsert } from './database/records';
import { resolveChanges, resolveUpserts } from './database/resolveChanges';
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
  const attemptChanges = await resolveUpserts(database, attemptsTable, attempts, () => false);
  const newAttempts = attemptChanges.map(change => change.record);
  const cardChanges = await resolveChanges(
    database,
    cardTotalsTable,
    newAttempts,
    getCardTotalsId,
    addToCardTotals,
  );
  const dayChanges = await resolveChanges(
    database,
    dailyTotalsTable,
    newAttempts,
    getDailyTotalsId,
    addToDailyTotals,
  );
  return [
    ...newAttempts.map(attempt => prepareInsert(attemptsTable, attempt)),
    ...cardChanges.map(change => prepareChange(cardTotalsTable, change)),
    ...dayChanges.map(change => prepareChange(dailyTotalsTable, change)),
  ];
}
