import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionSaver } from '../../hooks/session/SessionSaver';
import { useSaveFailureToast } from '../../hooks/useToast';
import { TextButton } from '../controls/TextButton';
import { Notice } from '../feedback/Notice';

/** Offers a retry while attempts remain queued after a failed save. */
export function UnsavedNotice(): ReactNode {
  const { t } = useTranslation();
  const { hasUnsavedUpdates, saveQueuedUpdates } = useSessionSaver();
  const showSaveFailure = useSaveFailureToast();

  async function retrySave(): Promise<void> {
    if (!(await saveQueuedUpdates())) showSaveFailure();
  }

  if (!hasUnsavedUpdates) return null;
  return (
    <Notice
      isError
      message={t('result.unsaved')}
      action={
        <TextButton
          color="destructive"
          label={t('result.saveAgain')}
          onPress={() => void retrySave()}
        />
      }
    />
  );
}
