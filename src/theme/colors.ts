import type { Tier } from '@corklight/core/tiers';
import type { WineType } from '@corklight/core/wine';

export const colors = {
  page: '#1a1a1a',
  pageDeep: '#121212',
  surface: '#222222',
  card: '#2a2a2a',
  track: '#333333',
  fieldBorder: '#808080',
  chartGrid: '#4a4a4a',
  scrim: '#00000099',

  heading: '#ffffff',
  body: '#cccccc',
  secondary: '#aaaaaa',
  hint: '#9e9e9e',
  onAccent: '#ffffff',
  onBadge: '#121212',

  accent: '#8e44ad',
  accentDeep: '#5b2a78',
  accentGraphic: '#a862c8',
  accentText: '#c48be0',
  accentGlow: '#8e44ad55',
  selectedCard: '#2a1a2a',
  selectedChip: '#3e204a',
  selectedText: '#d4acfb',

  star: '#f1c40f',
  success: '#2ecc71',
  warning: '#f5b041',
  errorText: '#ff7b6e',
  errorFill: '#c0392b',
} as const;
export type ColorRole = keyof typeof colors;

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
