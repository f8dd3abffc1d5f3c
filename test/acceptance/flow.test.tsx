import { screen } from '@testing-library/react-native';

import { buildBest, buildSessionUpdate } from '../builders';
import { createFakeRepository } from '../createFakeRepository';
import { press } from '../drivers/common';
import { advanceCards, finishFlow, waitForCountdown } from '../drivers/flow';
import { readRecords } from '../readRecords';
import { renderApp } from '../renderApp';

async function startFullFlow() {
  await press(/^Card Flow/);
  await press('Start');
  await waitForCountdown();
}

async function startTwoCardFlow(modeName: string) {
  await press(/^Card Flow/);
  await press('5 syllables', 'checkbox');
  await press(modeName, 'radio');
  await press('Start');
  await waitForCountdown();
}

it('acceptance 6: shows "New best" for the first 100-card flow and not for a slower one', async () => {
  await renderApp();
  await startFullFlow();

  await finishFlow(100, 120);
  expect(screen.getByText('0:12.000')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();

  await press('Run again');
  await waitForCountdown();
  await finishFlow(100, 130);
  expect(screen.getByText('1.000 s slower than your best')).toBeOnTheScreen();
  expect(screen.queryByText('New best')).not.toBeOnTheScreen();
});

it("shows the lead over the best run's split", async () => {
  const repository = await createFakeRepository();
  await repository.saveSessionUpdates([
    buildSessionUpdate({ best: buildBest({ splitsMs: [1000, 2000] }) }),
  ]);
  await renderApp({ repository });
  await startFullFlow();

  await advanceCards(2, 400);

  expect(screen.getByText('1.2 s ahead of your best')).toBeOnTheScreen();
});

it('records an attempt for each card in "say" mode', async () => {
  const { repository } = await renderApp();
  await startTwoCardFlow('Say');

  await advanceCards(1, 400, 'Knew it');
  await finishFlow(1, 400, 'Missed');

  expect(await readRecords(repository, 'attempts')).toMatchObject([
    { mode: 'flow', correct: true },
    { mode: 'flow', correct: false },
  ]);
});

it('records only the time in "reveal" mode', async () => {
  const { repository } = await renderApp();
  await startTwoCardFlow('Reveal');

  await finishFlow(2, 400);

  expect(await readRecords(repository, 'attempts')).toEqual([]);
  expect(await readRecords(repository, 'sessions')).toMatchObject([
    { state: 'finished', totalMs: 800 },
  ]);
});

it('sets no best with fewer than 10 cards', async () => {
  const { repository } = await renderApp();
  await startTwoCardFlow('Reveal');

  await finishFlow(2, 400);

  expect(await repository.listFlowBests()).toEqual([]);
});

it('asks before leaving a "reveal" run with passed cards', async () => {
  await renderApp();
  await startFullFlow();
  await advanceCards(1, 400);

  await press('Close');

  expect(screen.getByText('Leave this run?')).toBeOnTheScreen();
});

it('starts a Trainer run on the listed cards from the result', async () => {
  await renderApp();
  await startTwoCardFlow('Reveal');
  await finishFlow(2, 400);

  await press('Drill these cards');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kimariji')).toBeOnTheScreen();
});
