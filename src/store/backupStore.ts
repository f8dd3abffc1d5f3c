import { type Database, Q } from '@nozbe/watermelondb';

import type { BackupStore } from '../domain/backup/BackupStore';
import { fetchRecords, writeBatch } from './database/records';
import { prepareUpserts, resolveUpserts } from './database/resolveChanges';
import { MERGE_RULES } from './mergeRules';

const PAGE_SIZE = 1000;

export function createBackupStore(database: Database): BackupStore {
  return {
    countRecords: name => database.get(MERGE_RULES[name].table.name).query().fetchCount(),

    async readPages(name, visitPage) {
      const { table } = MERGE_RULES[name];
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

    async previewMerge(name, records) {
      const { table, shouldReplace } = MERGE_RULES[name];
      const changes = await resolveUpserts(database, table, records, shouldReplace);
      const updatedCount = changes.filter(change => change.storedRecord).length;
      return { addedCount: changes.length - updatedCount, updatedCount };
    },

    mergeRecords(name, records) {
      const { table, shouldReplace, prepareMerge } = MERGE_RULES[name];
      return writeBatch(database, () =>
        prepareMerge
          ? prepareMerge(database, records)
          : prepareUpserts(database, table, records, shouldReplace),
      );
    },
  };
}
