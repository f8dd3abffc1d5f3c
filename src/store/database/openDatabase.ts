import { Database, type DatabaseAdapter, Model } from '@nozbe/watermelondb';

import { NewerDataError } from '../../domain/storage/NewerDataError';
import { type KeyValueStorage, readValue, writeValue } from '../keyValueStorage';
import { migrations, schema } from './schema';
import { TABLES } from './tables';

export interface AdapterOptions {
  readonly schema: typeof schema;
  readonly migrations: typeof migrations;
}

/** Resolves once the adapter is ready for queries, and rejects if its set-up fails. */
export type OpenAdapter = (options: AdapterOptions) => Promise<DatabaseAdapter>;

// WatermelonDB builds queries only for a table that has a model class.
const modelClasses = TABLES.map(
  ({ name }) =>
    class extends Model {
      static override table = name;
    },
);

/** Throws `NewerDataError` instead of opening a newer file, which WatermelonDB would erase. */
export async function openDatabase(
  openAdapter: OpenAdapter,
  storage: KeyValueStorage,
): Promise<Database> {
  const highestVersion = readValue(storage, 'highestSchemaVersion') ?? 0;
  if (highestVersion > schema.version) {
    throw new NewerDataError(
      `Expected a schema version of at most ${schema.version}, received ${highestVersion}`,
    );
  }
  // Written before the migration, so that the stored version is never lower than the file's.
  if (highestVersion < schema.version) writeValue(storage, 'highestSchemaVersion', schema.version);

  return new Database({ adapter: await openAdapter({ schema, migrations }), modelClasses });
}
