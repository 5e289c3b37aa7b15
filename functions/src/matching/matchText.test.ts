import { getWineMatcher } from './wineMatcher';

// prettier-ignore
const WINES = [
  ['Dr. Loosen', 'Wehlener Sonnenuhr Riesling Spätlese', 'white', 'Germany', 'Mosel', ['Riesling']],
  ['Robert Mondavi', 'Cabernet Sauvignon', 'red', 'United States', 'Napa Valley', []],
  ['Marqués de Riscal', 'Rioja Reserva', 'red', 'Spain', 'Rioja', ['Tempranillo']],
  ['Louis Jadot', 'Bourgogne Pinot Noir', 'red', 'France', 'Burgundy', ['Pinot Noir']],
  ['Louis Jadot', 'Chablis', 'white', 'France', 'Chablis', ['Chardonnay']],
  ['Hubert Lamy', 'Saint-Aubin Premier Cru En Remilly', 'white', 'France', 'Saint-Aubin', []],
  ['Château Margaux', 'Margaux Premier Grand Cru Classé', 'red', 'France', 'Margaux', []],
  ['Château La Croix de Gay', 'Pomerol', 'red', 'France', 'Pomerol', []],
  ['Château Talbot', 'Saint-Julien', 'red', 'France', 'Saint-Julien', []],
  ['Château d’Esclans', 'Whispering Angel Rosé', 'rose', 'France', 'Provence', []],
  ['Mouton Cadet', 'Bordeaux Rouge', 'red', 'France', 'Bordeaux', []],
  ['Mouton Cadet', 'Bordeaux Blanc', 'white', 'France', 'Bordeaux', []],
  ['Jacob’s Creek', 'Shiraz', 'red', 'Australia', '', ['Shiraz']],
  ['Penfolds', 'Bin 28 Shiraz', 'red', 'Australia', '', ['Shiraz']],
  ['Billecart-Salmon', 'Brut Rosé', 'sparkling', 'France', 'Champagne', []],
].map(([wineryName, name, type, country, region, grapes]) => (
  { id: `${wineryName} / ${name}`, wineryName, name, type, country, region, grapes }
));

function matchId(query) {
  return getWineMatcher(WINES).matchText(query)?.id ?? null;
}

// prettier-ignore
test.each([
  ['a vintage, size and origin', 'Marques de Riscal Reserva 2018, Rioja, Spain 75cl', 'Marqués de Riscal / Rioja Reserva'],
  ['a two-digit vintage', "Louis Jadot Chablis '21", 'Louis Jadot / Chablis'],
  ['a shortened winery', 'Mondavi Cabernet Sauvignon, Napa', 'Robert Mondavi / Cabernet Sauvignon'],
  ['abbreviations', 'Ch. Talbot, St-Julien', 'Château Talbot / Saint-Julien'],
  ['a château alone', 'Château Margaux 2015', 'Château Margaux / Margaux Premier Grand Cru Classé'],
  ['a famous cuvée alone', 'Whispering Angel, Provence', 'Château d’Esclans / Whispering Angel Rosé'],
  ['a grape synonym', 'Jacobs Creek Syrah', 'Jacob’s Creek / Shiraz'],
  ['the grape of an appellation', 'Chardonnay, Jadot Chablis', 'Louis Jadot / Chablis'],
  ['a typo', 'Robert Mondavl Cabernet Sauvignon', 'Robert Mondavi / Cabernet Sauvignon'],
  ['joined words', 'RobertMondavi CabernetSauvignon', 'Robert Mondavi / Cabernet Sauvignon'],
  ['a split word', 'Pen folds Bin 28 Shiraz', 'Penfolds / Bin 28 Shiraz'],
])('matches a title with %s', (_description, text, expectedId) => {
  expect(matchId({ text })).toBe(expectedId);
});

test.each([
  ['another ripeness level', 'Dr. Loosen Wehlener Sonnenuhr Riesling Auslese'],
  ['another aging term', 'Marqués de Riscal Gran Reserva'],
  ['no aging term', 'Marqués de Riscal Rioja'],
  ['another grape', 'Robert Mondavi Merlot'],
  ['another appellation', 'Louis Jadot Meursault'],
  ['a village within the appellation', 'Louis Jadot Pommard Pinot Noir, Bourgogne'],
  ['a higher rank', 'Louis Jadot Chablis Premier Cru'],
  ['another cuvée', 'Robert Mondavi Woodbridge Cabernet Sauvignon'],
  ['another bin number', 'Penfolds Bin 128 Shiraz'],
  ['another color', 'Mouton Cadet Bordeaux Rosé'],
  ['no color, when there are two', 'Mouton Cadet Bordeaux'],
  ['no "rosé", for a sparkling rosé', 'Billecart-Salmon Brut'],
  ['an appellation that is also a winery', 'Margaux 2015'],
  ['a part of a château’s name', 'Château Le Gay Pomerol'],
  ['a shared vineyard and no winery', 'Saint Aubin 1er Cru En Remilly'],
  ['a winery alone', 'Louis Jadot'],
  ['a grape alone', 'Cabernet Sauvignon'],
  ['no words', ' – '],
])('refuses a title with %s', (_description, text) => {
  expect(matchId({ text })).toBeNull();
});

test('uses the type to choose between colors', () => {
  expect(matchId({ text: 'Mouton Cadet Bordeaux', type: 'white' })).toBe(
    'Mouton Cadet / Bordeaux Blanc',
  );
});

test('refuses a wine of another type', () => {
  expect(matchId({ text: 'Château Talbot', type: 'white' })).toBeNull();
});

test('combines wineryName with the text', () => {
  expect(matchId({ text: 'Chablis', wineryName: 'Maison Louis Jadot' })).toBe(
    'Louis Jadot / Chablis',
  );
});

test('matches nothing in an empty catalog', () => {
  expect(getWineMatcher([]).matchText({ text: 'Louis Jadot Chablis' })).toBeNull();
});
