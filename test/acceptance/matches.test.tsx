import { screen } from '@testing-library/react-native';

import type { Match } from '../../src/domain/matches/Match';
import { buildMatch } from '../builders';
import { createFakeRepository } from '../createFakeRepository';
import { fillField, press, SAVE_FAILED_MESSAGE } from '../drivers/common';
import { getListedCardIds, pickCards } from '../drivers/picker';
import { renderApp } from '../renderApp';

async function renderWithMatches(matches: Partial<Match>[]) {
  const repository = await createFakeRepository();
  await repository.mergeRecords('matches', matches.map(buildMatch));
  return renderApp({ repository });
}

async function openNewMatch(matches: Partial<Match>[] = []) {
  const app = await renderWithMatches(matches);
  await press('Matches');
  await press('Add match');
  return app;
}

it('acceptance 11: creates a match, edits its card difference and deletes it', async () => {
  await openNewMatch();
  await fillField('Opponent', 'Sato');
  await fillField('Card difference', '4');
  await press('Save');
  expect(screen.getByText('+4')).toBeOnTheScreen();

  await press('Sato');
  await fillField('Card difference', '7');
  await press('Save');
  expect(screen.getByText('+7')).toBeOnTheScreen();

  await press('Sato');
  await press('Delete match');
  await press('Delete');
  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

it('shows the limit beside each invalid field', async () => {
  await openNewMatch();
  await fillField('Opponent', 'a'.repeat(41));
  await fillField('Card difference', '26');

  await press('Save');

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 0 to 25.')).toBeOnTheScreen();
});

it('names a card that is both taken and lost, and does not save', async () => {
  const { repository } = await openNewMatch();
  await press('Choose taken cards');
  await pickCards([17]);
  await press('Choose lost cards');
  await pickCards([17]);

  await press('Save');

  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(/Both taken and lost: ちは/);
  expect(await repository.countRecords('matches')).toBe(0);
});

it('disables future days in the calendar', async () => {
  await openNewMatch();

  await press('Date');

  expect(screen.getByRole('radio', { name: '9 Jan 2027' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: '10 Jan 2027' })).toBeDisabled();
});

it('fills in a recent opponent', async () => {
  await openNewMatch([{ opponent: 'Mori' }]);

  await press('Mori', 'checkbox');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Mori');
});

it('asks before leaving an edited form', async () => {
  await openNewMatch();
  await fillField('Notes', 'Slow start');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows the toast and keeps the form after a failed save', async () => {
  const { repository } = await openNewMatch();
  await fillField('Opponent', 'Sato');
  repository.failNextWrite();

  await press('Save');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Sato');
});

it('keeps the match after a failed deletion', async () => {
  const { repository } = await renderWithMatches([{}]);
  await press('Matches');
  await press('Sato');
  await press('Delete match');
  repository.failNextWrite();

  await press('Delete');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(await repository.countRecords('matches')).toBe(1);
});

it('shows the most lost cards and the record by opponent in Stats before any practice', async () => {
  await renderWithMatches([{ lostIds: [1, 17] }, { lostIds: [1], result: 'loss' }]);

  await press('Stats');

  expect(getListedCardIds()).toEqual([1, 17]);
  expect(screen.getByText('1–1')).toBeOnTheScreen();
});
