import { spreadOverlappingPoints } from '../feelScatterLayout';

function listOffsets(pointCount: number): number[] {
  const points = Array.from({ length: pointCount }, () => ({ feel: 3, scoreBeforeModifiers: 50 }));
  return spreadOverlappingPoints(points, (score) => score, { dotSize: 6, maxSpread: 30 }).map(
    (dot) => dot.offsetY,
  );
}

it('stacks equal points side by side', () => {
  expect(listOffsets(3)).toEqual([-6, 0, 6]);
});

it('keeps a large stack within its row', () => {
  expect(Math.max(...listOffsets(60).map(Math.abs))).toBeLessThanOrEqual(15);
});
