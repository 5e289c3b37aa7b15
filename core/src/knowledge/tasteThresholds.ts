/** The lowest value that each description applies to. Notes and pairings share them, so they agree. */
export const TASTE_THRESHOLDS = {
  sweetness: { offDry: 2.1, mediumSweet: 2.8, sweet: 3.8, verySweet: 4.6 },
  acidity: { moderate: 3, high: 3.9 },
  tannin: { moderate: 2.2, firm: 3.6, powerful: 4.4 },
  body: { mediumWhite: 2.5, fullWhite: 3.3, mediumRed: 3, fullRed: 4 },
};
