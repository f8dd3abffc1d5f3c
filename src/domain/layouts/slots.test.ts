import {
  flattenSlots,
  groupSlotEntries,
  moveSlotCard,
  moveSlotCardUp,
  removeDuplicatesOf,
  removeSlotCard,
  type Slot,
  swapSlots,
} from './slots';

function getAddress(position: number) {
  return { zone: 'ownL', row: 1, position } as const;
}

function buildSlots(...cardIdLists: number[][]): Slot[] {
  return cardIdLists.map((cardIds, index) => ({ ...getAddress(index + 1), cardIds }));
}

it('keeps the order within a slot through flattening and grouping', () => {
  expect(groupSlotEntries(flattenSlots(buildSlots([9, 3], [5])))).toEqual(buildSlots([9, 3], [5]));
});

it('removes a slot with its last card and renumbers the others', () => {
  expect(removeSlotCard(buildSlots([1], [2]), getAddress(1), 1)).toEqual(buildSlots([2]));
});

it('moves the last card of a slot into the slot after it', () => {
  expect(moveSlotCard(buildSlots([1], [2], [3]), getAddress(1), getAddress(2), 1)).toEqual(
    buildSlots([2, 1], [3]),
  );
});

it('keeps a card that is moved to its own slot', () => {
  expect(moveSlotCard(buildSlots([1]), getAddress(1), getAddress(1), 1)).toEqual(buildSlots([1]));
});

it('moves a card up within its slot', () => {
  expect(moveSlotCardUp(buildSlots([1, 2, 3]), getAddress(1), 3)).toEqual(buildSlots([1, 3, 2]));
});

it('swaps two slots', () => {
  expect(swapSlots(buildSlots([1], [2, 3]), getAddress(1), getAddress(2))).toEqual(
    buildSlots([2, 3], [1]),
  );
});

it("removes a slot's cards from the other slots", () => {
  const slots = buildSlots([1], [2, 3], [1, 3]);

  expect(removeDuplicatesOf(slots, slots[2]!)).toEqual(buildSlots([2], [1, 3]));
});
