import { buildBoard } from '../../../test/buildBoard';
import { createBoardGeometry, findCardAt, findDropPosition, getCellOrigin } from './boardGeometry';

const geometry = { width: 640, height: 368, cardWidth: 39, cellWidth: 40, cellHeight: 60 };
const board = buildBoard({ ownL1: [1], ownR3: [2, 3] });
const draggedCard = { cardId: 1, zone: 'ownL', row: 1, index: 0 } as const;

it('fits 16 cards into the width of a wide area', () => {
  expect(createBoardGeometry({ width: 640, height: 400 }, 9)).toMatchObject({
    width: 640,
    cellWidth: 40,
  });
});

it('fits the longest row into the width of a tall area', () => {
  expect(createBoardGeometry({ width: 390, height: 600 }, 13)).toMatchObject({
    width: 390,
    cellWidth: 30,
  });
});

it("puts the opponent's lower right at the top left of the screen", () => {
  expect(getCellOrigin(geometry, { zone: 'oppR', row: 3, index: 0 })).toEqual({ x: 0, y: 0 });
});

it('finds the card under a point', () => {
  expect(findCardAt(geometry, board, { x: 580, y: 340 })?.cardId).toBe(3);
});

it.each([
  ['between two cards', { x: 590, y: 340 }, { zone: 'ownR', row: 3, index: 1 }],
  ['in the free centre', { x: 400, y: 340 }, { zone: 'ownR', row: 3, index: 2 }],
  ['in the other territory', { x: 20, y: 30 }, null],
  ['below the board', { x: 20, y: 400 }, null],
])('resolves a drop %s', (_, point, expectedPosition) => {
  expect(findDropPosition(geometry, board, draggedCard, point)).toEqual(expectedPosition);
});
