import { screen } from '@testing-library/react-native';

import { advanceTime, press } from '../drivers/common';
import { pickCards } from '../drivers/picker';
import {
  answerQuestions,
  dismissRevealedAnswer,
  getShownCard,
  startOneSyllableRun,
  submitAnswer,
  typeAnswer,
  waitForFirstPrompt,
  waitForFlash,
} from '../drivers/trainer';
import { renderApp } from '../renderApp';

it('acceptance 4: accepts あわれ for the kimariji あはれ', async () => {
  await renderApp();
  await press(/^Trainer/);
  await press(/^Choose cards/);
  await pickCards([45]);
  await press('Start');
  await waitForFirstPrompt();

  typeAnswer('あわれ');

  expect(screen.getByText('あはれ')).toBeOnTheScreen();
  await waitForFlash();
  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

it('acceptance 5: reveals a skipped card, scores a miss and offers it in "Retry missed"', async () => {
  await renderApp();
  await startOneSyllableRun();
  const skippedCard = getShownCard();

  await press('Skip');
  expect(screen.getByRole('alert', { name: skippedCard.kimariji })).toBeOnTheScreen();

  await dismissRevealedAnswer();
  await answerQuestions(9);
  expect(screen.getByText('9/10')).toBeOnTheScreen();

  await press('Retry missed');
  await waitForFirstPrompt();
  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  expect(getShownCard()).toBe(skippedCard);
});

it('disables Start for an empty set', async () => {
  await renderApp();
  await press(/^Trainer/);

  await press('Weak only', 'switch');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('remembers the set-up after a restart', async () => {
  const { repository } = await renderApp();
  await press(/^Trainer/);
  await press('2 syllables', 'checkbox');
  await press('Torifuda', 'radio');

  screen.unmount();
  await renderApp({ repository });
  await press(/^Trainer/);

  expect(screen.getByRole('checkbox', { name: '2 syllables' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Torifuda' })).toBeChecked();
});

it('shows "New best average" for the first eligible run', async () => {
  await renderApp();
  await startOneSyllableRun();

  await answerQuestions(10);

  expect(screen.getByText('New best average')).toBeOnTheScreen();
});

it('shows no badge for a run that ties the best', async () => {
  await renderApp();
  await startOneSyllableRun();
  await answerQuestions(10, 800);

  await press('Run again');
  await waitForFirstPrompt();
  await answerQuestions(10, 800);

  expect(screen.getByText('Tied with your best')).toBeOnTheScreen();
  expect(screen.queryByText('New best average')).not.toBeOnTheScreen();
});

it("shows a finished run in Home's figures", async () => {
  await renderApp();
  await startOneSyllableRun();
  await answerQuestions(10, 800);

  await press('Home');

  expect(screen.getByText('1')).toBeOnTheScreen();
  expect(screen.getByText('0.800')).toBeOnTheScreen();
});

it('counts Enter on text that does not match as wrong', async () => {
  await renderApp();
  await startOneSyllableRun();

  submitAnswer('あ');

  expect(screen.getByText('1 wrong')).toBeOnTheScreen();
});

it('ignores Skip during the flash of the last card', async () => {
  await renderApp();
  await startOneSyllableRun();
  await answerQuestions(9);
  typeAnswer(getShownCard().kimariji);

  await press('Skip');
  await waitForFlash();

  expect(screen.getByText('10/10')).toBeOnTheScreen();
});

it('hides the poem number by default', async () => {
  await renderApp();
  await startOneSyllableRun();

  expect(screen.queryByText(/^No\. \d+/)).not.toBeOnTheScreen();
});

it('plays a light haptic for a correct answer', async () => {
  const { services } = await renderApp();
  await startOneSyllableRun();

  await answerQuestions(1);

  expect(services.haptics.playCorrect).toHaveBeenCalledTimes(1);
  expect(services.haptics.playMiss).not.toHaveBeenCalled();
});

it('runs the timer without a React commit', async () => {
  const { onCommit } = await renderApp();
  await startOneSyllableRun();
  await advanceTime(100);
  onCommit.mockClear();

  await advanceTime(3000);

  expect(onCommit).not.toHaveBeenCalled();
});
