import type { Box, ManifoldToplevel } from 'manifold-3d';

import { getItem, getOrCreate } from '../collections';
import type { DistanceField } from '../field/distanceField';
import type { Vector } from '../math/vector';
import { fromIndexed, type Triangle } from '../mesh';

const BOUNDS: Box = { min: [-2, -1.5, -17], max: [54, 186, 22] };
const EDGE_LENGTH = 0.55;
const CACHE_SPACING = 2;
/** Beyond this distance only the sign matters, so the nearest cached value is enough. */
const EXACT_BAND = 4;
const MIDLINE_TOLERANCE = 1e-5;

function cacheFarField(field: DistanceField): DistanceField {
  const distances = new Map<number, number>();
  return (point) => {
    const column = Math.round(point[0] / CACHE_SPACING);
    const row = Math.round(point[1] / CACHE_SPACING);
    const layer = Math.round(point[2] / CACHE_SPACING);
    // Unique while `BOUNDS` spans fewer than 256 cells on each axis.
    const key = (column * 256 + row) * 256 + layer;
    const distance = getOrCreate(distances, key, () =>
      field([column * CACHE_SPACING, row * CACHE_SPACING, layer * CACHE_SPACING]),
    );
    return Math.abs(distance) > EXACT_BAND ? distance : field(point);
  };
}

/** Meshes the x ≥ 0 half of `field`. The result is open along the midline, where x is exactly 0. */
export function extractSurface(
  { Manifold }: ManifoldToplevel,
  field: DistanceField,
): Triangle<Vector>[] {
  const cachedField = cacheFarField(field);
  // Manifold treats positive values as inside.
  const solid = Manifold.levelSet((point) => -cachedField(point), BOUNDS, EDGE_LENGTH);
  const half = solid.trimByPlane([1, 0, 0], 0);
  const componentCount = half.decompose().length;
  if (componentCount !== 1 || half.genus() !== 0) {
    throw new Error(
      `Expected 1 component of genus 0, got ${componentCount} with genus ${half.genus()}.`,
    );
  }

  const mesh = half.getMesh();
  const positions = Array.from({ length: mesh.numVert }, (_, index): Vector => {
    const position = mesh.position(index);
    const x = getItem(position, 0);
    return [x < MIDLINE_TOLERANCE ? 0 : x, getItem(position, 1), getItem(position, 2)];
  });
  // The cut leaves cap triangles that lie entirely in the plane x = 0.
  return fromIndexed(positions, mesh.triVerts).filter((triangle) => triangle.some(([x]) => x > 0));
}
