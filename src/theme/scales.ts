import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type SpacingSize = keyof typeof spacing;

export const radii = {
  badge: 8,
  field: 12,
  button: 14,
  tile: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;

export const TAB_BAR_HEIGHT = 64;

export const durations = { step: 250, sheet: 300, reveal: 500 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
