import type { Page } from '@playwright/test';

/** Longer than the longest animation. */
const SETTLE_MS = 900;

/**
 * Writes `screenshots/<width>/<name>.png`. With `fullHeight` the viewport grows to that height
 * first, to show a scrolling screen whole.
 */
export async function saveScreenshot(page: Page, name: string, fullHeight?: number): Promise<void> {
  const viewport = page.viewportSize()!;
  if (fullHeight) await page.setViewportSize({ width: viewport.width, height: fullHeight });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` });
  if (fullHeight) await page.setViewportSize(viewport);
}
