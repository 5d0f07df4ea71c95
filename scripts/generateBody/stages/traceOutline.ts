import type { Panel } from '../anatomy/types';
import { getCyclicItem } from '../collections';
import { castControlPoint } from './castControlPoint';
import { getBodyDistance } from '../field/body';
import { getSurfaceNormal, projectOntoSurface } from '../field/distanceField';
import { interpolateHermite } from '../math/scalar';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getLength,
  getMean,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../math/vector';

const SAMPLE_SPACING = 0.45;
const SMOOTHING_PASS_COUNT = 4;
const NEWTON_STEP_COUNT = 8;

interface OutlineSegment {
  start: Vector;
  end: Vector;
  /** Tangent to the surface, pointing into the panel, as long as the segment. */
  inward: Vector;
}

export interface Outline {
  panel: Panel;
  segments: OutlineSegment[];
  /** The centroid, projected onto the surface. */
  center: Vector;
}

interface Knot {
  position: Vector;
  isCorner: boolean;
}

function projectOntoBody(point: Vector): Vector {
  return projectOntoSurface(getBodyDistance, point, NEWTON_STEP_COUNT);
}

function findKnots(panel: Panel): Knot[] {
  return panel.outline.map((controlPoint) => {
    const crossing = castControlPoint(controlPoint);
    if (!crossing) {
      throw new Error(`Ray [${controlPoint.join(', ')}] of panel "${panel.name}" misses the body.`);
    }
    return { position: projectOntoBody(crossing), isCorner: controlPoint[3] === 'corner' };
  });
}

/** Returns the tangent at knot `index` for the span whose chord is `chord`. */
function getTangent(knots: readonly Knot[], index: number, chord: Vector): Vector {
  const { position, isCorner } = getCyclicItem(knots, index);
  if (isCorner) return chord;
  const incoming = normalizeVector(
    subtractVectors(position, getCyclicItem(knots, index - 1).position),
  );
  const outgoing = normalizeVector(
    subtractVectors(getCyclicItem(knots, index + 1).position, position),
  );
  return scaleVector(normalizeVector(addVectors(incoming, outgoing)), getLength(chord));
}

function sampleSpan(knots: readonly Knot[], index: number): Vector[] {
  const start = getCyclicItem(knots, index).position;
  const end = getCyclicItem(knots, index + 1).position;
  const chord = subtractVectors(end, start);
  const startTangent = getTangent(knots, index, chord);
  const endTangent = getTangent(knots, index + 1, chord);
  const sampleCount = Math.ceil(getLength(chord) / SAMPLE_SPACING);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const fraction = sampleIndex / sampleCount;
    const interpolateAxis = (axis: 0 | 1 | 2): number =>
      interpolateHermite(start[axis], startTangent[axis], end[axis], endTangent[axis], fraction);
    return projectOntoBody([interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)]);
  });
}

function smoothLoop(points: readonly Vector[]): Vector[] {
  return points.map((point, index) => {
    const midpoint = getMean([getCyclicItem(points, index - 1), getCyclicItem(points, index + 1)]);
    return projectOntoBody(getMean([point, midpoint]));
  });
}

function createSegments(points: readonly Vector[], centroid: Vector): OutlineSegment[] {
  const segments = points.map((start, index) => {
    const end = getCyclicItem(points, index + 1);
    const inward = getCrossProduct(
      getSurfaceNormal(getBodyDistance, start),
      subtractVectors(end, start),
    );
    return { start, end, inward };
  });
  // The tables may list an outline in either direction.
  const winding = segments.reduce(
    (sum, { start, inward }) => sum + getDotProduct(inward, subtractVectors(centroid, start)),
    0,
  );
  if (winding > 0) return segments;
  return segments.map((segment) => ({ ...segment, inward: scaleVector(segment.inward, -1) }));
}

/** Joins the control points of `panel` into a closed spline on the surface. */
export function traceOutline(panel: Panel): Outline {
  const knots = findKnots(panel);
  let points = knots.flatMap((_, index) => sampleSpan(knots, index));
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) points = smoothLoop(points);
  const centroid = getMean(points);
  return { panel, segments: createSegments(points, centroid), center: projectOntoBody(centroid) };
}
