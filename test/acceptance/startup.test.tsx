import { screen } from '@testing-library/react-native';

import { InvalidDeckError } from '../../src/domain/cards/validateDeck';
import { NewerDataError } from '../../src/domain/storage/NewerDataError';
import { createFakeRepository } from '../createFakeRepository';
import { press } from '../drivers/common';
import { renderApp } from '../renderApp';

it('hides the splash when Home is ready', async () => {
  const { services } = await renderApp();

  expect(screen.getByRole('heading', { name: 'Hayatori' })).toBeOnTheScreen();
  expect(services.hideSplash).toHaveBeenCalled();
});

it.each([
  [new Error('disk I/O error'), "Couldn't open your records"],
  [new NewerDataError(), 'Update the app'],
  [new InvalidDeckError(), "The cards didn't load"],
])('shows an error screen for %p', async (error, expectedTitle) => {
  const { services } = await renderApp({ openRepository: () => Promise.reject(error) });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(services.hideSplash).toHaveBeenCalled();
});

it('opens Home when a retry of the storage succeeds', async () => {
  const openRepository = jest.fn(createFakeRepository).mockRejectedValueOnce(new Error('locked'));
  await renderApp({ openRepository });

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Hayatori' })).toBeOnTheScreen();
});

it('shows an error screen when a screen throws during render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const repository = await createFakeRepository();
  repository.getCachedHomeCounters = () => {
    throw new Error('Injected render failure');
  };

  await renderApp({ repository });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
