import { areRegionsCompatible, findWineTerms, getKnownTermTokens } from './findWineTerms';

const findNames = (text, key) => findWineTerms(text)[key].map(term => term.name);
const findRegion = text => findWineTerms(text).regions[0];

test.each([
  ['Shiraz', 'grapes', ['Syrah']],
  ['WEISSBURGUNDER', 'grapes', ['Pinot Blanc']],
  ['Barbera d’Asti', 'grapes', ['Barbera']],
  ['White Zinfandel', 'grapes', ['Zinfandel']],
  ["Montepulciano d'Abruzzo", 'grapes', ['Montepulciano']],
  ['St. Emilion', 'regions', ['Saint-Émilion']],
  ['Toscane', 'regions', ['Tuscany']],
  ['Südafrika', 'countries', ['South Africa']],
  ['Spaetlese', 'styleTerms', ['Spätlese']],
  ['Rioja Gran Reserva', 'styleTerms', ['Gran Reserva']],
  ['demi-sec', 'sweetnessTerms', ['Demi-Sec']],
])('%s has the canonical %s %j', (text, key, expected) => {
  expect(findNames(text, key)).toEqual(expected);
});

test.each([
  ['Reds', 'red'],
  ['Tintos', 'red'],
  ['Vins blancs', 'white'],
  ['Weißweine', 'white'],
  ['Vinhos brancos', 'white'],
  ['Les Rosés', 'rose'],
  ['Bollicine', 'sparkling'],
  ['White Zinfandel', 'rose'],
])('%s gives only the type %s', (text, expected) => {
  expect(findNames(text, 'types')).toEqual([expected]);
});

test.each([
  ['Château Cheval Blanc', 'types'],
  ['Port Phillip Estate', 'types'],
  ['Sauvignon Blanc', 'types'],
  ['Dry Creek Vineyard', 'sweetnessTerms'],
  ['Dry River', 'sweetnessTerms'],
  ['Concha y Toro', 'regions'],
  ['Duck with orange', 'regions'],
  ['Ham and melon', 'grapes'],
  ['Vino Nobile di Montepulciano', 'grapes'],
  ['Aged in French oak', 'countries'],
])('%s has no %s', (text, key) => {
  expect(findNames(text, key)).toEqual([]);
});

test('the longest match comes first, with the tokens that it covers', () => {
  const { grapes } = findWineTerms('Merlot & Cabernet-Sauvignon');
  expect(grapes.map(grape => grape.tokens)).toEqual([['cabernet', 'sauvignon'], ['merlot']]);
});

test.each([
  ['Pauillac', 'Bordeaux', true],
  ['Bordeaux', 'Pauillac', true],
  ['Pauillac', 'Margaux', false],
  ['Rosso di Montalcino', 'Brunello di Montalcino', false],
])('the compatibility of %s and %s is %s', (first, second, expected) => {
  expect(areRegionsCompatible(findRegion(first), findRegion(second))).toBe(expected);
});

test('the known tokens are normalized', () => {
  expect(getKnownTermTokens()).toEqual(expect.arrayContaining(['gewurztraminer', 'chateauneuf']));
});
