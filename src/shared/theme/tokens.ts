import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { chip: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const SIZE = {
  touchTarget: 48,
  control: 56,
  row: 64,
  /** The widest that a single column grows. */
  column: 640,
  /** The window width from which screens use two columns. */
  wideWindow: 700,
};

export const OPACITY = { pressed: 0.6, disabled: 0.4 };

export const MAX_FONT_SCALE = 1.3;

// One family per weight: each name is both a file name (Android) and a PostScript name (iOS).
export const TYPOGRAPHY = {
  display: {
    fontFamily: 'Inter-ExtraBold',
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1,
  },
  title: {
    fontFamily: 'Inter-ExtraBold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Inter-Bold', fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: 'Inter-Regular', fontSize: 19, lineHeight: 26 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: 'Inter-Bold', fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: 'Inter-Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
