import type { TrendMetric } from '@/models/trend';
import { addDays, getTrailingRange } from '@/utils/time';
import { TODAY } from '@dev/testing/builders';

import { buildHistory, type DayInput } from './buildHistory';
import { listTrendDays } from '../trendDays';
import {
  buildTrendSeries,
  calculateMeanChange,
  getRangePosition,
  listRangeRuns,
} from '../trendSeries';

function buildSeries(metric: TrendMetric, dayCount: number, getDay: (index: number) => DayInput) {
  const days = listTrendDays(metric, buildHistory(dayCount, getDay));
  return buildTrendSeries(metric, days, getTrailingRange(TODAY, dayCount));
}

describe('load', () => {
  const listLoads = (loads: number[]) =>
    buildSeries('load', loads.length, (index) => ({ load: loads[index] })).days.map(
      (day) => day.value,
    );

  it('is 0 on a rest day', () => {
    expect(listLoads([300, 0, 480])).toEqual([300, 0, 480]);
  });

  it('is missing before the first session', () => {
    expect(listLoads([0, 0, 480])).toEqual([null, null, 480]);
  });

  it('is missing today until there is a session', () => {
    expect(listLoads([480, 0, 0])).toEqual([480, 0, null]);
  });
});

describe('the personal range', () => {
  it('is the mean of the earlier days plus and minus one SD', () => {
    const values = [50, 50, 50, 60, 70, 70, 70, 99];
    const { days } = buildSeries('hrv', 8, (index) => ({ hrvMs: values[index] }));

    expect(days.at(-1)?.personalRange).toEqual({ low: 50, high: 70 });
  });

  it('restarts when the source changes', () => {
    const { days } = buildSeries('hrv', 30, (index) =>
      index < 15 ? { hrvMs: 40, source: 'old' } : { hrvMs: 80, source: 'new' },
    );

    expect(listRangeRuns(days).map((run) => run[0])).toEqual([
      { date: days[7]?.date, low: 38, high: 42 },
      { date: days[22]?.date, low: 76, high: 84 },
    ]);
  });

  it('is 0.8 to 1.3 for ACWR', () => {
    const { recordedDays } = buildSeries('acwr', 20, () => ({ load: 300 }));

    expect(recordedDays.at(-1)).toMatchObject({ value: 1, personalRange: { low: 0.8, high: 1.3 } });
  });
});

it.each([
  [56.4, 'below'],
  [56.6, 'within'],
  [63.4, 'within'],
  [63.6, 'above'],
])('compares the displayed values: %s ms is %s a range of 57 to 63', (hrvMs, expected) => {
  const { recordedDays } = buildSeries('hrv', 8, (index) => ({ hrvMs: index < 7 ? 60 : hrvMs }));

  expect(getRangePosition('hrv', recordedDays.at(-1)!)).toBe(expected);
});

describe('the moving average', () => {
  it('covers the 7 days that end on the date, once 4 have a value', () => {
    const { recordedDays } = buildSeries('rhr', 8, (index) => ({ rhrBpm: 50 + index }));

    const expected = [null, null, null, 51.5, 52, 52.5, 53, 54];
    expect(recordedDays.map((day) => day.movingAverage)).toEqual(expected);
  });

  it('does not mix HRV sources', () => {
    const { recordedDays } = buildSeries('hrv', 7, (index) =>
      index < 3 ? { hrvMs: 40, source: 'old' } : { hrvMs: 80, source: 'new' },
    );

    expect(recordedDays.at(-1)?.movingAverage).toBe(80);
  });
});

describe('the change on the previous period', () => {
  function calculateChange(previousDay: DayInput, currentDay: DayInput) {
    const history = buildHistory(60, (index) => (index < 30 ? previousDay : currentDay));
    const days = listTrendDays('hrv', history);
    return calculateMeanChange(
      buildTrendSeries('hrv', days, getTrailingRange(TODAY, 30)),
      buildTrendSeries('hrv', days, getTrailingRange(addDays(TODAY, -30), 30)),
    );
  }

  it('is the difference of the means', () => {
    expect(calculateChange({ hrvMs: 60 }, { hrvMs: 56 })).toBe(-4);
  });

  it('is null without earlier data', () => {
    expect(calculateChange({}, { hrvMs: 56 })).toBeNull();
  });

  it('is null when only 20 of the previous 180 days have a value', () => {
    const days = listTrendDays(
      'hrv',
      buildHistory(200, () => ({ hrvMs: 60 })),
    );
    const current = buildTrendSeries('hrv', days, getTrailingRange(TODAY, 180));
    const previous = buildTrendSeries('hrv', days, getTrailingRange(addDays(TODAY, -180), 180));

    expect(calculateMeanChange(current, previous)).toBeNull();
  });

  it('is null after a change of watch', () => {
    expect(calculateChange({ hrvMs: 40, source: 'old' }, { hrvMs: 80, source: 'new' })).toBeNull();
  });
});
