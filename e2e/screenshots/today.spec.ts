import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

const FULL_HEIGHT = 1750;

for (const fixture of [
  'established',
  'calibrating',
  'no-hrv',
  'sick',
  'failing',
  'revoked',
] as const) {
  test(`Today with the ${fixture} fixture`, async ({ page }) => {
    await openApp(page, fixture);
    await saveScreenshot(page, `today-${fixture}`);
    await saveScreenshot(page, `today-${fixture}-full`, FULL_HEIGHT);
  });
}

test('Today in manual mode, before and after a check-in', async ({ page }) => {
  await openApp(page, 'denied');
  await saveScreenshot(page, 'today-empty');
  await clickControl(page, 'Check in');
  await saveScreenshot(page, 'today-check-in');
  await clickControl(page, 'Soreness 5, Severe', 'radio');
  await clickControl(page, 'Hours slept', 'checkbox');
  await clickControl(page, 'Sore spots');
  await saveScreenshot(page, 'today-check-in-details');
  await clickControl(page, 'Save check-in');
  await saveScreenshot(page, 'today-manual');
});

test('the sheets of Today', async ({ page }) => {
  await openApp(page);
  await clickControl(page, /^HRV, /);
  await saveScreenshot(page, 'today-contributor');
  await clickControl(page, 'Close');
  await clickControl(page, 'Change today’s plan');
  await saveScreenshot(page, 'today-day-choice');
});

test('onboarding', async ({ page }) => {
  await openApp(page, 'fresh');
  await saveScreenshot(page, 'onboarding-welcome');
  await clickControl(page, 'Get started');
  await saveScreenshot(page, 'onboarding-health');
  await clickControl(page, 'Allow access');
  await saveScreenshot(page, 'onboarding-split');
});
