import { createSeededRandom } from '../../../dev/createSeededRandom';
import { buildBoard, getAreaCardIds } from '../../../test/buildBoard';
import { type BoardEvent, type BoardRun, reduceBoardRun } from './boardRun';
import { getCardAppearance } from './cardAppearance';
import { createBoardRun } from './createBoardRun';

const ADVANCED: BoardEvent = { type: 'advanced', atMs: 3000 };
const CARD_MOVED: BoardEvent = {
  type: 'cardMoved',
  cardId: 2,
  position: { zone: 'ownL', row: 1, index: 0 },
};

function answerWith(touchedCardId: number | null, atMs = 1600): BoardEvent {
  return { type: 'answered', touchedCardId, atMs };
}

/** Applies `events` to a run with cards 1 and 2 on the board and a prompt shown at 1000 ms. */
function applyEvents(events: BoardEvent[], overrides: Partial<BoardRun> = {}) {
  const run: BoardRun = {
    mode: 'simulator',
    phase: 'reading',
    board: buildBoard({ ownR3: [1, 2] }),
    overflowCardIds: [],
    readingOrder: [1, 9, 2],
    readIndex: 0,
    shownAtMs: 1000,
    advanceAtMs: null,
    lastAnswerAtMs: 0,
    answers: [],
    ...overrides,
  };
  return events.reduce(reduceBoardRun, run);
}

it.each([
  ['the card read', 0, 1, true],
  ['another card', 0, 2, false],
  ['"No card" for a card that is present', 0, null, false],
  ['"No card" for an empty read', 1, null, true],
  ['a card for an empty read', 1, 2, false],
])('scores %s', (_, readIndex, touchedCardId, correct) => {
  expect(applyEvents([answerWith(touchedCardId)], { readIndex }).answers).toMatchObject([
    { correct, reactionMs: 600 },
  ]);
});

it('discards a second touch in one read', () => {
  expect(applyEvents([answerWith(2), answerWith(1)]).answers).toHaveLength(1);
});

it('discards a touch stamped before the prompt', () => {
  expect(applyEvents([answerWith(1, 999)]).answers).toEqual([]);
});

it('removes a missed card from the Simulator board', () => {
  expect(getAreaCardIds(applyEvents([answerWith(2), ADVANCED]).board)).toEqual({ ownR3: [2] });
});

it('completes when the board is clear, with empty reads left', () => {
  expect(applyEvents([answerWith(1), ADVANCED], { board: buildBoard({ ownR3: [1] }) }).phase).toBe(
    'complete',
  );
});

it('ignores a move during a read', () => {
  expect(applyEvents([CARD_MOVED])).toEqual(applyEvents([]));
});

it('holds the next read when a card is moved between reads', () => {
  expect(applyEvents([answerWith(1), CARD_MOVED]).advanceAtMs).toBeNull();
});

describe('Blind', () => {
  it('turns up the read card and the touched card after a miss', () => {
    const run = applyEvents([answerWith(2)], { mode: 'blind' });

    expect([getCardAppearance(run, 1), getCardAppearance(run, 2)]).toEqual([
      { mark: 'raised' },
      { mark: 'wrong' },
    ]);
  });

  it('turns both cards down again for the next read', () => {
    const run = applyEvents([answerWith(2), ADVANCED], { mode: 'blind' });

    expect([getCardAppearance(run, 1), getCardAppearance(run, 2)]).toEqual([
      { isFaceDown: true },
      { isFaceDown: true },
    ]);
  });

  it.each([
    ['all', 50],
    ['own', 25],
    ['quarter', 13],
  ] as const)('reads for the hidden set "%s" %i cards', (hiddenSet, expectedCount) => {
    const run = createBoardRun(
      { mode: 'blind', cardsPerSide: 25, hiddenSet, memoriseMs: 15_000 },
      null,
      createSeededRandom(1),
      0,
    );

    expect(run.readingOrder).toHaveLength(expectedCount);
  });
});
