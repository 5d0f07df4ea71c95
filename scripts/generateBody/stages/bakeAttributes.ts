import type { DistanceField } from '../field/distanceField';
import {
  type BakedVertex,
  listVertices,
  mapVertices,
  type Region,
  type ReliefVertex,
} from '../mesh';
import { computeOcclusion } from './computeOcclusion';
import { createFiberMapping } from './createFiberMapping';

export function bakeAttributes(
  field: DistanceField,
  { panel, triangles }: Region<ReliefVertex>,
): Region<BakedVertex> {
  const getFiberUv = panel && createFiberMapping(panel, listVertices(triangles));
  const baked = mapVertices(triangles, ({ position, normal, shade, base }) => ({
    position,
    normal,
    // `field` has no relief, so occlusion is sampled from the undisplaced vertex.
    gray: shade * computeOcclusion(field, base),
    uv: getFiberUv ? getFiberUv(position) : null,
  }));
  return { panel, triangles: baked };
}
