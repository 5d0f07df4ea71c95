import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { findMaxBy, groupByKey } from '@/utils/collections';
import { roundNumber } from '@/utils/math';

export interface ChartPoint {
  x: number;
  y: number;
}

/** The limits of one continuous shaded band, by ascending `x`. */
export type ChartBand = readonly { x: number; low: number; high: number }[];

export type Domain = readonly [min: number, max: number];

export interface ChartScales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

const PATH_DIGITS = 1;

/** Returns the extent of `values`, widened about its centre to at least `minSpan`. */
export function calculateDomain(values: readonly number[], minSpan: number): Domain {
  const min = findMaxBy(values, (value) => -value) ?? 0;
  const max = findMaxBy(values, (value) => value) ?? 0;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  // An axis of non-negative values grows upwards once it reaches zero.
  const shift = min >= 0 ? Math.max(0, padding - min) : 0;
  return [min - padding + shift, max + padding + shift];
}

export function createScale(domain: Domain, range: Domain): ScaleLinear<number, number> {
  return scaleLinear(domain, range);
}

/** Splits `points` wherever two neighbours are more than `maxGapX` apart. */
export function splitAtGaps(points: readonly ChartPoint[], maxGapX: number): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  for (const point of points) {
    const previous = segment.at(-1);
    if (!previous || point.x - previous.x > maxGapX) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** Keeps the ends and extremes of each pixel column, which bounds the path and keeps its shape. */
function downsamplePoints(points: readonly ChartPoint[], scales: ChartScales): ChartPoint[] {
  const columns = groupByKey(points, (point) => Math.floor(scales.x(point.x)));
  return [...columns.values()].flatMap((column) => {
    const lowest = findMaxBy(column, (point) => -point.y);
    const highest = findMaxBy(column, (point) => point.y);
    const keptPoints = [column[0], lowest, highest, column.at(-1)];
    return column.filter((point) => keptPoints.includes(point));
  });
}

/** Returns one subpath per segment of two or more points. */
export function buildLinePath(segments: readonly ChartPoint[][], scales: ChartScales): string {
  const generatePath = line<ChartPoint>(
    (point) => scales.x(point.x),
    (point) => scales.y(point.y),
  ).digits(PATH_DIGITS);
  return segments
    .filter((segment) => segment.length > 1)
    .map((segment) => generatePath(downsamplePoints(segment, scales)))
    .join('');
}

export function buildBandPath(bands: readonly ChartBand[], scales: ChartScales): string {
  const generatePath = area<ChartBand[number]>(
    (limits) => scales.x(limits.x),
    (limits) => scales.y(limits.low),
    (limits) => scales.y(limits.high),
  ).digits(PATH_DIGITS);
  return bands.map((band) => generatePath(band)).join('');
}

/** Returns one circle per point as a single path, because each SVG element is a native view. */
export function buildDotPath(
  points: readonly ChartPoint[],
  scales: ChartScales,
  radius: number,
): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return points
    .map((point) => {
      const left = roundNumber(scales.x(point.x) - radius, PATH_DIGITS);
      const centerY = roundNumber(scales.y(point.y), PATH_DIGITS);
      return `M${left},${centerY}${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
    })
    .join('');
}

/** Returns the index of the point nearest to `x`, or −1 when `points` is empty. */
export function findNearestIndex(points: readonly ChartPoint[], x: number): number {
  const nearest = findMaxBy(points, (point) => -Math.abs(point.x - x));
  return nearest ? points.indexOf(nearest) : -1;
}
