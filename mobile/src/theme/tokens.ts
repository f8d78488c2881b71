import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 18 } as const;

export const RADII = { sm: 12, md: 16, card: 22, sheet: 30, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.6;

export const SHADOWS = {
  card: '0px 2px 8px rgba(24, 33, 29, 0.06)',
  floating: '0px 4px 14px rgba(10, 16, 13, 0.16)',
  sheet: '0px -6px 24px rgba(10, 16, 13, 0.14)',
} as const;

/** PostScript names of the files in `assets/fonts`. */
export const FONTS = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
} as const;

/** Tabular digits keep a live figure from changing width. */
const FIGURE: TextStyle = { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { ...FIGURE, fontSize: 44, lineHeight: 52, letterSpacing: -1.8 },
  largeFigure: { ...FIGURE, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  figure: { ...FIGURE, fontSize: 21, lineHeight: 26, letterSpacing: -0.7 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 36, letterSpacing: -0.96 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.78 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.16 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  smallBody: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallLabel: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 17 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Dynamic Type limits: running text doubles; figures, titles and controls stop earlier. */
export const MAX_FONT_SCALE = { body: 2, compact: 1.5 } as const;
