import type { BackupRecords, CollectionName } from '../src/domain/backup/backupRecords';
import type { Repository } from '../src/store/Repository';

/** Returns every stored record of one collection, ordered by id. */
export async function readRecords<Name extends CollectionName>(repository: Repository, name: Name) {
  const records: BackupRecords[Name][] = [];
  await repository.readPages(name, page => {
    records.push(...page);
  });
  return records;
}
