import { clickControl, expect, openApp, test } from '../support/app';

test('onboarding and a check-in survive a reload', async ({ page }) => {
  await openApp(page, 'fresh');
  await clickControl(page, 'Get started');
  await clickControl(page, 'Allow access');
  await clickControl(page, 'Finish setup');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^HRV, / })).toBeVisible();
  await clickControl(page, 'Soreness 5, Severe', 'radio');
  await clickControl(page, 'Save check-in');
  await expect(page.getByText('Soreness −5')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Soreness −5')).toBeVisible();
});
