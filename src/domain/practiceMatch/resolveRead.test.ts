import { buildBoard } from '../../../test/buildBoard';
import type { Territory } from '../board/areas';
import { findBoardCard } from '../board/board';
import { resolveRead, type Touch } from './resolveRead';

const EMPTY_READ_ID = 99;
const board = buildBoard({ ownR3: [1, 2, 3], oppR3: [11, 12, 13] });

function buildTouch(player: Territory, cardId: number, offsetMs = 500): Touch {
  return { player, card: findBoardCard(board, cardId)!, offsetMs };
}

it('gives the card to the first player to touch it', () => {
  expect(
    resolveRead(board, 1, [buildTouch('own', 1, 501), buildTouch('opponent', 1, 500)]).take?.player,
  ).toBe('opponent');
});

it.each([
  [1, 'own'],
  [11, 'opponent'],
])('gives a tie on card %i to the owner of its territory', (cardId, expectedPlayer) => {
  expect(
    resolveRead(board, cardId, [buildTouch('own', cardId), buildTouch('opponent', cardId)]).take
      ?.player,
  ).toBe(expectedPlayer);
});

it("sends nothing for a take in the taker's own territory", () => {
  expect(resolveRead(board, 1, [buildTouch('own', 1)]).sendCount).toBe(0);
});

it.each([
  ['own', 11, 1],
  ['opponent', 1, -1],
] as const)(
  'sends one card when the %s player takes from the other territory',
  (player, cardId, expectedSendCount) => {
    expect(resolveRead(board, cardId, [buildTouch(player, cardId)]).sendCount).toBe(
      expectedSendCount,
    );
  },
);

it('counts no foul for a wrong card in the territory that holds the card read', () => {
  expect(resolveRead(board, 1, [buildTouch('own', 2), buildTouch('own', 1)]).fouls).toEqual([]);
});

it('counts one foul for several touches in the territory without the card read', () => {
  expect(resolveRead(board, 1, [buildTouch('own', 11), buildTouch('own', 12)]).fouls).toHaveLength(
    1,
  );
});

it('makes the opponent send two cards for touches in both territories on an empty read', () => {
  expect(
    resolveRead(board, EMPTY_READ_ID, [buildTouch('own', 1), buildTouch('own', 11)]).sendCount,
  ).toBe(-2);
});

it('nets the fouls of both players', () => {
  expect(
    resolveRead(board, EMPTY_READ_ID, [buildTouch('own', 1), buildTouch('opponent', 1)]).sendCount,
  ).toBe(0);
});

it("nets a take from the other territory against the taker's foul", () => {
  expect(resolveRead(board, 11, [buildTouch('own', 1), buildTouch('own', 11)]).sendCount).toBe(0);
});

it("adds the other player's foul to a take from their territory", () => {
  expect(resolveRead(board, 11, [buildTouch('opponent', 1), buildTouch('own', 11)]).sendCount).toBe(
    2,
  );
});

it('caps the sends at the cards that the sender holds', () => {
  const lastCardBoard = buildBoard({ ownR3: [1], oppR3: [11, 12] });

  expect(
    resolveRead(lastCardBoard, 11, [buildTouch('opponent', 1), buildTouch('own', 11)]).sendCount,
  ).toBe(1);
});
