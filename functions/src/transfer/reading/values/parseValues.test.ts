import { parseCurrency, parsePrice } from './parseMoney';
import { parseCount, parseDrinkWindow, parseDrinkYear, parseSizeMl } from './parseValues';

test.each([
  ['0,75', 750],
  ['100cl', 1000],
  ['375ml', 375],
  ['1.5L', 1500],
  ['1,500 ml', 1500],
  ['75', 750],
  ['750', 750],
  ['Magnum', 1500],
  ['Half bottle', 375],
  ['Magnum (1.5 liters)', 1500],
  ['large', null],
  ['0', null],
])('parseSizeMl reads %s as %s', (text, expected) => {
  expect(parseSizeMl(text)).toBe(expected);
});

test.each([
  ['USD 19', 19],
  ['EUR 21,50', 21.5],
  ['12,50 €', 12.5],
  ['$1,200.00', 1200],
  ['1.200,50', 1200.5],
  ['1 200', 1200],
  ['1.200', 1200],
  ['33.333', 33.33],
  ['29.0099', 29.01],
  ['gift', null],
  ['-5', null],
  ['20-30', null],
])('parsePrice reads %s as %s', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each([
  ['6.0', 6],
  ['6 bottles', 6],
  ['1.5', null],
  ['-1', null],
  ['1,000', null],
  ['2 cases', null],
])('parseCount reads %s as %s', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});

test.each([
  ['2030', 2030],
  ['12/31/2030', 2030],
  ['9999', null],
])('parseDrinkYear reads %s as %s', (text, year) => {
  expect(parseDrinkYear(text)).toEqual({ year });
});

test.each([
  ['2020 2035', 2020, 2035],
  ['2028+', 2028, null],
  ['by 2035', null, 2035],
])('parseDrinkWindow reads %s', (text, from, by) => {
  expect(parseDrinkWindow(text)).toEqual({ from, by });
});

test.each([
  ['21,50 €', 'EUR'],
  ['USD 19', 'USD'],
  ['A$30', 'AUD'],
  ['Preis (CHF)', 'CHF'],
  ['price_eur', 'EUR'],
  ['149 kr', null],
  ['12.5', null],
])('the currency of "%s" is %s', (text, expected) => {
  expect(parseCurrency(text)).toBe(expected);
});
