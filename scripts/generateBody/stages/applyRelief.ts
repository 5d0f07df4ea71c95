import type { Panel } from '../anatomy/types';
import { getValue } from '../collections';
import {
  addVectors,
  addScaled,
  getCrossProduct,
  getDistance,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../math/vector';
import {
  type Edge,
  findNeighbors,
  mapVertices,
  type Region,
  type ReliefVertex,
  type SurfaceVertex,
  type Triangle,
} from '../mesh';
import type { ClippedRegion } from './clipPanels';

interface BorderShading {
  /** Fraction of the brightness removed on the border. */
  strength: number;
  falloff: number;
}

const PANEL_SHADING: BorderShading = { strength: 0.6, falloff: 1.15 };
const NEUTRAL_SHADING: BorderShading = { strength: 0.7, falloff: 0.7 };
const MAX_NEUTRAL_DISTANCE = 3;

function getShade({ strength, falloff }: BorderShading, borderDistance: number): number {
  return 1 - strength * Math.exp(-borderDistance / falloff);
}

/**
 * Returns √(2 / ∫ r⁻³ ds) along `border`. For a straight border this is the nearest distance,
 * but it has no crease along the medial axis of a panel.
 */
function getSmoothDistance(point: Vector, border: readonly Edge<SurfaceVertex>[]): number {
  let integral = 0;
  for (const [start, end] of border) {
    const length = getDistance(start.position, end.position);
    const startDistance = getDistance(point, start.position);
    const endDistance = getDistance(point, end.position);
    const sum = startDistance + endDistance;
    integral += (2 * length * sum) / (startDistance * endDistance * (sum * sum - length * length));
  }
  return Math.sqrt(2 / integral);
}

/** Sets each vertex normal to the normalized sum of `getNormal` over its triangles. */
function accumulateNormals(
  triangles: readonly Triangle<ReliefVertex>[],
  getNormal: (triangle: Triangle<ReliefVertex>) => Vector,
): void {
  const sums = new Map<ReliefVertex, Vector>();
  for (const triangle of triangles) {
    const normal = getNormal(triangle);
    for (const vertex of triangle) {
      sums.set(vertex, addVectors(sums.get(vertex) ?? [0, 0, 0], normal));
    }
  }
  for (const [vertex, sum] of sums) vertex.normal = normalizeVector(sum);
}

function raisePanel(panel: Panel, { triangles, border }: ClippedRegion): Triangle<ReliefVertex>[] {
  const borderVertices = new Set(border.flat());
  const raised = mapVertices(triangles, (base): ReliefVertex => {
    const distance = borderVertices.has(base) ? 0 : getSmoothDistance(base.position, border);
    const height = panel.height * (1 - Math.exp(-distance / panel.falloff));
    return {
      base,
      position: addScaled(base.position, base.normal, height),
      normal: base.normal,
      shade: getShade(PANEL_SHADING, distance),
    };
  });
  accumulateNormals(raised, ([a, b, c]) =>
    getCrossProduct(
      subtractVectors(b.position, a.position),
      subtractVectors(c.position, a.position),
    ),
  );
  // The second pass smooths the noise from the thin triangles along the border.
  accumulateNormals(raised, ([a, b, c]) => addVectors(addVectors(a.normal, b.normal), c.normal));
  return raised;
}

/** Shortest paths along mesh edges to the border, up to `MAX_NEUTRAL_DISTANCE`. */
function measureBorderDistances({ triangles, border }: ClippedRegion): Map<SurfaceVertex, number> {
  const neighbors = findNeighbors(triangles);
  const queue = [...new Set(border.flat())];
  const distances = new Map(queue.map((vertex) => [vertex, 0]));
  for (const vertex of queue) {
    for (const neighbor of getValue(neighbors, vertex)) {
      const distance =
        getValue(distances, vertex) + getDistance(vertex.position, neighbor.position);
      if (distance >= (distances.get(neighbor) ?? MAX_NEUTRAL_DISTANCE)) continue;
      distances.set(neighbor, distance);
      queue.push(neighbor);
    }
  }
  return distances;
}

function shadeNeutralBody(region: ClippedRegion): Triangle<ReliefVertex>[] {
  const distances = measureBorderDistances(region);
  return mapVertices(region.triangles, (base) => ({
    ...base,
    base,
    shade: getShade(NEUTRAL_SHADING, distances.get(base) ?? MAX_NEUTRAL_DISTANCE),
  }));
}

/** Raises a panel and darkens the border. The result shares no vertex with another region. */
export function applyRelief(region: ClippedRegion): Region<ReliefVertex> {
  const { panel } = region;
  return { panel, triangles: panel ? raisePanel(panel, region) : shadeNeutralBody(region) };
}
