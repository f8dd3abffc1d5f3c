import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { ConfirmationSheet } from '../overlays/ConfirmationSheet';

interface Props {
  isDirty: boolean;
  /** Closes the screen without asking. */
  isDone: boolean;
}

/** Asks before the player leaves an edited form. */
export function UnsavedChangesGuard({ isDirty, isDone }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRequested, confirm, cancel } = useLeaveConfirmation(isDirty && !isDone);

  // In an effect, because the guard also blocks the app's own navigation until it is released.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  if (!isRequested) return null;
  return (
    <ConfirmationSheet
      title={t('forms.discardTitle')}
      message={t('forms.discardMessage')}
      confirmLabel={t('forms.discard')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={confirm}
      onCancel={cancel}
    />
  );
}
