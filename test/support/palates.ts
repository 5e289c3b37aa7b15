export const BOLD_RED_PALATE = {
  wineType: 'bold_red',
  sweetness: 1.1,
  acidity: 3,
  tannin: 4,
  body: 4.5,
};

export const CRISP_WHITE_PALATE = {
  wineType: 'crisp_white',
  sweetness: 1.2,
  acidity: 4.2,
  tannin: 1,
  body: 2,
};
