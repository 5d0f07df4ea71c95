import { readFile } from 'node:fs/promises';

import { clickControl, expect, openApp, test } from '../support/app';
import { chooseFile, downloadFile } from '../support/files';
import { saveScreenshot } from '../support/screenshot';

test('settings and its dialogs', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'Settings');
  await saveScreenshot(page, 'settings', 1720);

  await clickControl(page, /^Wake time/);
  await saveScreenshot(page, 'settings-wake-time');
  await page.getByLabel('Time', { exact: true }).fill('23:00');
  await clickControl(page, 'Done');
  await saveScreenshot(page, 'settings-equal-times');

  const backup = await readFile(await downloadFile(page, /^Back up now/));
  await chooseFile(page, /^Restore a backup/, backup.subarray(0, 5000));
  await expect(page.getByText(/can’t be the same/)).toBeHidden({ timeout: 10_000 });
  await saveScreenshot(page, 'restore-refused');
  await chooseFile(page, 'Choose another', backup);
  await page.getByText('Restore this backup?').waitFor();
  await saveScreenshot(page, 'restore-confirmation');
  await clickControl(page, 'Cancel');

  await clickControl(page, 'Delete all data');
  await saveScreenshot(page, 'delete-confirmation');
  await clickControl(page, 'Delete everything');
  await chooseFile(page, 'Restore a backup', backup);
  await page.getByText('Restore this backup?').waitFor();
  await saveScreenshot(page, 'restore-from-onboarding');
});

test('backup reminder and progress', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const key = 'dev/tonus.settings';
    const settings = JSON.parse(localStorage.getItem(key)!);
    localStorage.setItem(key, JSON.stringify({ ...settings, lastBackupAt: Date.UTC(2026, 10, 2) }));
  });
  await openApp(page);
  await page.getByText('Back up your training').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'backup-reminder');

  // A checksum that never resolves keeps the progress dialog open.
  await page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => {});
  });
  await clickControl(page, 'Back up now');
  await saveScreenshot(page, 'backup-progress');
});
