import { readFile } from 'node:fs/promises';

import { clickControl, expect, openApp, test } from '../support/app';
import { chooseFile, downloadFile } from '../support/files';

test('a backup survives deleting everything and a reload', async ({ page }) => {
  await openApp(page, 'calibrating');
  await clickControl(page, 'Settings');
  const expectedCsv = await readFile(await downloadFile(page, /^Export CSV/), 'utf8');
  const backup = await readFile(await downloadFile(page, /^Back up now/));

  await clickControl(page, 'Delete all data');
  await clickControl(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await openApp(page, 'calibrating');
  await chooseFile(page, 'Restore a backup', backup);
  await clickControl(page, 'Restore');
  await clickControl(page, 'Settings');

  expect(await readFile(await downloadFile(page, /^Export CSV/), 'utf8')).toBe(expectedCsv);
});
