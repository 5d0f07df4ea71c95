import { clampNumber } from '@/utils/math';

import type { DistanceField } from './distanceField';
import type { Belly } from '../anatomy/types';
import { smoothMax, smoothMin } from '../math/scalar';
import {
  getCrossProduct,
  getDotProduct,
  getDistance,
  getMean,
  getNorm,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../math/vector';

/** In half-lengths; stops the taper from shrinking a radius to zero beyond a tip. */
const TAPER_LIMIT = 1.3;

interface Ellipsoid {
  belly: Belly;
  center: Vector;
  halfLength: number;
  lengthAxis: Vector;
  widthAxis: Vector;
  thicknessAxis: Vector;
  /** Distance from `center` beyond which the belly cannot change a surface point. */
  influenceRadius: number;
}

function createEllipsoid(belly: Belly): Ellipsoid {
  const halfLength = getDistance(belly.origin, belly.insertion) / 2;
  const lengthAxis = normalizeVector(subtractVectors(belly.insertion, belly.origin));
  const widthAxis = normalizeVector(getCrossProduct(lengthAxis, belly.thicknessHint));
  const largestRadius = Math.max(halfLength, belly.halfWidth, belly.halfThickness);
  return {
    belly,
    center: getMean([belly.origin, belly.insertion]),
    halfLength,
    lengthAxis,
    widthAxis,
    thicknessAxis: getCrossProduct(widthAxis, lengthAxis),
    influenceRadius: 1.1 * largestRadius + Math.abs(belly.blendRadius),
  };
}

/** First-order estimate: the implicit function divided by the length of its gradient. */
function getEllipsoidDistance(ellipsoid: Ellipsoid, point: Vector): number {
  const { belly, halfLength } = ellipsoid;
  const offset = subtractVectors(point, ellipsoid.center);
  const along = getDotProduct(offset, ellipsoid.lengthAxis) / halfLength;
  const taperFactor = 1 + belly.taper * clampNumber(along, -TAPER_LIMIT, TAPER_LIMIT);
  const halfWidth = belly.halfWidth * taperFactor;
  const halfThickness = belly.halfThickness * taperFactor;
  const across = getDotProduct(offset, ellipsoid.widthAxis) / halfWidth;
  const through = getDotProduct(offset, ellipsoid.thicknessAxis) / halfThickness;
  const norm = getNorm(along, across, through);
  if (norm === 0) return -Math.min(halfLength, halfWidth, halfThickness);
  const gradientNorm = getNorm(along / halfLength, across / halfWidth, through / halfThickness);
  return (norm * (norm - 1)) / gradientNorm;
}

/** Blends `bellies` into `baseField` in array order. */
export function blendBellies(baseField: DistanceField, bellies: readonly Belly[]): DistanceField {
  const ellipsoids = bellies.map(createEllipsoid);
  return (point) => {
    let distance = baseField(point);
    for (const ellipsoid of ellipsoids) {
      const centerDistance = getDistance(point, ellipsoid.center);
      if (centerDistance > Math.abs(distance) + ellipsoid.influenceRadius) continue;
      const bellyDistance = getEllipsoidDistance(ellipsoid, point);
      const { blendRadius } = ellipsoid.belly;
      distance =
        blendRadius > 0
          ? smoothMin(distance, bellyDistance, blendRadius)
          : smoothMax(distance, -bellyDistance, -blendRadius);
    }
    return distance;
  };
}
