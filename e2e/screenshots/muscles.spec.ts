import { clickControl, openApp, test } from '../support/app';
import { disableWebGl, openMuscles, stallBodyModel } from '../support/body';
import { saveScreenshot } from '../support/screenshot';

test('muscles', async ({ page }) => {
  await openMuscles(page);
  await saveScreenshot(page, 'muscles');
  await clickControl(page, /24 h/, 'radio');
  await clickControl(page, 'Show the back');
  await saveScreenshot(page, 'muscles-preview');
  await clickControl(page, 'Now', 'radio');
  await clickControl(page, /^Hamstrings/);
  await saveScreenshot(page, 'muscles-selected');
  await clickControl(page, /^Open Hamstrings/);
  await saveScreenshot(page, 'muscle-detail', 1500);
});

test('muscle balance', async ({ page }) => {
  await openMuscles(page);
  await clickControl(page, 'Balance', 'radio');
  await saveScreenshot(page, 'muscles-balance', 2000);
});

test('flagged muscle', async ({ page }) => {
  await openMuscles(page, 'sick');
  await clickControl(page, 'Show the back');
  await saveScreenshot(page, 'muscles-flagged', 1850);
  await clickControl(page, 'Details of Lower back');
  await saveScreenshot(page, 'muscle-detail-flagged');
});

test('muscles with nothing logged', async ({ page }) => {
  await openMuscles(page, 'empty');
  await saveScreenshot(page, 'muscles-empty');
  await clickControl(page, 'Details of Chest');
  await saveScreenshot(page, 'muscle-detail-empty');
});

test('muscles while the body loads', async ({ page }) => {
  await stallBodyModel(page);
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');
  await page.getByLabel('Drawing the body').waitFor();
  await saveScreenshot(page, 'muscles-loading');
});

test('muscles without GL', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');
  await page.getByText('The 3D body isn’t available').waitFor();
  await saveScreenshot(page, 'muscles-gl-failure');
});
