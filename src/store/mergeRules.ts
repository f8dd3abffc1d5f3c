import { type Database, Q } from '@nozbe/watermelondb';

import type { BackupRecords, CollectionName } from '../domain/backup/backupRecords';
import { findActiveLayout, type Layout } from '../domain/layouts/Layout';
import type { Match } from '../domain/matches/Match';
import { isNewBest } from '../domain/sessions/PersonalBest';
import { type BatchOperation, fetchRecords, prepareChange } from './database/records';
import { prepareUpserts, type ReplaceRule, resolveUpserts } from './database/resolveChanges';
import type { Table } from './database/Table';
import * as tables from './database/tables';
import { prepareAttemptInserts } from './prepareAttemptInserts';
import { prepareMatchTotals } from './prepareMatchTotals';

interface MergeRule<Item> {
  readonly table: Table<Item>;
  readonly shouldReplace: ReplaceRule<Item>;
  /** Set where a merge involves more than upserts by `shouldReplace`. */
  readonly prepareMerge?: (
    database: Database,
    records: readonly Item[],
  ) => Promise<BatchOperation[]>;
}

function isUpdatedLater(incoming: { updatedAt: string }, current: { updatedAt: string }): boolean {
  return incoming.updatedAt > current.updatedAt;
}

/** The layout that is active on this device stays active. Without one, the file's choice holds. */
async function prepareLayoutMerge(
  database: Database,
  layouts: readonly Layout[],
): Promise<BatchOperation[]> {
  const [storedActiveLayout] = await fetchRecords(
    database,
    tables.layoutsTable,
    Q.where('active', true),
  );
  const activeLayout = storedActiveLayout ?? findActiveLayout(layouts) ?? layouts[0];
  const records = layouts.map(layout => ({ ...layout, active: layout.id === activeLayout?.id }));
  return prepareUpserts(database, tables.layoutsTable, records, isUpdatedLater);
}

async function prepareMatchMerge(
  database: Database,
  matches: readonly Match[],
): Promise<BatchOperation[]> {
  const changes = await resolveUpserts(database, tables.matchesTable, matches, isUpdatedLater);
  const replacedMatches = changes.flatMap(change => change.storedRecord ?? []);
  return [
    ...changes.map(change => prepareChange(tables.matchesTable, change)),
    ...(await prepareMatchTotals(
      database,
      replacedMatches,
      changes.map(change => change.record),
    )),
  ];
}

export const MERGE_RULES: { [Name in CollectionName]: MergeRule<BackupRecords[Name]> } = {
  sessions: { table: tables.sessionsTable, shouldReplace: () => false },
  attempts: {
    table: tables.attemptsTable,
    shouldReplace: () => false,
    prepareMerge: prepareAttemptInserts,
  },
  personalBests: { table: tables.personalBestsTable, shouldReplace: isNewBest },
  layouts: {
    table: tables.layoutsTable,
    shouldReplace: isUpdatedLater,
    prepareMerge: prepareLayoutMerge,
  },
  matches: {
    table: tables.matchesTable,
    shouldReplace: isUpdatedLater,
    prepareMerge: prepareMatchMerge,
  },
  mnemonics: { table: tables.mnemonicsTable, shouldReplace: isUpdatedLater },
  lessonCompletions: { table: tables.lessonCompletionsTable, shouldReplace: () => false },
  reviewSchedules: { table: tables.reviewSchedulesTable, shouldReplace: isUpdatedLater },
};
