import { convertArmToWorld } from '../anatomy/frames';
import type { ControlPoint, LoftName } from '../anatomy/types';
import {
  getArmDistance,
  getBodyDistance,
  getLegDistance,
  getTorsoDistance,
  getTrunkDistance,
  LOFTS,
} from '../field/body';
import type { DistanceField } from '../field/distanceField';
import { toRadians } from '../math/scalar';
import { addScaled, type Vector } from '../math/vector';

const RAY_STEP = 0.05;
const RAY_LENGTH = 50;
const FRONT_Z = 25;
/** Below the ears, so that rays from the top reach the shoulders. */
const TOP_Y = 164;

/** A radial ray tests only its own part, so it ends even where another part touches that one. */
const RADIAL_FIELDS: Record<LoftName, DistanceField> = {
  torso: getTrunkDistance,
  neck: getTorsoDistance,
  leg: getLegDistance,
  arm: getArmDistance,
};

function findCrossing(field: DistanceField, origin: Vector, direction: Vector): Vector | null {
  const startsInside = field(origin) < 0;
  for (let distance = RAY_STEP; distance <= RAY_LENGTH; distance += RAY_STEP) {
    const point = addScaled(origin, direction, distance);
    const isInside = field(point) < 0;
    if (isInside !== startsInside) return point;
  }
  return null;
}

function castRadialRay(loftName: LoftName, degrees: number, station: number): Vector | null {
  const angle = toRadians(degrees);
  const origin = LOFTS[loftName].getCenter(station);
  const direction: Vector = [Math.sin(angle), 0, Math.cos(angle)];
  const crossing = findCrossing(RADIAL_FIELDS[loftName], origin, direction);
  return crossing && loftName === 'arm' ? convertArmToWorld(crossing) : crossing;
}

/** Returns the ray's first surface crossing in world coordinates, or null when it misses. */
export function castControlPoint([ray, first, second]: ControlPoint): Vector | null {
  switch (ray) {
    case 'front':
      return findCrossing(getBodyDistance, [first, second, FRONT_Z], [0, 0, -1]);
    case 'back':
      return findCrossing(getBodyDistance, [first, second, -FRONT_Z], [0, 0, 1]);
    case 'top':
      return findCrossing(getBodyDistance, [first, TOP_Y, second], [0, -1, 0]);
    default:
      return castRadialRay(ray, first, second);
  }
}
