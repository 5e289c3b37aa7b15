import { getWineMatcher } from './wineMatcher';

// prettier-ignore
const WINES = [
  ['Montes', 'Alpha Cabernet Sauvignon', 'red', 'Chile', 'Colchagua Valley'],
  ['Roda', 'Roda I Reserva', 'red', 'Spain', 'Rioja'],
  ['Domaine Vacheron', 'Sancerre Rouge', 'red', 'France', 'Sancerre'],
  ['Crios', 'Rosé of Malbec', 'rose', 'Argentina', 'Mendoza'],
  ['Billecart-Salmon', 'Brut Rosé', 'sparkling', 'France', 'Champagne'],
  ['The Prisoner', 'Unshackled Red Blend', 'red', 'United States', 'California'],
  ['Allegrini', 'Amarone della Valpolicella Classico', 'red', 'Italy', 'Amarone della Valpolicella'],
  ['Joseph Drouhin', 'Petit Chablis', 'white', 'France', 'Petit Chablis'],
  ['Produttori del Barbaresco', 'Barbaresco', 'red', 'Italy', 'Barbaresco'],
  ['Castellare', 'Chianti Classico', 'red', 'Italy', 'Chianti Classico'],
  ['Chave', 'Hermitage', 'red', 'France', 'Hermitage'],
  ['Barefoot', 'Chardonnay', 'white', 'United States', 'California'],
  ['Columbia Winery', 'Merlot', 'red', 'United States', 'Columbia Valley'],
  ['Villa Wolf', 'Riesling', 'white', 'Germany', 'Pfalz', 2.6],
  ['Trimbach', 'Riesling', 'white', 'France', 'Alsace', 1.2],
].map(([wineryName, name, type, country, region, sweetness]) => (
  { id: wineryName, wineryName, name, type, country, region, sweetness, grapes: [] }
));

const { matchText } = getWineMatcher(WINES);

test.each([
  ['a letter that the name lacks', 'Montes Alpha M 2018'],
  ['no letter, where the name has one', 'Roda Reserva'],
  ['an appellation that is usually of another color', 'Domaine Vacheron Sancerre'],
  ['a grape that is usually of another color', 'Crios Malbec'],
  ['a grape, where the range has a blend', 'The Prisoner Unshackled Pinot Noir'],
  ['an appellation that is part of the wine’s', 'Allegrini Valpolicella Classico'],
  ['the appellation without its qualifier', 'Joseph Drouhin Chablis'],
  ['another appellation than the winery’s name has', 'Produttori del Barbaresco Langhe Nebbiolo'],
  ['"Buttery"', 'Barefoot Buttery Chardonnay'],
  ['a region that is another winery’s name', 'Barefoot Columbia Valley Merlot'],
  ['"Dry", for an off-dry wine', 'Villa Wolf Dry Riesling'],
])('refuses a title with %s', (_description, text) => {
  expect(matchText({ text })).toBeNull();
});

test.each([
  ['an initial', 'Petit Chablis, J. Drouhin', 'Joseph Drouhin'],
  ['a dotted abbreviation', 'Chave Hermitage A.O.P.', 'Chave'],
  ['an elided article', 'Chave L’Hermitage', 'Chave'],
  ['a mark for "vegan"', 'Montes Alpha Cabernet Sauvignon (V)', 'Montes'],
  ['no "Brut", for a Champagne', 'Billecart-Salmon Rosé', 'Billecart-Salmon'],
  ['no "Classico"', 'Castellare Chianti', 'Castellare'],
  ['"Dry", for a dry wine', 'Trimbach Dry Riesling', 'Trimbach'],
])('matches a title with %s', (_description, text, expectedId) => {
  expect(matchText({ text })?.id).toBe(expectedId);
});

test('a stated type stands in for the color in the name', () => {
  expect(matchText({ text: 'Vacheron Sancerre', type: 'red' })?.id).toBe('Domaine Vacheron');
});
