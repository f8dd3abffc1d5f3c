import noop from 'lodash-es/noop';
import { v7 as createUuid } from 'uuid';

import type { Services } from '../src/services/Services';
import { systemClock } from '../src/services/systemClock';
import { browserFiles } from './browserFiles';
import { createSeededRandom } from './createSeededRandom';
import { openBrowserRepository } from './storage/openBrowserRepository';

const parameters = new URLSearchParams(location.search);
const seed = parameters.get('seed');

/** Browser stand-ins for the phone's services. `?seed=1` makes shuffles and deals repeatable. */
export const previewServices: Services = {
  openRepository: openBrowserRepository,
  clock: systemClock,
  random: seed === null ? Math.random : createSeededRandom(Number(seed)),
  createId: () => createUuid(),
  haptics: { playCorrect: noop, playMiss: noop },
  files: browserFiles,
  setKeepAwake: noop,
  hideSplash: noop,
};
