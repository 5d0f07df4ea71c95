import type { FeelPoint } from '@/models/trend';
import { groupByKey } from '@/utils/collections';

interface ScatterDot extends FeelPoint {
  /** Pixels from the centre line of the dot's row. */
  offsetY: number;
}

/**
 * Spreads the points of one rating that share a column of `dotSize` pixels over `maxSpread` pixels
 * at most, so that none hides another.
 */
export function spreadOverlappingPoints(
  points: readonly FeelPoint[],
  getX: (score: number) => number,
  { dotSize, maxSpread }: { dotSize: number; maxSpread: number },
): ScatterDot[] {
  const cells = groupByKey(
    points,
    (point) => `${point.feel}:${Math.round(getX(point.scoreBeforeModifiers) / dotSize)}`,
  );
  return [...cells.values()].flatMap((cell) => {
    const step = Math.min(dotSize, maxSpread / cell.length);
    return cell.map((point, index) => ({
      ...point,
      offsetY: (index - (cell.length - 1) / 2) * step,
    }));
  });
}
