import { clampNumber } from '@/utils/math';

import type { DistanceField } from '../field/distanceField';
import { interpolateNumbers } from '../math/scalar';
import {
  addScaled,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  type Vector,
} from '../math/vector';
import type { SurfaceVertex } from '../mesh';

const DIRECTION_COUNT = 32;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SAMPLE_DISTANCES = [1, 2.5, 5, 9];
const CONTRAST_EXPONENT = 1.5;
const BODY_MIN_BRIGHTNESS = 0.25;
/** Full occlusion under the nose looks like a mustache on a small screen. */
const HEAD_MIN_BRIGHTNESS = 0.75;
const CHIN_Y = 161;
const JAW_HEIGHT = 4;

/** Cosine-weighted directions on the hemisphere around `normal`. */
function listDirections(normal: Vector): Vector[] {
  const tangent = normalizeVector(
    getCrossProduct(normal, Math.abs(normal[1]) < 0.9 ? [0, 1, 0] : [1, 0, 0]),
  );
  const bitangent = getCrossProduct(normal, tangent);
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const areaFraction = (index + 0.5) / DIRECTION_COUNT;
    const radius = Math.sqrt(areaFraction);
    const angle = index * GOLDEN_ANGLE;
    const axial = scaleVector(normal, Math.sqrt(1 - areaFraction));
    const tilted = addScaled(axial, tangent, radius * Math.cos(angle));
    return addScaled(tilted, bitangent, radius * Math.sin(angle));
  });
}

/** Estimates the unobstructed fraction of a cone around `direction`. */
function getVisibility(field: DistanceField, origin: Vector, direction: Vector): number {
  const fractions = SAMPLE_DISTANCES.map(
    (distance) => 0.5 + field(addScaled(origin, direction, distance)) / (0.5 * distance),
  );
  return clampNumber(Math.min(...fractions), 0, 1);
}

/** Returns the ambient brightness at `vertex`, which is 1 where nothing occludes it. */
export function computeOcclusion(field: DistanceField, vertex: SurfaceVertex): number {
  let visibility = 0;
  for (const direction of listDirections(vertex.normal)) {
    visibility += getVisibility(field, vertex.position, direction) / DIRECTION_COUNT;
  }
  const headFraction = clampNumber((vertex.position[1] - CHIN_Y) / JAW_HEIGHT, 0, 1);
  const minBrightness = interpolateNumbers(BODY_MIN_BRIGHTNESS, HEAD_MIN_BRIGHTNESS, headFraction);
  return interpolateNumbers(minBrightness, 1, visibility ** CONTRAST_EXPONENT);
}
