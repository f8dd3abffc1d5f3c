import fc from 'fast-check';
import times from 'lodash-es/times';

import { createTextFile, exportText } from '../../../test/backupFiles';
import {
  buildAttempt,
  buildBest,
  buildLayout,
  buildMatch,
  buildSchedule,
  INSTANT,
} from '../../../test/builders';
import { createFakeRepository, type FakeRepository } from '../../../test/createFakeRepository';
import { saveAttempts } from '../../../test/saveAttempts';
import { openSqliteRepository } from '../../../test/sqliteRepository';
import { createDatabasePath } from '../../../test/temporaryFiles';
import type { Repository } from '../../store/Repository';
import { sumTotals } from '../statistics/totals';
import { previewRestore, restoreBackup } from './restoreBackup';

async function addOneOfEachRecord(repository: Repository) {
  await saveAttempts(repository, [{ cardId: 17 }]);
  await repository.mergeRecords('personalBests', [buildBest({ splitsMs: [400, 900] })]);
  await repository.mergeRecords('layouts', [buildLayout({ name: '大会用' })]);
  await repository.mergeRecords('matches', [buildMatch({ lostIds: [26] })]);
  await repository.mergeRecords('mnemonics', [
    { cardId: 17, text: '血はから紅', updatedAt: INSTANT },
  ]);
  await repository.mergeRecords('lessonCompletions', [{ lessonId: '87', completedAt: INSTANT }]);
  await repository.mergeRecords('reviewSchedules', [buildSchedule()]);
  repository.updateSettings({ memoriseSec: 45 });
}

async function readEverything(repository: Repository) {
  return {
    text: await exportText(repository),
    cardTotals: new Set(await repository.listCardTotals()),
    dailyTotals: await repository.listDailyTotals('flow', null),
    flowBests: await repository.listFlowBests(),
    overallTotals: await repository.listMatchTotals('overall'),
    lostCardTotals: await repository.listMatchTotals('lostCard'),
  };
}

let backupText: string;
let target: FakeRepository;

beforeEach(async () => {
  const source = await createFakeRepository();
  await addOneOfEachRecord(source);
  backupText = await exportText(source);
  target = await createFakeRepository();
});

it('gives the same records, statistics and bests after export, clear and restore', async () => {
  const playerText = fc
    .string({ unit: fc.constantFrom('🎴', '"', "'", '\n', '\\', '札', '%', '\u2028', '}') })
    .map(text => `<${text}>`);
  const cardId = fc.integer({ min: 1, max: 100 });
  const attempt = fc.record({
    cardId,
    mode: fc.constantFrom('flow', 'blind'),
    correct: fc.boolean(),
    reactionMs: fc.option(fc.nat(90_000)),
    localDate: fc.constantFrom('2026-12-31', '2027-01-01'),
  });
  const match = fc.record({
    opponent: playerText,
    notes: playerText,
    lostIds: fc.uniqueArray(cardId),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(attempt), fc.array(match), async (attempts, matches) => {
      const repository = await openSqliteRepository(createDatabasePath());
      await addOneOfEachRecord(repository);
      await saveAttempts(repository, attempts);
      await repository.mergeRecords('matches', matches.map(buildMatch));
      const expected = await readEverything(repository);

      await repository.clearAllData();
      await restoreBackup(repository, createTextFile(expected.text));

      expect(await readEverything(repository)).toEqual(expected);
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('previews what a restore adds without writing', async () => {
  const preview = await previewRestore(target, createTextFile(backupText));

  expect([...preview.counts.values()]).toEqual(Array(8).fill({ addedCount: 1, updatedCount: 0 }));
  expect(target.getWriteCount()).toBe(0);
});

it('changes nothing when a file is restored twice', async () => {
  await restoreBackup(target, createTextFile(backupText));
  const expected = await readEverything(target);

  await restoreBackup(target, createTextFile(backupText));

  expect(await readEverything(target)).toEqual(expected);
});

describe('a restore interrupted after three batches', () => {
  beforeEach(async () => {
    const source = await createFakeRepository();
    await source.mergeRecords(
      'attempts',
      times(2500, () => buildAttempt()),
    );
    backupText = await exportText(source);
    target.failNextWrite(3);
    await Promise.allSettled([restoreBackup(target, createTextFile(backupText))]);
  });

  it('leaves totals that match the stored attempts', async () => {
    expect(await target.countRecords('attempts')).toBe(900);
    expect(sumTotals(await target.listCardTotals()).attemptCount).toBe(900);
  });

  it('completes when it is run again', async () => {
    await restoreBackup(target, createTextFile(backupText));

    expect(sumTotals(await target.listCardTotals()).attemptCount).toBe(2500);
  });
});

it.each<[string, (text: string) => string]>([
  ['a byte order mark', text => `\ufeff${text}`],
  ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['other indentation', text => JSON.stringify(JSON.parse(text), null, '\t')],
  [
    'reversed keys',
    text =>
      JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text) as object).reverse())),
  ],
  ['times with an offset', text => text.replaceAll('T10:00:00.000Z', ' 19:00:00+09:00')],
  ['escaped characters', text => text.replace('大', '\\u5927')],
])('restores the same from a file with %s', async (_, resaveText) => {
  const file = createTextFile(resaveText(backupText));

  await previewRestore(target, file);
  await restoreBackup(target, file);

  expect(await exportText(target)).toBe(backupText);
});

it.each<[string, (text: string) => string, object]>([
  ['an empty file', () => '', { problem: 'truncated' }],
  ['a truncated file', text => text.slice(0, -3), { problem: 'truncated' }],
  ['a file truncated within a record', text => text.slice(0, -20), { problem: 'truncated' }],
  ['another JSON object', () => '{"name":"other"}', { problem: 'notBackup' }],
  ['a JSON array', () => '[1,2]', { problem: 'notBackup' }],
  ['text that is not JSON', () => 'date,opponent', { problem: 'malformed' }],
  [
    'a newer format',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
    { problem: 'newerFormat' },
  ],
  [
    'a newer format with its version last',
    () => '{"attempts":[{}],"formatVersion":2}',
    { problem: 'newerFormat' },
  ],
  [
    'an unknown card',
    text => text.replace('"lostIds":[26]', '"lostIds":[101]'),
    { problem: 'unknownCard', location: 'matches.0.lostIds.0' },
  ],
  [
    'an impossible date',
    text => text.replace('"date":"2027-01-09"', '"date":"2027-02-30"'),
    { problem: 'invalidRecord', location: 'matches.0.date' },
  ],
  [
    'a renamed collection',
    text => text.replace('"matches"', '"Matches"'),
    { problem: 'invalidRecord', location: 'matches' },
  ],
])('rejects %s', async (_, damageText, expectedError) => {
  await expect(
    previewRestore(target, createTextFile(damageText(backupText))),
  ).rejects.toMatchObject(expectedError);
});

it('rejects a file saved as UTF-16', async () => {
  await expect(
    previewRestore(target, createTextFile(`\ufeff${backupText}`, 'utf16le')),
  ).rejects.toMatchObject({ problem: 'malformed' });
});

it('rejects a file over 1 GB without reading it', async () => {
  const file = { byteCount: 1_000_000_001, readBytes: jest.fn() };

  await expect(previewRestore(target, file)).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
