import { fireEvent, screen } from '@testing-library/react-native';

import { START_DELAY_MS } from '../../src/domain/sessions/promptTiming';
import { FLASH_DURATION_MS } from '../../src/domain/trainer/trainerRun';
import { findCardByLabel } from '../findCardByLabel';
import { advanceTime, advanceToNextFrame, getLabel, press } from './common';

export function getShownCard() {
  return findCardByLabel(getLabel(screen.getByRole('img')));
}

export async function waitForFirstPrompt() {
  await advanceTime(START_DELAY_MS);
  await advanceToNextFrame();
}

/** Starts 10 questions on the seven one-syllable cards, from Home. */
export async function startOneSyllableRun() {
  await press(/^Trainer/);
  await press('1 syllable', 'checkbox');
  await press('Start');
  await waitForFirstPrompt();
}

export function typeAnswer(text: string, timeStamp = performance.now()) {
  fireEvent(screen.getByLabelText('Kimariji'), 'change', { nativeEvent: { text }, timeStamp });
}

export function submitAnswer(text: string) {
  fireEvent(screen.getByLabelText('Kimariji'), 'submitEditing', {
    nativeEvent: { text },
    timeStamp: performance.now(),
  });
}

export async function waitForFlash() {
  await advanceTime(FLASH_DURATION_MS);
  await advanceToNextFrame();
}

export async function answerQuestions(questionCount: number, reactionMs = 800) {
  for (let index = 0; index < questionCount; index++) {
    await advanceTime(reactionMs);
    typeAnswer(getShownCard().kimariji);
    await waitForFlash();
  }
}

export async function dismissRevealedAnswer() {
  await advanceTime(FLASH_DURATION_MS);
  await press('Next');
  await advanceToNextFrame();
}
