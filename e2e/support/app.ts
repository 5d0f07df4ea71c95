import { test as baseTest, expect, type Page } from '@playwright/test';

import type { FixtureName } from '@dev/fixtures';

/** A Thursday morning. */
const DEFAULT_NOW = '2027-01-14T08:00';

/** A tall phone has a notch and a home indicator; a short one has only a status bar. */
async function emulateSafeAreas(page: Page): Promise<void> {
  const insets = page.viewportSize()!.height > 700 ? { top: 47, bottom: 34 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Fails a test whose page throws or requests anything outside the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        problems.push(`External request: ${url}`);
      }
    });
    await emulateSafeAreas(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

export async function openApp(
  page: Page,
  fixture: FixtureName = 'established',
  now = DEFAULT_NOW,
): Promise<void> {
  await page.goto(`/?fixture=${fixture}&now=${now}`);
  await page.getByRole('heading').first().waitFor({ timeout: 100_000 });
}

/** Clicks the visible control named `name`; screens below the current one stay in the DOM. */
export function clickControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
}
