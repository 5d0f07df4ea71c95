import { spacing } from '@/theme/tokens';

import { getYAxisWidth, LABEL_HEIGHT, X_AXIS_HEIGHT, type AxisLabel } from './ChartAxes';
import {
  calculateDomain,
  createScale,
  type ChartBand,
  type ChartPoint,
  type ChartScales,
  type Domain,
} from './chartGeometry';

export interface LineChartAxes {
  /** Defaults to the extent of the points. */
  xDomain?: Domain;
  /** Defaults to the extent of the points and bands, widened to `minYSpan`. */
  yDomain?: Domain;
  /** Keeps a nearly constant series from filling the height. */
  minYSpan?: number;
  /** Default to the ends and the centre of the domain. */
  xTicks?: readonly number[];
  /** Ascending. Default to a few round values. */
  yTicks?: readonly number[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
}

interface LineChartLayout {
  scales: ChartScales;
  plotWidth: number;
  plotHeight: number;
  xLabels: AxisLabel[];
  yLabels: AxisLabel[];
}

/** Room for the marker and half a y label at the edges of the plot. */
const PLOT_INSET = { x: spacing.sm, y: spacing.md };
const Y_TICK_SPACING = 50;
/** Digits are shorter than their line, so two lines may overlap a little. */
const MIN_LABEL_DISTANCE = 0.7 * LABEL_HEIGHT;

/** Drops a label that repeats its neighbour, as when the domain is a single day. */
function buildLabels(
  ticks: readonly number[],
  formatTick: (value: number) => string,
  getOffset: (value: number) => number,
): AxisLabel[] {
  return ticks
    .map((tick) => ({ text: formatTick(tick), offset: getOffset(tick) }))
    .filter((label, index, labels) => label.text !== labels[index + 1]?.text);
}

/** Moves two labels that would overlap, such as the limits of a narrow band, apart. */
function separateLabels(labels: readonly AxisLabel[]): AxisLabel[] {
  const [lower, upper] = labels;
  if (!lower || !upper || labels.length > 2) return [...labels];
  const shift = Math.max(0, MIN_LABEL_DISTANCE - Math.abs(lower.offset - upper.offset)) / 2;
  return [
    { ...lower, offset: lower.offset + shift },
    { ...upper, offset: upper.offset - shift },
  ];
}

export function calculateLineChartLayout(
  points: readonly ChartPoint[],
  bands: readonly ChartBand[],
  axes: LineChartAxes,
  { width, height }: { width: number; height: number },
): LineChartLayout {
  const bandLimits = bands.flat().flatMap(({ low, high }) => [low, high]);
  const yValues = points.map((point) => point.y).concat(bandLimits);
  const plotHeight = height - X_AXIS_HEIGHT;
  const y = createScale(axes.yDomain ?? calculateDomain(yValues, axes.minYSpan ?? 1), [
    plotHeight - PLOT_INSET.y,
    PLOT_INSET.y,
  ]);
  const yLabels = separateLabels(
    buildLabels(axes.yTicks ?? y.ticks(Math.round(plotHeight / Y_TICK_SPACING)), axes.formatY, y),
  );

  const plotWidth = width - getYAxisWidth(yLabels.map((label) => label.text));
  const [minX, maxX] = axes.xDomain ?? [points[0]?.x ?? 0, points.at(-1)?.x ?? 0];
  const x = createScale([minX, maxX], [PLOT_INSET.x, plotWidth - PLOT_INSET.x]);
  const xLabels = buildLabels(axes.xTicks ?? [minX, (minX + maxX) / 2, maxX], axes.formatX, x);
  return { scales: { x, y }, plotWidth, plotHeight, xLabels, yLabels };
}
