import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { calculateTotals, sumTotals } from '../../src/domain/statistics/totals';
import type { Repository } from '../../src/store/Repository';
import { readRecords } from '../readRecords';
import { openSqliteRepository } from '../sqliteRepository';
import { createDatabasePath } from '../temporaryFiles';

const KILL_AFTER_ATTEMPT_COUNT = 150;

describe('a SQLite file whose writer was killed', () => {
  const acknowledgedIds: string[] = [];
  let repository: Repository;

  beforeAll(async () => {
    const databasePath = createDatabasePath();
    const writer = spawn(
      process.execPath,
      ['--import=tsx', join(__dirname, 'writeAttempts.ts'), databasePath],
      { stdio: ['ignore', 'pipe', 'inherit'] },
    );
    createInterface(writer.stdout).on('line', attemptId => {
      acknowledgedIds.push(attemptId);
      if (acknowledgedIds.length === KILL_AFTER_ATTEMPT_COUNT) writer.kill('SIGKILL');
    });
    await once(writer, 'close');
    repository = await openSqliteRepository(databasePath);
  });

  it('has every acknowledged attempt', async () => {
    const attempts = await readRecords(repository, 'attempts');

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(KILL_AFTER_ATTEMPT_COUNT);
    expect(attempts.map(attempt => attempt.id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('has totals equal to a recount', async () => {
    const recountedTotals = calculateTotals(await readRecords(repository, 'attempts'));

    expect(sumTotals(await repository.listCardTotals())).toEqual(recountedTotals);
    expect(sumTotals(await repository.listDailyTotals('trainerUpperVerse', null))).toEqual(
      recountedTotals,
    );
  });
});
