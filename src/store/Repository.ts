import type { Database } from '@nozbe/watermelondb';

import { type BackupStore, createBackupStore } from './backupStore';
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
    StudyStore {}

export function createRepository(database: Database, storage: KeyValueStorage): Repository {
  return {
    ...createBackupStore(database),
    ...createHomeCountersStore(database, storage),
    ...createLayoutStore(database),
    ...createMatchStore(database),
    ...createSessionStore(database),
    ...createSettingsStore(storage),
    ...createStatisticsStore(database),
    ...createStudyStore(database),
  };
}
