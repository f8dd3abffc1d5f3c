import { screen } from '@testing-library/react-native';

import { COUNTDOWN_MS } from '../../src/domain/flow/flowRun';
import { advanceTime, advanceToNextFrame, touchDown } from './common';

export async function waitForCountdown() {
  await advanceTime(COUNTDOWN_MS);
  await advanceToNextFrame();
}

export async function passCards(
  cardCount: number,
  intervalMs: number,
  buttonName: string | RegExp = /Next card/,
) {
  const button = screen.getByRole('button', { name: buttonName });
  for (let index = 0; index < cardCount; index++) {
    await advanceTime(intervalMs);
    touchDown(button);
    await advanceToNextFrame();
  }
}
