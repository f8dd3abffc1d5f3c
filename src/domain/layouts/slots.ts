import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';
import without from 'lodash-es/without';

import { BOARD_AREAS, type BoardArea, isSameArea } from '../board/areas';
import type { SlotEntry } from './Layout';

export type SlotAddress = Omit<SlotEntry, 'cardId'>;

export interface Slot extends SlotAddress {
  /** Never empty: removing the last card removes the slot. */
  readonly cardIds: readonly number[];
}

export function isSameSlot(first: SlotAddress, second: SlotAddress): boolean {
  return isSameArea(first, second) && first.position === second.position;
}

export function getAreaSlots(slots: readonly Slot[], area: BoardArea): Slot[] {
  return sortBy(
    slots.filter(slot => isSameArea(slot, area)),
    slot => slot.position,
  );
}

/** Drops empty slots and numbers the others from 1 in each area. */
function renumberSlots(slots: readonly Slot[]): Slot[] {
  const filledSlots = slots.filter(slot => slot.cardIds.length > 0);
  return BOARD_AREAS.flatMap(area =>
    getAreaSlots(filledSlots, area).map((slot, index) => ({ ...slot, position: index + 1 })),
  );
}

export function groupSlotEntries(entries: readonly SlotEntry[]): Slot[] {
  return BOARD_AREAS.flatMap(area => {
    // Integer keys iterate in ascending order.
    const entriesByPosition = groupBy(
      entries.filter(entry => isSameArea(entry, area)),
      entry => entry.position,
    );
    return Object.values(entriesByPosition).map((slotEntries, index) => ({
      ...area,
      position: index + 1,
      cardIds: slotEntries.map(entry => entry.cardId),
    }));
  });
}

export function flattenSlots(slots: readonly Slot[]): SlotEntry[] {
  return slots.flatMap(({ zone, row, position, cardIds }) =>
    cardIds.map(cardId => ({ zone, row, position, cardId })),
  );
}

/** Returns the address that a new slot at the inner end of `area` would have. */
export function getNewSlotAddress(slots: readonly Slot[], area: BoardArea): SlotAddress {
  return { ...area, position: getAreaSlots(slots, area).length + 1 };
}

function updateSlotCards(
  slots: readonly Slot[],
  address: SlotAddress,
  updateCardIds: (cardIds: readonly number[]) => number[],
): Slot[] {
  const cardIds = updateCardIds(slots.find(slot => isSameSlot(slot, address))?.cardIds ?? []);
  return renumberSlots([
    ...slots.filter(slot => !isSameSlot(slot, address)),
    { ...address, cardIds },
  ]);
}

/** Creates the slot if it does not exist. A card that is in another slot becomes a duplicate. */
export function addSlotCards(
  slots: readonly Slot[],
  address: SlotAddress,
  addedIds: readonly number[],
): Slot[] {
  return updateSlotCards(slots, address, cardIds => union(cardIds, addedIds));
}

export function removeSlotCard(
  slots: readonly Slot[],
  address: SlotAddress,
  cardId: number,
): Slot[] {
  return updateSlotCards(slots, address, cardIds => without(cardIds, cardId));
}

export function moveSlotCard(
  slots: readonly Slot[],
  source: SlotAddress,
  target: SlotAddress,
  cardId: number,
): readonly Slot[] {
  if (isSameSlot(source, target)) return slots;
  // Adds first, because removing the last card of `source` renumbers the slots after it.
  return removeSlotCard(addSlotCards(slots, target, [cardId]), source, cardId);
}

/** Removes the cards of `keptSlot` from every other slot. */
export function removeDuplicatesOf(slots: readonly Slot[], keptSlot: Slot): Slot[] {
  return renumberSlots(
    slots.map(slot =>
      slot === keptSlot ? slot : { ...slot, cardIds: without(slot.cardIds, ...keptSlot.cardIds) },
    ),
  );
}

/** Swaps the card with the one before it in its slot. */
export function moveSlotCardUp(
  slots: readonly Slot[],
  address: SlotAddress,
  cardId: number,
): Slot[] {
  return updateSlotCards(slots, address, cardIds => {
    const reorderedIds = without(cardIds, cardId);
    reorderedIds.splice(Math.max(cardIds.indexOf(cardId) - 1, 0), 0, cardId);
    return reorderedIds;
  });
}

export function swapSlots(slots: readonly Slot[], first: SlotAddress, second: SlotAddress): Slot[] {
  return renumberSlots(
    slots.map(slot => {
      if (isSameSlot(slot, first)) return { ...second, cardIds: slot.cardIds };
      return isSameSlot(slot, second) ? { ...first, cardIds: slot.cardIds } : slot;
    }),
  );
}
