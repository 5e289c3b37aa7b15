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
  ['Fontanafredda', 'Briccotondo Barbera', 'red', 'Italy', 'Piedmont'],
  ['Caymus', 'Napa Valley Cabernet Sauvignon', 'red', 'United States', 'Napa Valley'],
  ['McGuigan', 'Black Label Red', 'red', 'Australia', 'South Eastern Australia'],
  ['Yellow Tail', 'Rosé', 'rose', 'Australia', 'South Eastern Australia'],
  ['Pacific Rim', 'Dry Riesling', 'white', 'United States', 'Columbia Valley'],
  ['Oremus', 'Mandolás Dry Furmint', 'white', 'Hungary', 'Tokaj'],
  ['Inniskillin', 'Vidal Icewine', 'dessert', 'Canada', 'Niagara Peninsula'],
  ['Pillitteri', 'Sparkling Vidal Icewine', 'dessert', 'Canada', 'Niagara Peninsula'],
  ['La Linda', 'Malbec', 'red', 'Argentina', 'Mendoza'],
  ['Santa Carolina', 'Reserva Carménère', 'red', 'Chile', 'Rapel Valley'],
  ['Kleine Zalze', 'Vineyard Selection Chenin Blanc', 'white', 'South Africa', 'Stellenbosch'],
  ['Frank Family', 'Reserve Zinfandel', 'red', 'United States', 'Napa Valley'],
  ['Banfi', 'Rosso di Montalcino', 'red', 'Italy', 'Rosso di Montalcino'],
  ['Château Thivin', 'Côte de Brouilly', 'red', 'France', 'Côte de Brouilly'],
  ['Château Batailley', 'Pauillac', 'red', 'France', 'Pauillac'],
  ['Château Rauzan-Ségla', 'Margaux', 'red', 'France', 'Margaux'],
  ['Ferghettina', 'Franciacorta Satèn', 'sparkling', 'Italy', 'Franciacorta'],
  ['Contadi Castaldi', 'Franciacorta Brut', 'sparkling', 'Italy', 'Franciacorta'],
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
  ['a château’s neighboring appellation', 'Brouilly, Château Thivin'],
  ['a neighboring appellation and the surrounding one', 'Château Thivin Brouilly, Beaujolais'],
  ['a part of a Bordeaux château’s name', 'Ségla, Margaux'],
  ['an appellation of another grape', 'Fontanafredda Briccotondo Gavi'],
  ['a larger region in place of the name’s', 'Caymus California Cabernet Sauvignon'],
  ['a grape in place of the blend’s color', 'McGuigan Black Label Shiraz'],
  ['a sweet grape, for a dry wine', 'Yellow Tail Pink Moscato'],
  ['no "Dry" before its grape', 'Pacific Rim Riesling'],
  ['"Sparkling", for a still dessert wine', 'Inniskillin Sparkling Vidal Icewine'],
  ['no "Sparkling", for a sparkling dessert wine', 'Pillitteri Vidal Icewine'],
  ['"Brut", for a still wine', 'La Linda Brut Malbec'],
  ['"de Familia" after Reserva', 'Santa Carolina Reserva de Familia Carménère'],
  ['"Satèn"', 'Contadi Castaldi Franciacorta Satèn'],
  ['no "Satèn"', 'Ferghettina Franciacorta Brut'],
  ['another selection', 'Kleine Zalze Cellar Selection Chenin Blanc'],
  ['a cuvée that resembles a winery prefix', 'Banfi Centine Rosso'],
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
  ['a larger region after the grape', 'Caymus Cabernet Sauvignon, California', 'Caymus'],
  ['a dry grape, for a dry wine', 'Yellow Tail Rosé, Grenache', 'Yellow Tail'],
  ['a cuvée but no "Dry"', 'Oremus Mandolás Furmint', 'Oremus'],
  ['no "Family" at the end of the winery', 'Frank Reserve Zinfandel', 'Frank Family'],
  ['a misspelled winery prefix', 'Cantinne Banfi Rosso di Montalcino', 'Banfi'],
  ['a château’s surrounding appellation', 'Château Batailley, Médoc', 'Château Batailley'],
])('matches a title with %s', (_description, text, expectedId) => {
  expect(matchText({ text })?.id).toBe(expectedId);
});

test('a stated type stands in for the color in the name', () => {
  expect(matchText({ text: 'Vacheron Sancerre', type: 'red' })?.id).toBe('Domaine Vacheron');
});
