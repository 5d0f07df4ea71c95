import fc from 'fast-check';

import { buildDailySignals } from '@/domain/signals/dailySignals';
import { filterUsableSamples } from '@/domain/signals/sampleFilter';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { buildNight, buildReading, buildSleep, NOW } from '@dev/testing/builders';

function getSignals(samples, date = '2027-01-14', schedule = DEFAULT_SETTINGS) {
  return buildDailySignals(samples, schedule).find((signals) => signals.date === date);
}

const night = buildSleep('2027-01-13T23:00', '2027-01-14T07:00');

describe('sleep', () => {
  test('awake intervals of the same source are subtracted', () => {
    expect(
      getSignals([night, buildSleep('2027-01-14T02:00', '2027-01-14T02:30', 'awake')]).sleepMin,
    ).toBe(450);
  });

  test('awake intervals of another source are ignored', () => {
    expect(
      getSignals([night, buildSleep('2027-01-14T02:00', '2027-01-14T02:30', 'awake', 'ring')])
        .sleepMin,
    ).toBe(480);
  });

  test('one awake interval can cut two asleep intervals', () => {
    const samples = [
      buildSleep('2027-01-13T23:00', '2027-01-14T02:00'),
      buildSleep('2027-01-14T02:20', '2027-01-14T07:00'),
      buildSleep('2027-01-14T01:50', '2027-01-14T02:30', 'awake'),
    ];
    expect(getSignals(samples).sleepMin).toBe(440);
  });

  test.each([
    ['120 minutes joins two intervals', '04:00', 360],
    ['121 minutes leaves two episodes', '04:01', 180],
  ])('a gap of %s', (_title, secondStart, expectedMin) => {
    const samples = [
      buildSleep('2027-01-13T23:00', '2027-01-14T02:00'),
      buildSleep(`2027-01-14T${secondStart}`, '2027-01-14T07:00'),
    ];
    expect(getSignals(samples).sleepMin).toBe(expectedMin);
  });

  test('a short episode outside the usual window is not the main sleep', () => {
    expect(getSignals([buildSleep('2027-01-14T13:00', '2027-01-14T15:00')])).toBeUndefined();
  });

  test('a short episode inside a daytime sleep window is the main sleep', () => {
    const nightShift = { sleepTime: '08:00', wakeTime: '15:00' };
    expect(
      getSignals([buildSleep('2027-01-14T13:00', '2027-01-14T15:00')], '2027-01-14', nightShift)
        .sleepMin,
    ).toBe(120);
  });

  test.each([
    ['wins with 80% of the longest total', '05:24', 384],
    ['loses with less', '05:23', 480],
  ])('a staged source %s', (_title, stagedEnd, expectedMin) => {
    expect(
      getSignals([
        night,
        buildSleep('2027-01-13T23:00', `2027-01-14T${stagedEnd}`, 'light', 'ring'),
      ]).sleepMin,
    ).toBe(expectedMin);
  });

  test('stages do not promote a shorter episode of the same source', () => {
    const samples = [
      buildSleep('2027-01-14T01:00', '2027-01-14T05:00'),
      buildSleep('2027-01-14T13:00', '2027-01-14T16:30', 'light'),
    ];
    expect(getSignals(samples).sleepMin).toBe(240);
  });

  test('a night across a daylight-saving change counts elapsed time', () => {
    expect(
      getSignals([buildSleep('2026-10-24T23:00', '2026-10-25T07:00')], '2026-10-25').sleepMin,
    ).toBe(540);
  });
});

describe('HRV', () => {
  test('it is the mean from sleep onset to 30 minutes after waking', () => {
    const readings = [
      ['2027-01-13T22:59', 10],
      ['2027-01-13T23:30', 60],
      ['2027-01-14T07:30', 70],
      ['2027-01-14T07:31', 10],
    ];
    expect(
      getSignals([night, ...readings.map(([time, value]) => buildReading('hrv', time, value))])
        .hrvMs,
    ).toBe(65);
  });

  test('without sleep it is the mean before noon', () => {
    expect(
      getSignals([
        buildReading('hrv', '2027-01-14T07:00', 50),
        buildReading('hrv', '2027-01-14T12:00', 90),
      ]).hrvMs,
    ).toBe(50);
  });

  test('asleep and awake values belong to different series', () => {
    const reading = buildReading('hrv', '2027-01-14T06:00', 50);
    expect(getSignals([reading]).hrvSeriesId).not.toBe(getSignals([night, reading]).hrvSeriesId);
  });

  test('the source with the most recent days wins', () => {
    const samples = [
      buildReading('hrv', '2027-01-13T06:00', 50),
      buildReading('hrv', '2027-01-14T06:00', 52),
      buildReading('hrv', '2027-01-14T06:00', 99, 'app'),
    ];
    expect(getSignals(samples).hrvMs).toBe(52);
  });
});

test('resting heart rate is the latest sample of the date', () => {
  expect(
    getSignals([
      buildReading('rhr', '2027-01-14T07:00', 51),
      buildReading('rhr', '2027-01-14T01:00', 55),
    ]).rhrBpm,
  ).toBe(51);
});

test.each([
  ['hrv', '2027-01-14T03:00', 0],
  ['hrv', '2027-01-14T03:00', 501],
  ['hrv', '2027-01-14T03:00', NaN],
  ['rhr', '2027-01-14T03:00', 24],
  ['rhr', '2027-01-14T03:00', 151],
  ['rhr', '2033-01-01T03:00', 60],
])('a %s sample at %s with value %d is dropped', (kind, dateTime, value) => {
  expect(filterUsableSamples([buildReading(kind, dateTime, value)], NOW)).toEqual([]);
});

test('sample order and duplicates change nothing', () => {
  const samples = [
    ...buildNight('2027-01-13'),
    ...buildNight('2027-01-14', { hrvMs: 70.1 }),
    buildReading('hrv', '2027-01-14T04:00', 61.7),
    buildReading('hrv', '2027-01-14T04:00', 80, 'ring'),
    buildReading('rhr', '2027-01-14T06:30', 49, 'ring'),
    buildSleep('2027-01-13T23:00', '2027-01-14T06:30', 'asleep', 'ring'),
    buildSleep('2027-01-14T01:00', '2027-01-14T01:10', 'awake'),
  ];
  const expected = buildDailySignals(samples, DEFAULT_SETTINGS);
  const permutation = fc.shuffledSubarray(samples, { minLength: samples.length });
  fc.assert(
    fc.property(permutation, fc.shuffledSubarray(samples), (shuffled, duplicates) => {
      const usable = filterUsableSamples(
        [...duplicates.map((sample) => ({ ...sample, id: `copy-${sample.id}` })), ...shuffled],
        NOW,
      );
      expect(buildDailySignals(usable, DEFAULT_SETTINGS)).toEqual(expected);
    }),
  );
});
