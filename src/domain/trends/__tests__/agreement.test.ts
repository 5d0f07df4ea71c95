import { buildHistory } from './buildHistory';
import { classifyAgreement, listFeelPoints } from '../agreement';

const FEELS = [1, 2, 3, 4, 5, 1, 2, 3, 4, 5];

function buildPoints(scores: number[], feels = FEELS) {
  return scores.map((scoreBeforeModifiers, index) => ({
    feel: feels[index]!,
    scoreBeforeModifiers,
  }));
}

it('plots the score before modifiers', () => {
  const { days } = buildHistory(1, () => ({ sleepMin: 510, checkIn: { feel: 5 } }));

  expect(listFeelPoints(days)).toEqual([{ feel: 5, scoreBeforeModifiers: 54 }]);
});

it.each([
  ['tooFewCheckIns', [30, 40, 50, 60, 70, 30, 40, 50, 60]],
  ['close', [30, 40, 50, 60, 70, 35, 50, 45, 55, 60]],
  ['loose', [30, 40, 50, 60, 70, 60, 55, 50, 45, 50]],
  ['none', [30, 40, 50, 60, 70, 70, 60, 50, 40, 30]],
  ['opposite', [70, 60, 50, 40, 30, 70, 60, 50, 40, 30]],
  ['constantScore', [50, 50, 50, 50, 50, 50, 50, 50, 50, 50]],
])('classifies the agreement as %s', (expected, scores) => {
  expect(classifyAgreement(buildPoints(scores))).toBe(expected);
});

it('reports no correlation for a rating that never changes', () => {
  const points = buildPoints([30, 40, 50, 60, 70, 30, 40, 50, 60, 70], Array(10).fill(3));

  expect(classifyAgreement(points)).toBe('constantFeel');
});
