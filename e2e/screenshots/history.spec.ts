import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

test('history, session detail and records', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'History', 'tab');
  await saveScreenshot(page, 'history');
  await clickControl(page, 'Previous week');
  await saveScreenshot(page, 'history-last-week');
  await clickControl(page, 'Previous week');
  await saveScreenshot(page, 'history-earlier-week', 1200);
  await clickControl(page, /Back to this week/);

  await page.getByRole('button', { name: /, PR$/ }).first().click();
  await saveScreenshot(page, 'session-detail', 1600);
  await clickControl(page, 'Delete session');
  await saveScreenshot(page, 'session-delete');
  await clickControl(page, 'Cancel');
  await clickControl(page, 'Back');

  await clickControl(page, 'Cardio', 'radio');
  await page
    .getByRole('button', { name: /^Running/ })
    .first()
    .click();
  await saveScreenshot(page, 'session-detail-cardio');
  await clickControl(page, 'Back');
  await clickControl(page, 'All', 'radio');

  await clickControl(page, 'Search');
  await page.getByLabel('Search history').fill('squat');
  await saveScreenshot(page, 'history-search');
  await page.getByLabel('Search history').fill('snatch');
  await saveScreenshot(page, 'history-search-empty');
  await clickControl(page, 'Cancel');

  await clickControl(page, 'Records', 'radio');
  await saveScreenshot(page, 'records', 1800);
  await clickControl(page, /^Bench press,/);
  await saveScreenshot(page, 'exercise-detail', 1600);
  await clickControl(page, 'Back');
  await clickControl(page, 'Search');
  await page.getByLabel('Search history').fill('pull-up');
  await clickControl(page, /^Pull-up,/);
  await saveScreenshot(page, 'exercise-detail-reps');
});

test('a session with a long name and notes', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'History', 'tab');
  await clickControl(page, /^Legs, Mon,? 11/);
  await clickControl(page, 'Edit');
  await page
    .getByLabel('Name', { exact: true })
    .fill('Heavy squats and everything after them at the hotel gym in São Paulo');
  await page
    .getByLabel('Notes', { exact: true })
    .fill('Belt from the second set.\nKnee felt fine.');
  await clickControl(page, 'Save changes');
  await saveScreenshot(page, 'session-detail-long-name');
  await clickControl(page, 'Back');
  await saveScreenshot(page, 'history-long-name', 1000);
});

test('empty history', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'History', 'tab');
  await saveScreenshot(page, 'history-empty');
});
