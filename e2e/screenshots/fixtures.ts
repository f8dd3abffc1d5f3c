import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test as appTest } from '../fixtures';

const ANIMATION_TIMEOUT_MS = 300;
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

export interface ScreenshotOptions {
  /** Imitates the phone's text size setting. */
  fontScale: number;
}

/** Runs in the page. Scales the text size classes, which card text does not use. */
function scaleTextClasses(fontScale: number) {
  addEventListener('load', () => {
    const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
    for (const rule of rules) {
      if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.text-')) continue;
      for (const property of ['font-size', 'line-height']) {
        const value = parseFloat(rule.style.getPropertyValue(property));
        if (value) rule.style.setProperty(property, `${value * fontScale}px`);
      }
    }
  });
}

/** `captureScreen` saves a screenshot and checks the screen's names and contrast with axe. */
export const test = appTest.extend<
  ScreenshotOptions & { captureScreen: (name: string) => Promise<void> }
>({
  fontScale: [1, { option: true }],
  captureScreen: async ({ page, fontScale }, runTest, { project }) => {
    await page.addInitScript(scaleTextClasses, fontScale);
    await runTest(async name => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `output/screenshots/${project.name}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(AXE_RULES)
        .analyze();
      const failures = violations.flatMap(({ nodes }) =>
        nodes.map(node => `${node.failureSummary} ${node.html}`),
      );
      expect.soft(failures, name).toEqual([]);
    });
  },
});
