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

it('rarely finds a pattern in pure noise', () => {
  const historyCount = 400;
  const dayCount = 180;
  const insights = Array.from({ length: historyCount }, (_, seed) =>
    buildHistory(dayCount, (index) => {
      const noiseIndex = seed * dayCount + index;
      return {
        hrvMs: 60 + getNoise(1, noiseIndex, 8),
        rhrBpm: 54 + getNoise(2, noiseIndex, 2),
        sleepMin: Math.round(440 + getNoise(3, noiseIndex, 50)),
        load: getNoise(4, noiseIndex, 1) > 0 ? Math.round(450 + getNoise(5, noiseIndex, 100)) : 0,
      };
    }),
  ).flatMap(findInsights);

  // Each history has two comparisons, and two standard errors admit about 5% by chance.
  expect(insights.length / (2 * historyCount)).toBeLessThan(0.07);
});
