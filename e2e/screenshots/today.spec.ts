import { openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

test('today', async ({ page }) => {
  await openApp(page);
  await saveScreenshot(page, 'today');
});
