import { getNoise } from '@dev/sampleData/random';

import { buildHistory } from './buildHistory';
import { findInsights } from '../insights';

/** Training on even days; the rating is 2 on the morning after, and 4 after a rest day. */
function buildAlternatingHistory(dayCount: number, isSickAfterTraining = false) {
  return buildHistory(dayCount, (index) =>
    index % 2 === 0
      ? { load: 500, checkIn: { feel: 4 } }
      : { checkIn: { feel: 2, isSick: isSickAfterTraining } },
  );
}

it('reports lower readiness on the mornings after hard days', () => {
  const history = buildHistory(60, (index) =>
    index % 2 === 0 ? { load: 500, hrvMs: 66 } : { hrvMs: 54 },
  );

  const [insight] = findInsights(history);

  expect(insight).toMatchObject({ factor: 'training', outcome: 'heartScore' });
  expect(insight!.rested.mean - insight!.strained.mean).toBeGreaterThan(20);
});

it('reports lower readiness after short nights', () => {
  const history = buildHistory(67, (index) => ({
    sleepMin: 360 + 60 * (index % 3),
    hrvMs: 50 + 10 * (index % 3),
  }));

  expect(findInsights(history)).toMatchObject([
    {
      factor: 'sleep',
      limits: { strained: 360, rested: 480 },
      strained: { dayCount: 20 },
      rested: { dayCount: 20 },
    },
  ]);
});

it('does not report the sleep term of the score as a finding', () => {
  const history = buildHistory(90, (index) => ({ sleepMin: 300 + 2 * index, hrvMs: 60 }));

  expect(findInsights(history)).toEqual([]);
});

it('compares check-in ratings when there is no heart data', () => {
  expect(findInsights(buildAlternatingHistory(17))).toMatchObject([
    { outcome: 'feel', strained: { mean: 2, dayCount: 8 }, rested: { mean: 4, dayCount: 8 } },
  ]);
});

it('reports nothing with 7 days on one side', () => {
  expect(findInsights(buildAlternatingHistory(16))).toEqual([]);
});

it('leaves sick days out', () => {
  expect(findInsights(buildAlternatingHistory(40, true))).toEqual([]);
});

describe('a difference of one rating point', () => {
  /** The ratings are 2 or 3 after training and 3 or 4 after rest, each equally often. */
  function buildOverlappingHistory(groupDayCount: number) {
    return buildHistory(2 * groupDayCount + 1, (index) => {
      const variation = index % 4 < 2 ? 0 : 1;
      return index % 2 === 0
        ? { load: 500, checkIn: { feel: 3 + variation } }
        : { checkIn: { feel: 2 + variation } };
    });
  }

  it('is not reported at 3.7 standard errors with 8 days on each side', () => {
    expect(findInsights(buildOverlappingHistory(8))).toEqual([]);
  });

  it('is reported at 4.2 standard errors with 10 days on each side', () => {
    expect(findInsights(buildOverlappingHistory(10))).toHaveLength(1);
  });
});

describe('on pure noise', () => {
  const HISTORY_COUNT = 400;

  /** Each signal is an independent AR(1) series whose lag-1 correlation is `autocorrelation`. */
  function buildNoiseHistory(seed: number, dayCount: number, autocorrelation: number) {
    const previousValues: number[] = [];
    return buildHistory(dayCount, (index) => {
      function drawNoise(stream: number): number {
        const innovation = getNoise(stream, seed * dayCount + index, 1);
        previousValues[stream] = autocorrelation * (previousValues[stream] ?? 0) + innovation;
        return previousValues[stream];
      }
      return {
        hrvMs: 60 + 8 * drawNoise(1),
        rhrBpm: 54 + 2 * drawNoise(2),
        sleepMin: Math.round(440 + 50 * drawNoise(3)),
        load: drawNoise(4) > 0 ? Math.round(450 + 100 * drawNoise(5)) : 0,
      };
    });
  }

  it.each([
    { dayCount: 45, autocorrelation: 0, maxRate: 0.02 },
    { dayCount: 180, autocorrelation: 0, maxRate: 0.02 },
    { dayCount: 180, autocorrelation: 0.4, maxRate: 0.04 },
  ])(
    'shows an insight in under $maxRate of $dayCount-day histories at autocorrelation $autocorrelation',
    ({ dayCount, autocorrelation, maxRate }) => {
      const falsePositiveCount = Array.from({ length: HISTORY_COUNT }, (_, seed) =>
        findInsights(buildNoiseHistory(seed, dayCount, autocorrelation)),
      ).filter((insights) => insights.length > 0).length;

      expect(falsePositiveCount / HISTORY_COUNT).toBeLessThan(maxRate);
    },
  );
});
