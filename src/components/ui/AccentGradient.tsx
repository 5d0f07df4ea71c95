import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { colors } from '@/theme/tokens';

const GRADIENT_COLORS = [colors.accentLight, colors.accentDark] as const;

/** The surface of a screen's dominant action. */
export function AccentGradient({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  return (
    <LinearGradient colors={GRADIENT_COLORS} start={[0, 0.5]} end={[1, 0.5]} style={style}>
      {children}
    </LinearGradient>
  );
}
