import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { exportBackup, getBackupFileName } from '../domain/backup/exportBackup';
import type { ReadableFile } from '../domain/backup/readBackup';
import { previewRestore, restoreBackup, type RestorePreview } from '../domain/backup/restoreBackup';
import { useRepository, useServices } from '../services/ServicesContext';
import { useSessionSaver } from './session/SessionSaver';
import { useSaveFailureToast } from './useToast';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

type ProgressHandler = (ratio: number) => void;

export function useExportBackup(onProgress: ProgressHandler): WriteMutation<void> {
  const repository = useRepository();
  const { files, clock } = useServices();
  const { saveQueuedUpdates } = useSessionSaver();
  const showSaveFailure = useSaveFailureToast();

  async function shareBackup(): Promise<void> {
    onProgress(0);
    // If this save fails, the player is told so and can still export everything that is stored.
    await saveQueuedUpdates();
    const file = await files.createTemporaryFile(getBackupFileName(clock.getDate()));
    await exportBackup(repository, file.appendText, onProgress);
    onProgress(1);
    await file.openShareSheet();
  }

  return useMutation({ mutationFn: shareBackup, onError: showSaveFailure });
}

/** Resolves to `null` if the player cancels the picker. */
export function usePickFile(): UseMutationResult<ReadableFile | null, Error, void> {
  const { files } = useServices();
  return useMutation({ mutationFn: () => files.pickFile() });
}

export function usePreviewRestore(
  onProgress: ProgressHandler,
): UseMutationResult<RestorePreview, Error, ReadableFile> {
  const repository = useRepository();
  return useMutation({ mutationFn: file => previewRestore(repository, file, onProgress) });
}

export function useRestoreBackup(onProgress: ProgressHandler): WriteMutation<ReadableFile> {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: file => restoreBackup(repository, file, onProgress),
    // An interrupted restore has also changed data.
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function useClearAllData(): WriteMutation<void> {
  const repository = useRepository();
  const { files } = useServices();
  const { queue, saveQueuedUpdates } = useSessionSaver();
  return useWriteMutation(async () => {
    await files.deleteTemporaryFiles();
    await repository.clearAllData();
    queue.clear();
    // Saving the empty queue withdraws the notice about unsaved practice.
    await saveQueuedUpdates();
  });
}
