import type { Page } from '@playwright/test';

import { TREND_DAY_COUNTS } from '@/models/trend';
import type { FixtureName } from '@dev/fixtures';

import { clickControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshot';

const OVERVIEW_HEIGHT = 2700;
const DETAIL_HEIGHT = 1100;
const ARTICLE_HEIGHT = 2100;
const METRIC_TITLES = {
  readiness: 'Readiness',
  hrv: 'HRV',
  sleep: 'Sleep',
  rhr: 'Resting heart rate',
  load: 'Training load',
  acwr: 'Load ratio',
};

async function openTrends(page: Page, fixture?: FixtureName): Promise<void> {
  await openApp(page, fixture);
  await clickControl(page, 'Trends', 'tab');
}

function openDetail(page: Page, title: string): Promise<void> {
  return clickControl(page, new RegExp(`^${title}.*, last \\d+ days`));
}

test('trends in every range', async ({ page }) => {
  await openTrends(page);
  await saveScreenshot(page, 'trends');
  for (const dayCount of TREND_DAY_COUNTS) {
    await clickControl(page, `${dayCount} d`, 'radio');
    await saveScreenshot(page, `trends-${dayCount}`, OVERVIEW_HEIGHT);
  }
});

test('trend details', async ({ page }) => {
  await openTrends(page);
  for (const [metric, title] of Object.entries(METRIC_TITLES)) {
    await openDetail(page, title);
    await saveScreenshot(page, `trend-${metric}`, DETAIL_HEIGHT);
    await clickControl(page, 'Back');
  }
  await openDetail(page, 'HRV');
  await clickControl(page, '180 d', 'radio');
  await page.getByRole('slider', { name: /^HRV, last 180 days/ }).click();
  await saveScreenshot(page, 'trend-hrv-scrubbed', DETAIL_HEIGHT);
});

test('trends without data', async ({ page }) => {
  await openTrends(page, 'empty');
  await saveScreenshot(page, 'trends-empty');
});

test('trends while calibrating', async ({ page }) => {
  await openTrends(page, 'calibrating');
  await saveScreenshot(page, 'trends-calibrating', OVERVIEW_HEIGHT);
  await openDetail(page, 'HRV');
  await saveScreenshot(page, 'trend-calibrating', DETAIL_HEIGHT);
});

test('trends without HRV', async ({ page }) => {
  await openTrends(page, 'no-hrv');
  await saveScreenshot(page, 'trends-no-hrv');
  await openDetail(page, 'HRV');
  await saveScreenshot(page, 'trend-no-hrv');
});

test('learn', async ({ page }) => {
  await openTrends(page, 'empty');
  await clickControl(page, 'Learn');
  await saveScreenshot(page, 'learn', DETAIL_HEIGHT);
  await clickControl(page, /^How your score works/);
  await saveScreenshot(page, 'article', ARTICLE_HEIGHT);
  await clickControl(page, 'Back');
  await clickControl(page, /^Muscle recovery/);
  await saveScreenshot(page, 'article-recovery', ARTICLE_HEIGHT);
});
