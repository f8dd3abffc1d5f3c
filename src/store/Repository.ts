import type { Database } from '@nozbe/watermelondb';

import type { BackupStore } from '../domain/backup/BackupStore';
import { DEFAULT_SETTINGS } from '../domain/settings/Settings';
import { createBackupStore } from './backupStore';
import { createHomeCountersStore, type HomeCountersStore } from './homeCountersStore';
import type { KeyValueStorage } from './keyValueStorage';
import { createLayoutStore, type LayoutStore } from './layoutStore';
import { createMatchStore, type MatchStore } from './matchStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStatisticsStore, type StatisticsStore } from './statisticsStore';
import { createStudyStore, type StudyStore } from './studyStore';

/** All stored data. A failed write throws to the caller and changes nothing. */
export interface Repository
  extends
    BackupStore,
    HomeCountersStore,
    LayoutStore,
    MatchStore,
    SessionStore,
    SettingsStore,
    StatisticsStore,
    StudyStore {
  /** Deletes every record and resets the settings. */
  clearAllData: () => Promise<void>;
}

export function createRepository(database: Database, storage: KeyValueStorage): Repository {
  const settingsStore = createSettingsStore(storage);
  return {
    ...createBackupStore(database),
    ...createHomeCountersStore(database, storage),
    ...createLayoutStore(database),
    ...createMatchStore(database),
    ...createSessionStore(database),
    ...settingsStore,
    ...createStatisticsStore(database),
    ...createStudyStore(database),

    async clearAllData() {
      await database.write(() => database.unsafeResetDatabase());
      // highestSchemaVersion stays, because it describes the file and not the player.
      storage.remove('homeCounters');
      settingsStore.updateSettings(DEFAULT_SETTINGS);
    },
  };
}
