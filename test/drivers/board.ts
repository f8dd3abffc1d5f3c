import { fireEvent, screen, within } from '@testing-library/react-native';

import { READ_DELAY_MS } from '../../src/domain/board/boardRun';
import { CARDS } from '../../src/domain/cards/deck';
import { advanceTime, advanceToNextFrame, getLabel, press } from './common';

export async function dealBoard() {
  await press('Deal');
  fireEvent(screen.getByLabelText('Board'), 'layout', {
    nativeEvent: { layout: { width: 640, height: 380 } },
  });
}

export function getBoardLabels() {
  return within(screen.getByLabelText('Board')).getAllByRole('button').map(getLabel);
}

export function getReadingText() {
  return getLabel(screen.getByLabelText(/^Reading: /)).replace('Reading: ', '');
}

export async function waitForRead() {
  await advanceTime(READ_DELAY_MS);
  await advanceToNextFrame();
  const kimariji = getReadingText();
  return CARDS.find(card => card.kimariji === kimariji)!;
}
