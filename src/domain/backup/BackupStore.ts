import type { Settings } from '../settings/Settings';
import type { BackupRecords, CollectionName } from './backupRecords';

/**
 * The most records that one `mergeRecords` call should get. With their totals they stay below the
 * 1,000 operations at which WatermelonDB rebuilds every index, which would make a restore quadratic.
 */
export const MERGE_BATCH_SIZE = 300;

export interface MergeCounts {
  readonly addedCount: number;
  readonly updatedCount: number;
}

export type RecordBatchHandler<Result> = <Name extends CollectionName>(
  name: Name,
  records: readonly BackupRecords[Name][],
) => Promise<Result>;

/** The storage that export and restore work on. */
export interface BackupStore {
  countRecords: (name: CollectionName) => Promise<number>;
  /** Passes every record of a collection to `visitPage`, one non-empty page at a time. */
  readPages: <Name extends CollectionName>(
    name: Name,
    visitPage: (records: BackupRecords[Name][]) => Promise<void> | void,
  ) => Promise<void>;
  /** Returns what `mergeRecords` would change, without writing. */
  previewMerge: RecordBatchHandler<MergeCounts>;
  /** Merges records by id and updates their totals, atomically. Deletes nothing. */
  mergeRecords: RecordBatchHandler<void>;
}

export interface BackupStorage extends BackupStore {
  getSettings: () => Settings;
  updateSettings: (settings: Settings) => void;
}
