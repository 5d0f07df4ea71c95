import { clampNumber } from '@/utils/math';

import { ARM_DISTAL } from '../anatomy/frames';
import type { Panel } from '../anatomy/types';
import {
  addScaled,
  getCrossProduct,
  getDotProduct,
  getDistance,
  getMean,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../math/vector';
import type { SurfaceVertex } from '../mesh';

/** Centimeters covered by the texture along each axis. */
const TEXTURE_SPAN = 64;
/** Panels centered beyond this x are on the arm. */
const MIN_ARM_X = 21;

/** A distant pole gives nearly parallel fibers. */
function getDefaultPole(center: Vector): Vector {
  return center[0] > MIN_ARM_X
    ? addScaled(center, ARM_DISTAL, 40)
    : addScaled(center, [0, -1, 0], 60);
}

function toTextureCoordinate(offset: number): number {
  return clampNumber(0.5 + offset / TEXTURE_SPAN, 0, 1);
}

/** Maps positions to polar coordinates around the fiber pole: u crosses the fibers, v follows. */
export function createFiberMapping(
  panel: Panel,
  vertices: readonly SurfaceVertex[],
): (position: Vector) => [u: number, v: number] {
  const center = getMean(vertices.map((vertex) => vertex.position));
  const meanNormal = getMean(vertices.map((vertex) => vertex.normal));
  const pole = panel.fiberPole ?? getDefaultPole(center);
  const radius = getDistance(center, pole);
  const sideAxis = normalizeVector(getCrossProduct(meanNormal, subtractVectors(center, pole)));
  return (position) => {
    const angle = Math.asin(
      getDotProduct(normalizeVector(subtractVectors(position, pole)), sideAxis),
    );
    return [
      toTextureCoordinate(angle * radius),
      toTextureCoordinate(getDistance(position, pole) - radius),
    ];
  };
}
