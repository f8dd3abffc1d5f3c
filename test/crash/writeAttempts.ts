// Saves attempts to the SQLite file given as the argument, and prints each id once it is saved.
import { writeSync } from 'node:fs';

import { saveAttempts } from '../saveAttempts';
import { openSqliteRepository } from '../sqliteRepository';

const MAX_ATTEMPT_COUNT = 20_000;

async function writeAttempts(databasePath: string) {
  const repository = await openSqliteRepository(databasePath);
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
    await saveAttempts(repository, [
      { id: String(index), cardId: 1 + (index % 100), correct: index % 7 > 0 },
    ]);
    writeSync(process.stdout.fd, `${index}\n`);
  }
}

void writeAttempts(process.argv[2]!);
