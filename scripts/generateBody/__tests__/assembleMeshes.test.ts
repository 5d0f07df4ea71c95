import { PANELS } from '../anatomy/panels';
import type { Vector } from '../math/vector';
import { type BakedVertex, fromIndexed, listVertices, type Region } from '../mesh';
import { assembleMeshes } from '../stages/assembleMeshes';

const POSITIONS: Vector[] = [
  [0, 0, 0],
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const LATERAL_TRIANGLE = [0, 1, 2];
const MIDLINE_TRIANGLE = [0, 2, 3];

function createRegions(indices: number[]): Region<BakedVertex>[] {
  const vertices = POSITIONS.map((position): BakedVertex => ({
    position,
    normal: [0, 0, 1],
    gray: 1,
    uv: null,
  }));
  return [null, ...PANELS].map((panel) => ({ panel, triangles: fromIndexed(vertices, indices) }));
}

describe('assembleMeshes', () => {
  it('shares the midline vertices between both halves', () => {
    const [body] = assembleMeshes(createRegions(LATERAL_TRIANGLE));

    expect(listVertices(body.triangles).map(({ position }) => position[0])).toEqual([0, 1, 0, -1]);
  });

  it('drops a triangle that lies in the midline plane', () => {
    const [body] = assembleMeshes(createRegions([...LATERAL_TRIANGLE, ...MIDLINE_TRIANGLE]));

    expect(body.triangles).toHaveLength(2);
  });

  it('rejects a muscle group without a panel', () => {
    const regions = createRegions(LATERAL_TRIANGLE).filter(({ panel }) => panel?.muscle !== 'lats');

    expect(() => assembleMeshes(regions)).toThrow('Mesh "lats" has no triangles.');
  });
});
