import noop from 'lodash-es/noop';
import { v7 as createUuid } from 'uuid';

import type { Services } from '../src/services/Services';
import { systemClock } from '../src/services/systemClock';
import { openDatabase } from '../src/store/database/openDatabase';
import { createRepository, type Repository } from '../src/store/Repository';
import { browserFiles } from './browserFiles';
import { createSeededRandom } from './createSeededRandom';
import { addSampleHistory } from './sample/addSampleHistory';
import { createMemoryStorage, openMemoryAdapter } from './storage/memoryStorage';
import { openBrowserRepository } from './storage/openBrowserRepository';

const DEFAULT_SAMPLE_DAY_COUNT = 60;

/** In memory, so that sample data never mixes with the data kept in the browser. */
async function openSampleRepository(parameters: URLSearchParams): Promise<Repository> {
  const storage = createMemoryStorage();
  const repository = createRepository(await openDatabase(openMemoryAdapter, storage), storage);
  await addSampleHistory(repository, systemClock.getDate(), {
    dayCount: Number(parameters.get('sample')) || DEFAULT_SAMPLE_DAY_COUNT,
    matchCount: Number(parameters.get('matches')) || undefined,
  });
  return repository;
}

/**
 * Returns browser stand-ins for the phone's services. `?sample[=days][&matches=count]` opens a
 * simulated history, and `?seed=number` makes shuffles and deals repeatable.
 */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
  const seed = parameters.get('seed');
  const sampleRepository = parameters.has('sample') ? await openSampleRepository(parameters) : null;
  return {
    openRepository: sampleRepository
      ? () => Promise.resolve(sampleRepository)
      : openBrowserRepository,
    clock: systemClock,
    random: seed === null ? Math.random : createSeededRandom(Number(seed)),
    createId: () => createUuid(),
    haptics: { playCorrect: noop, playMiss: noop },
    files: browserFiles,
    setKeepAwake: noop,
    setSystemAppearance: noop,
    hideSplash: noop,
  };
}
