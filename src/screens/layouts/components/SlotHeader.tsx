import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatArea } from '../../../components/board/formatArea';
import { IconButton } from '../../../components/controls/IconButton';
import { RowText } from '../../../components/controls/RowText';
import { isOnScreenLeft } from '../../../domain/board/areas';
import { getAreaSlots, type Slot, swapSlots } from '../../../domain/layouts/slots';
import type { LayoutDraft } from '../useLayoutDraft';

interface Props {
  draft: LayoutDraft;
  slot: Slot;
}

export function SlotHeader({ draft, slot }: Props): ReactNode {
  const { t } = useTranslation();
  const areaSlots = getAreaSlots(draft.slots, slot);
  const screenSlots = isOnScreenLeft(slot.zone) ? areaSlots : areaSlots.reverse();
  const leftSlot = screenSlots[screenSlots.indexOf(slot) - 1];
  const rightSlot = screenSlots[screenSlots.indexOf(slot) + 1];

  function swapWithSlot(adjacentSlot: Slot | undefined): void {
    if (!adjacentSlot) return;
    draft.setSlots(swapSlots(draft.slots, slot, adjacentSlot));
    draft.selectSlot(adjacentSlot);
  }

  return (
    <View className="mt-4 flex-row items-center gap-1.5">
      <RowText
        title={t('layouts.slot', { area: formatArea(t, slot), position: slot.position })}
        description={t('layouts.fromEdge')}
      />
      <IconButton
        isFilled
        icon={ChevronLeft}
        label={t('layouts.moveSlotLeft')}
        disabled={!leftSlot}
        onPress={() => swapWithSlot(leftSlot)}
      />
      <IconButton
        isFilled
        icon={ChevronRight}
        label={t('layouts.moveSlotRight')}
        disabled={!rightSlot}
        onPress={() => swapWithSlot(rightSlot)}
      />
    </View>
  );
}
