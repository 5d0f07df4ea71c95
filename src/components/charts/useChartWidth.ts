import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

/** The screen padding, card padding and card border on one side of a chart. */
const CARD_INSET = 2 * spacing.lg + sizes.hairline;

/** Starts at the content width of a card, so the first frame is drawn before any layout event. */
export function useChartWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || window.width - 2 * CARD_INSET,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
