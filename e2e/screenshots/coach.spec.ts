import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

test('briefing, forecast, guidance and simulator', async ({ page }) => {
  await openApp(page);
  await page.getByRole('slider', { name: /Readiness by hour/ }).waitFor();
  await saveScreenshot(page, 'coach-cards', 1400);
  await page.getByRole('slider', { name: /Readiness by hour/ }).click();
  await saveScreenshot(page, 'coach-forecast-selected');
  await clickControl(page, 'Guidance');
  await saveScreenshot(page, 'guidance', 1900);
  await clickControl(page, 'Back');
  await clickControl(page, 'Simulator');
  await saveScreenshot(page, 'simulator');
  await clickControl(page, 'Push', 'checkbox');
  await clickControl(page, 'Increase Effort');
  await saveScreenshot(page, 'simulator-above-limit', 1150);
  await clickControl(page, 'Edit muscles');
  await saveScreenshot(page, 'simulator-muscles');
});

test('guidance when sick', async ({ page }) => {
  await openApp(page, 'sick');
  await clickControl(page, 'Guidance');
  await saveScreenshot(page, 'guidance-sick', 1400);
});

test('coach cards and guidance after training', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'Log Pull');
  await clickControl(page, 'Save session');
  await clickControl(page, 'Done');
  await saveScreenshot(page, 'coach-cards-done', 1400);
  await clickControl(page, 'Guidance');
  await saveScreenshot(page, 'guidance-done', 1400);
});

for (const [name, muscleLabels] of [
  ['swap', ['Biceps']],
  ['flagged', ['Biceps', 'Rear delts', 'Chest', 'Quads']],
] as const) {
  test(`coach cards and guidance, ${name}`, async ({ page }) => {
    await openApp(page);
    await clickControl(page, 'Sore spots');
    for (const label of muscleLabels) await clickControl(page, label, 'checkbox');
    await clickControl(page, 'Save check-in');
    await page.getByText('Sore or injured', { exact: true }).waitFor();
    await saveScreenshot(page, `coach-cards-${name}`, 1600);
    await clickControl(page, 'Guidance');
    await saveScreenshot(page, `guidance-${name}`, 1900);
  });
}

for (const [name, time] of [
  ['late', '21:30'],
  ['past-bedtime', '23:30'],
]) {
  test(`coach cards, ${name}`, async ({ page }) => {
    await openApp(page, 'established', `2027-01-14T${time}`);
    await page.getByRole('heading', { name: 'Forecast' }).waitFor();
    await saveScreenshot(page, `coach-cards-${name}`, 1400);
  });
}

test('split editor', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'Settings');
  await clickControl(page, /Training split/);
  await saveScreenshot(page, 'split-editor');
  await clickControl(page, /Edit Pull/);
  await saveScreenshot(page, 'split-editor-day');
  await clickControl(page, 'Close');
  await clickControl(page, 'Add a day');
  await clickControl(page, 'Done');
  await saveScreenshot(page, 'split-editor-errors');
  await clickControl(page, 'Close');
  await clickControl(page, 'Body part', 'radio');
  await clickControl(page, 'Back');
  await saveScreenshot(page, 'split-editor-discard');
});
