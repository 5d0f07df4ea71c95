import { addDays } from '@/utils/time';

import { clickControl, openApp, test } from '../support/app';
import { pickImportFile } from '../support/files';
import { saveScreenshot } from '../support/screenshot';

const HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';
const CUSTOM_NAMES = [
  'Technogym Leg Press',
  'Panatta Super Incline Chest Press With The Extra Long Handles',
  'Gironda Row',
  'Garage Sled',
  'Tibia Machine',
  'Kelso Shrug On Bench',
];

function buildStrongLines(sessionCount: number): string[] {
  const rows = Array.from({ length: sessionCount }, (_, index) => {
    const duration = index % 20 === 0 ? '19h 4m' : '1h 5m';
    return [
      'Squat (Barbell),W,60,8,0,0',
      'Squat (Barbell),1,140,5,0,0',
      'Squat (Barbell),Rest Timer,0,0,0,120',
      `${CUSTOM_NAMES[index % CUSTOM_NAMES.length]},1,${index === 3 ? '#VALUE!' : 80},10,0,0`,
      'Plank,1,0,0,0,60',
    ].map((set) => `${addDays('2027-01-12', -2 * index)} 18:00:00,Legs,${duration},${set}`);
  });
  return [HEADER, ...rows.flat()];
}

test('import', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, /^Bring your history/);
  await saveScreenshot(page, 'import-start');

  await pickImportFile(page, 'measurements.csv', ['Date,Body fat', '2027-01-12,14']);
  await saveScreenshot(page, 'import-refused');

  await pickImportFile(page, 'resaved.csv', [HEADER, '3/4/2026 18:00,Legs,1h,Squat,1,140,5,0,0']);
  await saveScreenshot(page, 'import-date-order');
  await clickControl(page, 'Back');

  await pickImportFile(page, 'strong_workouts.csv', buildStrongLines(214));
  await saveScreenshot(page, 'import-preview');
  await clickControl(page, /^Kilograms/, 'radio');
  await clickControl(page, /^Match Technogym Leg Press/);
  await saveScreenshot(page, 'import-match');
  await clickControl(page, 'Leg press');
  await saveScreenshot(page, 'import-preview-full', 1750);
  await clickControl(page, 'Back');
  await saveScreenshot(page, 'import-discard');
  await clickControl(page, 'Keep reviewing');

  await clickControl(page, 'Import 214 sessions');
  await page.getByText('Your history is in').waitFor();
  await saveScreenshot(page, 'import-result');
  await clickControl(page, 'Back');
  await clickControl(page, 'Settings');
  await clickControl(page, /^Import/);
  await pickImportFile(page, 'strong_workouts.csv', buildStrongLines(214));
  await saveScreenshot(page, 'import-nothing-new');
});
