import { screen } from '@testing-library/react-native';
import times from 'lodash-es/times';

import { createFakeRepository } from '../createFakeRepository';
import { fillField, press } from '../drivers/common';
import { getListedCardIds, pickCards } from '../drivers/picker';
import { renderApp } from '../renderApp';
import { saveAttempts } from '../saveAttempts';

async function openPicker() {
  await press(/^Trainer/);
  await press(/^Choose cards/);
}

it('acceptance 1: finds the historical spelling あひ for あい', async () => {
  await renderApp();
  await openPicker();

  await fillField('Search cards', 'あい');

  expect(getListedCardIds()).toEqual([43]);
  expect(screen.getByText('あひ')).toBeOnTheScreen();
});

it('acceptance 2: finds the voiced をぐ for をく', async () => {
  await renderApp();
  await openPicker();

  await fillField('Search cards', 'をく');

  expect(getListedCardIds()).toContain(26);
});

it('lists the cards from number 1 without a group or query', async () => {
  await renderApp();
  await openPicker();

  expect(screen.getByText('100 cards')).toBeOnTheScreen();
  expect(getListedCardIds().slice(0, 3)).toEqual([1, 2, 3]);
});

it('shows the empty state for a query without results', async () => {
  await renderApp();
  await openPicker();

  await fillField('Search cards', 'んん');

  expect(screen.getByText('No cards match.')).toBeOnTheScreen();
});

it('returns the selection to the screen that opened it', async () => {
  await renderApp();
  await openPicker();

  await pickCards([17, 26]);

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('keeps the previous set when it is closed without confirming', async () => {
  await renderApp();
  await openPicker();
  await press(/^1 · /, 'checkbox');

  await press('Close');

  expect(screen.getByText('100 selected')).toBeOnTheScreen();
});

it('selects only the listed cards with "Select all"', async () => {
  await renderApp();
  await openPicker();
  await press('6 syllables', 'checkbox');

  await press('Select all');

  expect(screen.getByRole('button', { name: 'Use 6 cards' })).toBeEnabled();
});

it('lists only weak cards with "Weak only"', async () => {
  const repository = await createFakeRepository();
  await saveAttempts(
    repository,
    times(5, () => ({ cardId: 17, correct: false })),
  );
  await renderApp({ repository });
  await openPicker();

  await press('Weak only', 'checkbox');

  expect(getListedCardIds()).toEqual([17]);
});
