import { clampNumber } from '@/utils/math';

import type { LoftSection } from '../anatomy/types';
import { getItem } from '../collections';
import type { DistanceField } from './distanceField';
import { interpolateHermite, smoothMax } from '../math/scalar';
import type { Vector } from '../math/vector';

const SAMPLE_SPACING = 0.05;
const CAP_RADIUS = 1.5;
/** Keeps the superellipse norm above zero on the axis. */
const AXIS_EPSILON = 1e-6;

interface Superellipse {
  centerX: number;
  centerZ: number;
  halfWidth: number;
  halfDepth: number;
  exponent: number;
}

/** A solid swept along y. */
export interface Loft {
  getDistance: DistanceField;
  getCenter: (station: number) => Vector;
}

function getSlope(sections: readonly LoftSection[], index: number, column: number): number {
  const previous = getItem(sections, Math.max(index - 1, 0));
  const next = getItem(sections, Math.min(index + 1, sections.length - 1));
  return (getItem(next, column) - getItem(previous, column)) / (next[0] - previous[0]);
}

function interpolateSections(sections: readonly LoftSection[], station: number): Superellipse {
  const index = clampNumber(
    sections.findLastIndex((section) => section[0] <= station),
    0,
    sections.length - 2,
  );
  const start = getItem(sections, index);
  const end = getItem(sections, index + 1);
  const span = end[0] - start[0];
  const interpolateColumn = (column: number): number =>
    interpolateHermite(
      getItem(start, column),
      getSlope(sections, index, column) * span,
      getItem(end, column),
      getSlope(sections, index + 1, column) * span,
      (station - start[0]) / span,
    );
  const front = interpolateColumn(3);
  const back = interpolateColumn(4);
  return {
    centerX: interpolateColumn(1),
    centerZ: (front + back) / 2,
    halfWidth: interpolateColumn(2),
    halfDepth: (front - back) / 2,
    exponent: interpolateColumn(5),
  };
}

function getRadialDistance(shape: Superellipse, x: number, z: number): number {
  const { centerX, centerZ, halfWidth, halfDepth, exponent } = shape;
  const offsetX = Math.abs(x - centerX) + AXIS_EPSILON;
  const offsetZ = Math.abs(z - centerZ);
  const norm =
    ((offsetX / halfWidth) ** exponent + (offsetZ / halfDepth) ** exponent) ** (1 / exponent);
  return (1 - 1 / norm) * Math.sqrt(offsetX * offsetX + offsetZ * offsetZ);
}

export function createLoft(sections: readonly LoftSection[]): Loft {
  const firstStation = getItem(sections, 0)[0];
  const lastStation = getItem(sections, sections.length - 1)[0];
  const lastIndex = Math.round((lastStation - firstStation) / SAMPLE_SPACING);
  const samples = Array.from({ length: lastIndex + 1 }, (_, index) =>
    interpolateSections(sections, firstStation + index * SAMPLE_SPACING),
  );

  function getSample(station: number): Superellipse {
    const index = Math.round((station - firstStation) / SAMPLE_SPACING);
    return getItem(samples, clampNumber(index, 0, lastIndex));
  }

  function getDistance([x, station, z]: Vector): number {
    // Where the wall is slanted, the radial distance overestimates the true distance.
    const slope =
      getRadialDistance(getSample(station + 0.5), x, z) -
      getRadialDistance(getSample(station - 0.5), x, z);
    const wallDistance = getRadialDistance(getSample(station), x, z) / Math.sqrt(1 + slope * slope);
    const capDistance = Math.max(firstStation - station, station - lastStation);
    return smoothMax(wallDistance, capDistance, CAP_RADIUS);
  }

  function getCenter(station: number): Vector {
    const { centerX, centerZ } = getSample(station);
    return [centerX, station, centerZ];
  }

  return { getDistance, getCenter };
}
