import { screen } from '@testing-library/react-native';

import { CORRECT_FEEDBACK_MS } from '../../src/domain/kimarijiChange/changeRun';
import { advanceTime, press, touchDown } from '../drivers/common';
import { getListedCardIds } from '../drivers/picker';
import { waitForFirstPrompt } from '../drivers/trainer';
import { readRecords } from '../readRecords';
import { renderApp } from '../renderApp';

async function chooseOnlyGroup(groupName: string) {
  await press('Kimariji Change');
  await press('な na', 'checkbox');
  await press(groupName, 'checkbox');
}

it('accepts one kana once the only tomofuda has been read', async () => {
  const { repository } = await renderApp();
  await chooseOnlyGroup('う u');
  await press('Start');
  await waitForFirstPrompt();

  touchDown(screen.getByLabelText('Decided at う'));
  await advanceTime(CORRECT_FEEDBACK_MS);

  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
  expect(await readRecords(repository, 'attempts')).toMatchObject([
    { mode: 'kimarijiChange', correct: true },
  ]);
});

it('explains a wrong answer with the conflicting unread card', async () => {
  await renderApp();
  await chooseOnlyGroup('ち chi');
  await press('Start');
  await waitForFirstPrompt();

  touchDown(screen.getByLabelText('Decided at ち'));

  expect(screen.getByText(/^Still unread/)).toBeOnTheScreen();
  expect(getListedCardIds()).toHaveLength(1);
});

it('hides the list of poems read on request', async () => {
  await renderApp();
  await press('Kimariji Change');
  await press('Show the poems read', 'switch');

  await press('Start');

  expect(screen.getByText('Just read')).toBeOnTheScreen();
  expect(screen.queryByText(/^Read earlier/)).not.toBeOnTheScreen();
});
