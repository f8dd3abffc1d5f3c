// Reads raw rows and writes raw batches. WatermelonDB's models are not used: they keep unsaved
// values after a failed batch, and their cache makes fetch() quadratic on Android.
import { type Database, Q, type RawRecord } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { Column, Table } from './Table';

export type { BatchOperation };

type Row = Record<string, unknown>;

function decodeValue(column: Column, value: unknown): unknown {
  if (column.type === 'json') return JSON.parse(value as string);
  // SQLite returns booleans as 0 and 1.
  return column.type === 'boolean' ? Boolean(value) : value;
}

function decodeRow<Item>(table: Table<Item>, row: Row): Item {
  const record: Row = {};
  for (const column of table.columns) {
    record[column.fieldName] = decodeValue(column, row[column.name]);
  }
  return record as Item;
}

function encodeRow<Item>(table: Table<Item>, record: Item): RawRecord {
  const row: Row & RawRecord = { id: table.getId(record), _status: 'created', _changed: '' };
  for (const column of table.columns) {
    const value = record[column.fieldName as keyof Item];
    row[column.name] = column.type === 'json' ? JSON.stringify(value) : value;
  }
  return row;
}

export async function fetchRecords<Item>(
  database: Database,
  table: Table<Item>,
  ...clauses: Q.Clause[]
): Promise<Item[]> {
  const rows = (await database.get(table.name).query(clauses).unsafeFetchRaw()) as Row[];
  return rows.map(row => decodeRow(table, row));
}

/** Returns the stored records that have one of `ids`, keyed by id. */
export async function fetchRecordsById<Item>(
  database: Database,
  table: Table<Item>,
  ids: string[],
): Promise<Map<string, Item>> {
  if (ids.length === 0) return new Map();
  const records = await fetchRecords(database, table, Q.where('id', Q.oneOf(ids)));
  return new Map(records.map(record => [table.getId(record), record]));
}

export function prepareInsert<Item>(table: Table<Item>, record: Item): BatchOperation {
  return ['create', table.name, encodeRow(table, record)];
}

export function prepareUpdate<Item>(table: Table<Item>, record: Item): BatchOperation {
  return ['update', table.name, encodeRow(table, record)];
}

export function prepareDelete<Item>(table: Table<Item>, id: string): BatchOperation {
  return ['destroyPermanently', table.name, id];
}

export interface RecordChange<Item> {
  readonly record: Item;
  /** `undefined` if `record` is new. */
  readonly storedRecord: Item | undefined;
}

export function prepareChange<Item>(
  table: Table<Item>,
  { record, storedRecord }: RecordChange<Item>,
): BatchOperation {
  return storedRecord === undefined ? prepareInsert(table, record) : prepareUpdate(table, record);
}

/**
 * Commits the result of `prepareOperations` atomically. No other write runs between its reads and
 * the commit. From 1,000 operations on, the SQLite adapter rebuilds every index in the database.
 */
export function writeBatch(
  database: Database,
  prepareOperations: () => BatchOperation[] | Promise<BatchOperation[]>,
): Promise<void> {
  return database.write(async () => {
    const operations = await prepareOperations();
    if (operations.length > 0) await database.adapter.batch(operations);
  });
}
