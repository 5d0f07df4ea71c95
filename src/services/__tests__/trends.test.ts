import { DAY_MS } from '@/utils/time';
import { FIXTURES } from '@dev/fixtures';
import { createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

import { loadTrendDetail, loadTrends } from '../trends';

it('has no data on a new install', async () => {
  expect(await loadTrends(await createTestContext(), 30)).toMatchObject({ hasData: false });
});

it('keeps the range picker useful when only a longer range has data', async () => {
  const context = await createTestContext();
  await saveTestSession(context, { start: NOW - 100 * DAY_MS });

  expect(await loadTrends(context, 30)).toMatchObject({ hasData: true });
});

it('counts rest days when the first session is older than every window read', async () => {
  const context = await createTestContext();
  await saveTestSession(context, { start: NOW - 500 * DAY_MS });
  await saveTestSession(context);

  const { series } = await loadTrendDetail(context, 'load', 30);

  expect(series.days.map((day) => day.value)).toEqual([...Array(29).fill(0), 480]);
});

it('gives the overview and the detail view the same series', async () => {
  const context = await createTestContext();
  for (let daysAgo = 1; daysAgo < 100; daysAgo += 3) {
    await saveTestSession(context, { start: NOW - daysAgo * DAY_MS, durationMin: 20 + daysAgo });
  }

  for (const series of (await loadTrends(context, 30)).series) {
    expect((await loadTrendDetail(context, series.metric, 30)).series).toEqual(series);
  }
});

it.each([0, 1, 2, 3, 4, 5, 6])(
  'finds both effects in sample data that ends on weekday offset %i',
  async (dayOffset) => {
    const context = await createTestContext();
    context.clock.now = NOW + dayOffset * DAY_MS;
    await FIXTURES.established.seedData(context);

    const { insights } = await loadTrends(context, 30);

    expect(insights.map((insight) => insight.factor)).toEqual(['training', 'sleep']);
  },
);
