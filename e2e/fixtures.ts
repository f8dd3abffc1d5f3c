import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';
import escapeRegExp from 'lodash-es/escapeRegExp';

import { createI18n } from '../src/i18n/createI18n';
import { findCardByLabel } from '../test/findCardByLabel';

type Role = Parameters<Page['getByRole']>[0];

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function getLabel(locator: Locator) {
  return (await locator.getAttribute('aria-label'))!;
}

/** Drives the preview by role and label, in the language of the browser. */
function createAppDriver(page: Page, locale = 'en') {
  const { t } = createI18n(locale.startsWith('ja') ? 'ja' : 'en');

  /** Finds the first element whose accessible name starts with the words of `name`. */
  function find(name: string | RegExp, role: Role = 'button') {
    const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}( |$)`) : name;
    return page.getByRole(role, { name: pattern }).first();
  }

  return {
    page,
    t,
    find,
    press: (name: string | RegExp, role?: Role) => find(name, role).click(),
    pressInSheet: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    getShownCard: async () => findCardByLabel(await getLabel(page.getByRole('img', { name: /./ }))),

    async open(query = '') {
      await page.goto(`/?seed=1&${query}`);
      await find(t('common.appName'), 'heading').waitFor({ timeout: 120_000 });
    },

    async rotateViewport() {
      const { width, height } = page.viewportSize()!;
      await page.setViewportSize({ width: height, height: width });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Fails any test that logs an error or requests anything but the preview's own files. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) problems.push(request.url());
    });

    await runTest(createAppDriver(page, locale));

    expect(problems).toEqual([]);
  },
});
