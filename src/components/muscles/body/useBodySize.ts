import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

import type { ViewSize } from './bodyTypes';

const WINDOW_HEIGHT_SHARE = 0.52;
const MIN_HEIGHT = 320;
/** Leaves room beside the head for the callout and beside the feet for the legend. */
const MAX_HEIGHT_PER_WIDTH = 1.25;

/** Leaves the top of the list in view below the body. */
export function useBodySize(): ViewSize {
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, sizes.maxContentWidth) - 2 * spacing.lg;
  const height = clampNumber(
    windowSize.height * WINDOW_HEIGHT_SHARE,
    MIN_HEIGHT,
    width * MAX_HEIGHT_PER_WIDTH,
  );
  return { width, height: Math.round(height) };
}
