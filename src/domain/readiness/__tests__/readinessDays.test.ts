import { getCalibrationDayCount } from '@/domain/readiness/calibration';
import { buildReadinessDays } from '@/domain/readiness/readinessDays';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { addDays } from '@/utils/time';
import { TODAY } from '@dev/testing/builders';

function buildSignals(daysAgo, fields = {}) {
  return {
    date: addDays(TODAY, -daysAgo),
    hrvMs: 60,
    hrvSeriesId: 'watch',
    sleepMin: 450,
    sleepSeriesId: 'watch',
    rhrBpm: 50,
    rhrSeriesId: 'watch',
    ...fields,
  };
}

function buildSteadyDays(dayCount, fields = {}) {
  return Array.from({ length: dayCount }, (_, index) => buildSignals(index + 1, fields));
}

function getDay(history, date = TODAY) {
  return buildReadinessDays(
    { signals: [], checkIns: [], dailyLoads: [], ...history },
    { from: date, to: date },
    TODAY,
  )[0];
}

test('six earlier days leave a component at 0, calibrating', () => {
  const day = getDay({ signals: [...buildSteadyDays(6), buildSignals(0, { hrvMs: 90 })] });
  expect(day.readiness.components.hrv).toBe(0);
  expect(getCalibrationDayCount(day)).toBe(6);
});

test('a signal that is never supplied does not prolong calibration', () => {
  const withoutHrv = { hrvMs: null, hrvSeriesId: null };
  expect(
    getCalibrationDayCount(
      getDay({ signals: [...buildSteadyDays(7, withoutHrv), buildSignals(0, withoutHrv)] }),
    ),
  ).toBeNull();
});

test('a steady week gets the standard deviation floors', () => {
  const day = getDay({
    signals: [...buildSteadyDays(7), buildSignals(0, { hrvMs: 63, rhrBpm: 52 })],
  });
  expect(day.readiness.components).toMatchObject({ hrv: 12, rhr: -16 });
});

test('the baseline is the 28 days before the date', () => {
  const signals = [
    buildSignals(29, { hrvMs: 200 }),
    ...buildSteadyDays(28),
    buildSignals(0, { hrvMs: 200 }),
  ];
  expect(getDay({ signals }).hrv).toMatchObject({ baseline: { mean: 60 }, baselineDayCount: 28 });
});

test('sick days stay out of the baseline', () => {
  const signals = [...buildSteadyDays(7), buildSignals(8, { hrvMs: 20 })];
  const checkIns = [{ ...NEUTRAL_CHECK_IN, date: addDays(TODAY, -8), isSick: true }];
  expect(getDay({ signals, checkIns }).hrv.baseline.mean).toBe(60);
});

test('a new source starts a new baseline', () => {
  expect(
    getDay({ signals: [...buildSteadyDays(28), buildSignals(0, { hrvSeriesId: 'ring' })] }).hrv
      .baselineDayCount,
  ).toBe(0);
});

describe('a missing resting heart rate', () => {
  const signals = [
    buildSignals(0, { rhrBpm: null }),
    buildSignals(1, { rhrBpm: 47 }),
    buildSignals(2, { rhrBpm: null }),
    ...buildSteadyDays(12).slice(2),
  ];

  test('is replaced by yesterday’s in today’s score', () => {
    const day = getDay({ signals });
    expect(day).toMatchObject({
      rhr: { value: null },
      yesterdayRhr: 47,
      readiness: { isPartial: false },
    });
    expect(day.readiness.components.rhr).toBe(22);
  });

  test('makes a past date partial', () => {
    expect(getDay({ signals }, addDays(TODAY, -2))).toMatchObject({
      yesterdayRhr: null,
      readiness: { isPartial: true },
    });
  });
});

test('entered sleep overrides recorded sleep', () => {
  const day = getDay({
    signals: [buildSignals(0)],
    checkIns: [{ ...NEUTRAL_CHECK_IN, date: TODAY, sleepMin: 330 }],
  });
  expect(day.readiness.components.sleep).toBe(-8);
});

test.each([
  [27, 50],
  [28, undefined],
])('a session %d days ago alone gives the score %s', (daysAgo, expectedScore) => {
  expect(
    getDay({ dailyLoads: [{ date: addDays(TODAY, -daysAgo), load: 400 }] }).readiness?.score,
  ).toBe(expectedScore);
});
