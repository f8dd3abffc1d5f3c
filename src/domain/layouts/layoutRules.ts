import difference from 'lodash-es/difference';

import { type BoardArea, getTerritory, type Territory } from '../board/areas';
import { MAX_ROW_CARD_COUNT } from '../board/board';
import { sortByCustomOrder } from '../cards/customOrder';
import { CARDS, getCardIds } from '../cards/deck';
import { getItemAt } from '../collections/getItemAt';
import type { SlotEntry } from './Layout';
import { getAreaSlots, groupSlotEntries, type Slot } from './slots';

const MAX_OWN_SLOT_COUNT = 25;

export interface DuplicateCard {
  readonly cardId: number;
  readonly slots: readonly Slot[];
}

export interface SlotLimitViolation {
  readonly limit: 'territory' | 'row';
  /** The existing slot that is offered instead. */
  readonly alternative: Slot;
}

export function getTerritorySlots(slots: readonly Slot[], territory: Territory): Slot[] {
  return slots.filter(slot => getTerritory(slot.zone) === territory);
}

export function findDuplicateCards(slots: readonly Slot[]): DuplicateCard[] {
  return getCardIds(sortByCustomOrder(CARDS))
    .map(cardId => ({ cardId, slots: slots.filter(slot => slot.cardIds.includes(cardId)) }))
    .filter(duplicate => duplicate.slots.length > 1);
}

export function getUnassignedCardIds(slots: readonly Slot[]): number[] {
  return difference(
    getCardIds(CARDS),
    slots.flatMap(slot => slot.cardIds),
  );
}

/** Returns why `area` cannot take another slot, or `null` if it can. */
export function findSlotLimitViolation(
  slots: readonly Slot[],
  area: BoardArea,
): SlotLimitViolation | null {
  const territory = getTerritory(area.zone);
  const territorySlots = getTerritorySlots(slots, territory);
  const rowSlots = territorySlots.filter(slot => slot.row === area.row);
  const isTerritoryFull = territory === 'own' && territorySlots.length >= MAX_OWN_SLOT_COUNT;
  if (!isTerritoryFull && rowSlots.length < MAX_ROW_CARD_COUNT) return null;
  return {
    limit: isTerritoryFull ? 'territory' : 'row',
    alternative:
      getAreaSlots(slots, area).at(-1) ?? rowSlots.at(-1) ?? getItemAt(territorySlots, 0),
  };
}

/** True if `entries` name each card at most once and form at most 25 own slots. */
export function areValidSlotEntries(entries: readonly SlotEntry[]): boolean {
  const ownSlotCount = getTerritorySlots(groupSlotEntries(entries), 'own').length;
  const cardCount = new Set(entries.map(entry => entry.cardId)).size;
  return cardCount === entries.length && ownSlotCount <= MAX_OWN_SLOT_COUNT;
}
