import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test } from './fixtures';

test('draws the trend line', async ({ app, page }) => {
  await app.open('sample');
  await app.press('Stats');

  // Only the line is green; the grid and the background are neutral.
  await expect(async () => {
    const {
      channels: [red, green],
    } = await sharp(await page.locator('canvas').screenshot()).stats();
    expect(green!.min - red!.min).toBeGreaterThan(50);
  }).toPass();
});

test('shows the date of the touched day in the chart', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 9, 12));
  await app.open('sample');
  await app.press('Stats');
  const chart = app.find('Average reaction time', 'img');

  await chart.click({ position: { x: 56, y: 100 } });

  await expect(chart).toContainText('12 Dec 2026');
});

test('keeps the focused field of the match editor above the keyboard', async ({ app, page }) => {
  await app.open();
  await app.press('Matches');
  await app.press('Add match');
  await app.press('Notes', 'textbox');

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(app.find('Notes', 'textbox')).toBeInViewport({ ratio: 1 });
});

test('restores an exported file after all data is cleared', async ({ app, page }) => {
  await app.open('sample=3');
  await app.press('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export data')]);
  await app.press('Clear all data');
  await app.pressInSheet('Clear all');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Restore from a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await expect(page.getByText('300 new')).toBeVisible();
  await app.pressInSheet('Restore');
  await app.press('Back');
  await app.press('Stats');

  await expect(page.getByText('300', { exact: true })).toBeVisible();
});
