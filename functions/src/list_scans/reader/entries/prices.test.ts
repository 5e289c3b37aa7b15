import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { parsePage } from '../parsePage';

function readGlassAndBottlePrices(page) {
  return parsePage(createTextBoxes(page)).map(entry => [entry.glassPrice, entry.bottlePrice]);
}

it('reads "12,50 €" as 12.5 and keeps the printed form', () => {
  expect(parsePage(createTextBoxes('Muga Rioja     12,50 €'))).toMatchObject([
    { prices: [12.5], bottlePrice: 12.5, price: '12,50 €' },
  ]);
});

it('takes the much lower of two untitled prices for a glass', () => {
  expect(readGlassAndBottlePrices('Muga Rioja     34 / 9')).toEqual([[9, 34]]);
});

it('takes the smallest of four titled pours as the glass price', () => {
  expect(
    readGlassAndBottlePrices(`
    #Reds         125ml   175ml   250ml   Bottle
    Muga Rioja    6.50    8.50    11.50   32.00
  `),
  ).toEqual([[6.5, 32]]);
});

it('reads a single price by the title of its column', () => {
  expect(
    readGlassAndBottlePrices(`
    #Reds            Glass     Bottle
    Muga Rioja       9
    Vajra Barolo     n/a       90
  `),
  ).toEqual([
    [9, null],
    [null, 90],
  ]);
});

it('reads a single price in an untitled column by the other rows', () => {
  expect(
    readGlassAndBottlePrices(`
    Banfi Chianti    8         32
    Muga Rioja       9
  `),
  ).toEqual([
    [8, 32],
    [9, null],
  ]);
});

it('reads the prices under "Wines by the glass" as glass prices', () => {
  expect(readGlassAndBottlePrices('#Wines by the glass\nMuga Rioja     14')).toEqual([[14, null]]);
});

it('does not take a magnum for the bottle', () => {
  expect(readGlassAndBottlePrices('Muga Rioja     bottle 34 / magnum 90')).toEqual([[null, 34]]);
});

it('gives the prices of a heading to the wines under it', () => {
  expect(
    readGlassAndBottlePrices(`
    #Red wines     8 / 30
    Muga Rioja
    Banfi Chianti
  `),
  ).toEqual([
    [8, 30],
    [8, 30],
  ]);
});
