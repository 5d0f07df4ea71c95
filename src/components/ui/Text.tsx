import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  maxFontScales,
  textVariants,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for numbers that change in place. */
  isTabular?: boolean;
  /** Takes the free width of a row and wraps within it. */
  isFlexible?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['body', 'detail', 'caption'];

// React Native's Text with theme tokens: a screen has hundreds, and gluestack resolves each at mount.
export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        variantStyles[variant],
        { color: colors[colorName], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
