import range from 'lodash-es/range';

import { buildBoard, getAreaCardIds } from '../../../test/buildBoard';
import { moveCard, removeCard } from './board';

it('closes the gap of a removed card towards the outer edge', () => {
  expect(removeCard(buildBoard({ ownR3: [1, 2, 3] }), 1)).toEqual(buildBoard({ ownR3: [2, 3] }));
});

it('shifts the inner cards when a card is inserted', () => {
  const board = moveCard(buildBoard({ ownL1: [1], ownR3: [2, 3] }), 1, {
    zone: 'ownR',
    row: 3,
    index: 1,
  });

  expect(getAreaCardIds(board)).toEqual({ ownR3: [2, 1, 3] });
});

it('refuses a move to the other territory', () => {
  const board = buildBoard({ ownL1: [1] });

  expect(moveCard(board, 1, { zone: 'oppL', row: 1, index: 0 })).toBe(board);
});

it('refuses a move to a row with 16 cards', () => {
  const board = buildBoard({ ownL1: range(1, 17), ownL2: [20] });

  expect(moveCard(board, 20, { zone: 'ownR', row: 1, index: 0 })).toBe(board);
});
