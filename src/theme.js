import {StyleSheet} from 'react-native';
import {configureFonts, MD3LightTheme} from 'react-native-paper';

export const colors = {
  background: '#FFFFFF',
  surface: '#FAFAFA',
  text: '#1A1A1A',
  textSecondary: '#5F5F5F',
  textInverse: '#FFFFFF',
  divider: '#F3F3F3',
  border: '#D1D1D1',
  skeleton: '#ECECEC',
  primary: '#00726C',
  primaryTint: '#E6F7F9',
  action: '#FACA0C',
  actionTint: '#FEF7DB',
  success: '#008000',
  danger: '#A90A42',
  dangerTint: '#FBECF1',
  scrim: 'rgba(0, 0, 0, 0.5)',
  viewerBackground: '#000000',
  transparent: 'transparent',
};

/** Juice and chart colours, keyed by the names in `DIMENSIONS`. */
export const dimensionColors = {
  Warm: '#D9822B',
  Sweet: '#F08FA8',
  Gourmand: '#A8612F',
  Woody: '#B08A4A',
  Musky: '#BBA7D1',
  Spicy: '#C8452F',
  Fresh: '#52B9DC',
  Floral: '#E887BE',
  Citrus: '#F2CE3D',
  Green: '#72B562',
};

export const bottleColors = {
  glass: '#FFFFFF',
  outline: '#8C8C8C',
  collar: '#DDB64E',
  unknownJuice: '#C9C2B4',
  caps: ['#1A1A1A', '#B8923A', '#3B4A5A', '#5B3A2B', '#8E959B'],
};

export const spacing = {xs: 4, sm: 8, md: 12, gutter: 16, section: 20, xl: 32};
export const radii = {control: 8, sheet: 16, round: 999};
export const MIN_TOUCH_SIZE = 44;

/** Limits on the system's font scale. `bar` is for text that has a fixed space. */
export const maxFontScales = {body: 2, heading: 1.5, bar: 1.3};

// Each name is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
};

export const textStyles = StyleSheet.create({
  display: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  figure: {
    fontFamily: fonts.medium,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.4,
  },
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  bodyBold: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  eyebrow: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export const paperTheme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0},
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    background: colors.background,
    surface: colors.background,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.action,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.background,
      level2: colors.background,
      level3: colors.background,
      level4: colors.background,
      level5: colors.background,
    },
  },
};
