import type { StyleEffect, StyleGroup } from '../labelTerms';

// prettier-ignore
export const STYLE_TERM_ROWS: [names: string, group: StyleGroup, effect: StyleEffect][] = [
  ['Crianza', 'ageing', { offset: { body: 0.1, tannin: 0.1 }, flavours: ['vanilla'] }],
  ['Reserva|Riserva|Reserve', 'ageing', { offset: { body: 0.15, tannin: 0.15 } }],
  ['Gran Reserva|Grande Reserva|Grande Réserve|Grand Reserve', 'ageing', { offset: { body: 0.25, tannin: 0.25 } }],
  ['Kabinett', 'ripeness', { sweetness: 2.9 }],
  ['Spätlese|Spaetlese', 'ripeness', { sweetness: 3.4 }],
  ['Auslese', 'ripeness', { sweetness: 4.1, flavours: ['honey'] }],
  ['Premier Cru|1er Cru', 'rank', { offset: { body: 0.25 } }],
  ['Grand Cru', 'rank', { offset: { body: 0.35 } }],
  ['Tawny', 'fortified', { impliedType: 'fortified', taste: [4.4, 3, 2.2, 4.4] }],
  ['Late Bottled Vintage|LBV', 'fortified', { impliedType: 'fortified', taste: [4.4, 2.7, 3.6, 4.9] }],
];
