import type { Page } from '@playwright/test';

import type { FixtureName } from '@dev/fixtures';

import { clickControl, openApp } from './app';

/** A Saturday morning, after two days of training in the sample data. */
const NOW = '2027-01-16T08:00';

/** Opens the Muscles tab and waits until the body is drawn. */
export async function openMuscles(page: Page, fixture?: FixtureName): Promise<void> {
  await openApp(page, fixture, NOW);
  await clickControl(page, 'Muscles', 'tab');
  await page.locator('canvas').waitFor();
  await page.getByLabel('Drawing the body').waitFor({ state: 'detached' });
}

/** Makes context creation fail, as on a device without a usable GPU. Call before `openApp`. */
export async function disableWebGl(page: Page): Promise<void> {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
