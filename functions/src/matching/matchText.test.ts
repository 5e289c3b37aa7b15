import { getWineMatcher } from './wineMatcher';

const FLAGSHIP = { isFlagship: true };

// prettier-ignore
const WINES = [
  ['Dr. Loosen', 'Wehlener Sonnenuhr Riesling Spätlese', 'white', 'Germany', 'Mosel', ['Riesling']],
  ['Robert Mondavi', 'Cabernet Sauvignon', 'red', 'United States', 'Napa Valley', []],
  ['Marqués de Riscal', 'Rioja Reserva', 'red', 'Spain', 'Rioja', ['Tempranillo']],
  ['Louis Jadot', 'Bourgogne Pinot Noir', 'red', 'France', 'Burgundy', ['Pinot Noir']],
  ['Louis Jadot', 'Chablis', 'white', 'France', 'Chablis', ['Chardonnay']],
  ['Louis Latour', 'Corton-Charlemagne Grand Cru', 'white', 'France', 'Corton-Charlemagne', []],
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
  ['Château Canon', 'Saint-Émilion Grand Cru', 'red', 'France', 'Saint-Émilion', []],
  ['Château Potensac', 'Médoc', 'red', 'France', 'Médoc', []],
  ['Château de Beaucastel', 'Châteauneuf-du-Pape', 'red', 'France', 'Châteauneuf-du-Pape', []],
  ['Domaine de la Romanée-Conti', 'La Tâche', 'red', 'France', 'La Tâche', []],
  ['Krug', 'Grande Cuvée', 'sparkling', 'France', 'Champagne', []],
  ['Veuve Clicquot', 'Yellow Label Brut', 'sparkling', 'France', 'Champagne', []],
  ['Mionetto', 'Il Prosecco', 'sparkling', 'Italy', 'Prosecco', []],
  ['Mionetto', 'Prestige Prosecco Treviso Brut', 'sparkling', 'Italy', 'Prosecco', []],
  ['Ca’ Marcanda', 'Promis', 'red', 'Italy', 'Tuscany', []],
  ['Gaja', 'Barbaresco', 'red', 'Italy', 'Barbaresco', [], FLAGSHIP],
  ['Berlucchi', '’61 Franciacorta Satèn', 'sparkling', 'Italy', 'Franciacorta', []],
  ['Taylor Fladgate', '10 Year Tawny Port', 'fortified', 'Portugal', 'Porto', []],
  ['Ravenswood', 'Lodi Old Vine Zinfandel', 'red', 'United States', 'Lodi', []],
  ['Josh Cellars', 'Legacy Red Blend', 'red', 'United States', 'California', []],
  ['Penfolds', 'Koonunga Hill Shiraz', 'red', 'Australia', '', ['Shiraz']],
  ['Penfolds', 'Koonunga Hill Cabernet Sauvignon', 'red', 'Australia', '', []],
  ['Concha y Toro', 'Frontera Merlot', 'red', 'Chile', '', []],
  ['Casillero del Diablo', 'Merlot', 'red', 'Chile', '', []],
  ['Dom Pérignon', 'Vintage Brut', 'sparkling', 'France', 'Champagne', []],
  ['Pascal Jolivet', 'Sancerre', 'white', 'France', 'Sancerre', []],
  ['Pascal Jolivet', 'Sancerre Rosé', 'rose', 'France', 'Sancerre', []],
  ['Graham’s', 'Vintage Port', 'fortified', 'Portugal', 'Porto', []],
  ['Graham Beck', 'Brut', 'sparkling', 'South Africa', '', []],
  ['Louis Jadot', 'Chassagne-Montrachet Blanc', 'white', 'France', 'Chassagne-Montrachet', []],
  ['Wieninger', 'Wiener Gemischter Satz', 'white', 'Austria', 'Vienna', []],
  ['Joh. Jos. Prüm', 'Riesling Kabinett', 'white', 'Germany', 'Mosel', []],
  ['S.A. Prüm', 'Riesling Auslese', 'white', 'Germany', 'Mosel', []],
  ['JP Chenet', 'Merlot', 'red', 'France', '', []],
  ['Jean-Paul Chenet', 'Syrah', 'red', 'France', '', []],
  ['Opus One', 'Napa Valley', 'red', 'United States', 'Napa Valley', [], FLAGSHIP],
  ['Opus One', 'Overture', 'red', 'United States', 'Napa Valley', []],
  ['The Prisoner Wine Co', 'The Prisoner Red Blend', 'red', 'United States', 'California', [], FLAGSHIP],
  ['The Prisoner Wine Co', 'The Prisoner Pinot Noir', 'red', 'United States', 'California', []],
  ['Gaja', 'Sperss', 'red', 'Italy', 'Barolo', []],
].map(([wineryName, name, type, country, region, grapes, fields]) => (
  { id: `${wineryName} / ${name}`, wineryName, name, type, country, region, grapes, ...fields }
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
  ['a grand cru without its rank', 'Louis Latour Corton-Charlemagne', 'Louis Latour / Corton-Charlemagne Grand Cru'],
  ['a château alone', 'Château Margaux 2015', 'Château Margaux / Margaux Premier Grand Cru Classé'],
  ['a famous cuvée alone', 'Whispering Angel, Provence', 'Château d’Esclans / Whispering Angel Rosé'],
  ['a grape synonym', 'Jacobs Creek Syrah', 'Jacob’s Creek / Shiraz'],
  ['the grape of an appellation', 'Chardonnay, Jadot Chablis', 'Louis Jadot / Chablis'],
  ['two words for one type', 'Mionetto Il Prosecco Spumante', 'Mionetto / Il Prosecco'],
  ['a typo', 'Robert Mondavl Cabernet Sauvignon', 'Robert Mondavi / Cabernet Sauvignon'],
  ['joined words', 'RobertMondavi CabernetSauvignon', 'Robert Mondavi / Cabernet Sauvignon'],
  ['a split word', 'Pen folds Bin 28 Shiraz', 'Penfolds / Bin 28 Shiraz'],
  ['an appellation’s initials', 'Beaucastel CdP', 'Château de Beaucastel / Châteauneuf-du-Pape'],
  ['a bin number and no grape', 'Penfolds, Bin 28', 'Penfolds / Bin 28 Shiraz'],
  ['a bare bin number', 'Penfolds 28', 'Penfolds / Bin 28 Shiraz'],
  ['an edition', 'Krug Grande Cuvée 171ème Édition', 'Krug / Grande Cuvée'],
  ['a classification rank', 'Cht Talbot 4ème Cru Classé', 'Château Talbot / Saint-Julien'],
  ['a cru bourgeois rank', 'Château Potensac Médoc Cru Bourgeois Exceptionnel', 'Château Potensac / Médoc'],
  ['the winery’s other name', 'Taylor’s 10 Year Old Tawny Port', 'Taylor Fladgate / 10 Year Tawny Port'],
  ['the winery’s owner', 'Ca’ Marcanda (Gaja) Promis', 'Ca’ Marcanda / Promis'],
  ['a winery named after another vineyard', 'Romanée-Conti La Tâche', 'Domaine de la Romanée-Conti / La Tâche'],
  ['a year that is part of the name', 'Berlucchi ’61 Franciacorta Satèn', 'Berlucchi / ’61 Franciacorta Satèn'],
  ['a spelling by ear', 'Veuve Clicko Yellow Label', 'Veuve Clicquot / Yellow Label Brut'],
  ['the brand’s owner', 'Concha y Toro Casillero del Diablo Merlot', 'Casillero del Diablo / Merlot'],
  ['a year for "Vintage"', 'Dom Perignon 2012', 'Dom Pérignon / Vintage Brut'],
  ['an age in words', 'Taylor Fladgate Ten Year Old Tawny', 'Taylor Fladgate / 10 Year Tawny Port'],
  ['all of one name and part of its sibling’s', 'Jolivet Sancerre, Loire', 'Pascal Jolivet / Sancerre'],
  ['initials for the winery’s given names', 'Riesling Kabinett, JJ Prüm', 'Joh. Jos. Prüm / Riesling Kabinett'],
  ['initials that the winery joins too', 'JP Chenet Merlot', 'JP Chenet / Merlot'],
  ['the winery of a flagship and its subregion', 'Opus One, Oakville', 'Opus One / Napa Valley'],
  ['the name that a flagship shares with its winery', 'The Prisoner, California', 'The Prisoner Wine Co / The Prisoner Red Blend'],
  ['a dotted abbreviation before a surname', 'Chablis A.C., Jadot', 'Louis Jadot / Chablis'],
  ['no possessive', 'Graham Port 1994', 'Graham’s / Vintage Port'],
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
  ['"Trocken" on a sweet wine', 'Dr. Loosen Wehlener Sonnenuhr Riesling Spätlese Trocken'],
  ['the grand cru that starts another’s name', 'Louis Latour Corton Grand Cru'],
  ['Clos for Château', 'Clos Canon Saint-Émilion Grand Cru'],
  ['the words that two of a maker’s wines share', 'Mionetto Prosecco Brut'],
  ['a range and no grape', 'Penfolds Koonunga Hill'],
  ['one word of a longer name and no winery', 'The Legacy 2019'],
  ['the larger appellation and a color', 'Jadot Bourgogne Blanc'],
  ['a blend for a varietal', 'Penfolds Bin 28 Red Blend'],
  ['a winery alone', 'Louis Jadot'],
  ['the winery of a flagship that is named by its appellation', 'Gaja, Piedmont'],
  ['two phrases for one appellation and no winery', 'Wiener Gemischter Satz'],
  ['another winery’s initials', 'J.J. Prüm Riesling Auslese'],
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

test.each([
  { text: 'Ravenswood Old Vine Zinfandel', region: 'Napa Valley' },
  { text: 'Château Canon', region: 'Canon-Fronsac' },
  { text: 'Jacob’s Creek Shiraz', country: 'Argentina' },
  { text: 'Penfolds Bin 28', grapes: ['Merlot'] },
])('refuses a wine that a stated fact contradicts: %j', query => {
  expect(matchId({ text: query.text })).not.toBeNull();
  expect(matchId(query)).toBeNull();
});

test('accepts a stated region that contains the wine’s', () => {
  expect(matchId({ text: 'Château Talbot', region: 'Bordeaux' })).not.toBeNull();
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
