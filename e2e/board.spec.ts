import { expect } from '@playwright/test';

import { findCardByLabel } from '../test/findCardByLabel';
import { getBoardCards, playPracticeMatch, startDrag } from './drivers';
import { type AppDriver, getLabel, test } from './fixtures';

test.use({ viewport: { width: 844, height: 390 } });

async function dealSimulatorBoard(app: AppDriver) {
  await app.open();
  await app.press('Simulator');
  await app.press('Deal');
}

/** Drags the outermost card of the own lower left upwards and returns it. */
async function dragCornerCard(app: AppDriver, distance: number) {
  const label = await getLabel(getBoardCards(app, 'Your side, Lower left, card 1'));
  const card = getBoardCards(app, findCardByLabel(label).torifudaText);
  await startDrag(app, card, 0, -distance);
  await app.page.mouse.up();
  return card;
}

test('drags a card to another row', async ({ app }) => {
  await dealSimulatorBoard(app);

  const card = await dragCornerCard(app, 108);

  await expect(card).toHaveAccessibleName(/Your side, Upper left, card 1/);
});

test("returns a card that is dropped in the opponent's territory", async ({ app }) => {
  await dealSimulatorBoard(app);

  const card = await dragCornerCard(app, 240);

  await expect(card).toHaveAccessibleName(/Your side, Lower left, card 1/);
});

for (const viewport of [
  { width: 640, height: 360 },
  { width: 360, height: 640 },
]) {
  test(`fits all 50 cards at ${viewport.width}×${viewport.height}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await dealSimulatorBoard(app);

    await expect(getBoardCards(app)).toHaveCount(50);
    for (const card of await getBoardCards(app).all())
      await expect(card).toBeInViewport({ ratio: 0.99 });
  });
}

test('plays a short practice match to its review', async ({ app, page }) => {
  await app.open();
  await app.press('Practice Match');
  await app.press('5', 'radio');
  await app.press('8 v 8', 'radio');
  await app.press('Fast', 'radio');
  await app.press('Deal');
  await app.press('Start');

  await playPracticeMatch(app);

  await expect(page.getByText(/^You (won|lost) by \d+ cards?$/)).toBeVisible();
});
