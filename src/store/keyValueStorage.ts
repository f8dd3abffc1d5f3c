import { z } from 'zod/v3';

import { settingsSchema } from '../domain/settings/Settings';
import { homeCountersSchema } from '../domain/statistics/HomeCounters';

/** The part of MMKV that the repository uses. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

const VALUE_SCHEMAS = {
  settings: settingsSchema,
  homeCounters: homeCountersSchema,
  highestSchemaVersion: z.number(),
};

type Key = keyof typeof VALUE_SCHEMAS;
type Value<K extends Key> = z.infer<(typeof VALUE_SCHEMAS)[K]>;

/** Throws if the stored text does not match the schema of `key`. */
export function readValue<K extends Key>(storage: KeyValueStorage, key: K): Value<K> | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : VALUE_SCHEMAS[key].parse(JSON.parse(text));
}

export function writeValue<K extends Key>(storage: KeyValueStorage, key: K, value: Value<K>): void {
  storage.set(key, JSON.stringify(value));
}
