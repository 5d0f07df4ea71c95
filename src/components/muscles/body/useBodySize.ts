import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

import type { ViewSize } from './bodyTypes';

const WINDOW_HEIGHT_SHARE = 0.52;
const MIN_HEIGHT = 320;
const MAX_HEIGHT = 500;

/** Leaves the top of the list in view below the body. */
export function useBodySize(): ViewSize {
  const { width, height } = useWindowDimensions();
  return {
    width: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    height: Math.round(clampNumber(height * WINDOW_HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT)),
  };
}
