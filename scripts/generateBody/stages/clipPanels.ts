import { clampNumber } from '@/utils/math';

import { getCyclicItem, getOrCreate } from '../collections';
import { interpolateNumbers } from '../math/scalar';
import { interpolateVectors, normalizeVector } from '../math/vector';
import type { Edge, Region, SurfaceVertex, Triangle } from '../mesh';
import { getDepth, type PanelField } from './computePanelFields';

/** Keeps a crossing off the ends of its edge, which would leave a zero-area triangle. */
const MIN_CROSSING_FRACTION = 0.01;

export interface ClippedRegion extends Region<SurfaceVertex> {
  border: Edge<SurfaceVertex>[];
}

interface ClipResult {
  inside: Triangle<SurfaceVertex>[];
  outside: Triangle<SurfaceVertex>[];
  border: Edge<SurfaceVertex>[];
}

/** Creates the vertex at which `field` is zero and adds it to `laterFields`. */
function createCrossing(
  [start, end]: Edge<SurfaceVertex>,
  field: PanelField,
  laterFields: readonly PanelField[],
): SurfaceVertex {
  const startDepth = getDepth(field, start);
  const fraction = clampNumber(
    startDepth / (startDepth - getDepth(field, end)),
    MIN_CROSSING_FRACTION,
    1 - MIN_CROSSING_FRACTION,
  );
  const crossing = {
    position: interpolateVectors(start.position, end.position, fraction),
    normal: normalizeVector(interpolateVectors(start.normal, end.normal, fraction)),
  };
  for (const later of laterFields) {
    if (!later.depths.has(start) && !later.depths.has(end)) continue;
    later.depths.set(
      crossing,
      interpolateNumbers(getDepth(later, start), getDepth(later, end), fraction),
    );
  }
  return crossing;
}

function clipPanel(
  triangles: readonly Triangle<SurfaceVertex>[],
  field: PanelField,
  laterFields: readonly PanelField[],
): ClipResult {
  const { inside, outside, border }: ClipResult = { inside: [], outside: [], border: [] };
  const isInside = (vertex: SurfaceVertex): boolean => getDepth(field, vertex) > 0;

  // Both triangles of an edge must get the same crossing, or the mesh cracks.
  const crossings = new Map<SurfaceVertex, Map<SurfaceVertex, SurfaceVertex>>();
  function getCrossing(a: SurfaceVertex, b: SurfaceVertex): SurfaceVertex {
    const edge: Edge<SurfaceVertex> = isInside(a) ? [a, b] : [b, a];
    const byOuterVertex = getOrCreate(crossings, edge[0], () => new Map());
    return getOrCreate(byOuterVertex, edge[1], () => createCrossing(edge, field, laterFields));
  }

  for (const triangle of triangles) {
    const insideCount = triangle.filter(isInside).length;
    if (insideCount === 0 || insideCount === 3) {
      (insideCount === 3 ? inside : outside).push(triangle);
      continue;
    }
    // The apex is the vertex that is alone on its side of the border.
    const isApexInside = insideCount === 1;
    const apexIndex = triangle.findIndex((vertex) => isInside(vertex) === isApexInside);
    const apex = getCyclicItem(triangle, apexIndex);
    const next = getCyclicItem(triangle, apexIndex + 1);
    const previous = getCyclicItem(triangle, apexIndex - 1);
    const nextCrossing = getCrossing(apex, next);
    const previousCrossing = getCrossing(apex, previous);
    const [apexSide, baseSide] = isApexInside ? [inside, outside] : [outside, inside];
    apexSide.push([apex, nextCrossing, previousCrossing]);
    baseSide.push([nextCrossing, next, previous], [nextCrossing, previous, previousCrossing]);
    border.push([nextCrossing, previousCrossing]);
  }
  return { inside, outside, border };
}

/** Cuts each panel out along its field's zero contour. The last region is the neutral remainder. */
export function clipPanels(
  triangles: Triangle<SurfaceVertex>[],
  fields: readonly PanelField[],
): ClippedRegion[] {
  const regions: ClippedRegion[] = [];
  let remainder = triangles;
  for (const [index, field] of fields.entries()) {
    const { inside, outside, border } = clipPanel(remainder, field, fields.slice(index + 1));
    if (inside.length === 0) {
      throw new Error(`Panel "${field.panel.name}" is entirely covered by earlier panels.`);
    }
    regions.push({ panel: field.panel, triangles: inside, border });
    remainder = outside;
  }
  const neutralBorder = regions.flatMap((region) => region.border);
  return [...regions, { panel: null, triangles: remainder, border: neutralBorder }];
}
