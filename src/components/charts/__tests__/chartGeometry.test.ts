import {
  buildLinePath,
  calculateDomain,
  createScale,
  findNearestIndex,
  splitAtGaps,
} from '../chartGeometry';

const buildPoints = (xValues: number[]) => xValues.map((x) => ({ x, y: 1 }));

describe('calculateDomain', () => {
  it('widens a nearly constant series about its centre', () => {
    expect(calculateDomain([80, 79, 80], 11)).toEqual([74, 85]);
  });

  it('does not take non-negative values below zero', () => {
    expect(calculateDomain([0, 0], 300)).toEqual([0, 300]);
  });

  it('keeps an extent that exceeds the minimum span', () => {
    expect(calculateDomain([10, 90], 20)).toEqual([10, 90]);
  });
});

it('splits points only where the gap exceeds maxGapX', () => {
  expect(splitAtGaps(buildPoints([1, 2, 4, 6, 7]), 1)).toEqual([
    buildPoints([1, 2]),
    buildPoints([4]),
    buildPoints([6, 7]),
  ]);
});

it('finds the nearest point across a gap', () => {
  expect(findNearestIndex(buildPoints([0, 1, 10]), 6)).toBe(2);
});

describe('a line of 10,000 points over 300 pixels', () => {
  const points = Array.from({ length: 10_000 }, (_, x) => ({ x, y: x === 5_003 ? 100 : x % 7 }));
  const scales = { x: createScale([0, 10_000], [0, 300]), y: createScale([0, 100], [0, 100]) };
  const path = buildLinePath([points], scales);

  it('has at most four vertices per pixel', () => {
    expect(path.split('L').length).toBeLessThanOrEqual(4 * 300);
  });

  it('keeps a single outlier', () => {
    expect(path).toContain('L150.1,100L');
  });
});
