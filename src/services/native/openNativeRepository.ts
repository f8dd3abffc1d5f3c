import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { type AdapterOptions, openDatabase } from '../../store/database/openDatabase';
import { createRepository, type Repository } from '../../store/Repository';

async function openSqliteAdapter(options: AdapterOptions): Promise<SQLiteAdapter> {
  // WatermelonDB autolinks its JSI module on iOS only.
  const adapter = new SQLiteAdapter({ ...options, dbName: 'hayatori', jsi: Platform.OS === 'ios' });
  await adapter.initializingPromise;
  return adapter;
}

export async function openNativeRepository(): Promise<Repository> {
  const storage = createMMKV({ id: 'hayatori' });
  return createRepository(await openDatabase(openSqliteAdapter, storage), storage);
}
