import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { findNumberConventions } from './numberConventions';
import { parseRow } from './parseRow';

/** Parses `line` on a page that also has `otherLines`. */
function parseLine(line, ...otherLines) {
  const rows = [line, ...otherLines].map(createTextBoxes);
  return parseRow(rows[0], findNumberConventions(rows));
}

it.each([
  ['$40.00', [40]],
  ['€ 7,50', [7.5]],
  ['12€50', [12.5]],
  ['R$ 1.250,00', [1250]],
  ['$1,250', [1250]],
  ['1 250:-', [1250]],
  ['CHF 48.-', [48]],
  ['25 100', [25, 100]],
  ['9 | 36', [9, 36]],
  ['9 € 36 €', [9, 36]],
  ['24/40 3oz/5oz', [24, 40]],
  ['75 cl   42.00', [42]],
  ['0,75 1   26,00', [26]],
  ['13.5%   42', [42]],
  ['cl. 75   42', [42]],
  ['WS 92   42', [42]],
  ['2019 € 38,00', [38]],
])('reads the prices of "%s"', (text, expectedPrices) => {
  expect(parseLine(`Muga Rioja    ${text}`).prices.map(({ value }) => value)).toEqual(
    expectedPrices,
  );
});

it.each([
  ['Muga Rioja 2019', 2019],
  ['2019 Muga Rioja', 2019],
  ['2019er Muga Rioja', 2019],
  ["Muga Rioja '15", 2015],
  ['Muga Rioja ’98', 1998],
])('separates the vintage of "%s"', (text, vintage) => {
  expect(parseLine(`${text}    30`)).toMatchObject({ text: 'Muga Rioja', vintage });
});

it('tells non-vintage from an unknown vintage', () => {
  expect(parseLine('Krug Brut NV    300')).toMatchObject({ vintage: null, isNonVintage: true });
  expect(parseLine('Krug Brut    300')).toMatchObject({ vintage: null, isNonVintage: false });
});

it('reads two digits under a vintage title as a year', () => {
  expect(parseLine('Muga Rioja     18        65', 'Reds         Vintage     Price')).toMatchObject({
    vintage: 2018,
    prices: [{ value: 65 }],
  });
});

it('removes a bin number from the name', () => {
  expect(parseLine('W01   Muga Rioja    30').text).toBe('Muga Rioja');
});

it.each(['Penfolds Bin 389', 'Enate Chardonnay 234', '19 Crimes Shiraz'])(
  'keeps the number of "%s" in the name',
  name => {
    expect(parseLine(`${name}    60`)).toMatchObject({ text: name, prices: [{ value: 60 }] });
  },
);

it('finds no price in a phone number', () => {
  expect(parseLine('Bookings 555-0142').prices).toEqual([]);
});
