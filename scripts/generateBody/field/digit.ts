import type { Digit } from '../anatomy/types';
import { interpolateNumbers } from '../math/scalar';
import { getDistance, interpolateVectors, projectOntoSegment, type Vector } from '../math/vector';

function getCapsuleDistance(
  point: Vector,
  start: Vector,
  end: Vector,
  startRadius: number,
  endRadius: number,
): number {
  const fraction = projectOntoSegment(point, start, end);
  const axisDistance = getDistance(point, interpolateVectors(start, end, fraction));
  return axisDistance - interpolateNumbers(startRadius, endRadius, fraction);
}

/** Uses a plain minimum, because blending would web adjacent digits together. */
export function getDigitsDistance(digits: readonly Digit[], point: Vector): number {
  let distance = Infinity;
  for (const { base, middle, tip, baseRadius, tipRadius } of digits) {
    const middleRadius = (baseRadius + tipRadius) / 2;
    distance = Math.min(
      distance,
      getCapsuleDistance(point, base, middle, baseRadius, middleRadius),
      getCapsuleDistance(point, middle, tip, middleRadius, tipRadius),
    );
  }
  return distance;
}
