import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/controls/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import type { DuplicateCard } from '../../../domain/layouts/layoutRules';
import { removeDuplicatesOf, type Slot } from '../../../domain/layouts/slots';
import { formatDuplicate } from '../formatSlots';
import type { LayoutDraft } from '../useLayoutDraft';

interface Props {
  draft: LayoutDraft;
  duplicates: readonly DuplicateCard[];
}

export function DuplicateNotices({ draft, duplicates }: Props): ReactNode {
  const { t } = useTranslation();
  const [firstDuplicate, ...otherDuplicates] = duplicates;
  if (!firstDuplicate) return null;
  const selectedSlot = firstDuplicate.slots.find(slot => slot === draft.selectedSlot);

  function keepCardsIn(keptSlot: Slot): void {
    const slots = removeDuplicatesOf(draft.slots, keptSlot);
    draft.setSlots(slots);
    // Emptying another slot can renumber this one.
    draft.selectSlot(slots.find(slot => slot.cardIds === keptSlot.cardIds) ?? keptSlot);
  }

  return (
    <>
      <Notice
        isError
        message={formatDuplicate(t, firstDuplicate)}
        action={
          selectedSlot && (
            <TextButton
              color="destructive"
              label={t('layouts.keepHere')}
              onPress={() => keepCardsIn(selectedSlot)}
            />
          )
        }
      />
      {otherDuplicates.length > 0 && (
        <Notice message={t('layouts.moreDuplicates', { count: otherDuplicates.length })} />
      )}
    </>
  );
}
