import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';
import type { SlotLimitViolation } from '../../../domain/layouts/layoutRules';
import type { Slot } from '../../../domain/layouts/slots';
import { formatSlot } from '../formatSlots';
import type { SlotOperation } from '../useLayoutDraft';

function formatQuestion(t: TFunction, operation: SlotOperation): string {
  switch (operation.type) {
    case 'pickCards':
      return t('layouts.whereSlot');
    case 'addCards':
      return t('layouts.whereCards', { count: operation.cardIds.length });
    case 'moveCard':
      return t('layouts.moveCard', { kimariji: getCard(operation.cardId).kimariji });
  }
}

interface Props {
  operation: SlotOperation;
  violation?: SlotLimitViolation;
  onUseSlot: (slot: Slot) => void;
  onCancel: () => void;
}

/** Drawn under the board, not in a sheet, so that the board stays available for the answer. */
export function SlotRequestPanel({ operation, violation, onUseSlot, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="mt-4">
      <ThemedText role="heading" variant="rowTitle" className="mb-1">
        {violation ? t('layouts.slotLimitTitle') : formatQuestion(t, operation)}
      </ThemedText>
      {violation ? (
        <SheetActions
          message={t(`layouts.slotLimits.${violation.limit}`, {
            slot: formatSlot(t, violation.alternative),
          })}
          confirmLabel={t('layouts.useSlot')}
          onConfirm={() => onUseSlot(violation.alternative)}
          onCancel={onCancel}
        />
      ) : (
        <>
          <ThemedText color="mutedForeground">{t('layouts.chooseSlotHint')}</ThemedText>
          <ActionButton
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
            className="mt-5"
          />
        </>
      )}
    </View>
  );
}
