import type { Page } from '@playwright/test';

import { clickControl, expect, openApp, test } from '../support/app';

/** Opens the HRV chart and drags from its centre by `offset`. */
async function dragOnChart(page: Page, offset: { x: number; y: number }) {
  await openApp(page);
  await clickControl(page, 'Trends', 'tab');
  await clickControl(page, /^HRV, last 30 days/);
  const chart = page.getByRole('slider', { name: /^HRV/ });
  await chart.hover();
  const box = (await chart.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await page.mouse.move(center.x + offset.x, center.y + offset.y, { steps: 30 });
  await page.mouse.up();
  return chart;
}

test('a horizontal drag reads the day under the finger', async ({ page }) => {
  const chart = await dragOnChart(page, { x: -160, y: 0 });

  await expect(chart).toHaveAttribute('aria-valuetext', /16 Dec/);
});

test('a vertical drag selects no day', async ({ page }) => {
  const chart = await dragOnChart(page, { x: -10, y: -80 });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Today/);
});
