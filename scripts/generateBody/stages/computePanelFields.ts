import type { Panel } from '../anatomy/types';
import { getValue } from '../collections';
import { smoothMin } from '../math/scalar';
import {
  getDotProduct,
  getDistance,
  interpolateVectors,
  projectOntoSegment,
  subtractVectors,
  type Vector,
} from '../math/vector';
import { findNeighbors, type SurfaceVertex, type Triangle } from '../mesh';
import type { Outline } from './traceOutline';

const GROOVE_WIDTH = 0.34;
/** Rounds the corners that an earlier panel cuts into a later one. */
const CORNER_RADIUS = 0.7;
const SEED_SEARCH_RADIUS = 8;
const MIN_SEED_DEPTH = 0.4;
/** The fill stops short of the outline so that a wrong sign on it cannot leak outside. */
const MIN_FILL_DEPTH = 0.05;
const OUTER_BAND_WIDTH = 2.5;
const UNVISITED_DEPTH = -3;

type Neighbors = ReadonlyMap<SurfaceVertex, ReadonlySet<SurfaceVertex>>;

export interface PanelField {
  panel: Panel;
  /** Signed distance to the panel's border, positive inside. Omits distant vertices. */
  depths: Map<SurfaceVertex, number>;
}

export function getDepth({ depths }: PanelField, vertex: SurfaceVertex): number {
  return depths.get(vertex) ?? UNVISITED_DEPTH;
}

function getOutlineDepth({ segments }: Outline, point: Vector): number {
  let nearestDistance = Infinity;
  let side = 0;
  for (const { start, end, inward } of segments) {
    const nearestPoint = interpolateVectors(start, end, projectOntoSegment(point, start, end));
    const distance = getDistance(point, nearestPoint);
    nearestDistance = Math.min(nearestDistance, distance);
    // A weighted sum, because the nearest segment alone gives the wrong side at sharp corners.
    const squaredDistance = distance * distance;
    side +=
      getDotProduct(subtractVectors(point, start), inward) / (squaredDistance * squaredDistance);
  }
  return side > 0 ? nearestDistance : -nearestDistance;
}

function findSeed(outline: Outline, vertices: readonly SurfaceVertex[]): SurfaceVertex {
  const getCenterDistance = (vertex: SurfaceVertex): number =>
    getDistance(vertex.position, outline.center);
  const seed = vertices
    .filter((vertex) => getCenterDistance(vertex) < SEED_SEARCH_RADIUS)
    .sort((a, b) => getCenterDistance(a) - getCenterDistance(b))
    .find((vertex) => getOutlineDepth(outline, vertex.position) > MIN_SEED_DEPTH);
  if (!seed) {
    throw new Error(`Panel "${outline.panel.name}" has no vertex ${MIN_SEED_DEPTH} cm inside it.`);
  }
  return seed;
}

/** Follows mesh edges, so an outline cannot claim a facing surface such as the inner arm. */
function fillOutline(
  outline: Outline,
  seed: SurfaceVertex,
  neighbors: Neighbors,
): Map<SurfaceVertex, number> {
  const depths = new Map([[seed, getOutlineDepth(outline, seed.position)]]);

  function expandFill(minDepth: number, measureDepth: (point: Vector) => number): void {
    // Map iteration includes entries added on the way, which makes this a breadth-first search.
    for (const [vertex, depth] of depths) {
      if (depth <= minDepth) continue;
      for (const neighbor of getValue(neighbors, vertex)) {
        if (!depths.has(neighbor)) depths.set(neighbor, measureDepth(neighbor.position));
      }
    }
  }

  expandFill(MIN_FILL_DEPTH, (point) => getOutlineDepth(outline, point));
  expandFill(-OUTER_BAND_WIDTH, (point) => -Math.abs(getOutlineDepth(outline, point)));
  return depths;
}

/** Insets each outline from the midline and from the `outlines` before it, leaving grooves. */
export function computePanelFields(
  triangles: readonly Triangle<SurfaceVertex>[],
  outlines: readonly Outline[],
): PanelField[] {
  const neighbors = findNeighbors(triangles);
  const vertices = [...neighbors.keys()];
  const claimedDepths = new Map<SurfaceVertex, number>();
  return outlines.map((outline) => {
    const depths = new Map<SurfaceVertex, number>();
    for (const [vertex, depth] of fillOutline(outline, findSeed(outline, vertices), neighbors)) {
      const claimedDepth = claimedDepths.get(vertex) ?? -Infinity;
      const unclaimedDepth = smoothMin(depth, -claimedDepth, CORNER_RADIUS);
      depths.set(vertex, Math.min(unclaimedDepth, vertex.position[0]) - GROOVE_WIDTH / 2);
      claimedDepths.set(vertex, Math.max(claimedDepth, depth));
    }
    return { panel: outline.panel, depths };
  });
}
