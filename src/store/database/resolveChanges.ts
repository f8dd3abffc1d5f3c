import type { Database } from '@nozbe/watermelondb';

import { type BatchOperation, fetchRecordsById, prepareChange, type RecordChange } from './records';
import type { Table } from './Table';

export type ReplaceRule<Item> = (incoming: Item, current: Item) => boolean;

/**
 * Applies `inputs`, in order, to the records that `getRecordId` names, and returns the records that
 * changed. `applyInput` receives `undefined` for a record that does not exist yet.
 */
export async function resolveChanges<Item, Input>(
  database: Database,
  table: Table<Item>,
  inputs: readonly Input[],
  getRecordId: (input: Input) => string,
  applyInput: (current: Item | undefined, input: Input) => Item,
): Promise<RecordChange<Item>[]> {
  const storedRecords = await fetchRecordsById(database, table, [
    ...new Set(inputs.map(getRecordId)),
  ]);
  const records = new Map(storedRecords);
  for (const input of inputs) {
    const id = getRecordId(input);
    records.set(id, applyInput(records.get(id), input));
  }
  return Array.from(records, ([id, record]) => ({
    record,
    storedRecord: storedRecords.get(id),
  })).filter(({ record, storedRecord }) => record !== storedRecord);
}

/** Adds each of `records`, or replaces the record with the same id if `shouldReplace` allows it. */
export function resolveUpserts<Item>(
  database: Database,
  table: Table<Item>,
  records: readonly Item[],
  shouldReplace: ReplaceRule<Item>,
): Promise<RecordChange<Item>[]> {
  return resolveChanges(database, table, records, table.getId, (current, incoming) =>
    current === undefined || shouldReplace(incoming, current) ? incoming : current,
  );
}

export async function prepareUpserts<Item>(
  database: Database,
  table: Table<Item>,
  records: readonly Item[],
  shouldReplace: ReplaceRule<Item> = () => true,
): Promise<BatchOperation[]> {
  const changes = await resolveUpserts(database, table, records, shouldReplace);
  return changes.map(change => prepareChange(table, change));
}

/** Returns the result of `resolveChanges` as batch operations. */
export async function prepareChanges<Item, Input>(
  database: Database,
  table: Table<Item>,
  inputs: readonly Input[],
  getRecordId: (input: Input) => string,
  applyInput: (current: Item | undefined, input: Input) => Item,
): Promise<BatchOperation[]> {
  const changes = await resolveChanges(database, table, inputs, getRecordId, applyInput);
  return changes.map(change => prepareChange(table, change));
}
