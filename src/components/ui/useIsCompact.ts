import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

/** The window's width relative to the text: 390 pt at 200% font scale holds as much as 195 pt. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether a narrow phone or a large font scale leaves no room for side-by-side layouts. */
export function useIsCompact(): boolean {
  return useScaledWidth() < sizes.compactWidth;
}

/** Whether the font scale is so large that a row's text needs the row's whole width. */
export function useIsExtraCompact(): boolean {
  return useScaledWidth() < sizes.extraCompactWidth;
}
