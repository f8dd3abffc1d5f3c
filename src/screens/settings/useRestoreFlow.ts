import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BackupProblem, InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import type { ReadableFile } from '../../domain/backup/readBackup';
import type { RestorePreview } from '../../domain/backup/restoreBackup';
import { usePickFile, usePreviewRestore, useRestoreBackup } from '../../hooks/backupMutations';
import { useShowToast } from '../../hooks/useToast';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'checking' | 'restoring'; ratio: number }
  | { name: 'confirming'; file: ReadableFile; preview: RestorePreview }
  | { name: 'failed'; problem: BackupProblem | 'unreadable' | 'interrupted'; location?: string };

export interface RestoreFlow {
  readonly step: RestoreStep;
  readonly chooseFile: () => Promise<void>;
  readonly restoreFile: (file: ReadableFile) => Promise<void>;
  readonly closeSheet: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });
  const pickFile = usePickFile();
  const previewRestore = usePreviewRestore(ratio => setStep({ name: 'checking', ratio }));
  const restoreBackup = useRestoreBackup(ratio => setStep({ name: 'restoring', ratio }));

  function closeSheet(): void {
    setStep({ name: 'idle' });
  }

  async function chooseFile(): Promise<void> {
    if (pickFile.isPending) return;
    try {
      const file = await pickFile.mutateAsync();
      if (!file) return;
      setStep({ name: 'checking', ratio: 0 });
      const preview = await previewRestore.mutateAsync(file);
      if (preview.counts.size > 0 || preview.changesSettings) {
        setStep({ name: 'confirming', file, preview });
      } else {
        closeSheet();
        showToast(t('backup.upToDate'));
      }
    } catch (error) {
      setStep(
        error instanceof InvalidBackupError
          ? { name: 'failed', problem: error.problem, location: error.location }
          : { name: 'failed', problem: 'unreadable' },
      );
    }
  }

  async function restoreFile(file: ReadableFile): Promise<void> {
    try {
      await restoreBackup.mutateAsync(file);
      closeSheet();
      showToast(t('backup.restored'));
    } catch {
      setStep({ name: 'failed', problem: 'interrupted' });
    }
  }

  return { step, chooseFile, restoreFile, closeSheet };
}
