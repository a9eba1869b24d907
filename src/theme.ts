import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0E1734',
  text: '#0E1734',
  textSecondary: '#5F6675',
  accent: '#F6B73C',
  page: '#F7F8FA',
  card: '#FFFFFF',
  cardBorder: '#E7E9EE',
  controlBorder: '#D5D9E2',
  controlFill: '#EEF0F4',
  transparent: 'transparent',
  appleButtonText: '#000000',

  heroStart: '#1D2E6B',
  heroEnd: '#0E1734',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B9C2E0',
  heroFill: 'rgba(255, 255, 255, 0.12)',
  heroBorder: 'rgba(255, 255, 255, 0.26)',
  heroProgress: '#8FA3E8',
  heroPositive: '#6FD6B0',
  heroAlert: '#FF8577',
  heroScrim: 'rgba(14, 23, 52, 0.8)',

  info: '#3451B2',
  infoSoft: '#EBEFFC',
  calm: '#17795A',
  calmSoft: '#E3F5EE',
  mild: '#9A5B00',
  mildSoft: '#FFF3D9',
  mildMarker: '#D98A00',
  distressed: '#B93A2B',
  distressedSoft: '#FDEAE6',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'controlFill' },
  info: { foreground: 'info', background: 'infoSoft' },
  calm: { foreground: 'calm', background: 'calmSoft' },
  mild: { foreground: 'mild', background: 'mildSoft' },
  distressed: { foreground: 'distressed', background: 'distressedSoft' },
  hero: { foreground: 'onHero', background: 'heroFill' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

export const fonts = {
  heading: 'Archivo-SemiBold',
  label: 'Archivo-Medium',
  body: 'Lato-Regular',
  bodyBold: 'Lato-Bold',
} as const;

export const typography = {
  timer: {
    fontFamily: fonts.heading,
    fontSize: 72,
    lineHeight: 80,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: fonts.heading,
    fontSize: 44,
    lineHeight: 48,
    fontVariant: ['tabular-nums'],
  },
  displayUnit: { fontFamily: fonts.label, fontSize: 20, lineHeight: 48 },
  title: {
    fontFamily: fonts.heading,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.heading,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  cardTitle: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.label, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bodyBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.label, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large styles grow less than body text, as the systems' own text styles do. */
export const maxFontScales: Record<TextVariant, number> = {
  timer: 1,
  display: 1.2,
  displayUnit: 1.2,
  title: 1.4,
  heading: 1.7,
  cardTitle: 2,
  control: 2,
  label: 2,
  body: 2,
  bodyBold: 2,
  caption: 2,
  tab: 1.3,
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = {
  tile: 10,
  control: 12,
  card: 16,
  hero: 24,
  sheet: 30,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

export const durations = { shortMs: 180, longMs: 600 } as const;
