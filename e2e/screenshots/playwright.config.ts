import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './fixtures';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];
const LOCALES = ['en', 'ja'];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  reporter: 'dot',
  workers: '100%',
  projects: LOCALES.flatMap(locale => [
    ...VIEWPORTS.flatMap(viewport =>
      COLOR_SCHEMES.map(colorScheme => ({
        name: `${viewport.width}-${colorScheme}-${locale}`,
        use: { viewport, locale, colorScheme },
      })),
    ),
    { name: `360-large-text-${locale}`, use: { viewport: VIEWPORTS[0], locale, fontScale: 1.3 } },
  ]),
});
