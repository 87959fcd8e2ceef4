import type { Role } from '@shared/profile';

export const LIGHT_COLORS = {
  background: '#FAF4EA',
  surface: '#FFFFFF',
  surfaceVariant: '#FFFDF7',
  outlineVariant: '#EFE4D0',
  outline: '#DFD1B8',
  textPrimary: '#33302A',
  textSecondary: '#6A6152',
  onAccent: '#FFFFFF',
  primary: '#0A7468',
  primaryContainer: '#E1F1ED',
  fertile: '#0A7468',
  fertileContainer: '#E1F1ED',
  fertileMuted: '#8CC7BC',
  period: '#B23F56',
  periodContainer: '#FBE8E9',
  pregnancy: '#A94D24',
  pregnancyContainer: '#FAEBE0',
  warning: '#85590A',
  warningContainer: '#FBF0D6',
  danger: '#BF2F2F',
  dangerContainer: '#FCEAE6',
  dangerOutline: '#F2C4BC',
  assistant: '#5B2A5E',
  assistantContainer: '#F2E8F3',
  shadow: 'rgba(148, 124, 90, 0.12)',
  scrim: 'rgba(30, 27, 23, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A color that has a matching `<accent>Container` background. */
export type Accent =
  'primary' | 'fertile' | 'period' | 'pregnancy' | 'warning' | 'danger' | 'assistant';

export const DARK_COLORS: Colors = {
  background: '#1E1B17',
  surface: '#2B2722',
  surfaceVariant: '#38322A',
  outlineVariant: '#3D372F',
  outline: '#574F43',
  textPrimary: '#F5EEE1',
  textSecondary: '#BDB3A1',
  onAccent: '#1E1B17',
  primary: '#63C7B7',
  primaryContainer: '#173934',
  fertile: '#63C7B7',
  fertileContainer: '#173934',
  fertileMuted: '#3B7F74',
  period: '#F29AAA',
  periodContainer: '#47242B',
  pregnancy: '#F0A078',
  pregnancyContainer: '#45291B',
  warning: '#EDBE63',
  warningContainer: '#3F3115',
  danger: '#FF9A8F',
  dangerContainer: '#4A211E',
  dangerOutline: '#74362F',
  assistant: '#D6A8DA',
  assistantContainer: '#3A263C',
  shadow: 'rgba(0, 0, 0, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS_BY_ROLE: Record<Role, Record<'light' | 'dark', Colors>> = {
  member: { light: LIGHT_COLORS, dark: DARK_COLORS },
  pro: {
    light: { ...LIGHT_COLORS, primary: '#2A6590', primaryContainer: '#E4EEF4' },
    dark: { ...DARK_COLORS, primary: '#8DBFE3', primaryContainer: '#1D3342' },
  },
};

export const FONTS = {
  heading: 'PatrickHand_400Regular',
  body: 'Delius_400Regular',
  code: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.heading, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 27 },
  label: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 23 },
  tag: { fontFamily: FONTS.heading, fontSize: 15, lineHeight: 19 },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 19 },
  code: { fontFamily: FONTS.code, fontSize: 20, lineHeight: 26 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 24, button: 17, chip: 16, pill: 999 } as const;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 48;
