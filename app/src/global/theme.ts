import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  primary: '#002957',
  primaryTint: '#E9F0F7',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  text: '#374151',
  textSecondary: '#676D7B',
  divider: '#E5E7EB',
  outline: '#8D95A7',
  /** Has sufficient contrast only on `primary`. */
  accent: '#FF9F43',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#CCD8E6',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.14)',
  success: '#166534',
  danger: '#B91C1C',
  disabled: '#E5E7EB',
  onDisabled: '#5B6170',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  info: { text: colors.primary, tint: colors.primaryTint, border: '#B7C8DC' },
  warning: { text: '#92400E', tint: '#FEF3C7', border: '#F59E0B' },
  processing: { text: '#3730A3', tint: '#E0E7FF', border: '#4F46E5' },
  success: { text: colors.success, tint: '#DCFCE7', border: '#16A34A' },
  danger: { text: '#991B1B', tint: '#FEE2E2', border: '#DC2626' },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  hero: ['#274C77', colors.primary],
  button: [colors.primary, '#003D75'],
  signIn: [colors.primary, '#335479', colors.surface],
  destructive: ['#DC2626', colors.danger],
  scrollEdge: [`${colors.background}00`, colors.background],
} as const;

export const radii = {
  inset: 8,
  control: 12,
  card: 16,
  badge: 20,
  dialog: 20,
  signInCard: 24,
  hero: 30,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const sizes = { touchTarget: 44, button: 48, header: 60, heroOverlap: 60 } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** The 200% of WCAG 1.4.4. At larger scales a single Russian word exceeds a 320-point screen. */
export const MAX_FONT_SCALE = 2;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.1)' },
  dialog: { boxShadow: '0 6px 12px rgba(15, 23, 42, 0.15)' },
  button: { boxShadow: '0 4px 8px rgba(0, 41, 87, 0.3)' },
} as const satisfies Record<string, ViewStyle>;

export const motion = {
  pressScale: 0.95,
  pressDurationMs: 100,
  revealDurationMs: 320,
  staggerMs: 80,
  overlayDurationMs: 250,
} as const;
