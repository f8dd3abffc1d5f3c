import LokiJSAdapter, { type LokiAdapterOptions } from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { toPromise } from '@nozbe/watermelondb/utils/fp/Result';

logger.silence();

interface LokiDatabase {
  collections: { ensureIndex: (columnName: string) => void }[];
}

/** LokiJS otherwise scans a table for a query by id, where SQLite uses the primary key. */
function indexIdColumns({ collections }: LokiDatabase): void {
  collections.forEach(collection => collection.ensureIndex('id'));
}

export async function openLokiAdapter(options: LokiAdapterOptions): Promise<LokiJSAdapter> {
  const adapter = new LokiJSAdapter({
    useWebWorker: false,

    // The incremental adapter deletes its database on first launch, races its own connection in
    // doing so, and logs an error.
    useIncrementalIndexedDB: false,
    ...options,
  });
  await toPromise<void>(callback => adapter.unsafeExecute({ loki: indexIdColumns }, callback));
  return adapter;
}
