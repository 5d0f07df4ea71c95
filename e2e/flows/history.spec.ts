import type { Locator, Page } from '@playwright/test';

import { clickControl, expect, openApp, test } from '../support/app';

const SCROLL_STEP = 600;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickControl(page, 'History', 'tab');
  await page.getByRole('heading', { name: 'This week' }).waitFor();
});

function getRow(page: Page, date: string): Locator {
  return page.getByRole('button', { name: new RegExp(`, ${date},`) });
}

async function scrollToRow(page: Page, row: Locator): Promise<void> {
  await expect(async () => {
    await page.getByTestId('history-list').hover();
    await page.mouse.wheel(0, SCROLL_STEP);
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('deleting a session on a later page keeps the scroll position', async ({ page }) => {
  const [keptRow, deletedRow] = [getRow(page, '3 Nov 2026'), getRow(page, '2 Nov 2026')];
  await scrollToRow(page, deletedRow);
  await deletedRow.hover();
  const boxBefore = await keptRow.boundingBox();

  await deletedRow.click();
  await clickControl(page, 'Delete session');
  await clickControl(page, 'Delete');

  await expect(keptRow).toBeVisible();
  await expect(deletedRow).toHaveCount(0);
  expect((await keptRow.boundingBox())?.y).toBeCloseTo(boxBefore!.y, -1);
});

test('swiping the recap to the right shows the previous week', async ({ page }) => {
  const box = (await page.getByRole('img', { name: /^Daily load/ }).boundingBox())!;

  await page.mouse.move(box.x + 20, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 20, box.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('4 Jan – 10 Jan')).toBeVisible();
});
