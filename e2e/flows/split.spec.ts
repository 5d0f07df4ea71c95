import { clickControl, expect, openApp, test } from '../support/app';

test('dragging a day by its handle reorders the split', async ({ page }) => {
  await openApp(page, 'empty');
  await clickControl(page, 'Settings');
  await clickControl(page, /Training split/);

  await page.getByTestId('drag-handle-0').hover();
  const target = (await page.getByTestId('drag-handle-2').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Edit .*, day/ })).toContainText([
    'Pull',
    'Legs',
    'Push',
  ]);
});
