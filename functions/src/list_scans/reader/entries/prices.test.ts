import { parseTextPage } from '../../../../../test/support/textBoxes';

function readServings(page) {
  return parseTextPage(page).map(({ prices }) =>
    prices
      .map(({ amount, serving, volumeText }) => `${amount} ${serving} ${volumeText ?? ''}`.trim())
      .join(', '),
  );
}

it('reads "12,50 €" as 12.5 and keeps the printed form', () => {
  expect(parseTextPage('Muga Rioja     12,50 €')).toMatchObject([
    { prices: [{ amount: 12.5, serving: 'bottle' }], price: '12,50 €' },
  ]);
});

it('reads two pours as glasses, whatever they cost', () => {
  expect(parseTextPage('Sesti Brunello di Montalcino     48/80 3oz/5oz')[0].prices).toEqual([
    { amount: 48, serving: 'glass', volumeMl: 89, volumeText: '3 oz' },
    { amount: 80, serving: 'glass', volumeMl: 148, volumeText: '5 oz' },
  ]);
});

it.each([
  ['34 / 9', '34 bottle, 9 glass'],
  ['16 / 36.5 / 70', '16 glass, 36.5 carafe, 70 bottle'],
  ['28 / 50', '28 half, 50 bottle'],
  ['50 / 105', '50 bottle, 105 magnum'],
  ['bottle 34 / magnum 90', '34 bottle, 90 magnum'],
  ['0,2 l 7,50   0,75 l 26,00', '7.5 glass 0.2 l, 26 bottle 0.75 l'],
  ['0,21 7,50   0,751 26,00', '7.5 glass 0.2 l, 26 bottle 0.75 l'],
  ['verre 12cl 6 / pichet 50cl 19', '6 glass 12 cl, 19 carafe 50 cl'],
  ['1/2 bottle   24', '24 half'],
  ['demi-bouteille   24', '24 half'],
  ['50cl   44', '44 half 50 cl'],
  ['1.5L   120', '120 magnum 1.5 l'],
])('says what the prices of "%s" buy', (text, expected) => {
  expect(readServings(`Muga Rioja     ${text}`)).toEqual([expected]);
});

it.each([
  ['Sauternes 37.5cl, France', '45 half 37.5 cl'],
  ['Magnum Muga Rioja', '45 magnum'],
  ['Coupe de Champagne', '45 glass'],
  ['Glass Mountain Chardonnay', '45 bottle'],
])('reads the serving of "%s" from its name', (name, expected) => {
  expect(readServings(`${name}     45`)).toEqual([expected]);
});

it('gives each titled column its pour', () => {
  expect(
    readServings(`
    #Reds         125ml   175ml   250ml   Bottle
    Muga Rioja    6.50    8.50    11.50   32.00
  `),
  ).toEqual(['6.5 glass 125 ml, 8.5 glass 175 ml, 11.5 glass 250 ml, 32 bottle']);
});

it('reads a single price by the title of its column', () => {
  expect(
    readServings(`
    #Reds            Glass     Bottle
    Muga Rioja       9
    Vajra Barolo     n/a       90
  `),
  ).toEqual(['9 glass', '90 bottle']);
});

it('reads a single untitled price by the other rows', () => {
  expect(
    readServings(`
    Banfi Chianti    8         32
    Muga Rioja       9
    Vajra Barolo               90
  `),
  ).toEqual(['8 glass, 32 bottle', '9 glass', '90 bottle']);
});

it('reads the prices under "Wines by the glass" as glass prices', () => {
  expect(readServings('#Wines by the glass\nMuga Rioja     24')).toEqual(['24 glass']);
});

it('takes a section that is too cheap for bottles for glasses', () => {
  expect(readServings('Muga Rioja       $14\nBanfi Chianti    $12')).toEqual([
    '14 glass',
    '12 glass',
  ]);
});

it('gives the prices of a heading to the wines under it', () => {
  expect(readServings('#Red wines     8 / 30\nMuga Rioja\nBanfi Chianti')).toEqual([
    '8 glass, 30 bottle',
    '8 glass, 30 bottle',
  ]);
});

it('gives a line of prices under a heading to the wines that follow it', () => {
  expect(readServings('#House wines\nGlass $7   Carafe $24\nChardonnay\nMerlot')).toEqual([
    '7 glass, 24 carafe',
    '7 glass, 24 carafe',
  ]);
});

it('reads column titles without a unit as pours', () => {
  expect(readServings('#Reds         175     750\nMuga Rioja    8.50    32.00')).toEqual([
    '8.5 glass 175 ml, 32 bottle 750 ml',
  ]);
});

it('reads the bottle column under "Half bottles" as halves', () => {
  expect(readServings('#Half bottles     Bottle\nMuga Rioja        24')).toEqual(['24 half']);
});

it('takes an unread column title from another section', () => {
  const entries = parseTextPage(`
    #Whites             175ml    250ml    Bottle
    Hugel Riesling      6.20     8.40     24.00

    #Reds               175ml             Bottle
    Catena Malbec       7.60     10.40    30.00
  `);
  expect(entries[1].prices[1].volumeMl).toBe(250);
});

it('reads a fraction of a liter in a name as a carafe', () => {
  const [entry] = parseTextPage('Chianti 1/2 l      7,00');
  expect(entry.prices[0].serving).toBe('carafe');
});

it('ends the half bottles at the next heading of their size', () => {
  const entries = parseTextPage(`
    #Half bottles
    Ridge Zinfandel      55

    #American reds
    Heitz Cabernet       240
  `);
  expect(entries.map(({ prices }) => prices[0].serving)).toEqual(['half', 'bottle']);
});

it('takes one high price among unlabeled glasses for a bottle', () => {
  const entries = parseTextPage(`
    #Sparkling
    Altamira Prosecco     11
    Belmondo Cava         9
    Orvane Champagne      110
  `);
  expect(entries.map(({ prices }) => prices[0].serving)).toEqual(['glass', 'glass', 'bottle']);
});
