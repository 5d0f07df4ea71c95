import { palette } from './palette';

/** Appends an alpha channel to a six-digit hexadecimal colour. */
export function addAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const TINT_ALPHA = 0.13;

export const colors = {
  ...palette,
  border: addAlpha(palette.text, 0.06),
  outline: addAlpha(palette.text, 0.16),
  backdrop: addAlpha('#000000', 0.6),
  accentTint: addAlpha(palette.accent, TINT_ALPHA),
  greenTint: addAlpha(palette.green, TINT_ALPHA),
  amberTint: addAlpha(palette.amber, TINT_ALPHA),
  redTint: addAlpha(palette.red, TINT_ALPHA),
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** The colours that carry meaning. Each has a `${tone}Tint` for backgrounds. */
export type Tone = 'accent' | 'green' | 'amber' | 'red';

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;
export type Spacing = keyof typeof spacing;

export const radii = { bar: 6, input: 12, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  hairline: 1,
  stroke: 2,
  bar: 8,
  touchTarget: 44,
  iconTile: 40,
  control: 48,
  primaryButton: 52,
  listRow: 56,
  logButton: 56,
  ringLarge: 132,
  ringMedium: 112,
  ringSmall: 72,
  ringStroke: 12,
  maxContentWidth: 560,
  /** Below this width, side-by-side layouts stack. */
  compactWidth: 360,
  /** Below this width, which only a large font scale reaches, rows drop their decoration. */
  extraCompactWidth: 240,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32, hero: 48 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4, muted: 0.35 } as const;

export const durationsMs = { fast: 150, medium: 300, slow: 600 } as const;

export const shadows = { accentGlow: `0 6px 18px ${addAlpha(palette.accentDark, 0.28)}` } as const;

// Android selects a bundled weight by family name, so no style sets `fontWeight`.
export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const textVariants = {
  ringValue: { fontFamily: fonts.extraBold, fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  button: {
    fontFamily: fonts.extraBold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  article: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  detail: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  detailStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  caption: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof textVariants;

/** Large text grows less than body text, as the platforms' own titles do, so its words stay whole. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.3,
  figure: 1.4,
  cardTitle: 1.6,
  button: 1.5,
};

/** Caps the font scale of text inside fixed-size shapes, such as rings and the tab bar. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

/** Caps the font scale of text in columns that cannot stack, such as segments and headers. */
export const COLUMN_FONT_SCALE = 1.4;
