import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { MenuRow } from '../../components/controls/MenuRow';
import { TextButton } from '../../components/controls/TextButton';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { findDuplicateCards, getUnassignedCardIds } from '../../domain/layouts/layoutRules';
import { flattenSlots } from '../../domain/layouts/slots';
import { useSaveLayout } from '../../hooks/layoutQueries';
import { useCardPicker } from '../../hooks/useCardPicker';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { DuplicateNotices } from './components/DuplicateNotices';
import { LayoutBoard } from './components/LayoutBoard';
import { SelectedSlot } from './components/SelectedSlot';
import { SlotRequestPanel } from './components/SlotRequestPanel';
import { formatDuplicate } from './formatSlots';
import { useLayoutDraft } from './useLayoutDraft';

const PICK_CARDS = { type: 'pickCards' } as const;

export function LayoutEditorScreen({ route }: ScreenProps<'LayoutEditor'>): ReactNode {
  const { t } = useTranslation();
  const { layout, isNew } = route.params;
  const showToast = useShowToast();
  const saveLayout = useSaveLayout();
  const { openPicker } = useCardPicker();
  const draft = useLayoutDraft(layout.slots);
  const { slots, selectedSlot, slotRequest } = draft;
  const duplicates = findDuplicateCards(slots);
  const duplicateIds = duplicates.map(duplicate => duplicate.cardId);
  const unassignedIds = getUnassignedCardIds(slots);

  function saveDraft(): void {
    if (duplicates[0]) showToast(formatDuplicate(t, duplicates[0]));
    else saveLayout.mutate({ ...layout, slots: flattenSlots(slots) });
  }

  function pickUnassignedCards(): void {
    openPicker({ selectedIds: [], availableIds: unassignedIds }, cardIds =>
      draft.requestSlot({ type: 'addCards', cardIds }),
    );
  }

  const footer = !slotRequest && (
    <>
      <ActionButton
        variant={selectedSlot ? 'secondary' : 'primary'}
        label={t('layouts.newSlot')}
        onPress={() => draft.requestSlot(PICK_CARDS)}
        className="flex-1"
      />
      {selectedSlot && (
        <ActionButton
          label={t('layouts.addCards')}
          onPress={() => draft.applyToSlot(PICK_CARDS, selectedSlot)}
          className="flex-1"
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={layout.name}
      headerAction={<TextButton label={t('common.save')} onPress={saveDraft} />}
      footer={footer}
    >
      <View className="-mx-gutter">
        <LayoutBoard
          slots={slots}
          selectedSlot={slotRequest?.violation?.alternative ?? selectedSlot}
          duplicateIds={duplicateIds}
          onPressSlot={slot =>
            slotRequest ? draft.applyToSlot(slotRequest.operation, slot) : draft.selectSlot(slot)
          }
          onPressFreeSpace={area =>
            draft.applyToNewSlot(slotRequest?.operation ?? PICK_CARDS, area)
          }
        />
      </View>
      {slotRequest ? (
        <SlotRequestPanel
          {...slotRequest}
          onUseSlot={slot => draft.applyToSlot(slotRequest.operation, slot)}
          onCancel={draft.cancelSlotRequest}
        />
      ) : (
        <>
          <DuplicateNotices draft={draft} duplicates={duplicates} />
          <SelectedSlot draft={draft} duplicateIds={duplicateIds} />
          {unassignedIds.length > 0 && (
            <MenuRow
              title={t('layouts.unplaced')}
              value={t('units.cardCount', { count: unassignedIds.length })}
              onPress={pickUnassignedCards}
            />
          )}
        </>
      )}
      <UnsavedChangesGuard
        isDirty={draft.isDirty || (isNew && slots.length > 0)}
        isDone={saveLayout.isSuccess}
      />
    </ScreenLayout>
  );
}
