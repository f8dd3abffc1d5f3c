import { JSONParser, TokenType } from '@streamparser/json';

import { COLLECTION_NAMES } from './backupRecords';
import { InvalidBackupError } from './InvalidBackupError';

/** One element of a collection, not yet validated. */
export interface RawRecord {
  readonly collectionName: unknown;
  readonly index: string | number;
  readonly value: unknown;
}

export interface BackupParser {
  /** The values of the top-level keys `formatVersion` and `settings`, once they have been read. */
  readonly header: ReadonlyMap<unknown, unknown>;
  /** The keys that have been followed by an array so far. An empty array emits no record. */
  readonly arrayKeys: ReadonlySet<unknown>;
  /** Parses the next bytes of the file and returns the records that they complete. */
  readonly writeBytes: (bytes: Uint8Array) => RawRecord[];
  /** True once the top-level value is closed. */
  readonly isComplete: () => boolean;
}

export function createBackupParser(): BackupParser {
  const header = new Map<unknown, unknown>();
  const records: RawRecord[] = [];
  const parser = new JSONParser({
    paths: ['$.formatVersion', '$.settings', ...COLLECTION_NAMES.map(name => `$.${name}.*`)],
    // Drops each record once it is emitted, so memory does not grow with the file.
    keepStack: false,
  });
  parser.onValue = ({ value, key = '', stack }) => {
    if (stack.length === 1) header.set(key, value);
    else records.push({ collectionName: stack[1]?.key, index: key, value });
  };

  const arrayKeys = new Set<unknown>();
  let latestString: unknown;
  parser.onToken = ({ token, value }) => {
    if (token === TokenType.STRING) latestString = value;
    if (token === TokenType.LEFT_BRACKET) arrayKeys.add(latestString);
  };

  return {
    header,
    arrayKeys,
    writeBytes(bytes) {
      try {
        parser.write(bytes);
      } catch {
        throw new InvalidBackupError('malformed');
      }
      return records.splice(0);
    },
    isComplete: () => parser.isEnded,
  };
}
