import type { WineType } from '../../wine';

type SweetnessTermRow = [names: string, still: number, sparkling: number, impliedType?: WineType];

// prettier-ignore
export const SWEETNESS_TERM_ROWS: SweetnessTermRow[] = [
  ['Brut Nature|brut zéro|zéro dosage|dosage zéro|dosaggio zero|pas dosé|non dosé|non dosato|ultra brut|brut natur|bruto natural|brut sauvage|naturherb', 1, 1, 'sparkling'],
  ['Extra Brut|extra bruto|extra herb', 1.1, 1.2, 'sparkling'],
  ['Brut|bruto|dry sparkling', 1.2, 1.5, 'sparkling'],
  ['Extra Dry|extra sec|extra seco|extra secco|extra trocken', 1, 2.2, 'sparkling'],
  ['Dry|sec|secs|secco|asciutto|seco|trocken|bone dry|száraz', 1.2, 2.6],
  ['Off-Dry|feinherb|sec tendre|abboccato|abocado', 2.2, 2.6],
  ['Demi-Sec|medium dry|semi dry|halbtrocken|semi seco|semiseco|semi sec|semisecco|meio seco', 2.3, 3.2],
  ['Medium Sweet|semi sweet|semisweet|lieblich|fruchtsüss|restsüss|amabile|semi dulce|semidulce|meio doce|suave|demi doux', 3.2, 3.4],
  ['Moelleux', 3.9, 3.7, 'white'],
  ['Sweet|doux|dolce|dulce|doce|dolç|süss|édes', 3.9, 4.1],
  ['Liquoreux', 4.7, 4.5, 'dessert'],
];
