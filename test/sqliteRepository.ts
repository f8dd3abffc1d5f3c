import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { createMemoryStorage } from '../dev/storage/memoryStorage';
import { openDatabase } from '../src/store/database/openDatabase';
import { createRepository, type Repository } from '../src/store/Repository';

/** Opens the repository on a real SQLite file. `databasePath` must end in ".db". */
export async function openSqliteRepository(
  databasePath: string,
  storage = createMemoryStorage(),
): Promise<Repository> {
  const database = await openDatabase(async options => {
    const adapter = new SQLiteAdapter({ ...options, dbName: databasePath });
    await adapter.initializingPromise;
    return adapter;
  }, storage);
  return createRepository(database, storage);
}
