import { clickControl, expect, openApp, test } from '../support/app';
import { pickImportFile } from '../support/files';

const HEVY_LINES = [
  'title,start_time,end_time,exercise_title,set_type,weight_kg,reps,rpe',
  'Heavy legs,"12 Jan 2027, 18:00","12 Jan 2027, 19:10",Squat (Barbell),normal,140,5,9',
  'Easy push,"11 Jan 2027, 18:00","11 Jan 2027, 18:45",Bench Press (Barbell),normal,80,8,7',
];

test('an imported log appears in History, and importing it again adds nothing', async ({
  page,
}) => {
  await openApp(page, 'empty');
  await clickControl(page, /^Bring your history/);
  await pickImportFile(page, 'workouts.csv', HEVY_LINES);
  await clickControl(page, 'Import 2 sessions');
  await clickControl(page, 'See your history');
  await expect(page.getByText('Heavy legs').filter({ visible: true })).toBeVisible();

  await clickControl(page, 'Settings');
  await clickControl(page, /^Import workouts/);
  await pickImportFile(page, 'workouts.csv', HEVY_LINES);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
});
