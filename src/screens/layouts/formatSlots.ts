import type { TFunction } from 'i18next';

import { formatFullArea } from '../../components/board/formatArea';
import { getCard } from '../../domain/cards/deck';
import { type DuplicateCard, getTerritorySlots } from '../../domain/layouts/layoutRules';
import type { Slot, SlotAddress } from '../../domain/layouts/slots';

export function formatSlot(t: TFunction, slot: SlotAddress): string {
  return t('layouts.slot', { area: formatFullArea(t, slot), position: slot.position });
}

export function formatOwnSummary(t: TFunction, slots: readonly Slot[]): string {
  const ownSlots = getTerritorySlots(slots, 'own');
  return t('layouts.summary', {
    slotCount: ownSlots.length,
    count: new Set(ownSlots.flatMap(slot => slot.cardIds)).size,
  });
}

export function formatDuplicate(t: TFunction, { cardId, slots }: DuplicateCard): string {
  return t('layouts.duplicateCard', {
    kimariji: getCard(cardId).kimariji,
    slots: slots
      .map(slot => t('common.quoted', { text: formatSlot(t, slot) }))
      .join(t('layouts.slotSeparator')),
  });
}
