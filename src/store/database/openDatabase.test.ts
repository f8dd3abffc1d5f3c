import SqliteDatabase from 'better-sqlite3';

import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { readRecords } from '../../../test/readRecords';
import { saveAttempts } from '../../../test/saveAttempts';
import { openSqliteRepository } from '../../../test/sqliteRepository';
import { createDatabasePath } from '../../../test/temporaryFiles';
import { NewerDataError } from '../../domain/storage/NewerDataError';
import { readValue, writeValue } from '../keyValueStorage';
import { openDatabase } from './openDatabase';
import { schema } from './schema';

it('reopens a file with its records', async () => {
  const databasePath = createDatabasePath();
  await saveAttempts(await openSqliteRepository(databasePath), [{ cardId: 17 }]);

  const reopenedRepository = await openSqliteRepository(databasePath);

  expect(await readRecords(reopenedRepository, 'attempts')).toMatchObject([{ cardId: 17 }]);
});

it('records the schema version that opened the file', async () => {
  const storage = createMemoryStorage();

  await openSqliteRepository(createDatabasePath(), storage);

  expect(readValue(storage, 'highestSchemaVersion')).toBe(schema.version);
});

it('does not open a file that a newer schema version has opened', async () => {
  const storage = createMemoryStorage();
  writeValue(storage, 'highestSchemaVersion', schema.version + 1);
  const openAdapter = jest.fn();

  await expect(openDatabase(openAdapter, storage)).rejects.toThrow(NewerDataError);
  expect(openAdapter).not.toHaveBeenCalled();
});

it('rolls back the attempt when a later statement of its batch fails', async () => {
  const databasePath = createDatabasePath();
  const repository = await openSqliteRepository(databasePath);
  new SqliteDatabase(databasePath).exec(
    "CREATE TRIGGER fail BEFORE INSERT ON daily_totals BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );

  await expect(saveAttempts(repository, [{}])).rejects.toMatchObject({ message: 'disk full' });

  expect(await readRecords(repository, 'attempts')).toEqual([]);
  expect(await repository.listCardTotals()).toEqual([]);
});
