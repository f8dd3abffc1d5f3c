import chunk from 'lodash-es/chunk';
import partition from 'lodash-es/partition';

import { type Settings, settingsSchema } from '../settings/Settings';
import { COLLECTION_NAMES, type CollectionName, RECORD_SCHEMAS } from './backupRecords';
import { MERGE_BATCH_SIZE, type RecordBatchHandler } from './BackupStore';
import { createBackupParser, type RawRecord } from './createBackupParser';
import { InvalidBackupError } from './InvalidBackupError';
import { parseBackupValue } from './parseBackupValue';

const CHUNK_BYTE_COUNT = 256 * 1024;
const TAIL_BYTE_COUNT = 64;

export interface ReadableFile {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readonly readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Reads only as far as `formatVersion`, which is the first key unless an editor reordered them. */
export async function readFormatVersion(file: ReadableFile): Promise<unknown> {
  const parser = createBackupParser();
  let hasKnownContent = false;
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    // A whole chunk without any part of a backup shows other JSON, however large the rest is.
    if (offset > 0 && !hasKnownContent) throw new InvalidBackupError('notBackup');
    const records = parser.writeBytes(await file.readBytes(offset, CHUNK_BYTE_COUNT));
    if (parser.header.has('formatVersion')) return parser.header.get('formatVersion');
    hasKnownContent ||= records.length > 0;
  }
  throw new InvalidBackupError(parser.isComplete() ? 'notBackup' : 'truncated');
}

/** Detects most truncated files at once. `readBackup` detects the rest at their end. */
export async function endsWithClosingBrace(file: ReadableFile): Promise<boolean> {
  const bytes = await file.readBytes(
    Math.max(file.byteCount - TAIL_BYTE_COUNT, 0),
    TAIL_BYTE_COUNT,
  );
  const tail = String.fromCharCode(...bytes).trimEnd();
  return tail === '' || tail.endsWith('}');
}

async function visitCollection<Name extends CollectionName>(
  name: Name,
  rawRecords: readonly RawRecord[],
  visitBatch: RecordBatchHandler<void>,
): Promise<void> {
  const records = rawRecords
    .filter(({ collectionName }) => collectionName === name)
    .map(({ index, value }) => parseBackupValue(RECORD_SCHEMAS[name], value, [name, index]));
  for (const batch of chunk(records, MERGE_BATCH_SIZE)) await visitBatch(name, batch);
}

/**
 * Streams the validated records of `file` to `visitBatch` and returns its settings.
 * Throws `InvalidBackupError` at the first problem, possibly after some batches.
 */
export async function readBackup(
  file: ReadableFile,
  visitBatch: RecordBatchHandler<void>,
  onProgress?: (ratio: number) => void,
): Promise<Settings> {
  // Collected across chunks, because choosing the active layout needs all of them in one batch.
  const rawLayouts: RawRecord[] = [];
  const parser = createBackupParser();
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    onProgress?.(offset / file.byteCount);
    const rawRecords = parser.writeBytes(await file.readBytes(offset, CHUNK_BYTE_COUNT));
    const [layouts, otherRecords] = partition(
      rawRecords,
      record => record.collectionName === 'layouts',
    );
    rawLayouts.push(...layouts);
    for (const name of COLLECTION_NAMES) await visitCollection(name, otherRecords, visitBatch);
  }
  await visitCollection('layouts', rawLayouts, visitBatch);

  if (!parser.isComplete()) throw new InvalidBackupError('truncated');
  const missingName = COLLECTION_NAMES.find(name => !parser.arrayKeys.has(name));
  if (missingName) throw new InvalidBackupError('invalidRecord', missingName);
  return parseBackupValue(settingsSchema, parser.header.get('settings'), ['settings']);
}
