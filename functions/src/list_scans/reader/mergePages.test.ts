import { times } from 'lodash';
import { createTextBoxes } from '../../../../test/support/textBoxes';
import { mergePages } from './mergePages';
import { parsePage } from './parsePage';

function mergeTexts(...pages) {
  return mergePages(pages.map(page => parsePage(createTextBoxes(page))));
}

it('merges two readings of one entry', () => {
  expect(mergeTexts('Trimbach Riesling    40', 'Trimbaeh Riesling    40')).toHaveLength(1);
});

it('keeps the reading whose photo shows the heading', () => {
  expect(
    mergeTexts('Simi, Sonoma    45', '#Chardonnay\nSimi, Sonoma    45\nJordan          75'),
  ).toMatchObject([{ name: 'Simi, Sonoma Chardonnay' }, { name: 'Jordan Chardonnay' }]);
});

it.each([
  ['vintages', 'Vajra Barolo 2016    90', 'Vajra Barolo 2017    90'],
  ['prices', 'Vajra Barolo    18', 'Vajra Barolo    90'],
  ['colors', '#Reds\nMuga Rioja    30', '#Whites\nMuga Rioja    30'],
  ['grape headings', '#Merlot\nSimi, Sonoma    45', '#Malbec\nSimi, Sonoma    45'],
  ['numbers in their names', 'Penfolds Bin 28 Shiraz    90', 'Penfolds Bin 128 Shiraz    90'],
  [
    'ripeness levels',
    'Prüm Wehlener Sonnenuhr Riesling Spätlese',
    'Prüm Wehlener Sonnenuhr Riesling Auslese',
  ],
])('keeps entries with different %s', (_, firstPage, secondPage) => {
  expect(mergeTexts(firstPage, secondPage)).toHaveLength(2);
});

it('keeps equal entries of one photo', () => {
  expect(mergeTexts('Vajra Barolo    90\nVajra Barolo    90')).toHaveLength(2);
});

it('refuses more than 600 entries', () => {
  const [entry] = mergeTexts('Vajra Barolo    90');
  expect(mergePages([times(600, () => entry)])).toHaveLength(600);
  expect(() => mergePages([times(601, () => entry)])).toThrow('more than 600 wines');
});
