import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

/** Whether a narrow phone or a large font scale leaves no room for side-by-side layouts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactWidth;
}
