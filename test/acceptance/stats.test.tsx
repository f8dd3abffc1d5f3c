import { screen } from '@testing-library/react-native';
import times from 'lodash-es/times';

import type { Attempt } from '../../src/domain/sessions/Attempt';
import { createFakeRepository } from '../createFakeRepository';
import { press, renderAllListItems } from '../drivers/common';
import { getListedCardIds } from '../drivers/picker';
import {
  answerQuestions,
  getShownCard,
  startOneSyllableRun,
  waitForFirstPrompt,
} from '../drivers/trainer';
import { renderApp } from '../renderApp';
import { saveAttempts } from '../saveAttempts';

async function openStats(attempts: Partial<Attempt>[]) {
  const repository = await createFakeRepository();
  await saveAttempts(repository, attempts);
  await renderApp({ repository });
  await press(/^Stats/);
}

it('acceptance 3: shows 10/10 with millisecond times and adds 10 attempts to Stats', async () => {
  await openStats(times(107, () => ({})));
  expect(screen.getByText('107')).toBeOnTheScreen();
  await press('Back');

  await startOneSyllableRun();
  await answerQuestions(10, 842);
  expect(screen.getByText('10/10')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: '0.842' })).toHaveLength(10);

  await press('Home');
  await press(/^Stats/);
  expect(screen.getByText('117')).toBeOnTheScreen();
});

it('acceptance 8: lists 16 cards for "a" and 7 for "o/wa", in the order that Stats uses', async () => {
  await openStats([{}]);
  await press('Cards', 'radio');
  await renderAllListItems();
  expect(getListedCardIds().join()).toContain('5,26,72,82,60,95,44');

  await press('Back');
  await press(/^Trainer/);
  await press(/^Choose cards/);
  await press('あ a', 'checkbox');
  await renderAllListItems();
  expect(getListedCardIds()).toHaveLength(16);

  await press('お・を o/wa', 'checkbox');
  expect(getListedCardIds()).toEqual([5, 26, 72, 82, 60, 95, 44]);
});

it('links to the Trainer from the empty state', async () => {
  await openStats([]);
  expect(screen.getByText('No practice yet — start a Trainer run.')).toBeOnTheScreen();

  await press('Open Trainer');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('starts on the mode of the latest attempt', async () => {
  await openStats([
    { mode: 'blind', at: '2027-01-09T09:00:00.000Z' },
    { mode: 'flow', at: '2027-01-08T09:00:00.000Z' },
  ]);

  expect(screen.getByRole('button', { name: 'Practice mode: Blind' })).toBeOnTheScreen();
});

it('summarises the trend of the selected mode only', async () => {
  await openStats([
    { mode: 'blind', reactionMs: 3000 },
    { mode: 'flow', reactionMs: 500 },
  ]);

  await press(/^Practice mode/);
  await press('Card Flow', 'radio');

  expect(
    screen.getByRole('img', { name: 'Average reaction time: 0.500 s on 9 Jan 2027.' }),
  ).toBeOnTheScreen();
});

it('starts a Trainer run on a sound group', async () => {
  await openStats([{}]);

  await press(/^Drill う u/);
  await waitForFirstPrompt();

  expect(getShownCard().soundGroup).toBe('u');
});

it('starts a Trainer run on the weak cards', async () => {
  await openStats(times(5, () => ({ cardId: 17, correct: false })));

  await press('Drill weak cards');
  await waitForFirstPrompt();

  expect(getShownCard().id).toBe(17);
});

it('opens Card Detail with the poet and the deciding kana', async () => {
  await openStats([{}]);
  await press('Cards', 'radio');

  await press(/^74 · /);

  expect(screen.getByText('源俊頼朝臣')).toBeOnTheScreen();
  expect(screen.getByText('1 other poem starts with う. Wait for か.')).toBeOnTheScreen();
});
