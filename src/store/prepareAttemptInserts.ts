import type { Database } from '@nozbe/watermelondb';

import type { Attempt } from '../domain/sessions/Attempt';
import { addToCardTotals, addToDailyTotals } from '../domain/statistics/addAttempt';
import { type BatchOperation, prepareInsert } from './database/records';
import { prepareChanges, resolveUpserts } from './database/resolveChanges';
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
  return [
    ...newAttempts.map(attempt => prepareInsert(attemptsTable, attempt)),
    ...(await prepareChanges(
      database,
      cardTotalsTable,
      newAttempts,
      getCardTotalsId,
      addToCardTotals,
    )),
    ...(await prepareChanges(
      database,
      dailyTotalsTable,
      newAttempts,
      getDailyTotalsId,
      addToDailyTotals,
    )),
  ];
}
