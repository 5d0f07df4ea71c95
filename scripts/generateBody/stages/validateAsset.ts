import { listEdges, mapVertices, type SurfaceVertex, type Triangle } from '../mesh';

const MAX_TRIANGLE_COUNT = 40_000;
const MAX_BYTE_COUNT = 1_000_000;

/** Compares positions, because the meshes duplicate the vertices of their common borders. */
function findUnpairedEdge(triangles: readonly Triangle<SurfaceVertex>[]): string | null {
  const edges = mapVertices(triangles, (vertex) => vertex.position.join()).flatMap(listEdges);
  const edgeCounts = new Map<string, number>();
  for (const [start, end] of edges) {
    const key = `${start} to ${end}`;
    edgeCounts.set(key, (edgeCounts.get(key) ?? 0) + 1);
  }
  const unpaired = edges.find(([start, end]) => edgeCounts.get(`${end} to ${start}`) !== 1);
  return unpaired ? unpaired.join(' to ') : null;
}

/** Throws unless `triangles` form a closed surface and the asset is within its budgets. */
export function validateAsset(
  triangles: readonly Triangle<SurfaceVertex>[],
  byteCount: number,
): void {
  if (triangles.length > MAX_TRIANGLE_COUNT) {
    throw new Error(`Triangle count ${triangles.length} exceeds ${MAX_TRIANGLE_COUNT}.`);
  }
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(`Byte count ${byteCount} exceeds ${MAX_BYTE_COUNT}.`);
  }
  const unpairedEdge = findUnpairedEdge(triangles);
  if (unpairedEdge) {
    throw new Error(`Surface is not closed: edge ${unpairedEdge} lacks a unique opposite edge.`);
  }
}
