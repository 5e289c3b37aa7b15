import fc from 'fast-check';
import { calculateMatchScore, tasteSchema } from '../taste';
import { getKnownTermTokens } from './findWineTerms';
import { estimateWine } from './estimateWine';
import { parseTasteCell } from './tables/rows';

const readTaste = (name, fields = {}) => estimateWine({ name, ...fields }).taste;

test.each([
  ['Muscadet', 'white', [1, 4.5, 1, 1.3]],
  ['Pinot Grigio', 'white', [1.3, 3.5, 1, 1.7]],
  ['Mosel Riesling Spätlese', 'white', [3.4, 4.6, 1, 2.2]],
  ['Prosecco Extra Dry', 'sparkling', [2.2, 3.6, 1, 1.6]],
  ['Champagne demi-sec', 'sparkling', [3.2, 4, 1, 2.7]],
  ['White Zinfandel', 'rose', [3.1, 2.8, 1, 1.8]],
  ['Rioja Reserva', 'red', [1.1, 3.4, 3.4, 3.7]],
  ['Oakville Cabernet', 'red', [1.2, 3, 4.2, 4.8]],
  ['Barsac', 'dessert', [4.8, 3.4, 1, 4.5]],
  ['Fino Sherry', 'fortified', [1, 2.6, 1, 2.2]],
  ['Pedro Ximénez', 'fortified', [5, 1.5, 1, 5]],
])('%s is a %s wine near its anchor on the scale', (name, expectedType, anchor) => {
  const { type, taste } = estimateWine({ name });
  expect(type).toBe(expectedType);
  expect(calculateMatchScore(taste, parseTasteCell(anchor))).toBeGreaterThanOrEqual(97);
});

test.each([
  ['Château Cheval Blanc Saint-Émilion', 'red'],
  ['Port Phillip Estate Pinot Noir', 'red'],
  ['California Zinfandel', 'red'],
  ['Sancerre Rouge', 'red'],
  ['Vinho Fino Tinto Seco', 'red'],
  ['Red Slate Dry Riesling', 'white'],
  ['Vinho Verde Alvarinho', 'white'],
  ['Jurançon Sec', 'white'],
  ['Pinot Noir Brut Rosé', 'sparkling'],
  ['White Port', 'fortified'],
])('the type of %s is %s', (name, expected) => {
  expect(estimateWine({ name }).type).toBe(expected);
});

test.each([
  ['Vouvray Moelleux', 'Vouvray Sec'],
  ['Champagne Sec', 'Champagne Brut'],
  ['Champagne Sec', 'Vouvray Sec'],
  ['Lambrusco Amabile', 'Lambrusco Secco'],
  ['Riesling Auslese', 'Riesling Auslese trocken'],
  ['Vinho Tinto Suave', 'Vinho Tinto Seco'],
  ['Cream Sherry', 'Oloroso Sherry'],
])('%s is clearly sweeter than %s', (sweeterName, drierName) => {
  expect(readTaste(sweeterName).sweetness).toBeGreaterThan(readTaste(drierName).sweetness + 1);
});

test('a Spätlese with high alcohol has fermented to dryness', () => {
  expect(readTaste('Riesling Spätlese', { abv: 13.5 }).sweetness).toBeLessThanOrEqual(2);
});

test('low alcohol does not make an early-picked wine sweet', () => {
  expect(readTaste('Vinho Verde', { abv: 9 }).sweetness).toBeLessThan(2);
});

test('more alcohol gives more body', () => {
  expect(readTaste('Merlot', { abv: 15 }).body).toBeGreaterThan(
    readTaste('Merlot', { abv: 12 }).body,
  );
});

test('an implausible alcohol value is ignored', () => {
  expect(readTaste('Merlot', { abv: 0.135 })).toEqual(readTaste('Merlot'));
});

test('percentages outrank the order of grapes', () => {
  const taste = readTaste('', { grapes: ['Gamay 5%', 'Tannat 95%'] });
  expect(taste.tannin).toBeGreaterThan(4.5);
});

test('a Sauternes filed as white keeps that type and tastes sweet', () => {
  const style = estimateWine({ name: 'Réserve', type: 'white', region: 'Sauternes, Bordeaux' });
  expect(style).toMatchObject({ type: 'white', taste: { sweetness: 4.8 } });
});

test('a table wine from a winery in Porto does not taste like Port', () => {
  expect(readTaste('Reserva', { type: 'red', region: 'Porto', abv: 13.5 }).sweetness).toBeLessThan(
    2,
  );
});

test('terms inside the winery name are ignored', () => {
  const taste = readTaste('Sweet Valley Wines Merlot', { wineryName: 'Sweet Valley Wines' });
  expect(taste).toEqual(readTaste('Merlot'));
});

test('a region of another country than the given one is ignored', () => {
  expect(estimateWine({ name: 'Hearty Burgundy', country: 'USA' }).region).toBe('');
});

test.each([
  ['Neudorf, Nelson, New Zealand', 'Nelson'],
  ['Cuvée Nelson', ''],
])('the ordinary word in "%s" gives the region "%s"', (name, expected) => {
  expect(estimateWine({ name }).region).toBe(expected);
});

test('a sweet white does not take the flavors of its region’s dry white', () => {
  expect(estimateWine({ name: 'Bordeaux Moelleux' }).flavors).toContain('honey');
});

test('a sugar level outranks a label term', () => {
  expect(readTaste('Dry Riesling', { sugarGramsPerLiter: 35 }).sweetness).toBe(3);
});

test('a known taste value outranks a sugar level', () => {
  const fields = { sugarGramsPerLiter: 35, knownTaste: { sweetness: 1.2 } };
  expect(readTaste('Riesling', fields).sweetness).toBe(1.2);
});

test('an appellation gives its region, country and certain grape', () => {
  expect(estimateWine({ name: 'barolo 2019' })).toMatchObject({
    region: 'Barolo',
    country: 'Italy',
    grapes: ['Nebbiolo'],
  });
});

test('a grape that is only usual in a region is not returned', () => {
  expect(estimateWine({ name: 'Napa Valley Red' }).grapes).toEqual([]);
});

test('a named grape keeps its synonym, and an abbreviation is expanded', () => {
  expect(estimateWine({ name: 'SHIRAZ CAB SAUV' }).grapes).toEqual([
    'Shiraz',
    'Cabernet Sauvignon',
  ]);
});

test('unrecognized text has no type, no flavors and no confidence', () => {
  expect(estimateWine({ name: 'Opening hours' })).toMatchObject({
    type: null,
    flavors: [],
    confidence: 0,
  });
});

test('any mix of terms and numbers gives a taste on the scale', () => {
  const nameArbitrary = fc.array(fc.constantFrom(...getKnownTermTokens()), { maxLength: 8 });
  fc.assert(
    fc.property(nameArbitrary, fc.double(), fc.double(), (tokens, abv, sugarGramsPerLiter) => {
      const taste = readTaste(tokens.join(' '), { abv, sugarGramsPerLiter });
      expect(tasteSchema.safeParse(taste).success).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
