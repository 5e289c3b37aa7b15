import type { WineType } from '@corklight/core/wine';

export const artColors = {
  highlight: '#ffffff',
  shadow: '#000000',
  gold: '#d9b45b',
  cork: '#d8a86b',
  corkSpeck: '#9c6b35',
  flame: '#ffb13d',
  flameCore: '#fff1b8',
  redWine: '#c2275a',
} as const;

/** `glass` is the filled bottle, `liquid` the poured wine, and `backdrop` the tile behind them. */
export const bottleColors: Record<WineType, { glass: string; liquid: string; backdrop: string }> = {
  red: { glass: '#5e1428', liquid: '#c2275a', backdrop: '#3d2c33' },
  white: { glass: '#c3c46a', liquid: '#f1e7a0', backdrop: '#34362a' },
  rose: { glass: '#f0a397', liquid: '#f7b3a8', backdrop: '#3d2f2f' },
  sparkling: { glass: '#2f6244', liquid: '#f5df94', backdrop: '#28333c' },
  dessert: { glass: '#dd9f34', liquid: '#f0b649', backdrop: '#3b3226' },
  fortified: { glass: '#24140f', liquid: '#9c3524', backdrop: '#403a3a' },
};

export const labelPalettes = [
  { paper: '#f6efdd', ink: '#5b1a2b', foil: '#a32a45' },
  { paper: '#fbfaf5', ink: '#22304f', foil: '#3a5590' },
  { paper: '#1d1d21', ink: '#e3c57a', foil: '#c9a24d' },
  { paper: '#efe3c4', ink: '#2f4a35', foil: '#44785a' },
  { paper: '#e9873a', ink: '#2a1608', foil: '#c9682a' },
  { paper: '#f3ecf7', ink: '#4d2368', foil: '#7d45a3' },
  { paper: '#23395d', ink: '#f5ead0', foil: '#b9bfc9' },
] as const;
