import { expect } from '@playwright/test';

import { test } from './fixtures';

const MODE_STEPS = [
  ['Trainer', 'Start'],
  ['Card Flow', 'Start'],
  ['Simulator', 'Deal', 'Read'],
  ['Blind', 'Deal', "I'm ready"],
  ['Kimariji Change', 'Start'],
  ['Practice Match', 'Deal', 'Start'],
];

test('acceptance 12: reaches a prompt in every mode with the network off', async ({
  app,
  context,
}) => {
  await app.open('sample=3');
  await context.setOffline(true);

  for (const buttonNames of MODE_STEPS) {
    for (const buttonName of buttonNames) await app.press(buttonName);
    await expect(app.find(/^(Upper verse|Torifuda|Reading): /, 'img')).toBeVisible();
    await app.press('Close');
    await app.press('Back');
  }
  await app.press('Stats');

  await expect(app.find('Average reaction time', 'img')).toBeVisible();
});

test('opens a screen once for a double tap', async ({ app }) => {
  await app.open();

  await app.find('Settings').dblclick();
  await app.press('Back');

  await expect(app.find('Hayatori', 'heading')).toBeVisible();
});

test('shows the app at phone size in a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });

  await app.open();

  expect(await page.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
