import { createSeededRandom } from '../../../dev/createSeededRandom';
import { buildBoard, getAreaCardIds } from '../../../test/buildBoard';
import { createMatchReview } from './createMatchReview';
import { getCardMark } from './getCardMark';
import { createPracticeMatch, type PracticeMatch } from './PracticeMatch';
import { type PracticeMatchEvent, reducePracticeMatch } from './reducePracticeMatch';

const READ_ENDED: PracticeMatchEvent = { type: 'advanced', atMs: 10_000 };
const RESOLUTION_ENDED: PracticeMatchEvent = { type: 'advanced', atMs: 20_000 };

const dealtMatch = createPracticeMatch(
  { cardsPerSide: 8, opponentLevel: 1, tempo: 'normal' },
  [{ zone: 'ownL', row: 2, position: 1, cardId: 11 }],
  createSeededRandom(1),
);

function planReads(...cardIds: number[]) {
  return cardIds.map(cardId => ({
    cardId,
    opponentPlan: { reactionMs: 1000, commitsFoul: false, randomValue: 0 },
  }));
}

function touchAt(cardId: number, atMs: number): PracticeMatchEvent {
  return { type: 'cardTouched', cardId, atMs };
}

/** Applies `events` to a read of あわれ (45), whose kana appear at 1000, 1300 and 1600 ms. */
function applyEvents(events: PracticeMatchEvent[], overrides: Partial<PracticeMatch> = {}) {
  const match: PracticeMatch = {
    ...dealtMatch,
    phase: 'reading',
    board: buildBoard({ ownR3: [45, 2], oppR3: [11, 12] }),
    reads: planReads(45, 2),
    ...overrides,
  };
  return [{ type: 'readingShown', atMs: 1000 } as const, ...events].reduce(
    reducePracticeMatch,
    match,
  );
}

it('ends the memorise time after 15 minutes with a one-second silence', () => {
  expect(reducePracticeMatch(dealtMatch, { type: 'advanced', atMs: 900_000 })).toMatchObject({
    phase: 'silence',
    advanceAtMs: 901_000,
  });
});

it('measures reactionMs from the deciding kana, with a poem outside the match as unread', () => {
  expect(applyEvents([touchAt(45, 2000)]).answers).toMatchObject([
    { correct: true, reactionMs: 400 },
  ]);
});

it('measures reactionMs from an earlier kana once the tomofuda has been read', () => {
  expect(
    applyEvents([touchAt(45, 2000)], { reads: planReads(78, 45), readIndex: 1 }).answers,
  ).toMatchObject([{ reactionMs: 700 }]);
});

it('records an early take without a reaction time', () => {
  expect(applyEvents([touchAt(45, 1599)]).answers).toMatchObject([
    { correct: true, reactionMs: null },
  ]);
});

it('discards a touch stamped before the first kana', () => {
  expect(applyEvents([touchAt(11, 999)]).touches).toEqual([]);
});

it('gives the card to the opponent when the player touches it later', () => {
  expect(applyEvents([touchAt(45, 2601)]).records).toMatchObject([
    { take: { player: 'opponent' } },
  ]);
});

it('records no attempt for a card lost only to a faster opponent', () => {
  expect(applyEvents([READ_ENDED]).answers).toEqual([]);
});

it('records a miss for a foul', () => {
  expect(applyEvents([touchAt(11, 1800), READ_ENDED]).answers).toMatchObject([
    { cardId: 45, correct: false },
  ]);
});

it('moves on after an empty read that nobody touches', () => {
  expect(applyEvents([READ_ENDED, RESOLUTION_ENDED], { reads: planReads(99, 2) })).toMatchObject({
    phase: 'silence',
    readIndex: 1,
    answers: [],
  });
});

it('puts a received card in its home position and highlights it', () => {
  const match = applyEvents([READ_ENDED, RESOLUTION_ENDED]);

  expect(getAreaCardIds(match.board)).toEqual({ ownR3: [2], ownL2: [11], oppR3: [12] });
  expect(getCardMark(match, 11)).toBe('received');
});

it('sends the card that the player chooses', () => {
  const match = applyEvents(
    [
      touchAt(11, 2600),
      RESOLUTION_ENDED,
      touchAt(2, 21_000),
      { type: 'sendConfirmed', atMs: 22_000 },
    ],
    { reads: planReads(11, 2) },
  );

  expect(getAreaCardIds(match.board).ownR3).toEqual([45]);
});

it('ends when a territory is empty', () => {
  const match = applyEvents([touchAt(45, 2000), RESOLUTION_ENDED], {
    board: buildBoard({ ownR3: [45], oppR3: [11, 12] }),
  });

  expect(match.phase).toBe('complete');
  expect(createMatchReview(match)).toMatchObject({ result: 'win', cardDiff: 2 });
});

it('does not end when the last card is taken with a foul', () => {
  const match = applyEvents([touchAt(11, 1800), touchAt(45, 2000), RESOLUTION_ENDED], {
    board: buildBoard({ ownR3: [45], oppR3: [11, 12] }),
  });

  expect(match.phase).toBe('arranging');
});

it.each([
  [45, 'wrongTerritory'],
  [99, 'emptyRead'],
])('reviews a foul on the read of card %i as %s', (readCardId, cause) => {
  const match = applyEvents([touchAt(11, 1800), READ_ENDED], { reads: planReads(readCardId) });

  expect(createMatchReview(match).fouls).toEqual([{ readCardId, touchedCardId: 11, cause }]);
});
