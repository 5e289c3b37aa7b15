import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { parsePage } from '../parsePage';

function readField(field, page) {
  return parsePage(createTextBoxes(page)).map(entry => entry[field]);
}

it.each([
  ['Red wines', 'red'],
  ['Vins blancs', 'white'],
  ['Bollicine', 'sparkling'],
  ['Rosados', 'rose'],
  ['Vinhos tintos', 'red'],
  ['Weissweine', 'white'],
])('gives the wines under "%s" the type %s', (heading, type) => {
  expect(readField('type', `#${heading}\nAltamira      30`)).toEqual([type]);
});

it('adds the grape of a heading to the name', () => {
  expect(
    readField(
      'name',
      `
    #Chardonnay
    Simi        45
    Jordan      75

    #Merlot
    Simi        48
    Duckhorn    80
  `,
    ),
  ).toEqual(['Simi Chardonnay', 'Jordan Chardonnay', 'Simi Merlot', 'Duckhorn Merlot']);
});

it('adds the producer of a heading to each of their wines', () => {
  expect(
    readField(
      'name',
      `
    *Domaine Leflaive
    Meursault             2020    180
    Puligny-Montrachet    2021    210

    *Domaine Huet
    Vouvray               2019    70
  `,
    ),
  ).toEqual([
    'Domaine Leflaive, Meursault',
    'Domaine Leflaive, Puligny-Montrachet',
    'Domaine Huet, Vouvray',
  ]);
});

it('leaves a heading that is no producer out of the name', () => {
  expect(
    readField(
      'name',
      `
    #Hidden Gems
    Muga Rioja        30
    Banfi Chianti     32
  `,
    ),
  ).toEqual(['Muga Rioja', 'Banfi Chianti']);
});

it('reads headings in a margin', () => {
  expect(
    readField(
      'type',
      `
    WHITES     Altamira       30
               Belmondo       32

    REDS       Corvino        34
               Dunmore        36
  `,
    ),
  ).toEqual(['white', 'white', 'red', 'red']);
});

it('keeps the color through a heading that names a country', () => {
  expect(
    readField(
      'type',
      `
    #Whites
    Altamira      30

    #Italy
    Belmondo      32
  `,
    ),
  ).toEqual(['white', 'white']);
});

it('lets a named rosé override a heading of whites', () => {
  expect(readField('type', '#Whites\nAltamira Rosé      30')).toEqual(['rose']);
});

it('infers the type from the grape when no heading gives one', () => {
  expect(readField('type', 'Altamira Malbec      30')).toEqual(['red']);
});
