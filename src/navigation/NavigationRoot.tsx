import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '@/theme/tokens';

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
  },
};

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
