import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hayatori-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Returns an unused path in a directory that is removed after the test file. */
export function createDatabasePath(): string {
  return join(temporaryDirectory, `${randomUUID()}.db`);
}
