import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../components/controls/MenuRow';
import { Section } from '../../../components/layout/Section';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { UnsavedNotice } from '../../../components/results/UnsavedNotice';
import { useClearAllData, useExportBackup } from '../../../hooks/backupMutations';
import { useShowToast } from '../../../hooks/useToast';
import { useRestoreFlow } from '../useRestoreFlow';
import { BackupProgress } from './BackupProgress';
import { RestoreSheet } from './RestoreSheet';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [exportRatio, setExportRatio] = useState(0);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const exportBackup = useExportBackup(setExportRatio);
  const clearAllData = useClearAllData();
  const restoreFlow = useRestoreFlow();

  function startExport(): void {
    // Two exports at once would append to the same file.
    if (!exportBackup.isPending) exportBackup.mutate();
  }

  function confirmClear(): void {
    setIsConfirmingClear(false);
    clearAllData.mutate(undefined, { onSuccess: () => showToast(t('settings.cleared')) });
  }

  return (
    <Section title={t('settings.data')}>
      <UnsavedNotice />
      <MenuRow
        icon={Share}
        title={t('backup.export')}
        description={t('backup.exportDescription')}
        onPress={startExport}
      />
      <MenuRow
        icon={Download}
        title={t('backup.restore')}
        description={t('backup.restoreDescription')}
        onPress={() => void restoreFlow.chooseFile()}
      />
      <MenuRow
        isDestructive
        icon={Trash}
        title={t('settings.clear')}
        onPress={() => setIsConfirmingClear(true)}
      />
      {exportBackup.isPending && (
        // iOS does not report a share target that is cancelled, so a written export can be dismissed.
        <BottomSheet
          title={t('backup.steps.exporting')}
          onClose={exportRatio === 1 ? exportBackup.reset : undefined}
        >
          <BackupProgress ratio={exportRatio} />
        </BottomSheet>
      )}
      <RestoreSheet {...restoreFlow} />
      {isConfirmingClear && (
        <ConfirmationSheet
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={confirmClear}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Section>
  );
}
