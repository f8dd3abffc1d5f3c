import fc from 'fast-check';
import range from 'lodash-es/range';

import { createSeededRandom } from '../../../dev/createSeededRandom';
import { buildBoard, getAreaCardIds } from '../../../test/buildBoard';
import type { SlotEntry } from '../layouts/Layout';
import { BOARD_AREAS, getTerritory, isSameArea, ROWS, SCREEN_ROWS } from './areas';
import { type BoardCards, countRowCards, isRowFull } from './board';
import { addCards, createReadingOrder, dealBoard } from './dealBoard';

const random = createSeededRandom(1);

// Few areas make full rows likely; a subset of the cards leaves some without a home position.
const layoutSlots = fc.subarray(BOARD_AREAS, { minLength: 1, maxLength: 4 }).chain(areas =>
  fc.subarray(range(1, 101)).map(cardIds =>
    cardIds.map(cardId => ({
      ...areas[cardId % areas.length]!,
      position: 1 + (cardId % 5),
      cardId,
    })),
  ),
);

function checkDeals(checkBoard: (board: BoardCards, slots: SlotEntry[]) => void) {
  fc.assert(
    fc.property(fc.integer(), layoutSlots, (seed, slots) => {
      checkBoard(dealBoard(25, slots, createSeededRandom(seed)).board, slots);
    }),
    { seed: 1, numRuns: 200 },
  );
}

describe('every deal', () => {
  it('has 50 distinct cards', () => {
    checkDeals(board => expect(new Set(board.map(card => card.cardId)).size).toBe(50));
  });

  it('uses no cell twice', () => {
    checkDeals(board =>
      expect(new Set(board.map(({ zone, row, index }) => `${zone}${row}:${index}`)).size).toBe(50),
    );
  });

  it('has no row over 16 cards', () => {
    checkDeals(board => {
      const rowCardCounts = SCREEN_ROWS.map(({ territory, left }) =>
        countRowCards(board, territory, left.row),
      );
      expect(Math.max(...rowCardCounts)).toBeLessThanOrEqual(16);
    });
  });

  it('puts each card in its home area unless that row is full', () => {
    checkDeals((board, slots) => {
      const misplacedCards = board.filter(card =>
        slots.some(
          slot =>
            slot.cardId === card.cardId &&
            getTerritory(slot.zone) === getTerritory(card.zone) &&
            !isSameArea(slot, card) &&
            !isRowFull(board, slot),
        ),
      );
      expect(misplacedCards).toEqual([]);
    });
  });
});

it('orders an area by position, then by the order within a slot', () => {
  const slots: SlotEntry[] = [
    { zone: 'ownR', row: 3, position: 2, cardId: 1 },
    { zone: 'ownR', row: 3, position: 1, cardId: 3 },
    { zone: 'ownR', row: 3, position: 1, cardId: 2 },
  ];

  expect(getAreaCardIds(addCards([], [1, 2, 3], 'own', slots, random).board)).toEqual({
    ownR3: [3, 2, 1],
  });
});

it('fills overflow cells from the upper left until the row holds 9 cards', () => {
  const { board } = addCards(buildBoard({ ownR1: range(1, 8) }), [20, 21, 22], 'own', [], random);

  expect(getAreaCardIds(board)).toMatchObject({ ownL1: [20, 21], ownL2: [22] });
});

it('reports the own cards without a home position', () => {
  const slots: SlotEntry[] = [{ zone: 'ownR', row: 3, position: 1, cardId: 1 }];

  expect(addCards([], [1, 2], 'own', slots, random).overflowCardIds).toEqual([2]);
});

it.each(['own', 'opponent'] as const)(
  'balances the rows of the %s territory without a layout',
  territory => {
    const { board } = dealBoard(25, null, random);

    expect(ROWS.map(row => countRowCards(board, territory, row)).sort()).toEqual([8, 8, 9]);
  },
);

it.each([
  [25, 100],
  [4, 16],
])('reads for %i cards a side %i distinct poems', (cardsPerSide, expectedCount) => {
  const { board } = dealBoard(cardsPerSide, null, random);

  expect(new Set(createReadingOrder(board, random)).size).toBe(expectedCount);
});
