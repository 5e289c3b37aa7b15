import type { Grade } from '@corklight/core/advice/evidence';
import type { Tier } from '@corklight/core/tiers';
import type { WineType } from '@corklight/core/wine';

export const colors = {
  pageDeep: '#121113',
  page: '#1a191b',
  surface: '#201f23',
  card: '#242327',
  track: '#343335',
  border: '#ffffff14',
  borderStrong: '#ffffff29',
  fieldBorder: '#808080',
  chartGrid: '#4a494d',
  scrim: '#00000099',
  /** A translucent fill for use on a gradient. */
  translucent: '#ffffff1a',

  heading: '#fcfbff',
  body: '#cfced2',
  secondary: '#aaaaaa',
  hint: '#9e9e9e',
  onAccent: '#ffffff',
  onBadge: '#121113',

  accent: '#9231bf',
  accentDeep: '#4a086b',
  accentGraphic: '#a862c8',
  accentText: '#c795e5',
  accentGlow: '#9231bf55',
  selectedCard: '#301d39',
  selectedChip: '#3e204a',
  selectedText: '#d4acfb',

  star: '#f1c40f',
  success: '#2ecc71',
  warning: '#f5a623',
  errorText: '#ff7b6e',
  errorTint: '#3d2424',
  errorFill: '#c0392b',
} as const;
export type ColorRole = keyof typeof colors;

export const fitColors: Record<Grade, { foreground: ColorRole; tint: string; border: string }> = {
  high: { foreground: 'success', tint: '#1c2e25', border: '#2ecc7159' },
  medium: { foreground: 'warning', tint: '#32281c', border: '#f5a62359' },
  low: { foreground: 'secondary', tint: colors.card, border: colors.borderStrong },
};

export const colorsByWineType: Record<WineType, string> = {
  red: '#ef5350',
  white: '#f4d03f',
  rose: '#f1948a',
  sparkling: '#5dade2',
  dessert: '#f5b041',
  fortified: '#95a5a6',
};

export const tierColors: Record<Tier, string> = {
  beginner: '#7dcea0',
  intermediate: '#85c1e9',
  expert: '#f4d03f',
};
