import isEqual from 'lodash-es/isEqual';
import { useState } from 'react';

import type { BoardArea } from '../../domain/board/areas';
import type { SlotEntry } from '../../domain/layouts/Layout';
import {
  findSlotLimitViolation,
  getTerritorySlots,
  type SlotLimitViolation,
} from '../../domain/layouts/layoutRules';
import {
  addSlotCards,
  getNewSlotAddress,
  groupSlotEntries,
  isSameSlot,
  moveSlotCard,
  removeSlotCard,
  type Slot,
  type SlotAddress,
} from '../../domain/layouts/slots';
import { useCardPicker } from '../../hooks/useCardPicker';

/** What the editor does with the slot that the player chooses next. */
export type SlotOperation =
  | { type: 'pickCards' }
  | { type: 'addCards'; cardIds: readonly number[] }
  | { type: 'moveCard'; cardId: number; source: SlotAddress };

export interface LayoutDraft {
  readonly slots: readonly Slot[];
  readonly isDirty: boolean;
  readonly selectedSlot: Slot | undefined;
  /** Set while the player is asked for a slot. */
  readonly slotRequest: { operation: SlotOperation; violation?: SlotLimitViolation } | null;
  readonly setSlots: (slots: readonly Slot[]) => void;
  readonly selectSlot: (address: SlotAddress) => void;
  readonly requestSlot: (operation: SlotOperation) => void;
  readonly cancelSlotRequest: () => void;
  readonly applyToSlot: (operation: SlotOperation, address: SlotAddress) => void;
  /** Offers an existing slot instead if `area` cannot take a new one. */
  readonly applyToNewSlot: (operation: SlotOperation, area: BoardArea) => void;
}

export function useLayoutDraft(initialEntries: readonly SlotEntry[]): LayoutDraft {
  const { openPicker } = useCardPicker();
  const [initialSlots] = useState(() => groupSlotEntries(initialEntries));
  const [slots, setSlots] = useState<readonly Slot[]>(initialSlots);
  const [selectedAddress, selectSlot] = useState<SlotAddress | undefined>(
    getTerritorySlots(initialSlots, 'own')[0],
  );
  const [slotRequest, setSlotRequest] = useState<LayoutDraft['slotRequest']>(null);

  function applyToSlot(operation: SlotOperation, address: SlotAddress): void {
    setSlotRequest(null);
    switch (operation.type) {
      case 'pickCards':
        openPicker({ selectedIds: [] }, cardIds =>
          applyToSlot({ type: 'addCards', cardIds }, address),
        );
        break;
      case 'addCards':
        setSlots(addSlotCards(slots, address, operation.cardIds));
        selectSlot(address);
        break;
      case 'moveCard':
        setSlots(moveSlotCard(slots, operation.source, address, operation.cardId));
        break;
    }
  }

  return {
    slots,
    isDirty: !isEqual(slots, initialSlots),
    selectedSlot: selectedAddress && slots.find(slot => isSameSlot(slot, selectedAddress)),
    slotRequest,
    setSlots,
    selectSlot,
    requestSlot: operation => setSlotRequest({ operation }),
    cancelSlotRequest: () => setSlotRequest(null),
    applyToSlot,
    applyToNewSlot(operation, area) {
      const violation = findSlotLimitViolation(slots, area);
      // Moving the only card of a slot frees that slot.
      const remainingSlots =
        operation.type === 'moveCard'
          ? removeSlotCard(slots, operation.source, operation.cardId)
          : slots;
      if (violation && findSlotLimitViolation(remainingSlots, area))
        setSlotRequest({ operation, violation });
      else applyToSlot(operation, getNewSlotAddress(slots, area));
    },
  };
}
