import { screen } from '@testing-library/react-native';

import { COUNTDOWN_MS, FINISH_DELAY_MS } from '../../src/domain/flow/flowRun';
import { advanceTime, advanceToNextFrame, touchDown } from './common';

export async function waitForCountdown() {
  await advanceTime(COUNTDOWN_MS);
  await advanceToNextFrame();
}

export async function advanceCards(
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

/** Passes the remaining `cardCount` cards and waits for the result. */
export async function finishFlow(cardCount: number, intervalMs: number, buttonName?: string) {
  await advanceCards(cardCount, intervalMs, buttonName);
  await advanceTime(FINISH_DELAY_MS);
}
