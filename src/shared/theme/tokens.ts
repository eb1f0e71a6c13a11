import type {TextStyle} from 'react-native';

const lightColors = {
  header: '#B8002E',
  onHeader: '#FFFFFF',
  headerControl: '#C52E54',
  brand: '#B8002E',
  page: '#F4F7FA',
  card: '#FFFFFF',
  inset: '#E9EEF3',
  border: '#DCE3EA',
  fieldBorder: '#7B8996',
  text: '#1F2D38',
  textSecondary: '#566470',
  primary: '#1F2B36',
  onPrimary: '#FFFFFF',
  progress: '#22A33A',
  neutral: '#566470',
  neutralTint: '#E9EEF3',
  accent: '#3A5973',
  accentTint: '#E4ECF3',
  success: '#166534',
  successTint: '#DFF5E4',
  warning: '#704500',
  warningTint: '#FFF1D1',
  danger: '#8F0024',
  dangerTint: '#FDE7EB',
  info: '#174EA6',
  infoTint: '#E3EDFD',
  // Paper, ink and the camera look the same in both appearances.
  paper: '#FFFFFF',
  onPaper: '#566470',
  ink: '#14306B',
  viewfinder: '#111820',
  onViewfinder: '#FFFFFF',
  scrim: '#080C1080',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  header: '#6F182D',
  headerControl: '#894253',
  brand: '#FF91A8',
  page: '#080C10',
  card: '#161F28',
  inset: '#202C37',
  border: '#2C3945',
  text: '#F2F5F7',
  textSecondary: '#A3B0BB',
  primary: '#E4ECF3',
  onPrimary: '#111820',
  neutral: '#A3B0BB',
  neutralTint: '#202C37',
  accent: '#A9C2D6',
  accentTint: '#22313F',
  success: '#7FDD98',
  successTint: '#12301C',
  warning: '#FFD98A',
  warningTint: '#33280F',
  danger: '#FF91A8',
  dangerTint: '#3A1721',
  info: '#A8C7FA',
  infoTint: '#152A4A',
};

/** Each tone names a text color and, with the suffix `Tint`, its background. */
export const TONES = [
  'neutral',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
] as const;
export type Tone = (typeof TONES)[number];

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};
export const radii = {
  control: 12,
  card: 16,
  featured: 24,
  sheet: 28,
  pill: 999,
};
export const touchTarget = {minimum: 48, primary: 56};
export const PRESSED_OPACITY = 0.7;
export const MAX_FONT_SCALE = 2;
// The header does not scroll, so its text grows less than the content's.
export const MAX_HEADER_FONT_SCALE = 1.4;

// Each weight is its own family: Android picks another font when `fontWeight` is also set.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Medium',
};

export const typography = {
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  cardTitle: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: fonts.medium, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  code: {fontFamily: fonts.mono, fontSize: 16, lineHeight: 22},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  detailStrong: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 19},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
