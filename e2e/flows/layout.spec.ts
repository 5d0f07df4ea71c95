import type { Page } from '@playwright/test';

import { durationsMs } from '@/theme/tokens';

import { clickControl, expect, openApp, test } from '../support/app';
import {
  findHorizontalOverflow,
  findUndersizedControls,
  findUnnamedControls,
} from '../support/layout';
import { getRingOffsets, recordRingOffsets, sampleOpacities } from '../support/motion';

interface ScreenRoute {
  tab?: string;
  /** The names of the buttons that lead from the tab to the screen. */
  buttons?: readonly (string | RegExp)[];
  /** Appears once the screen has loaded its data. */
  loadedText: string | RegExp;
}

const SCREEN_ROUTES: Record<string, ScreenRoute> = {
  Today: { loadedText: 'Coach briefing' },
  Guidance: { buttons: ['Guidance'], loadedText: 'Best fit' },
  Simulator: { buttons: ['Simulator'], loadedText: 'If you rest' },
  Log: { buttons: ['Log'], loadedText: /^Last time/ },
  'Session summary': { buttons: ['Log', 'Save session'], loadedText: 'Session load' },
  Muscles: { tab: 'Muscles', loadedText: 'Fatigued' },
  'Muscle detail': { tab: 'Muscles', buttons: ['Details of Chest'], loadedText: 'Last workout' },
  History: { tab: 'History', loadedText: 'Last week' },
  'Session detail': { tab: 'History', buttons: [/, Yesterday, /], loadedText: 'Top sets' },
  Trends: { tab: 'Trends', loadedText: 'Your patterns' },
  Learn: { buttons: ['Learn'], loadedText: 'How your score works' },
  Settings: { buttons: ['Settings'], loadedText: 'Include biometrics' },
};

async function openScreen(
  page: Page,
  { tab, buttons = [], loadedText }: ScreenRoute,
): Promise<void> {
  await openApp(page);
  if (tab) await clickControl(page, tab, 'tab');
  for (const name of buttons) await clickControl(page, name);
  await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
}

test.describe('on a 320 pt phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [screenName, route] of Object.entries(SCREEN_ROUTES)) {
    test(`${screenName} fits the width, with named controls of 44 pt`, async ({ page }) => {
      await openScreen(page, route);

      await expect.poll(() => findHorizontalOverflow(page)).toEqual([]);
      expect(await findUnnamedControls(page)).toEqual([]);
      expect(await findUndersizedControls(page)).toEqual([]);
    });
  }
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the readiness ring jumps to its score', async ({ page }) => {
    await recordRingOffsets(page);

    await openApp(page);
    await page.getByRole('img', { name: /^Readiness \d+/ }).waitFor();
    await page.waitForTimeout(durationsMs.slow);

    // The initial offset is not a change, so an animation would add one offset per frame.
    expect(await getRingOffsets(page)).toHaveLength(1);
  });

  test('the loading skeleton does not pulse', async ({ page }) => {
    await openApp(page, 'delayed');
    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    await page.getByText('Reading your history').waitFor();

    const opacities = await sampleOpacities(skeleton, durationsMs.slow);

    expect(new Set(opacities).size).toBe(1);
  });
});

test('the body’s overlays stay inside the preview’s frame in a desktop window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');

  await expect(page.getByText('Drag to turn')).toBeInViewport({ ratio: 1 });
});
