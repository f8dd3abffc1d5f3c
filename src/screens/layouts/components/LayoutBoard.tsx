import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AreaGrid } from '../../../components/board/AreaGrid';
import { formatFullArea } from '../../../components/board/formatArea';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { type BoardArea, isOnScreenLeft } from '../../../domain/board/areas';
import { getAreaSlots, type Slot } from '../../../domain/layouts/slots';
import { formatOwnSummary } from '../formatSlots';
import { SlotTile } from './SlotTile';

interface Props {
  slots: readonly Slot[];
  selectedSlot: Slot | undefined;
  duplicateIds: readonly number[];
  onPressSlot: (slot: Slot) => void;
  onPressFreeSpace: (area: BoardArea) => void;
}

export function LayoutBoard({
  slots,
  selectedSlot,
  duplicateIds,
  onPressSlot,
  onPressFreeSpace,
}: Props): ReactNode {
  const { t } = useTranslation();

  function renderArea(area: BoardArea): ReactNode {
    const areaSlots = getAreaSlots(slots, area);
    return (
      // Each side's share of the row is its slots plus the free space.
      <View
        className={clsx('gap-0.5', isOnScreenLeft(area.zone) ? 'flex-row' : 'flex-row-reverse')}
        style={{ flex: areaSlots.length + 1 }}
      >
        {areaSlots.map(slot => (
          <SlotTile
            key={slot.position}
            slot={slot}
            isSelected={slot === selectedSlot}
            hasDuplicate={slot.cardIds.some(cardId => duplicateIds.includes(cardId))}
            onPress={() => onPressSlot(slot)}
          />
        ))}
        <Pressable
          role="button"
          aria-label={t('layouts.newSlotIn', { area: formatFullArea(t, area) })}
          onPress={() => onPressFreeSpace(area)}
          className="min-h-7 flex-1 items-center justify-center rounded border border-dashed border-muted-foreground active:opacity-50"
        >
          <ThemedIcon icon={Plus} color="mutedForeground" size={14} />
        </Pressable>
      </View>
    );
  }

  return <AreaGrid renderArea={renderArea} ownSummary={formatOwnSummary(t, slots)} />;
}
