import type { DatabaseAdapter } from '@nozbe/watermelondb';

import type { AdapterOptions } from '../../src/store/database/openDatabase';
import type { KeyValueStorage } from '../../src/store/keyValueStorage';
import { openLokiAdapter } from './openLokiAdapter';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
}

export function openMemoryAdapter(options: AdapterOptions): Promise<DatabaseAdapter> {
  return openLokiAdapter({ ...options, dbName: 'memory', extraLokiOptions: { autosave: false } });
}
