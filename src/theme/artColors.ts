import type { WineType } from '@corklight/core/wine';

export const artColors = {
  highlight: '#ffffff',
  shadow: '#000000',
  ink: '#43231c',
  cork: '#e6b377',
  corkTop: '#fadfae',
  corkShade: '#b97c46',
  blush: '#f0787a',
  flame: '#ff9d38',
  flameMiddle: '#ffc94d',
  flameCore: '#fff6d2',
  gold: '#f4c34f',
  goldShade: '#cf9430',
  paper: '#fbf3e2',
  paperShade: '#dccfb6',
  wood: '#9a6240',
  woodShade: '#3a221f',
  violet: '#7a2aa6',
  lilac: '#b98ae0',
  leaf: '#4fa877',
  bottleGreen: '#35805a',
  silver: '#dcdae6',
  silverShade: '#8f8ba0',
  heart: '#f0527a',
  redWine: '#b8265a',
} as const;

export const foodColors = {
  lemon: '#f7d842',
  lime: '#94c947',
  peach: '#ffb28a',
  tomato: '#e8483f',
  plum: '#9a45a8',
  blueberry: '#6577d6',
  caramel: '#c06a24',
  chocolate: '#7d4429',
  water: '#69b9e8',
} as const;

export const liquidColors: Record<WineType, string> = {
  red: '#c2275a',
  white: '#f1e7a0',
  rose: '#f7b3a8',
  sparkling: '#f5df94',
  dessert: '#f0b649',
  fortified: '#9c3524',
};

/** The colors that a filled bottle of each type can have. */
export const glassColors = {
  red: ['#5a1226', '#1f2a1c', '#35142f', '#33290f', '#1b161a'],
  white: ['#d6cf74', '#a9bd62', '#c2ae45', '#7ea653'],
  rose: ['#f4a394', '#ee8791', '#f5b494'],
  sparkling: ['#1f4a32', '#3d4a1a', '#16291f'],
  dessert: ['#e5a52e', '#d18522', '#e9bb47'],
  fortified: ['#21130f', '#3f200e', '#18211a'],
} as const satisfies Record<WineType, readonly string[]>;

/** `trim` colors the capsule and the label's ornament, and `tile` the background. */
export const labelPalettes = [
  { paper: '#faf3e1', ink: '#5b1a2b', trim: '#b02a45', tile: '#f0dcd6' },
  { paper: '#fdfcf7', ink: '#1d2b4d', trim: '#35559b', tile: '#d9e2ee' },
  { paper: '#2b2a30', ink: '#f3dc9c', trim: '#c9a24d', tile: '#ece3d0' },
  { paper: '#f3ead0', ink: '#22402c', trim: '#3f7d58', tile: '#dbe6d6' },
  { paper: '#f29a45', ink: '#2a1608', trim: '#8c3a16', tile: '#f7e6cf' },
  { paper: '#f6effa', ink: '#45195f', trim: '#7d45a3', tile: '#e3daee' },
  { paper: '#24457a', ink: '#fff7e2', trim: '#a9b6cb', tile: '#e4e9f0' },
  { paper: '#ad2433', ink: '#fff6e6', trim: '#e0b65c', tile: '#f3e3da' },
  { paper: '#f7d55c', ink: '#26200f', trim: '#33302b', tile: '#f1ecd4' },
  { paper: '#176a6c', ink: '#f8f5e7', trim: '#dba672', tile: '#d6e9e6' },
  { paper: '#ffffff', ink: '#1c1b1e', trim: '#d9572b', tile: '#e6e2de' },
  { paper: '#fbdfdc', ink: '#5c1f36', trim: '#c2587a', tile: '#f4e9ea' },
  { paper: '#cfe7f0', ink: '#14364a', trim: '#2b7ea1', tile: '#ebe8df' },
] as const;
