import { fireEvent, screen } from '@testing-library/react-native';

import type { Sample } from '@/models/health';
import { addDays } from '@/utils/time';
import { buildNight, TODAY } from '@dev/testing/builders';
import { createFixtureContext, pressControl, renderApp } from '@dev/testing/renderApp';

/** One night for each of the last `dayCount` days, except those in `missingDaysAgo`. */
function buildNights(dayCount: number, missingDaysAgo: number[] = []): Sample[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => daysAgo)
    .filter((daysAgo) => !missingDaysAgo.includes(daysAgo))
    .flatMap((daysAgo) => buildNight(addDays(TODAY, -daysAgo), { hrvMs: 60 + (daysAgo % 5) }));
}

async function openTrends(samples: Sample[]): Promise<void> {
  const context = await createFixtureContext('empty');
  context.healthSource.state.samples = samples;
  await renderApp(context);
  await pressControl('Trends', 'tab');
}

function getPathData(testId: string): string {
  return screen.getByTestId(testId, { includeHiddenElements: true }).props.d;
}

/** Returns the x coordinates of each unbroken stretch of a rendered line. */
function listSubpaths(testId: string): number[][] {
  const subpaths = getPathData(testId).split('M').slice(1);
  return subpaths.map((subpath) => subpath.split('L').map(parseFloat));
}

describe('Trends', () => {
  it('breaks the line across a 3-day gap at 30 days', async () => {
    await openTrends(buildNights(30, [12, 13, 14]));

    const subpaths = listSubpaths('hrv-chart-line');

    expect(subpaths.map((subpath) => subpath.length)).toEqual([15, 12]);
    const [before, after] = subpaths as [number[], number[]];
    const dayWidth = (after.at(-1)! - before[0]!) / 29;
    expect((after[0]! - before.at(-1)!) / dayWidth).toBeCloseTo(4, 1);
  });

  it('draws a single day as a dot', async () => {
    await openTrends(buildNights(1));

    expect(listSubpaths('hrv-chart-line')).toEqual([]);
    expect(getPathData('hrv-chart-dots').match(/M/g)).toHaveLength(1);
  });

  it('draws a constant series as a level line', async () => {
    await openTrends(buildNights(30));

    const yCoordinates = getPathData('rhr-chart-line').match(/,[\d.]+/g);
    expect(yCoordinates).toHaveLength(30);
    expect(new Set(yCoordinates).size).toBe(1);
  });

  it('redraws the charts for the chosen range', async () => {
    await openTrends(buildNights(70));

    await pressControl('60 d', 'radio');

    expect(listSubpaths('hrv-chart-line').flat()).toHaveLength(60);
  });

  it('speaks a summary of each chart', async () => {
    await openTrends(buildNights(30, [5]));

    const name =
      'HRV, last 30 days. Today: 60 ms. Within your range. Average 62 ms, range 60 to 64 ms. 29 of 30 days have data.';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('says what would supply a missing signal', async () => {
    await openTrends(buildNights(10).filter((sample) => sample.kind !== 'hrv'));

    expect(screen.getByText(/^HRV comes from a watch/)).toBeOnTheScreen();
  });

  it('offers to log a session when there is no data', async () => {
    await openTrends([]);

    expect(screen.getByText('No trends yet')).toBeOnTheScreen();
  });
});

describe('a trend’s detail view', () => {
  it('lets a screen reader step to the previous recorded day', async () => {
    await openTrends(buildNights(30, [1]));
    await pressControl(/^HRV, last 30 days/);

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /12 Jan: 62 ms/ });
  });

  it('limits the back swipe to the screen edge', async () => {
    await openTrends(buildNights(10));

    await pressControl(/^HRV, last 30 days/);

    let nativeScreen = await screen.findByRole('adjustable');
    while (String(nativeScreen.type) !== 'RNSScreen') nativeScreen = nativeScreen.parent!;
    expect(nativeScreen).toHaveProp('fullScreenSwipeEnabled', 'false');
  });

  it('links to its article', async () => {
    await openTrends(buildNights(10));
    await pressControl(/^HRV, last 30 days/);

    await pressControl(/Heart rate variability/);

    expect(screen.getByRole('heading', { name: 'The gaps between beats' })).toBeOnTheScreen();
  });
});

describe('Learn', () => {
  it('opens an article with its sources and the medical notice', async () => {
    await openTrends([]);
    await pressControl('Learn');

    await pressControl(/Soreness and DOMS/);

    expect(screen.getByText(/^Tufano 2012/)).toBeOnTheScreen();
    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });
});
