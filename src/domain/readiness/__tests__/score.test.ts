import fc from 'fast-check';

import { calculateReadiness, getBand } from '@/domain/readiness/score';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { sumValues } from '@/utils/math';

function scoreDay({ hrvZ = 0, rhrZ = 0, sleepMin = 450, acwr = null, ...checkIn }) {
  const buildReading = (value) => ({ value, baseline: { mean: 60, sd: 5 } });
  return calculateReadiness({
    hrv: buildReading(60 + 5 * hrvZ),
    rhr: buildReading(60 + 5 * rhrZ),
    yesterdayRhr: null,
    sleep: { value: sleepMin },
    load: { acwr },
    checkIn: { ...NEUTRAL_CHECK_IN, ...checkIn },
  });
}

test.each([
  [{}, 50],
  [{ hrvZ: 1 }, 62],
  [{ hrvZ: -5 }, 14],
  [{ rhrZ: 1 }, 42],
  [{ rhrZ: -5 }, 74],
  [{ sleepMin: 510 }, 54],
  [{ sleepMin: 120 }, 38],
  [{ sleepMin: 720 }, 62],
  [{ acwr: 1.3 }, 50],
  [{ acwr: 1.55 }, 40],
  [{ acwr: 3 }, 30],
  [{ feel: 1 }, 45],
  [{ feel: 4 }, 52],
  [{ stress: 1 }, 55],
  [{ stress: 4 }, 48],
  [{ soreness: 3 }, 50],
  [{ soreness: 4 }, 45],
  [{ isSick: true }, 50],
])('%j scores %d', (inputs, expectedScore) => {
  expect(scoreDay(inputs).score).toBe(expectedScore);
});

test.each([
  [39, 'low'],
  [40, 'moderate'],
  [69, 'moderate'],
  [70, 'high'],
])('a score of %d is %s', (score, expectedBand) => {
  expect(getBand(score)).toBe(expectedBand);
});

test('clamping scales only the components on the overshooting side', () => {
  expect(scoreDay({ hrvZ: 3, rhrZ: -3, sleepMin: 390 }).components).toEqual({
    hrv: 32,
    rhr: 22,
    sleep: -4,
    load: 0,
    modifiers: 0,
  });
});

test('the components are integers that sum to the score minus 50', () => {
  const zScore = fc.double({ min: -5, max: 5, noNaN: true });
  const rating = fc.integer({ min: 1, max: 5 });
  const inputs = fc.record({
    hrvZ: zScore,
    rhrZ: zScore,
    sleepMin: fc.nat(900),
    acwr: fc.double({ min: 0, max: 4, noNaN: true }),
    feel: rating,
    soreness: rating,
    stress: rating,
  });
  fc.assert(
    fc.property(inputs, (day) => {
      const { score, components } = scoreDay(day);
      expect(Object.values(components).every(Number.isInteger)).toBe(true);
      expect(50 + sumValues(Object.values(components))).toBe(score);
    }),
    { numRuns: 1000 },
  );
});
