import { useSyncExternalStore } from 'react';

import type { Settings } from '../domain/settings/Settings';
import { useRepository } from '../services/ServicesContext';
import { useSaveFailureToast } from './useToast';

/** Re-renders the caller only when the setting named `key` changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const repository = useRepository();
  return useSyncExternalStore(repository.subscribeToSettings, () => repository.getSettings()[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureToast();
  return changes => {
    try {
      repository.updateSettings(changes);
    } catch {
      showSaveFailure();
    }
  };
}

type SetupKey = Extract<keyof Settings, `${string}Setup`>;

/** Returns the remembered set-up of one mode and a function that changes part of it. */
export function useSetup<Key extends SetupKey>(
  key: Key,
): [Settings[Key], (changes: Partial<Settings[Key]>) => void] {
  const setup = useSetting(key);
  const updateSettings = useUpdateSettings();
  return [setup, changes => updateSettings({ [key]: { ...setup, ...changes } })];
}
