import type { Vector } from '../math/vector';
import { fromIndexed } from '../mesh';
import { validateAsset } from '../stages/validateAsset';

const POSITIONS: Vector[] = [
  [0, 0, 0],
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const TETRAHEDRON = fromIndexed(
  POSITIONS.map((position) => ({ position, normal: position })),
  [0, 2, 1, 0, 1, 3, 1, 2, 3, 2, 0, 3],
);

describe('validateAsset', () => {
  it('accepts a closed surface of exactly 1 MB', () => {
    expect(() => validateAsset(TETRAHEDRON, 1_000_000)).not.toThrow();
  });

  it('rejects a surface with a missing triangle', () => {
    expect(() => validateAsset(TETRAHEDRON.slice(1), 1000)).toThrow('Surface is not closed');
  });

  it('rejects more than 1 MB', () => {
    expect(() => validateAsset(TETRAHEDRON, 1_000_001)).toThrow('Byte count 1000001 exceeds');
  });

  it('rejects more than 40,000 triangles', () => {
    const triangles = Array.from({ length: 10_001 }, () => TETRAHEDRON).flat();

    expect(() => validateAsset(triangles, 1000)).toThrow('Triangle count 40004 exceeds');
  });
});
