import type { ReadableFile } from '../domain/backup/readBackup';
import type { RandomSource } from '../domain/random/random';
import type { Settings } from '../domain/settings/Settings';
import type { Repository } from '../store/Repository';

export type { Repository };

export interface Clock {
  /** Returns milliseconds on the monotonic clock that also stamps touch and text events. */
  getTimestamp: () => number;
  getDate: () => Date;
}

interface Haptics {
  playCorrect: () => void;
  playMiss: () => void;
}

interface TemporaryFile {
  appendText: (text: string) => Promise<void>;
  openShareSheet: () => Promise<void>;
}

export interface Files {
  createTemporaryFile: (fileName: string) => Promise<TemporaryFile>;
  /** Resolves to `null` if the player cancels. */
  pickFile: () => Promise<ReadableFile | null>;
  /** Deletes the copies that exporting and picking leave on the device. */
  deleteTemporaryFiles: () => Promise<void>;
}

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface Services {
  readonly openRepository: () => Promise<Repository>;
  readonly clock: Clock;
  readonly random: RandomSource;
  readonly createId: () => string;
  readonly haptics: Haptics;
  readonly files: Files;
  readonly setKeepAwake: (isEnabled: boolean) => void;
  /** Applies the setting to what the system draws: the navigation bar, menus and share sheet. */
  readonly setSystemAppearance: (appearance: Settings['appearance']) => void;
  readonly hideSplash: () => void;
}
