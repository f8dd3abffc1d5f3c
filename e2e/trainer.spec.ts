import { expect } from '@playwright/test';

import { getKimarijiRomaji } from '../src/domain/cards/cardText';
import { FLICK_DIRECTIONS, PAD_KEYS } from '../src/domain/trainer/kanaPad';
import { startDrag, typeAnswers, waitForQuestion } from './drivers';
import { type AppDriver, test } from './fixtures';

const FLICK_OFFSETS = {
  center: [0, 0],
  left: [-40, 0],
  up: [0, -40],
  right: [40, 0],
  down: [0, 40],
} as const;

/** Longer than the interval at which the preview writes its database to IndexedDB. */
const AUTOSAVE_TIMEOUT_MS = 1500;

async function flickKana(app: AppDriver, kana: string) {
  const [unvoicedKana = '', voicingMark] = kana.normalize('NFD');
  const key = PAD_KEYS.filter(padKey => typeof padKey === 'object').find(padKey =>
    Object.values(padKey).includes(unvoicedKana),
  )!;
  const [offsetX, offsetY] =
    FLICK_OFFSETS[FLICK_DIRECTIONS.find(direction => key[direction] === unvoicedKana)!];
  await startDrag(app, app.find(key.center), offsetX, offsetY);
  await app.page.mouse.up();
  if (voicingMark) await app.press('Voicing mark');
}

test('keeps a finished Trainer run across a reload', async ({ app, page }) => {
  await app.open();
  await app.press('Trainer');
  await app.press('Start');
  await typeAnswers(app, 1, 10);
  await expect(page.getByText('10/10')).toBeVisible();

  await page.waitForTimeout(AUTOSAVE_TIMEOUT_MS);
  await page.reload();
  await app.press('Trainer');

  await expect(page.getByText('Your best for this set:')).toBeVisible();
});

test('accepts romaji and empties the input for the next card', async ({ app, page }) => {
  await app.open();
  await app.press('Trainer');
  await app.press('Start');

  await page.keyboard.type(getKimarijiRomaji(await waitForQuestion(app, 1)));
  await waitForQuestion(app, 2);

  await expect(app.find('Kimariji', 'textbox')).toHaveValue('');
});

test('counts the live timer up', async ({ app, page }) => {
  await app.open();
  await app.press('Trainer');
  await app.press('Start');

  await expect(page.locator('input[readonly]')).toHaveValue(/^[1-9]\d*\.\d{3}$/);
});

test('fits the card and the input above a keyboard on a small phone', async ({ app, page }) => {
  await app.open();
  await app.press('Trainer');
  await app.press('Start');

  await page.setViewportSize({ width: 360, height: 380 });

  await expect(app.find('Upper verse:', 'img')).toBeInViewport({ ratio: 1 });
  await expect(app.find('Skip')).toBeInViewport({ ratio: 1 });
});

test('finishes a lesson by flicking', async ({ app }) => {
  await app.open();
  await app.press('Trainer');
  await app.press('Kana pad', 'radio');
  await app.press('Back');
  await app.press('Lessons');
  await app.press('Lesson 6');
  await app.press('Next');
  await app.press('Next');
  await app.press('Test yourself');

  for (let questionNumber = 1; questionNumber <= 10; questionNumber++) {
    const card = await waitForQuestion(app, questionNumber);
    for (const kana of card.kimariji) await flickKana(app, kana);
  }
  await app.press('Home');

  await expect(app.find('Lessons')).toContainText('3 of 100 cards');
});
