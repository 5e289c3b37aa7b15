import { buildPrice } from '../../../test/support/listEntries';
import { formatListPrice } from './listPrice';

test.each([
  [buildPrice(12.5, 'glass'), '$', '$12.50 per glass'],
  [buildPrice(80, 'glass', 5), null, '80 per 5 oz glass'],
  [buildPrice(24, 'half'), '€', '€24 per half bottle'],
  [{ ...buildPrice(9, 'half'), volumeMl: 187, volumeText: '187 ml' }, '£', '£9 per 187 ml bottle'],
  [{ ...buildPrice(450), volumeMl: 750, volumeText: '75 cl' }, 'kr', '450 kr per bottle'],
])('%j in %s is "%s"', (price, currency, expected) => {
  expect(formatListPrice(price, currency)).toBe(expected);
});

test.each([
  [[6], ['£6 per glass']],
  [
    [8, 6],
    ['£8 per large glass', '£6 per small glass'],
  ],
  [
    [5, 6, 8],
    ['£5 per small glass', '£6 per medium glass', '£8 per large glass'],
  ],
])('glasses at %j with no volume are %j', (amounts, expected) => {
  const glasses = amounts.map(amount => buildPrice(amount, 'glass'));
  const entryPrices = [...glasses, buildPrice(24)];
  expect(glasses.map(price => formatListPrice(price, '£', entryPrices))).toEqual(expected);
});
