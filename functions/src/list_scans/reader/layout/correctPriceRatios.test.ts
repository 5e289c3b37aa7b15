import { correctPriceRatios } from './correctPriceRatios';

/** Returns the corrected amounts of the last row. */
function correctLastRow(...rows) {
  const pagePrices = rows.map(row =>
    row.split(' ').map((text, x) => ({ text, x, value: Number(text) })),
  );
  return correctPriceRatios(pagePrices.at(-1), pagePrices).map(({ value }) => value);
}

const USUAL_ROWS = ['6.00 23.00', '7.00 27.50', '9.00 36.00'];

it.each(['68.75 35.00', '8.75 135.00', '8.75 3500'])('corrects "%s" by the other rows', row => {
  expect(correctLastRow(...USUAL_ROWS, row)).toEqual([8.75, 35]);
});

it('keeps an unusual ratio that no single misreading explains', () => {
  expect(correctLastRow(...USUAL_ROWS, '48.00 80.00')).toEqual([48, 80]);
});

it('keeps the prices of a carafe and a bottle', () => {
  expect(correctLastRow(...USUAL_ROWS, '29.00 38.00')).toEqual([29, 38]);
});

it('keeps prices on a page whose ratios vary', () => {
  expect(correctLastRow('6 12', '7 28', '9 80', '8.75 135')).toEqual([8.75, 135]);
});

it('corrects a digit that was read twice', () => {
  expect(correctLastRow(...USUAL_ROWS, '8.75 355.00')).toEqual([8.75, 35]);
});
