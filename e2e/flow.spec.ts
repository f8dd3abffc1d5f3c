import { expect } from '@playwright/test';

import { waitForFrame } from './drivers';
import { getCenter, test } from './fixtures';

test.use({ hasTouch: true });

test('advances exactly 100 cards for 100 taps 120 ms apart', async ({ app, page }) => {
  await app.open();
  await app.press('Card Flow');
  await app.press('Start');
  const { x, y } = await getCenter(app.find(/Next card/));

  async function tapCards(tapCount: number) {
    for (let index = 0; index < tapCount; index++) {
      await Promise.all([page.waitForTimeout(120), waitForFrame(app)]);
      await page.touchscreen.tap(x, y);
    }
  }

  await tapCards(99);
  await expect(app.find('100 / 100', 'heading')).toBeVisible();

  await tapCards(1);
  await expect(page.getByText('New best')).toBeVisible();
});
