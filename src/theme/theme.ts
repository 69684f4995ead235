import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F4EE',
  card: '#FFFFFF',
  control: '#EFEAE0',
  /** The selected segment of a control. */
  controlSelected: '#FFFFFF',
  divider: '#E0D9CC',
  text: '#1D1B20',
  textMuted: '#66616B',
  accentText: '#875A0C',
  accentFill: '#E6B45C',
  onAccentFill: '#1D1505',
  accentTint: '#FAEDD2',
  /** Highlight, midtone and shadow of polished brass: valves and badges. */
  brassLight: '#FBE3AC',
  brassDark: '#D39A36',
  brassShadow: '#7A520F',
  correct: '#17754A',
  missed: '#B93A2A',
  /** Text on a `correct` or `missed` fill. */
  onStatusFill: '#FFFFFF',
  staffLine: '#948F98',
  switchThumb: '#FFFFFF',
  toast: '#1D1B20',
  onToast: '#F6F3EE',
  backdrop: 'rgba(17, 16, 19, 0.55)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#111013',
  card: '#1C1B20',
  control: '#28262D',
  controlSelected: '#45424C',
  divider: '#35333B',
  text: '#F6F3EE',
  textMuted: '#AAA5AE',
  accentText: '#E6B45C',
  accentTint: '#382F22',
  correct: '#62D09A',
  missed: '#FF8A7A',
  onStatusFill: '#111013',
  staffLine: '#6F6B76',
  toast: '#F6F3EE',
  onToast: '#1D1B20',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { control: 12, card: 16, sheet: 28, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Width at which content stops growing on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;

/** Each name is both the PostScript name (iOS) and the file name (Android). */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/**
 * Inter has no Japanese, Korean or Chinese glyphs, and `fontWeight` selects the
 * weight of the fallback font. At 700 Android loads `<family>_bold.ttf`, which
 * android/app/build.gradle provides.
 */
export const FONTS = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' },
  semibold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: '600' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: '700' },
} as const;

export const TEXT_STYLES = {
  display: {
    ...FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    ...FONTS.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  metric: {
    ...FONTS.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    ...FONTS.semibold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  body: { ...FONTS.regular, fontSize: 16, lineHeight: 22 },
  strong: { ...FONTS.semibold, fontSize: 16, lineHeight: 22 },
  secondary: {
    ...FONTS.regular,
    fontSize: 13,
    lineHeight: 18,
  },
  secondaryStrong: {
    ...FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
  },
  small: { ...FONTS.semibold, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    ...FONTS.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export type AppTheme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
};

export const LIGHT_THEME: AppTheme = { isDark: false, colors: lightColors };
export const DARK_THEME: AppTheme = { isDark: true, colors: darkColors };
