import type { TasteCell } from './rows';

/** Producers choose these synonyms to signal a style, so each has its own taste. */
export const SYNONYM_TASTES: Partial<Record<string, TasteCell>> = {
  Shiraz: [1.3, 3.1, 3.5, 4.2],
  'Pinot Grigio': [1.3, 3.5, 1, 1.9],
  'Fumé Blanc': [1.2, 3.8, 1.1, 2.9],
  Moscato: [3.7, 3, 1, 2],
  Muskateller: [1.4, 3.5, 1, 1.8],
  'Gelber Muskateller': [1.4, 3.5, 1, 1.8],
};
