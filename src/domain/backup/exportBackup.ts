import sum from 'lodash-es/sum';

import { getLocalDate } from '../time/localDate';
import { BACKUP_FORMAT_VERSION, COLLECTION_NAMES } from './backupRecords';
import type { BackupStorage } from './BackupStore';

export function getBackupFileName(now: Date): string {
  return `hayatori-${getLocalDate(now)}.json`;
}

/** Writes the backup through `appendText` in pages, with one record on each line. */
export async function exportBackup(
  storage: BackupStorage,
  appendText: (text: string) => Promise<void>,
  onProgress?: (ratio: number) => void,
): Promise<void> {
  const recordCount = sum(await Promise.all(COLLECTION_NAMES.map(storage.countRecords)));
  let writtenCount = 0;

  await appendText(
    `{"formatVersion":${BACKUP_FORMAT_VERSION},\n"settings":${JSON.stringify(storage.getSettings())}`,
  );
  for (const name of COLLECTION_NAMES) {
    let separator = '';
    await appendText(`,\n"${name}":[\n`);
    await storage.readPages(name, async records => {
      await appendText(separator + records.map(record => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      writtenCount += records.length;
      onProgress?.(writtenCount / recordCount);
    });
    await appendText(']');
  }
  await appendText('}\n');
}
