import minBy from 'lodash-es/minBy';

import type { PersonalBest } from '../domain/sessions/PersonalBest';
import type { SessionUpdate } from '../domain/sessions/sessionUpdate';
import type { SessionStore } from '../store/sessionStore';

/** Holds session updates until the store has accepted them. */
export interface SaveQueue {
  enqueue: (update: SessionUpdate) => void;
  /** Saves the queued updates and returns them. On failure it rejects and keeps them queued. */
  flush: () => Promise<readonly SessionUpdate[]>;
  /** Drops the queued updates without saving them. */
  clear: () => void;
  /** Returns the lowest best for `key`, stored or queued. */
  getPersonalBest: (key: string) => Promise<PersonalBest | null>;
}

export function createSaveQueue(store: SessionStore): SaveQueue {
  let queuedUpdates: readonly SessionUpdate[] = [];
  let latestFlush: Promise<readonly SessionUpdate[]> = Promise.resolve([]);

  async function saveQueuedUpdates(): Promise<readonly SessionUpdate[]> {
    const updates = queuedUpdates;
    if (updates.length > 0) await store.saveSessionUpdates(updates);
    queuedUpdates = queuedUpdates.filter(update => !updates.includes(update));
    return updates;
  }

  return {
    enqueue(update) {
      queuedUpdates = [...queuedUpdates, update];
    },

    flush() {
      // Starts after the previous flush settles, whose own caller receives its error.
      latestFlush = latestFlush.then(saveQueuedUpdates, saveQueuedUpdates);
      return latestFlush;
    },

    clear() {
      queuedUpdates = [];
    },

    async getPersonalBest(key) {
      const queuedBests = queuedUpdates
        .map(update => update.best)
        .filter(best => best?.key === key);
      const storedBest = await store.getPersonalBest(key);
      return minBy([storedBest, ...queuedBests], best => best?.valueMs) ?? null;
    },
  };
}
