import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/Settings';
import { type KeyValueStorage, readValue, writeValue } from './keyValueStorage';

export interface SettingsStore {
  /** Returns the same object until the settings change. */
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => void;
  /** Calls `listener` after each change. Returns the function that unsubscribes it. */
  subscribeToSettings: (listener: () => void) => () => void;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const listeners = new Set<() => void>();
  let settings = readValue(storage, 'settings') ?? DEFAULT_SETTINGS;

  return {
    getSettings: () => settings,

    updateSettings(changes) {
      const nextSettings = { ...settings, ...changes };
      writeValue(storage, 'settings', nextSettings);
      settings = nextSettings;
      listeners.forEach(listener => listener());
    },

    subscribeToSettings(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
