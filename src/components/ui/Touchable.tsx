import { Pressable } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { opacities } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'disabled'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** The base of every tappable control: a button role and a visible pressed state. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={[style, isDisabled && { opacity: opacities.disabled }]}
      {...props}
    />
  );
}
