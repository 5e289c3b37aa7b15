import { buildWine } from '../../../../test/support/catalog';
import { parseTextPage } from '../../../../test/support/textBoxes';
import { matchEntry } from './matchEntry';

it.each([
  ['its name', '#Whites\nAltamira Sancerre    40', 'sancerre'],
  [
    'a grape heading',
    '#Sauvignon Blanc\nAltamira, Marlborough    40',
    'marlborough-sauvignon-blanc',
  ],
  ['a place heading', '#Champagne\nAltamira    90', 'champagne'],
  ['the line under it', '#Reds\n*Altamira    40\n~Chianti Classico', 'chianti-classico'],
  ['its description', '#Reds\n*Altamira    40\n~A soft Merlot with notes of plum', 'merlot'],
  ['a misread grape', '#Whites\nAltamira Chardonncy    40', 'chardonnay'],
])('takes an entry’s style from %s', (_, page, styleId) => {
  expect(matchEntry(parseTextPage(page)[0], []).styleId).toBe(styleId);
});

it('gives a bare brand the style of its producer’s other wines, and no match', () => {
  const wines = ['Les Clos', 'Vaillons'].map(name =>
    buildWine({ wineryName: 'Altamira', name, type: 'white', styleId: 'chablis' }),
  );
  expect(matchEntry(parseTextPage('#Whites\nAltamira    40')[0], wines)).toMatchObject({
    styleId: 'chablis',
    wine: null,
  });
});

it('keeps the heading’s color in a region that is known for sparkling wine', () => {
  const [entry] = parseTextPage('#Whites\nAltamira, Emilia-Romagna    40');
  expect(matchEntry(entry, []).type).toBe('white');
});
