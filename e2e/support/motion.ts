import type { Locator, Page } from '@playwright/test';

declare global {
  interface Window {
    ringOffsets: Set<string | null>;
  }
}

/** Records each `stroke-dashoffset` that is set on a mounted ring. Call before `openApp`. */
export async function recordRingOffsets(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const attributeName = 'stroke-dashoffset';
    window.ringOffsets = new Set();
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        window.ringOffsets.add((target as Element).getAttribute(attributeName));
      }
    }).observe(document, { subtree: true, attributeFilter: [attributeName] });
  });
}

export function getRingOffsets(page: Page): Promise<(string | null)[]> {
  return page.evaluate(() => [...window.ringOffsets]);
}

/** Returns the opacity of `locator` in each frame of the next `durationMs`. */
export function sampleOpacities(locator: Locator, durationMs: number): Promise<string[]> {
  return locator.evaluate(async (element, sampleDurationMs) => {
    const opacities: string[] = [];
    const endTime = performance.now() + sampleDurationMs;
    while (performance.now() < endTime) {
      await new Promise(requestAnimationFrame);
      opacities.push(getComputedStyle(element).opacity);
    }
    return opacities;
  }, durationMs);
}
