import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSummary } from '../../../components/cards/CardRow';
import { IconButton } from '../../../components/controls/IconButton';
import { ROW_CLASS } from '../../../components/controls/RowText';
import { Notice } from '../../../components/feedback/Notice';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';
import { moveSlotCardUp, removeSlotCard } from '../../../domain/layouts/slots';
import type { LayoutDraft } from '../useLayoutDraft';
import { SlotHeader } from './SlotHeader';

interface Props {
  draft: LayoutDraft;
  duplicateIds: readonly number[];
}

export function SelectedSlot({ draft, duplicateIds }: Props): ReactNode {
  const { t } = useTranslation();
  const { slots, selectedSlot: slot, setSlots } = draft;
  if (!slot) return <Notice message={t('layouts.editorHint')} />;

  return (
    <>
      <SlotHeader draft={draft} slot={slot} />
      {slot.cardIds.map((cardId, cardIndex) => {
        const card = getCard(cardId);
        const { kimariji } = card;
        return (
          <View key={cardId} className={ROW_CLASS}>
            <CardSummary card={card} />
            <View className="-mr-2.5 flex-row items-center">
              {duplicateIds.includes(cardId) && (
                <ThemedText variant="caption" color="destructive">
                  {t('layouts.duplicateBadge')}
                </ThemedText>
              )}
              {cardIndex > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={t('layouts.moveCardUp', { kimariji })}
                  onPress={() => setSlots(moveSlotCardUp(slots, slot, cardId))}
                />
              )}
              <IconButton
                icon={ArrowLeftRight}
                label={t('layouts.moveCard', { kimariji })}
                onPress={() => draft.requestSlot({ type: 'moveCard', cardId, source: slot })}
              />
              <IconButton
                icon={CircleMinus}
                label={t('layouts.removeCard', { kimariji })}
                onPress={() => setSlots(removeSlotCard(slots, slot, cardId))}
              />
            </View>
          </View>
        );
      })}
    </>
  );
}
