import type { GrapeRow } from './rows';

// prettier-ignore
export const RED_GRAPE_ROWS: GrapeRow[] = [
  ['Cabernet Sauvignon|Cabernet', [1.1, 3.3, 4, 4.2], 'blackcurrant|black cherry|cedar'],
  ['Merlot', [1.2, 3, 3.1, 3.6], 'plum|black cherry|chocolate'],
  ['Pinot Noir|Pinot Nero|Spätburgunder', [1.1, 3.7, 2.3, 2.7], 'red cherry|raspberry|forest floor'],
  ['Syrah|Shiraz', [1.2, 3.2, 3.6, 4.2], 'blackberry|black pepper|smoke'],
];
