import { expect, test, type Locator, type Page } from '@playwright/test';

import { findLowerMedian } from '@/utils/math';

import { clickControl, openApp } from '../support/app';

const RUN_COUNT = 7;

async function measureMedianMs(measureRun: () => Promise<number>): Promise<number> {
  const durationsMs: number[] = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) durationsMs.push(await measureRun());
  return Math.round(findLowerMedian(durationsMs)!);
}

/** Returns the time from a click until the first frame after it, measured inside the page. */
function measureClickMs(control: Locator): Promise<number> {
  return control.evaluate(async (element: HTMLElement) => {
    const startMs = performance.now();
    element.click();
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return performance.now() - startMs;
  });
}

/** Starts when the bundle has arrived, because a phone does not wait for Metro. */
async function measureLaunchMs(page: Page): Promise<number> {
  await page.reload({ waitUntil: 'commit' });
  const handle = await page.waitForFunction(
    () => document.querySelector('[aria-label^="Readiness "]') && performance.now(),
  );
  const bundleLoadedMs = await page.evaluate(() => {
    const bundle = performance
      .getEntriesByType('resource')
      .find(({ name }) => name.includes('index.ts.bundle'))!;
    return bundle.startTime + bundle.duration;
  });
  return Number(await handle.jsonValue()) - bundleLoadedMs;
}

/** Returns the mean frame time while the list scrolls 40 pt per frame for 120 frames. */
function measureScrollFrameMs(list: Locator): Promise<number> {
  return list.evaluate(async (element) => {
    const frameCount = 120;
    const startMs = performance.now();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      element.scrollTop += 40;
      await new Promise(requestAnimationFrame);
    }
    return (performance.now() - startMs) / frameCount;
  });
}

for (const fixture of ['established', 'large'] as const) {
  test(`interaction times with the ${fixture} fixture`, async ({
    playwright,
    launchOptions,
  }, testInfo) => {
    // A profile on disk, because a private context keeps SQLite's file in slow in-memory storage.
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      launchOptions,
    );
    const page = await context.newPage();
    await openApp(page, fixture);
    const mediansMs: Record<string, number> = {
      launchToScore: await measureMedianMs(() => measureLaunchMs(page)),
    };

    for (const name of ['Muscles', 'Trends', 'History']) {
      await clickControl(page, name, 'tab');
      await page.waitForTimeout(2000);
      mediansMs[`switchTo${name}`] = await measureMedianMs(async () => {
        await clickControl(page, 'Today', 'tab');
        return measureClickMs(page.getByRole('tab', { name }));
      });
    }
    mediansMs.historyScrollFrame = await measureMedianMs(() =>
      measureScrollFrameMs(page.getByTestId('history-list')),
    );

    await clickControl(page, 'Log');
    await clickControl(page, /^Duration/);
    mediansMs.keypadDigit = await measureMedianMs(async () => {
      const durationMs = await measureClickMs(page.getByRole('button', { name: '5', exact: true }));
      await clickControl(page, /^Delete/);
      return durationMs;
    });

    await expect(page.getByRole('button', { name: 'Hide keypad' })).toBeVisible();
    console.table(mediansMs);
    await context.close();
  });
}
