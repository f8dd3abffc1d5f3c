import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../controls/ActionButton';
import { ThemedText } from '../ThemedText';

export interface SheetActionsProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The end of a sheet that asks for a decision. */
export function SheetActions({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: SheetActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {message !== undefined && <ThemedText color="mutedForeground">{message}</ThemedText>}
      <View className="mt-5 flex-row gap-2">
        <ActionButton
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          className="flex-1"
        />
        <ActionButton
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          className="flex-1"
        />
      </View>
    </>
  );
}
