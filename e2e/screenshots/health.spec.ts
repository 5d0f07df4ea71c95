import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

/** Each fixture, with text that Today shows once the launch sync has reached its state. */
const STATES = [
  ['established', /^Updated/],
  ['no-hrv', /^Updated/],
  ['partial-access', /^Updated/],
  ['denied', /No health data is reaching/],
  ['skipped', /No health data is reaching/],
  ['revoked', /Access was turned off/],
  ['silent', /Access is off/],
  ['empty', /has sent nothing/],
  ['outdated', /Install or update/],
  ['unsupported', /isn’t available/],
  ['failing', /didn’t send/],
  ['rate-limited', /is limiting/],
  ['delayed', /Reading your history/],
] as const;

for (const [fixture, expectedText] of STATES) {
  test(`health banner and data, ${fixture}`, async ({ page }) => {
    await openApp(page, fixture);
    await page.getByText(expectedText).waitFor();
    await saveScreenshot(page, `health-banner-${fixture}`);
    await clickControl(page, 'Settings');
    await clickControl(page, /Health data/);
    await saveScreenshot(page, `health-data-${fixture}`, 1100);
  });
}

test('privacy', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'Settings');
  await clickControl(page, /Privacy/);
  await saveScreenshot(page, 'privacy', 1100);
});
