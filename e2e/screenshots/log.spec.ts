import type { Page } from '@playwright/test';

import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

async function pressKeys(page: Page, keys: readonly string[]): Promise<void> {
  for (const key of keys) await clickControl(page, key);
}

test('log: the planned day', async ({ page }) => {
  await openApp(page, 'established', '2027-01-14T18:35');
  await clickControl(page, 'Log');
  await clickControl(page, 'Increase Barbell row weight');
  await clickControl(page, 'Increase Barbell row weight');
  await saveScreenshot(page, 'log-planned');
  await saveScreenshot(page, 'log-planned-full', 2100);
  await clickControl(page, /^Lat pulldown weight/);
  await pressKeys(page, ['1', '0', '2', 'Decimal separator', '2', '5']);
  await saveScreenshot(page, 'log-keypad');
  await clickControl(page, 'Hide keypad');
  await clickControl(page, 'Repeat last');
  await saveScreenshot(page, 'log-repeat');
  await clickControl(page, 'Close');
  await clickControl(page, 'Add a set of Barbell row');
  await clickControl(page, 'Remove from Barbell row');
  await saveScreenshot(page, 'log-remove');
  await clickControl(page, 'Remove set 2');
  await clickControl(page, 'Add exercise');
  await saveScreenshot(page, 'log-picker');
  await clickControl(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await clickControl(page, 'Close');
  await saveScreenshot(page, 'log-discard');
  await clickControl(page, 'Keep as draft');

  await openApp(page, 'established', '2027-01-14T19:10');
  await clickControl(page, 'Log');
  await saveScreenshot(page, 'log-draft');
  await pressKeys(page, ['Close', 'Keep as draft']);
  await clickControl(page, 'History', 'tab');
  await clickControl(page, /^Legs, Tue,? 12/);
  await clickControl(page, 'Log again');
  await saveScreenshot(page, 'log-draft-or-template');
  await clickControl(page, 'Finish draft');
  await clickControl(page, 'Save session');
  await saveScreenshot(page, 'log-summary');
  await saveScreenshot(page, 'log-summary-full', 1700);
});

test('log: first use, errors and a custom exercise', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'Log');
  await saveScreenshot(page, 'log-first');
  await clickControl(page, 'Choose muscles');
  await saveScreenshot(page, 'log-muscles');
  await clickControl(page, 'Done');
  await clickControl(page, 'Add exercise');
  // A click waits for the sheet to settle; focusing earlier scrolls its title away.
  await page.getByLabel('Search exercises').click();
  await page.getByLabel('Search exercises').fill('Viking press with a very long handle');
  await saveScreenshot(page, 'log-picker-no-match');
  await clickControl(page, /^Create/);
  await saveScreenshot(page, 'log-new-exercise');
  await clickControl(page, 'Front delts, not used');
  await clickControl(page, 'Save exercise');
  await pressKeys(page, ['1', '2', '0', '0', 'Hide keypad', 'Save session']);
  await saveScreenshot(page, 'log-errors');
  await clickControl(page, /^Viking.* weight/);
  await pressKeys(page, ['4', '0', 'Next', '1', '2', 'Hide keypad', 'Save session']);
  await saveScreenshot(page, 'log-summary-plain');
  await clickControl(page, 'Done');

  await clickControl(page, 'Settings');
  await clickControl(page, /^Custom exercises/);
  await saveScreenshot(page, 'custom-exercises');
  await clickControl(page, /^Viking/);
  await clickControl(page, 'Merge into another exercise');
  await saveScreenshot(page, 'custom-exercises-merge-target');
  await page.getByLabel('Search exercises').fill('overhead press');
  await clickControl(page, 'Overhead press');
  await saveScreenshot(page, 'custom-exercises-merge');
  await clickControl(page, 'Merge');
  await saveScreenshot(page, 'custom-exercises-empty');
});

test('log: cardio with a health workout', async ({ page }) => {
  await openApp(page, 'established', '2027-01-11T12:00');
  await clickControl(page, 'Log');
  await clickControl(page, 'Cardio', 'radio');
  await saveScreenshot(page, 'log-cardio');
  await clickControl(page, /^Attach a health workout/);
  await saveScreenshot(page, 'log-attach');
  await clickControl(page, /^Running/);
  await saveScreenshot(page, 'log-cardio-attached');
  await clickControl(page, /^Duration/);
  await pressKeys(page, ['7', '0', '0', 'Next', '9', 'Hide keypad', 'Save session']);
  await saveScreenshot(page, 'log-cardio-errors');
});
