import { findTasteCues } from './tasteCues';
import { toListEntry } from './toListEntry';

function estimateStyle(name, styleId, texts) {
  const parsedEntry = { name, rawText: name, styleId, description: null, wine: null, ...texts };
  return toListEntry(parsedEntry, 0).estimatedStyle;
}

test.each([
  ['Sweet and fruity', ['sweet']],
  ['A sweet red, served chilled', ['sweet']],
  ['Off-dry with lime', ['slightly sweet']],
  ['Full Bodied, Oakey, Voluptuous Wines', ['oaky', 'full-bodied']],
  ['Light, Crisp and Delicious', ['light', 'crisp']],
  ['Made with no oak contact', ['unoaked']],
  ['Pfirsich, lieblich', ['medium-sweet']],
  ['Not too sweet', []],
  ['Cassis and sweet spice', []],
  ['Sweet, ripe red fruit', []],
  ['A light citrus aroma', []],
  ['Dry to sweet', []],
  ['Great with sweet and spicy dishes', []],
  ['Bold, pairs well with light and fresh food', ['full-bodied']],
])('"%s" says %j', (text, expectedWords) => {
  expect(findTasteCues([text]).map(({ word }) => word)).toEqual(expectedWords);
});

test('a description makes a Riesling sweet', () => {
  expect(
    estimateStyle('Zorvath Riesling', 'riesling', { description: 'Sweet, with peach' }).sweetness,
  ).toBe(3.8);
});

test('a description selects the oaked style of Chardonnay', () => {
  expect(
    estimateStyle('Zorvath Chardonnay', 'chardonnay', { description: 'Rich and oaky' }).styleId,
  ).toBe('oaked-chardonnay');
});

test('a description overrides the heading', () => {
  const texts = { description: 'A light red', tasteHeading: 'Big and bold' };
  expect(estimateStyle('Zorvath Merlot', 'merlot', texts).body).toBe(2.3);
});

test('the name overrides the heading', () => {
  const style = estimateStyle('Zorvath Riesling trocken', 'dry-german-riesling', {
    tasteHeading: 'Sweet and aromatic',
  });
  expect(style.sweetness).toBeLessThan(2);
});

test('a style that only the headings give is kept', () => {
  expect(estimateStyle('La Vanidosa', 'rioja', {}).styleId).toBe('rioja');
});
