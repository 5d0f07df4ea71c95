import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

const FIXTURES = [
  'established',
  'no-hrv',
  'denied',
  'revoked',
  'skipped',
  'silent',
  'outdated',
  'unsupported',
  'rate-limited',
  'partial-access',
  'failing',
  'empty',
  'delayed',
] as const;

for (const fixture of FIXTURES) {
  test(`health banner and data, ${fixture}`, async ({ page }) => {
    await openApp(page, fixture);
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
