import {Platform} from 'react-native';

export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  well: '#f1f5f9',
  line: '#e5e7eb',
  outline: '#cbd5e1',
  text: '#111827',
  quiet: '#4b5563',
  faint: '#6b7280',
  action: '#1d4ed8',
  selected: '#1e3a8a',
  selectedGround: '#dbeafe',
  selectedLine: '#93c5fd',
  success: '#14532d',
  successGround: '#dcfce7',
  warning: '#78350f',
  warningGround: '#fef3c7',
  warningLine: '#b45309',
  danger: '#991b1b',
  dangerGround: '#fee2e2',
  urgent: '#b91c1c',
  accent: '#14b8a6',
  /** Text and icons on action, urgent, text and scrim grounds. */
  inverse: '#ffffff',
  /** Behind marks that stand on a picture. */
  scrim: 'rgba(17, 24, 39, 0.75)',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Pairs of ink and ground that keep a contrast of 4.5 or more. */
export const tones = {
  neutral: {ink: 'quiet', ground: 'well'},
  info: {ink: 'selected', ground: 'selectedGround'},
  success: {ink: 'success', ground: 'successGround'},
  warning: {ink: 'warning', ground: 'warningGround'},
  danger: {ink: 'danger', ground: 'dangerGround'},
  urgent: {ink: 'inverse', ground: 'urgent'},
  action: {ink: 'inverse', ground: 'action'},
  overlay: {ink: 'inverse', ground: 'scrim'},
} as const satisfies Record<string, {ink: ColorName; ground: ColorName}>;

export type Tone = keyof typeof tones;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {control: 8, card: 12, dialog: 16, round: 999} as const;

/** The least width and height of anything that can be tapped. */
export const touchSize = 44;

/** How far text grows with the device's text size where there is no room to wrap or scroll. */
export const tightTextScale = 1.3;

export const breakpoints = {wide: 900, extraWide: 1280} as const;

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.12)',
  raised: '0 8px 24px rgba(17, 24, 39, 0.24)',
} as const;

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
});

export const typography = {
  title: {fontFamily, fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600'},
  small: {fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '400'},
  tiny: {fontFamily, fontSize: 11, lineHeight: 14, fontWeight: '600'},
  // Safari on iPhones zooms into any field with smaller type.
  input: {fontFamily, fontSize: 16, fontWeight: '400'},
} as const;
