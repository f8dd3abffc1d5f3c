import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { VerticalText } from '../../../components/cards/VerticalText';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';
import { getItemAt } from '../../../domain/collections/getItemAt';
import type { Slot } from '../../../domain/layouts/slots';
import { formatSlot } from '../formatSlots';

const MAX_KANA_COUNT = 3;

interface Props {
  slot: Slot;
  isSelected: boolean;
  hasDuplicate: boolean;
  onPress: () => void;
}

export function SlotTile({ slot, isSelected, hasDuplicate, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const kimarijiList = slot.cardIds.map(cardId => getCard(cardId).kimariji);
  const label = t('layouts.slotLabel', {
    slot: formatSlot(t, slot),
    cards: kimarijiList.join(' '),
  });
  const color = isSelected ? 'primaryForeground' : 'cardForeground';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasDuplicate ? `${label}, ${t('layouts.duplicateBadge')}` : label}
      onPress={onPress}
      className={clsx(
        'h-[66px] max-w-10 flex-1 items-center justify-between rounded py-0.5 active:opacity-70',
        isSelected ? 'bg-primary' : 'bg-card-background',
        hasDuplicate ? 'border-2 border-destructive' : 'border border-card-border',
      )}
    >
      <VerticalText
        text={getItemAt(kimarijiList, 0).slice(0, MAX_KANA_COUNT)}
        color={color}
        fontSize={13}
        lineHeight={14}
      />
      {hasDuplicate && (
        <ThemedIcon icon={CircleAlert} color={isSelected ? color : 'cardDestructive'} size={14} />
      )}
      {!hasDuplicate && kimarijiList.length > 1 && (
        <ThemedText
          variant="caption"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
        >{`+${kimarijiList.length - 1}`}</ThemedText>
      )}
    </Pressable>
  );
}
