import { clickControl, expect, openApp, test } from '../support/app';

test('the planned session is logged as last time in three taps, back on Today', async ({
  page,
}) => {
  await openApp(page);
  await clickControl(page, 'Log');
  await clickControl(page, 'Save session');
  await expect(page.getByText(/^Pull · today/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Barbell row/ })).toContainText('3 × ');
  await expect(page.getByText('Next up: Legs').last()).toBeVisible();

  await clickControl(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a draft survives a reload, and its saved session survives another', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'Log');
  await page.getByLabel('Name', { exact: true }).fill('Garage push 💪');
  await openApp(page, 'empty');
  await clickControl(page, 'Log');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Garage push 💪');

  await clickControl(page, 'Save session');
  await expect(page.getByText('Session saved')).toBeVisible();
  await openApp(page, 'empty');
  await clickControl(page, 'History', 'tab');
  await expect(page.getByRole('button', { name: /Garage push 💪/ })).toBeVisible();
});

test('an error below the fold is scrolled into view', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'Log');
  await page.getByLabel('Name', { exact: true }).fill('x'.repeat(201));
  await clickControl(page, /^Duration/);
  await clickControl(page, 'Hide keypad');
  await expect(page.getByLabel('Name', { exact: true })).not.toBeInViewport();

  await clickControl(page, 'Save session');
  await expect(page.getByText('A name can have up to 200 characters.')).toBeInViewport();
});

test('each target of a set is at least 44 pt wide on a 375 pt phone', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page);
  await clickControl(page, 'Log');

  for (const field of ['weight', 'reps']) {
    const minus = (await page.getByLabel(`Decrease Barbell row ${field}`).boundingBox())!;
    const plus = (await page.getByLabel(`Increase Barbell row ${field}`).boundingBox())!;
    const valueWidth = plus.x - (minus.x + minus.width);
    expect(Math.min(minus.width, valueWidth, plus.width)).toBeGreaterThanOrEqual(44);
  }
});
