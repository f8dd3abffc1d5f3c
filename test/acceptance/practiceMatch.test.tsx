import { screen } from '@testing-library/react-native';

import { SILENCE_MS } from '../../src/domain/practiceMatch/sending';
import { dealBoard, getBoardLabels, getReadingText } from '../drivers/board';
import { advanceTime, advanceToNextFrame, press } from '../drivers/common';
import { renderApp } from '../renderApp';

async function startFirstRead() {
  await renderApp();
  await press('Practice Match');
  await press('8 v 8', 'radio');
  await dealBoard();
  await press('Start');
  await advanceTime(SILENCE_MS);
  await advanceToNextFrame();
}

it('shows the reading one kana at a time', async () => {
  await startFirstRead();
  expect(getReadingText()).toHaveLength(1);

  await advanceTime(300);

  expect(getReadingText()).toHaveLength(2);
});

it('stops the reader, the opponent and the clock during a pause', async () => {
  await startFirstRead();

  await press('Pause');
  await advanceTime(60_000);
  await press('Resume');

  expect(getReadingText()).toHaveLength(1);
  expect(getBoardLabels()).toHaveLength(16);
  expect(screen.queryByText(/Opponent took it|Empty read/)).not.toBeOnTheScreen();
});
