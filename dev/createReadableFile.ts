import type { ReadableFile } from '../src/domain/backup/readBackup';

export function createReadableFile(blob: Blob): ReadableFile {
  return {
    byteCount: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
