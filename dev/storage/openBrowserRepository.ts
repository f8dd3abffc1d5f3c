import type { DatabaseAdapter } from '@nozbe/watermelondb';

import { type AdapterOptions, openDatabase } from '../../src/store/database/openDatabase';
import type { KeyValueStorage } from '../../src/store/keyValueStorage';
import { createRepository, type Repository } from '../../src/store/Repository';
import { openLokiAdapter } from './openLokiAdapter';

const AUTOSAVE_INTERVAL_MS = 100;

const browserStorage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
};

function openIndexedDbAdapter(options: AdapterOptions): Promise<DatabaseAdapter> {
  return openLokiAdapter({
    ...options,
    dbName: 'hayatori',
    extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
  });
}

/** Opens a repository that persists in IndexedDB and localStorage. */
export async function openBrowserRepository(): Promise<Repository> {
  return createRepository(await openDatabase(openIndexedDbAdapter, browserStorage), browserStorage);
}
