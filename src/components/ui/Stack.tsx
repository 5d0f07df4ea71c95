import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** A vertical layout. */
export function Stack({
  gap = 'none',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** A horizontal layout whose children are centred vertically. */
export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
