import { clampNumber } from '@/utils/math';

export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function addScaled(origin: Vector, direction: Vector, factor: number): Vector {
  return [
    origin[0] + direction[0] * factor,
    origin[1] + direction[1] * factor,
    origin[2] + direction[2] * factor,
  ];
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Several times faster than `Math.hypot`, which matters in the distance fields. */
export function getNorm(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getLength(vector: Vector): number {
  return getNorm(vector[0], vector[1], vector[2]);
}

export function getDistance(a: Vector, b: Vector): number {
  return getNorm(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

export function normalizeVector(vector: Vector): Vector {
  const length = getLength(vector);
  if (!(length > 0)) throw new Error(`Cannot normalize a vector of length ${length}.`);
  return scaleVector(vector, 1 / length);
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return addScaled(start, subtractVectors(end, start), fraction);
}

export function getMean(vectors: readonly Vector[]): Vector {
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}

/** Returns the fraction, from 0 at `start` to 1 at `end`, of the point nearest to `point`. */
export function projectOntoSegment(point: Vector, start: Vector, end: Vector): number {
  const chord = subtractVectors(end, start);
  return clampNumber(
    getDotProduct(subtractVectors(point, start), chord) / getDotProduct(chord, chord),
    0,
    1,
  );
}
