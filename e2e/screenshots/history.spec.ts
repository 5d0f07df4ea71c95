import { clickControl, openApp, test } from '../support/app';
import { pickImportFile } from '../support/files';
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
  await clickControl(page, /^Legs, Tue,? 12/);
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

test('a session without muscles, and a merged exercise', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'History', 'tab');
  await clickControl(page, /Bring your history/);
  await pickImportFile(page, 'strong.csv', [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps',
    '2027-01-13 18:00:00,Evening workout,50m,Stone shouldering,1,60,5',
  ]);
  await clickControl(page, /^Import 1/);
  await clickControl(page, 'See your history');
  await saveScreenshot(page, 'history-add-muscles');
  await clickControl(page, /^Evening workout/);
  await saveScreenshot(page, 'session-detail-add-muscles');

  for (const name of [/^Stone shouldering/, /^Yesterday/, 'Add muscles', 'Add exercise']) {
    await clickControl(page, name);
  }
  await clickControl(page, 'Edit Stone shouldering');
  await clickControl(page, 'Merge into another exercise');
  await page.getByLabel('Search exercises').last().fill('deadlift');
  await clickControl(page, 'Deadlift');
  await clickControl(page, 'Merge');
  await page.getByRole('dialog', { name: 'Edit exercise' }).waitFor({ state: 'detached' });
  await clickControl(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await saveScreenshot(page, 'exercise-detail-not-found');
});

test('a session deleted from a later screen', async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'History', 'tab');
  await clickControl(page, /^Legs, Tue,? 12/);
  for (const name of [/^Back squat/, /^Tue,? 12 Jan/, 'Delete session', 'Delete']) {
    await clickControl(page, name);
  }
  await page.getByText('Session deleted').waitFor();
  await clickControl(page, 'Back');
  await saveScreenshot(page, 'session-detail-not-found');
});

test('a failed read', async ({ page }) => {
  await openApp(page);
  // The browser's SQLite runs in a worker, so this fails every later statement.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
  await clickControl(page, 'History', 'tab');
  await saveScreenshot(page, 'history-error');
  await clickControl(page, 'Log');
  await saveScreenshot(page, 'log-load-error');
});
