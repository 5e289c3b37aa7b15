import type { RegionRow } from '../rows';

// prettier-ignore
export const FRANCE_ROWS: RegionRow[] = [
  ['Bordeaux', 'France', { red: ['Merlot|Cabernet Sauvignon?', [1, 3.5, 3.7, 3.6]], white: ['Sauvignon Blanc'] }],
  ['Pauillac', 'Bordeaux', { red: ['Cabernet Sauvignon|Merlot', [1, 3.7, 4.6, 4.5]] }],
  ['Burgundy|Bourgogne', 'France', { red: ['Pinot Noir', [1, 4.1, 2.4, 2.6]], white: ['Chardonnay'] }, 'cool'],
  ['Chablis', 'Burgundy', { white: ['Chardonnay', [1, 4.5, 1, 2.3]] }],
  ['Champagne', 'France', { sparkling: ['Chardonnay?|Pinot Noir?', [1.5, 4.6, 1, 2.6]] }, 'cold'],
];
