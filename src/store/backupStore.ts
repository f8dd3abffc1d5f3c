import { type Database, Q } from '@nozbe/watermelondb';

import type { BackupRecords, CollectionName } from '../domain/backup/backupRecords';
import { fetchRecords } from './database/records';
import type { Table } from './database/Table';
import * as tables from './database/tables';

const PAGE_SIZE = 1000;

const COLLECTION_TABLES: { [Name in CollectionName]: Table<BackupRecords[Name]> } = {
  sessions: tables.sessionsTable,
  attempts: tables.attemptsTable,
  personalBests: tables.personalBestsTable,
  layouts: tables.layoutsTable,
  matches: tables.matchesTable,
  mnemonics: tables.mnemonicsTable,
  lessonCompletions: tables.lessonCompletionsTable,
  reviewSchedules: tables.reviewSchedulesTable,
};

export interface BackupStore {
  /** Passes every record of a collection to `visitPage`, one non-empty page at a time. */
  readPages: <Name extends CollectionName>(
    name: Name,
    visitPage: (records: BackupRecords[Name][]) => Promise<void> | void,
  ) => Promise<void>;
}

export function createBackupStore(database: Database): BackupStore {
  return {
    async readPages(name, visitPage) {
      const table = COLLECTION_TABLES[name];
      // Continues after the last id, because an offset would rescan all earlier rows for each page.
      let lastId = '';
      for (;;) {
        const page = await fetchRecords(
          database,
          table,
          Q.where('id', Q.gt(lastId)),
          Q.sortBy('id'),
          Q.take(PAGE_SIZE),
        );
        const lastRecord = page.at(-1);
        if (!lastRecord) return;
        await visitPage(page);
        lastId = table.getId(lastRecord);
      }
    },
  };
}
