import { MeshoptSimplifier } from 'meshoptimizer';

import { fromIndexed, type Region, type ReliefVertex, toIndexed } from '../mesh';

/** Per half of the body. */
const TARGET_TRIANGLE_COUNT = 19_500;
/** Relative to the height of the mesh. */
const MAX_ERROR = 0.05;
/** Normal x, y and z, then shade. */
const ATTRIBUTE_WEIGHTS = [0.25, 0.25, 0.25, 0.3];

/**
 * Simplifies all `regions` in one call: the simplifier treats their coincident border vertices as
 * a seam and collapses both sides together, so no crack opens.
 */
export async function simplifyRegions(
  regions: readonly Region<ReliefVertex>[],
): Promise<Region<ReliefVertex>[]> {
  await MeshoptSimplifier.ready;
  const { vertices, indices } = toIndexed(regions.flatMap((region) => region.triangles));
  const [simplifiedIndices] = MeshoptSimplifier.simplifyWithAttributes(
    new Uint32Array(indices),
    new Float32Array(vertices.flatMap((vertex) => vertex.position)),
    3,
    new Float32Array(vertices.flatMap((vertex) => [...vertex.normal, vertex.shade])),
    ATTRIBUTE_WEIGHTS.length,
    ATTRIBUTE_WEIGHTS,
    null,
    3 * TARGET_TRIANGLE_COUNT,
    MAX_ERROR,
  );
  const simplified = fromIndexed(vertices, simplifiedIndices);
  return regions.map(({ panel, triangles }) => {
    const regionVertices = new Set(triangles.flat());
    return { panel, triangles: simplified.filter(([vertex]) => regionVertices.has(vertex)) };
  });
}
