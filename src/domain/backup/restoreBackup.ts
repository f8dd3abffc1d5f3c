import isEqual from 'lodash-es/isEqual';

import { BACKUP_FORMAT_VERSION, type CollectionName } from './backupRecords';
import type { BackupStorage, MergeCounts } from './BackupStore';
import { InvalidBackupError } from './InvalidBackupError';
import {
  endsWithClosingBrace,
  type ReadableFile,
  readBackup,
  readFormatVersion,
} from './readBackup';

const MAX_BACKUP_BYTE_COUNT = 1_000_000_000;

export interface RestorePreview {
  /** Has an entry for each collection that would change. */
  readonly counts: ReadonlyMap<CollectionName, MergeCounts>;
  readonly changesSettings: boolean;
}

/** Validates all of `file` without writing, and returns what restoring it would change. */
export async function previewRestore(
  storage: BackupStorage,
  file: ReadableFile,
  onProgress?: (ratio: number) => void,
): Promise<RestorePreview> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new InvalidBackupError('tooLarge');

  const formatVersion = await readFormatVersion(file);
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION)
    throw new InvalidBackupError('newerFormat');
  if (formatVersion !== BACKUP_FORMAT_VERSION)
    throw new InvalidBackupError('invalidRecord', 'formatVersion');
  if (!(await endsWithClosingBrace(file))) throw new InvalidBackupError('truncated');

  const counts = new Map<CollectionName, MergeCounts>();
  const settings = await readBackup(
    file,
    async (name, records) => {
      const { addedCount, updatedCount } = await storage.previewMerge(name, records);
      if (addedCount + updatedCount === 0) return;
      const previousCounts = counts.get(name) ?? { addedCount: 0, updatedCount: 0 };
      counts.set(name, {
        addedCount: previousCounts.addedCount + addedCount,
        updatedCount: previousCounts.updatedCount + updatedCount,
      });
    },
    onProgress,
  );
  return { counts, changesSettings: !isEqual(settings, storage.getSettings()) };
}

/**
 * Merges a file that `previewRestore` has accepted. Each batch is atomic and idempotent, so an
 * interrupted restore leaves consistent data and can be run again.
 */
export async function restoreBackup(
  storage: BackupStorage,
  file: ReadableFile,
  onProgress?: (ratio: number) => void,
): Promise<void> {
  storage.updateSettings(await readBackup(file, storage.mergeRecords, onProgress));
}
