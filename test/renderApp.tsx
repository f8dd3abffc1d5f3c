import { render } from '@testing-library/react-native';
import uniqueId from 'lodash-es/uniqueId';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { createSeededRandom } from '../dev/createSeededRandom';
import type { Services } from '../src/services/Services';
import { systemClock } from '../src/services/systemClock';
import { createFakeFiles } from './createFakeFiles';
import { createFakeRepository, type FakeRepository } from './createFakeRepository';
import { waitForQueries } from './drivers/common';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface Options {
  repository?: FakeRepository;
  openRepository?: Services['openRepository'];
}

/** Renders the whole app on fake services and waits for its first screen. */
export async function renderApp(options: Options = {}) {
  const repository = options.repository ?? (await createFakeRepository());
  const onCommit = jest.fn();
  const services = {
    openRepository: options.openRepository ?? (() => Promise.resolve(repository)),
    // Jest's fake timers drive the system clock.
    clock: systemClock,
    random: createSeededRandom(1),
    createId: () => uniqueId().padStart(8, '0'),
    haptics: { playCorrect: jest.fn(), playMiss: jest.fn() },
    files: createFakeFiles(),
    setKeepAwake: jest.fn(),
    setSystemAppearance: jest.fn(),
    hideSplash: jest.fn(),
  } satisfies Services;

  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Profiler id="app" onRender={onCommit}>
        <App services={services} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await waitForQueries();

  return { repository, services, onCommit };
}
