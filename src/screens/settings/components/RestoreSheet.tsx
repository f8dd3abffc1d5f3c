import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { ValueRow } from '../../../components/metrics/ValueRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { ThemedText } from '../../../components/ThemedText';
import type { RestorePreview } from '../../../domain/backup/restoreBackup';
import type { RestoreFlow } from '../useRestoreFlow';
import { BackupProgress } from './BackupProgress';

function PreviewRows({ preview }: { preview: RestorePreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mb-4">
      {Array.from(preview.counts, ([name, { addedCount, updatedCount }]) => (
        <ValueRow isCompact key={name} label={t(`backup.collections.${name}`)}>
          {addedCount > 0 && (
            <ThemedText variant="label">{t('backup.addedCount', { count: addedCount })}</ThemedText>
          )}
          {updatedCount > 0 && (
            <ThemedText variant="label">
              {t('backup.updatedCount', { count: updatedCount })}
            </ThemedText>
          )}
        </ValueRow>
      ))}
      {preview.changesSettings && (
        <ValueRow isCompact label={t('settings.title')}>
          <ThemedText variant="label">{t('backup.settingsReplaced')}</ThemedText>
        </ValueRow>
      )}
    </View>
  );
}

export function RestoreSheet({ step, restoreFile, closeSheet }: RestoreFlow): ReactNode {
  const { t } = useTranslation();
  switch (step.name) {
    case 'idle':
      return null;
    case 'checking':
    case 'restoring':
      return (
        <BottomSheet title={t(`backup.steps.${step.name}`)}>
          <BackupProgress ratio={step.ratio} />
        </BottomSheet>
      );
    case 'confirming':
      return (
        <BottomSheet title={t('backup.confirmTitle')} onClose={closeSheet}>
          <PreviewRows preview={step.preview} />
          <SheetActions
            message={t('backup.confirmMessage')}
            confirmLabel={t('backup.confirm')}
            onConfirm={() => void restoreFile(step.file)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      );
    case 'failed':
      return (
        <BottomSheet title={t('backup.failedTitle')} onClose={closeSheet}>
          <ThemedText role="alert" color="mutedForeground">
            {t(`backup.problems.${step.problem}`, { location: step.location ?? '' })}
          </ThemedText>
          <ActionButton
            variant="secondary"
            label={t('common.close')}
            onPress={closeSheet}
            className="mt-5"
          />
        </BottomSheet>
      );
  }
}
