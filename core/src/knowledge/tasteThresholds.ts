/**
 * The lowest value of each level of a taste but the first, in ascending order. Bars, notes, search
 * and the sommelier share them for every type of wine, so that their words agree.
 */
export const TASTE_THRESHOLDS = {
  sweetness: { offDry: 2.1, mediumSweet: 2.8, sweet: 3.8, verySweet: 4.6 },
  acidity: { low: 2.2, moderate: 3, high: 3.9, veryHigh: 4.6 },
  tannin: { low: 1.5, moderate: 2.6, firm: 3.6, powerful: 4.4 },
  body: { light: 1.6, medium: 2.8, full: 3.8, veryFull: 4.6 },
};
