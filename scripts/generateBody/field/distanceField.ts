import { clampNumber } from '@/utils/math';

import { addScaled, getLength, normalizeVector, type Vector } from '../math/vector';

/** Approximate signed distance to a surface in centimeters, negative inside. */
export type DistanceField = (point: Vector) => number;

/** Wide enough to average out creases that are smaller than a mesh edge. */
const GRADIENT_STEP = 0.4;
const MAX_NEWTON_STEP = 1;

function getGradient(field: DistanceField, [x, y, z]: Vector): Vector {
  const step = GRADIENT_STEP;
  return [
    (field([x + step, y, z]) - field([x - step, y, z])) / (2 * step),
    (field([x, y + step, z]) - field([x, y - step, z])) / (2 * step),
    (field([x, y, z + step]) - field([x, y, z - step])) / (2 * step),
  ];
}

export function getSurfaceNormal(field: DistanceField, point: Vector): Vector {
  return normalizeVector(getGradient(field, point));
}

/** Moves `point` toward the zero set of `field` with `stepCount` Newton steps. */
export function projectOntoSurface(field: DistanceField, point: Vector, stepCount: number): Vector {
  let projected = point;
  for (let step = 0; step < stepCount; step++) {
    const gradient = getGradient(field, projected);
    const offset = clampNumber(
      field(projected) / getLength(gradient),
      -MAX_NEWTON_STEP,
      MAX_NEWTON_STEP,
    );
    projected = addScaled(projected, normalizeVector(gradient), -offset);
  }
  return projected;
}
