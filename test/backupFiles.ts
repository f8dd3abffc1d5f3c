import { exportBackup } from '../src/domain/backup/exportBackup';
import type { ReadableFile } from '../src/domain/backup/readBackup';
import type { Repository } from '../src/store/Repository';

export function createTextFile(text: string, encoding: BufferEncoding = 'utf8'): ReadableFile {
  const bytes = Uint8Array.from(Buffer.from(text, encoding));
  return {
    byteCount: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export async function exportText(repository: Repository) {
  const parts: string[] = [];
  await exportBackup(repository, text => Promise.resolve(void parts.push(text)));
  return parts.join('');
}
