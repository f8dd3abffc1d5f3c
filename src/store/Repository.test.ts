import {
  buildAttempt,
  buildBest,
  buildLayout,
  buildMatch,
  buildSession,
  buildSessionUpdate,
  INSTANT,
} from '../../test/builders';
import { createFakeRepository } from '../../test/createFakeRepository';
import { readRecords } from '../../test/readRecords';
import { saveAttempts } from '../../test/saveAttempts';
import { openSqliteRepository } from '../../test/sqliteRepository';
import { createDatabasePath } from '../../test/temporaryFiles';
import type { PersonalBest } from '../domain/sessions/PersonalBest';
import type { Repository } from './Repository';

describe.each([
  ['the in-memory fake', createFakeRepository],
  ['a SQLite file', () => openSqliteRepository(createDatabasePath())],
])('Repository on %s', (_, openRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  function saveBest(overrides: Partial<PersonalBest>) {
    return repository.saveSessionUpdates([buildSessionUpdate({ best: buildBest(overrides) })]);
  }

  describe('sessions', () => {
    it('reads back an attempt with false and null unchanged', async () => {
      const attempt = buildAttempt({ correct: false, reactionMs: null });

      await saveAttempts(repository, [attempt]);

      expect(await readRecords(repository, 'attempts')).toEqual([attempt]);
    });

    it('stores the last of several updates to one session', async () => {
      await repository.saveSessionUpdates([
        buildSessionUpdate({ session: buildSession({ state: 'running' }) }),
        buildSessionUpdate({ session: buildSession({ state: 'finished' }) }),
      ]);

      expect(await readRecords(repository, 'sessions')).toMatchObject([{ state: 'finished' }]);
    });

    it('counts an attempt once when it is saved twice', async () => {
      await saveAttempts(repository, [{ id: 'a' }]);
      await saveAttempts(repository, [{ id: 'a' }]);

      expect(await repository.listCardTotals()).toMatchObject([{ attemptCount: 1 }]);
    });

    it.each([
      ['running', 'abandoned'],
      ['paused', 'abandoned'],
      ['finished', 'finished'],
    ] as const)(
      'leaves a %s session %s after abandonOpenSessions',
      async (state, expectedState) => {
        await repository.saveSessionUpdates([
          buildSessionUpdate({ session: buildSession({ state }) }),
        ]);

        await repository.abandonOpenSessions();

        expect(await readRecords(repository, 'sessions')).toMatchObject([{ state: expectedState }]);
      },
    );
  });

  describe('personal bests', () => {
    it('returns null for a key without a best', async () => {
      expect(await repository.getPersonalBest('flow:100')).toBeNull();
    });

    it.each([
      [900, 'second'],
      [1000, 'first'],
      [1100, 'first'],
    ])('after 1000 ms and then %i ms keeps the %s', async (valueMs, expectedSessionId) => {
      await saveBest({ valueMs: 1000, sessionId: 'first' });

      await saveBest({ valueMs, sessionId: 'second' });

      expect(await repository.getPersonalBest('flow:100')).toMatchObject({
        sessionId: expectedSessionId,
      });
    });
  });

  describe('totals', () => {
    it('accumulates attempts across batches', async () => {
      await saveAttempts(repository, [{ reactionMs: 1000 }, { correct: false, reactionMs: null }]);
      await saveAttempts(repository, [{ reactionMs: 500 }]);

      expect(await repository.listCardTotals()).toMatchObject([
        { attemptCount: 3, correctCount: 2, timedCount: 2, reactionSumMs: 1500 },
      ]);
    });

    it('stores separate totals for each practice mode', async () => {
      await saveAttempts(repository, [{ mode: 'flow' }, { mode: 'blind' }]);

      expect(await repository.listCardTotals()).toHaveLength(2);
    });

    it('lists the daily totals of one mode from a start date, in date order', async () => {
      await saveAttempts(repository, [
        { mode: 'flow', localDate: '2027-01-09' },
        { mode: 'flow', localDate: '2027-01-01' },
        { mode: 'flow', localDate: '2026-12-31' },
        { mode: 'blind', localDate: '2027-01-05' },
      ]);

      expect(await repository.listDailyTotals('flow', '2027-01-01')).toMatchObject([
        { localDate: '2027-01-01' },
        { localDate: '2027-01-09' },
      ]);
    });
  });

  describe("Home's counters", () => {
    it('counts only the sessions finished on the given day', async () => {
      await repository.saveSessionUpdates([
        buildSessionUpdate({ session: buildSession({ id: 'a' }) }),
        buildSessionUpdate({ session: buildSession({ id: 'b', state: 'abandoned' }) }),
        buildSessionUpdate({ session: buildSession({ id: 'c', localDate: '2027-01-08' }) }),
      ]);

      expect(await repository.refreshHomeCounters('2027-01-09')).toMatchObject({ sessionCount: 1 });
    });

    it('uses the lowest Trainer best as the best average', async () => {
      await saveBest({ key: 'trainer:a', valueMs: 1200 });
      await saveBest({ key: 'trainer:b', valueMs: 900 });
      await saveBest({ key: 'flow:10', valueMs: 500 });

      expect(await repository.refreshHomeCounters('2027-01-09')).toMatchObject({
        bestAverageMs: 900,
      });
    });

    it('caches the counters for their own day only', async () => {
      const counters = await repository.refreshHomeCounters('2027-01-09');

      expect(repository.getCachedHomeCounters('2027-01-09')).toEqual(counters);
      expect(repository.getCachedHomeCounters('2027-01-10')).toBeUndefined();
    });
  });

  describe('settings', () => {
    it('starts with the defaults', () => {
      expect(repository.getSettings()).toMatchObject({ showNumber: false, memoriseSec: 15 });
    });

    it('keeps the other settings when one changes', () => {
      repository.updateSettings({ showNumber: true });
      repository.updateSettings({ memoriseSec: 30 });

      expect(repository.getSettings()).toMatchObject({ showNumber: true, memoriseSec: 30 });
    });
  });

  describe('layouts', () => {
    beforeEach(async () => {
      await repository.saveLayout(
        { id: 'a', name: 'First', slots: [] },
        '2027-01-01T00:00:00.000Z',
      );
      await repository.saveLayout(
        { id: 'b', name: 'Second', slots: [] },
        '2027-01-02T00:00:00.000Z',
      );
    });

    it('makes the first saved layout active', async () => {
      expect(await repository.listLayouts()).toMatchObject([{ active: true }, { active: false }]);
    });

    it('deactivates the previous layout when another is activated', async () => {
      await repository.activateLayout('b');

      expect(await repository.listLayouts()).toMatchObject([{ active: false }, { active: true }]);
    });

    it('activates another layout when the active one is deleted', async () => {
      await repository.deleteLayout('a');

      expect(await repository.listLayouts()).toMatchObject([{ id: 'b', active: true }]);
    });

    it('keeps createdAt and active when a layout is saved again', async () => {
      const slots = [{ zone: 'ownR', row: 3, position: 1, cardId: 87 }] as const;

      await repository.saveLayout({ id: 'a', name: 'Renamed', slots }, '2027-01-03T00:00:00.000Z');

      expect((await repository.listLayouts())[0]).toEqual({
        id: 'a',
        name: 'Renamed',
        slots,
        active: true,
        createdAt: '2027-01-01T00:00:00.000Z',
        updatedAt: '2027-01-03T00:00:00.000Z',
      });
    });
  });

  describe('matches', () => {
    it('lists matches by date, then round, then createdAt, newest first', async () => {
      await repository.mergeRecords('matches', [
        buildMatch({ id: 'a', date: '2027-01-08', round: 9 }),
        buildMatch({ id: 'b', round: 2 }),
        buildMatch({ id: 'c', round: 10 }),
        buildMatch({ id: 'd', round: 2, createdAt: '2027-01-09T11:00:00.000Z' }),
      ]);

      expect(await repository.listMatches(0, 10)).toMatchObject([
        { id: 'c' },
        { id: 'd' },
        { id: 'b' },
        { id: 'a' },
      ]);
    });

    it('replaces the old values of an edited match in the totals', async () => {
      await repository.saveMatch('a', buildMatch({ result: 'win', cardDiff: 5 }), INSTANT);

      await repository.saveMatch('a', buildMatch({ result: 'loss', cardDiff: 3 }), INSTANT);

      expect(await repository.listMatchTotals('overall')).toMatchObject([
        { matchCount: 1, winCount: 0, cardDiffSum: -3 },
      ]);
    });

    it('removes the totals of a deleted match', async () => {
      await repository.saveMatch('a', buildMatch({ lostIds: [17] }), INSTANT);

      await repository.deleteMatch('a');

      expect(await repository.listMatchTotals('lostCard')).toEqual([]);
    });

    it.each([
      ['width, case and spaces', 'ＳＡＴＯ\u3000Ken', 'Sato Ken'],
      ['SQL syntax', 'O\'Neil?"); DROP TABLE matches;--', 'O\'Neil?"); DROP TABLE matches;--'],
    ])('groups an opponent regardless of %s', async (_, firstSpelling, secondSpelling) => {
      await repository.saveMatch('a', buildMatch({ opponent: firstSpelling }), INSTANT);
      await repository.saveMatch('b', buildMatch({ opponent: secondSpelling }), INSTANT);

      expect(await repository.listMatchTotals('opponent')).toMatchObject([
        { subject: secondSpelling, matchCount: 2 },
      ]);
    });
  });

  describe('merging', () => {
    it.each([
      ['2027-01-10T00:00:00.000Z', 9],
      ['2027-01-08T00:00:00.000Z', 5],
    ])(
      'keeps the later version of a match when one updated at %s arrives',
      async (updatedAt, expectedCardDiff) => {
        await repository.saveMatch('a', buildMatch({ cardDiff: 5 }), INSTANT);

        await repository.mergeRecords('matches', [buildMatch({ id: 'a', cardDiff: 9, updatedAt })]);

        expect(await repository.listMatches(0, 10)).toMatchObject([{ cardDiff: expectedCardDiff }]);
        expect(await repository.listMatchTotals('overall')).toMatchObject([
          { cardDiffSum: expectedCardDiff },
        ]);
      },
    );

    it('keeps the lower personal best', async () => {
      await saveBest({ valueMs: 900 });

      await repository.mergeRecords('personalBests', [buildBest({ valueMs: 1000 })]);

      expect(await repository.listFlowBests()).toEqual([{ cardCount: 100, totalMs: 900 }]);
    });

    it('keeps the stored active layout as the only active one', async () => {
      await repository.saveLayout(buildLayout({ id: 'a' }), INSTANT);

      await repository.mergeRecords('layouts', [buildLayout({ id: 'b', active: true })]);

      expect(await repository.listLayouts()).toMatchObject([{ active: true }, { active: false }]);
    });

    it('activates a layout when none is active', async () => {
      await repository.mergeRecords('layouts', [buildLayout({ active: false })]);

      expect(await repository.listLayouts()).toMatchObject([{ active: true }]);
    });
  });

  it('empties both stores with clearAllData', async () => {
    await saveAttempts(repository, [{}]);
    await repository.refreshHomeCounters('2027-01-09');
    repository.updateSettings({ showNumber: true });

    await repository.clearAllData();

    expect(await repository.countRecords('attempts')).toBe(0);
    expect(await repository.listCardTotals()).toEqual([]);
    expect(repository.getCachedHomeCounters('2027-01-09')).toBeUndefined();
    expect(repository.getSettings().showNumber).toBe(false);
  });
});
