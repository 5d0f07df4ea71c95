import { toRadians } from '../math/scalar';
import {
  addVectors,
  addScaled,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../math/vector';

const SHOULDER: Vector = [19.6, 145.5, -1.8];
const ARM_ABDUCTION = toRadians(19);
const ARM_LATERAL: Vector = [Math.cos(ARM_ABDUCTION), Math.sin(ARM_ABDUCTION), 0];
export const ARM_DISTAL: Vector = [Math.sin(ARM_ABDUCTION), -Math.cos(ARM_ABDUCTION), 0];

/** In the arm frame. */
const WRIST: Vector = [0, 55, 3.5];
const HAND_ROTATION = toRadians(34);
const HAND_DORSAL: Vector = [Math.cos(HAND_ROTATION), 0, -Math.sin(HAND_ROTATION)];
const HAND_RADIAL: Vector = [Math.sin(HAND_ROTATION), 0, Math.cos(HAND_ROTATION)];

/** Centimeters per unit of the hand frame. */
export const HAND_SCALE = 0.93;

/** The arm frame's axes are lateral, distal and anterior, from the shoulder joint. */
export function convertWorldToArm(point: Vector): Vector {
  const offset = subtractVectors(point, SHOULDER);
  return [getDotProduct(offset, ARM_LATERAL), getDotProduct(offset, ARM_DISTAL), offset[2]];
}

export function convertArmToWorld([lateral, distal, anterior]: Vector): Vector {
  const origin = addVectors(SHOULDER, [0, 0, anterior]);
  return addScaled(addScaled(origin, ARM_LATERAL, lateral), ARM_DISTAL, distal);
}

/** The hand frame's axes are dorsal, distal and radial, from the wrist. */
export function convertArmToHand(point: Vector): Vector {
  const offset = scaleVector(subtractVectors(point, WRIST), 1 / HAND_SCALE);
  return [getDotProduct(offset, HAND_DORSAL), offset[1], getDotProduct(offset, HAND_RADIAL)];
}
