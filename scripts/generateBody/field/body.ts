import { blendBellies } from './belly';
import { getDigitsDistance } from './digit';
import { createLoft, type Loft } from './loft';
import { convertArmToHand, convertWorldToArm, HAND_SCALE } from '../anatomy/frames';
import { ARM_BELLIES, ARM_SECTIONS, FINGERS, HAND_BELLIES } from '../anatomy/shapes/arm';
import { HEAD_BELLIES, HEAD_SECTIONS, NOSE_SECTIONS } from '../anatomy/shapes/head';
import {
  FOOT_BELLIES,
  FOOT_SECTIONS,
  LEG_BELLIES,
  LEG_SECTIONS,
  TOES,
} from '../anatomy/shapes/leg';
import { NECK_SECTIONS, TORSO_BELLIES, TORSO_SECTIONS } from '../anatomy/shapes/torso';
import type { LoftName } from '../anatomy/types';
import { smoothMax, smoothMin } from '../math/scalar';
import type { Vector } from '../math/vector';

/** Returned outside a part's bounds, where evaluating it would only cost time. */
const FAR_DISTANCE = 12;
/** Rounds |x| so that the mirrored halves meet without a crease. */
const MIDLINE_ROUNDING = 0.2;

const BLEND_RADII = {
  neck: 2.6,
  ankle: 2,
  toes: 0.7,
  sole: 0.8,
  hip: 2.2,
  nose: 1,
  fingers: 0.9,
  wrist: 1.5,
  head: 1.1,
  shoulder: 1.3,
};

export const LOFTS: Record<LoftName, Loft> = {
  torso: createLoft(TORSO_SECTIONS),
  neck: createLoft(NECK_SECTIONS),
  leg: createLoft(LEG_SECTIONS),
  arm: createLoft(ARM_SECTIONS),
};
const noseLoft = createLoft(NOSE_SECTIONS);
const footLoft = createLoft(FOOT_SECTIONS);

const torsoField = blendBellies((point) => {
  const distance = LOFTS.torso.getDistance(point);
  if (point[1] <= 138) return distance;
  return smoothMin(distance, LOFTS.neck.getDistance(point), BLEND_RADII.neck);
}, TORSO_BELLIES);
const headField = blendBellies(createLoft(HEAD_SECTIONS).getDistance, HEAD_BELLIES);
const legField = blendBellies(LOFTS.leg.getDistance, LEG_BELLIES);
const footField = blendBellies(([x, y, z]) => footLoft.getDistance([x, z, y]), FOOT_BELLIES);
const armField = blendBellies(LOFTS.arm.getDistance, ARM_BELLIES);
const palmField = blendBellies(() => FAR_DISTANCE, HAND_BELLIES);

export function getTorsoDistance(point: Vector): number {
  return point[1] > 76 ? torsoField(point) : FAR_DISTANCE;
}

function getFootDistance(point: Vector): number {
  return smoothMin(footField(point), getDigitsDistance(TOES, point), BLEND_RADII.toes);
}

export function getLegDistance(point: Vector): number {
  const y = point[1];
  if (y >= 114) return FAR_DISTANCE;
  if (y >= 20) return legField(point);
  const distance = smoothMin(legField(point), getFootDistance(point), BLEND_RADII.ankle);
  return smoothMax(distance, -y, BLEND_RADII.sole);
}

export function getTrunkDistance(point: Vector): number {
  return smoothMin(getTorsoDistance(point), getLegDistance(point), BLEND_RADII.hip);
}

function getHeadDistance(point: Vector): number {
  if (point[1] <= 150) return FAR_DISTANCE;
  return smoothMin(headField(point), noseLoft.getDistance(point), BLEND_RADII.nose);
}

function getHandDistance(armPoint: Vector): number {
  const point = convertArmToHand(armPoint);
  const fingersDistance = getDigitsDistance(FINGERS, point);
  return HAND_SCALE * smoothMin(palmField(point), fingersDistance, BLEND_RADII.fingers);
}

/** `armPoint` is in the arm frame. */
export function getArmDistance(armPoint: Vector): number {
  const [lateral, distal] = armPoint;
  if (Math.abs(lateral) > 19 || distal < -18 || distal > 84) return FAR_DISTANCE;
  if (distal <= 48) return armField(armPoint);
  return smoothMin(armField(armPoint), getHandDistance(armPoint), BLEND_RADII.wrist);
}

/** The whole figure, symmetric in x. */
export function getBodyDistance([x, y, z]: Vector): number {
  const point: Vector = [Math.sqrt(x * x + MIDLINE_ROUNDING ** 2), y, z];
  const distance = smoothMin(getTrunkDistance(point), getHeadDistance(point), BLEND_RADII.head);
  return smoothMin(distance, getArmDistance(convertWorldToArm(point)), BLEND_RADII.shoulder);
}
