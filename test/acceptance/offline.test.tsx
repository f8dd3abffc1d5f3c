import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { SILENCE_MS } from '../../src/domain/practiceMatch/sending';
import { dealBoard, waitForRead } from '../drivers/board';
import { advanceTime, advanceToNextFrame, press, touchDown } from '../drivers/common';
import { advanceCards, waitForCountdown } from '../drivers/flow';
import { answerQuestions, startOneSyllableRun, waitForFirstPrompt } from '../drivers/trainer';
import { readRecords } from '../readRecords';
import { renderApp } from '../renderApp';

async function leaveRun() {
  await press('Close');
  await press('Leave');
  await press('Back');
}

function touchFirstCard() {
  touchDown(screen.getAllByLabelText(/, card 1$/)[0]!);
}

afterEach(() => {
  onlineManager.setOnline(true);
});

it('acceptance 12: records an answer in every mode while offline, without a request or an error', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const consoleError = jest.spyOn(console, 'error');
  const { repository } = await renderApp();

  await startOneSyllableRun();
  await answerQuestions(1);
  await leaveRun();

  await press('Card Flow');
  await press('Say', 'radio');
  await press('Start');
  await waitForCountdown();
  await advanceCards(1, 400, 'Knew it');
  await leaveRun();

  await press('Simulator');
  await dealBoard();
  await press('Read');
  await waitForRead();
  touchFirstCard();
  await leaveRun();

  await press('Blind');
  await dealBoard();
  await press("I'm ready");
  await waitForRead();
  touchFirstCard();
  await leaveRun();

  await press('Kimariji Change');
  await press('Start');
  await waitForFirstPrompt();
  touchDown(screen.getByLabelText('Decided at な'));
  await leaveRun();

  await press('Practice Match');
  await dealBoard();
  await press('Start');
  await advanceTime(SILENCE_MS);
  await advanceToNextFrame();
  touchFirstCard();
  await advanceTime(15_000);
  await leaveRun();

  const attempts = await readRecords(repository, 'attempts');
  expect(attempts.map(attempt => attempt.mode)).toEqual([
    'trainerUpperVerse',
    'flow',
    'simulator',
    'blind',
    'kimarijiChange',
    'practiceMatch',
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});
