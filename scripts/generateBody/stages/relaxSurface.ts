import { getValue } from '../collections';
import { type DistanceField, getSurfaceNormal, projectOntoSurface } from '../field/distanceField';
import { getMean, type Vector } from '../math/vector';
import { findNeighbors, mapVertices, type SurfaceVertex, type Triangle } from '../mesh';

const PASS_COUNT = 2;
const NEWTON_STEP_COUNT = 2;
/** Keeps other vertices off the midline, where mirroring would weld them. */
const MIN_LATERAL_X = 0.01;

function relaxPosition(field: DistanceField, position: Vector, neighbors: Set<Vector>): Vector {
  const isOnMidline = position[0] === 0;
  const samples = [position, ...neighbors].filter(([x]) => !isOnMidline || x === 0);
  const [x, y, z] = projectOntoSurface(field, getMean(samples), NEWTON_STEP_COUNT);
  return [isOnMidline ? 0 : Math.max(x, MIN_LATERAL_X), y, z];
}

/** Evens out the sliver triangles of the level set and adds the field's normals. */
export function relaxSurface(
  field: DistanceField,
  triangles: readonly Triangle<Vector>[],
): Triangle<SurfaceVertex>[] {
  let relaxed = triangles;
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const neighbors = findNeighbors(relaxed);
    relaxed = mapVertices(relaxed, (position) =>
      relaxPosition(field, position, getValue(neighbors, position)),
    );
  }
  return mapVertices(relaxed, (position) => ({
    position,
    normal: getSurfaceNormal(field, position),
  }));
}
