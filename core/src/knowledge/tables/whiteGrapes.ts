import type { GrapeRow } from './rows';

// prettier-ignore
export const WHITE_GRAPE_ROWS: GrapeRow[] = [
  ['Chardonnay', [1.2, 3.3, 1, 3.2], 'yellow apple|lemon|butter'],
  ['Sauvignon Blanc|Sauvignon', [1.2, 4.2, 1, 2.2], 'grapefruit|gooseberry|cut grass'],
  ['Riesling', [1.6, 4.5, 1, 2.2], 'lime|green apple|white peach'],
];
