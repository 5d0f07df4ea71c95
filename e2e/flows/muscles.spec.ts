import type { Page } from '@playwright/test';

import { clickControl, expect, openApp, test } from '../support/app';
import {
  BODY_MODEL_URL,
  countGlCalls,
  countReactCommits,
  disableWebGl,
  openMuscles,
  stallBodyModel,
} from '../support/body';

/** Longer than the longest animation. */
const OBSERVATION_MS = 1000;

/** Returns the page position of a point given in canvas heights from the top of the midline. */
async function locateOnBody(page: Page, right: number, down: number) {
  const { x, y, width, height } = (await page.locator('canvas').boundingBox())!;
  return { x: x + width / 2 + right * height, y: y + down * height };
}

async function tapBody(page: Page, right: number, down: number): Promise<void> {
  const { x, y } = await locateOnBody(page, right, down);
  await page.mouse.click(x, y);
}

function tapThigh(page: Page): Promise<void> {
  return tapBody(page, 0.06, 0.6);
}

async function swipeBody(page: Page, deltaX: number, deltaY: number): Promise<void> {
  const start = await locateOnBody(page, -0.3, 0.6);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // The swipe slows and pauses before release, so that inertia adds little.
  for (const share of [0.1, 0.2, 0.4, 0.6, 0.8, 0.97, 0.98, 0.99, 1]) {
    const point = { x: start.x + share * deltaX, y: start.y + share * deltaY };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(200);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getFrameCount(page: Page): Promise<number> {
  return page.evaluate(() => window.glCounters.frameCount);
}

function getCommitCount(page: Page): Promise<number> {
  return page.evaluate(() => window.reactCommitCount);
}

async function countFramesWhileWaiting(page: Page): Promise<number> {
  const initialCount = await getFrameCount(page);
  await page.waitForTimeout(OBSERVATION_MS);
  return (await getFrameCount(page)) - initialCount;
}

async function waitUntilIdle(page: Page): Promise<void> {
  await expect.poll(() => countFramesWhileWaiting(page)).toBe(0);
}

function getCallout(page: Page) {
  return page.getByRole('button', { name: /^Open .*%/ });
}

test.use({ hasTouch: true });
test.beforeEach(({ page }) => countGlCalls(page));

test('a tap selects the muscle under it, before and after a drag turns the body', async ({
  page,
}) => {
  await openMuscles(page);
  await tapThigh(page);
  await expect(getCallout(page)).toContainText('Quads');

  await swipeBody(page, 250, 0);
  await waitUntilIdle(page);
  await tapThigh(page);
  await expect(getCallout(page)).toContainText('Hamstrings');
});

test('a vertical swipe on the body scrolls the page', async ({ page }) => {
  await openMuscles(page);
  await swipeBody(page, 0, -250);
  await expect(page.getByRole('heading', { name: 'Muscles' })).not.toBeInViewport();
});

test('choosing a muscle in the list brings the body back into view, turned to it', async ({
  page,
}) => {
  await openMuscles(page);
  await clickControl(page, /^Lower back/);
  await expect(page.locator('canvas')).toBeInViewport({ ratio: 1 });
  await waitUntilIdle(page);
  await tapThigh(page);
  await expect(getCallout(page)).toContainText('Hamstrings');
});

test('the body draws while it turns, in at most 20 draw calls, and then stops', async ({
  page,
}) => {
  await openMuscles(page);
  await waitUntilIdle(page);
  const initialFrameCount = await getFrameCount(page);
  await clickControl(page, 'Show the back');
  await waitUntilIdle(page);

  const counters = await page.evaluate(() => window.glCounters);
  expect(counters.frameCount).toBeGreaterThan(initialFrameCount);
  expect(counters.maxDrawCallsPerFrame).toBeGreaterThan(0);
  expect(counters.maxDrawCallsPerFrame).toBeLessThanOrEqual(20);
  expect(await countFramesWhileWaiting(page)).toBe(0);
});

test('a drag draws frames without a React render', async ({ page }) => {
  await countReactCommits(page);
  await openMuscles(page);
  await waitUntilIdle(page);
  const initialFrameCount = await getFrameCount(page);
  const initialCommitCount = await getCommitCount(page);
  // Less than a quarter turn, past which the front/back button renders its new label.
  await swipeBody(page, 60, 0);
  await waitUntilIdle(page);

  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await getFrameCount(page)).toBeGreaterThan(initialFrameCount);
  expect(await getCommitCount(page)).toBe(initialCommitCount);
});

test('the body draws no frames while another tab is shown', async ({ page }) => {
  await openMuscles(page);
  await clickControl(page, 'Today', 'tab');
  await waitUntilIdle(page);
  const hiddenFrameCount = await getFrameCount(page);
  // A new canvas size requests a frame.
  await page.setViewportSize({ width: 360, height: 700 });
  await waitUntilIdle(page);
  expect(await getFrameCount(page)).toBe(hiddenFrameCount);
});

test('the body draws again after another tab was shown', async ({ page }) => {
  await openMuscles(page);
  await clickControl(page, 'Today', 'tab');
  await waitUntilIdle(page);
  const hiddenFrameCount = await getFrameCount(page);
  await clickControl(page, 'Muscles', 'tab');
  await expect.poll(() => getFrameCount(page)).toBeGreaterThan(hiddenFrameCount);
});

test('three is evaluated only once the tab is opened', async ({ page }) => {
  await openApp(page);
  expect(await page.evaluate(() => window.__THREE__)).toBeUndefined();
  await clickControl(page, 'Muscles', 'tab');
  await expect.poll(() => page.evaluate(() => window.__THREE__)).toBeDefined();
});

test('without GL the screen names the cause and keeps the list', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');
  await expect(page.getByText(/couldn’t start 3D graphics/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Details of/ })).toHaveCount(18);
});

test('a body that never starts times out with a message', async ({ page }) => {
  await page.clock.install();
  await stallBodyModel(page);
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');
  await page.getByLabel('Drawing the body').waitFor();
  await page.clock.fastForward('01:00');
  await expect(page.getByText(/took too long to start/)).toBeVisible();
});

test('a missing model is named as the cause', async ({ page }) => {
  await page.route(BODY_MODEL_URL, (route) => route.fulfill({ status: 404 }));
  await openApp(page);
  await clickControl(page, 'Muscles', 'tab');
  await expect(page.getByText(/model couldn’t be loaded/)).toBeVisible();
});
