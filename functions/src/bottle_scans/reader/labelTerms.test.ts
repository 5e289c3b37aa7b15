import { recognizeLines } from '../../../../test/support/labelPasses';

function createSmallPrint(text) {
  return { text, prominence: 0.3 };
}

// prettier-ignore
test.each([
  ['a village beside the country', ['CHABLIS', 'MEURSAULT - COTE D’OR - FRANCE'], 'Chablis'],
  ['a village inside the declared region', ['BOURGOGNE', 'APPELLATION BOURGOGNE CONTROLEE', createSmallPrint('BEAUNE')], 'Burgundy'],
  ['a grower’s village', ['BOURGOGNE', 'VITICULTEUR A VOSNE-ROMANEE'], 'Burgundy'],
  ['a postal code', ['LANGHE', '12060 BAROLO'], 'Langhe'],
  ['a bottler on several lines', ['ZINFANDEL', 'BOTTLED BY', 'BELORME CELLARS', 'NAPA, CALIFORNIA'], ''],
  ['a village in the producer’s name', ['CHATEAU DE MEURSAULT', 'BOURGOGNE'], 'Burgundy'],
  ['another appellation later in the producer’s name', ['CHATEAU CAP DE FAUGERES', 'CASTILLON'], 'Castillon'],
  ['a producer named after its town', ['HOSPICES DE BEAUNE', 'POUILLY-FUISSE'], 'Pouilly-Fuissé'],
  ['a vineyard named after a place', ['BENDIGO VINEYARD', 'CENTRAL OTAGO'], 'Central Otago'],
  ['an origin after the importer', ['IMPORTED BY ACME, NAPA', 'MALBEC', 'MENDOZA'], 'Mendoza'],
  ['a table wine’s address', ['VIN DE FRANCE', 'MEURSAULT - FRANCE'], ''],
  ['dropped spaces', ['ESPUMANTEDEVINHO VERDE'], 'Vinho Verde'],
  ['only an address', ['BELORME', 'POMMARD - FRANCE'], 'Burgundy'],
  ['an origin beside its country', ['BELORME', 'BAROSSA VALLEY, AUSTRALIA'], 'Barossa'],
  ['an appellation below its region', ['GRAND VIN DE BORDEAUX', 'PAUILLAC'], 'Pauillac'],
  ['a namesake region in another country', ['BELORME', 'LA RIOJA, ARGENTINA'], ''],
  ['a year joined to it', ['BELORME', 'RIOJA2019'], 'Rioja'],
  ['a foreign place in the cuvée', ['POMMARD CLONE', createSmallPrint('RUSSIAN RIVER VALLEY')], 'Russian River Valley'],
  ['an ambiguous place beside the formula', ['BELORME', 'ALICANTE DENOMINACION DE ORIGEN'], 'Alicante'],
  ['an ambiguous place as a cuvée', ['BELORME', 'VICTORIA', 'MALBEC', 'ARGENTINA'], ''],
  ['several doubtful letters', ['BELORME', '[BG]E[UV]REY CHAM[HB]ER[FT]IN'], 'Gevrey-Chambertin'],
  ['an appellation after the bottling statement', ['BORDEAUX', 'MIS EN BOUTEILLE AU CHATEAU', 'MARGAUX'], 'Margaux'],
])('reads the region of a label with %s', async (_description, lines, expected) => {
  expect((await recognizeLines(lines)).reading.region).toBe(expected);
});

test('takes the country from an address', async () => {
  const { reading } = await recognizeLines(['MERLOT', 'MIS EN BOUTEILLE PAR BELORME, FRANCE']);
  expect(reading.country).toBe('France');
});

test('reads a short country name in legal text without spaces', async () => {
  expect((await recognizeLines(['MERLOT', 'WINEOFCHILE'])).reading.country).toBe('Chile');
});

test.each([
  [['BELORME', 'DORSHEIMER PITTERMANNCHEN RIESLING', 'NAHE'], ['Riesling']],
  [['BELORME', '2018er ORTEGA', 'PFALZ'], ['Ortega']],
  [['BELORME', 'PINOT NOIR2'], ['Pinot Noir']],
  [
    ['BELORME', 'YRAH & VIOGNIER'],
    ['Syrah', 'Viognier'],
  ],
  [['BELORME', 'CHABLIS', 'RIESL[EI]NG'], []],
  [['XAVIER', 'VIGNON'], []],
  [['BELORME', 'BODEGAS ORTEGA'], []],
  [['CANTINA CORTESE', 'BAROLO'], []],
])('%j names the grapes %j', async (lines, expected) => {
  expect((await recognizeLines(lines)).reading.grapes).toEqual(expected);
});

test.each([
  [['FAMILIA BLANCO', 'MAIRENA BONARDA']],
  [['QUINTA DO PORTAL', 'DOURO', 'TINTO']],
  [['COSTA BOAL', 'TOURIGA NACIONAL']],
  [['BELORME', createSmallPrint('PORT'), 'ALENTEJO', 'VINHO TINTO']],
])('a type word in a name or a fragment does not change the red of %j', async lines => {
  expect((await recognizeLines(lines)).reading.type).toBe('red');
});

test('keeps the Port of a varietal Port', async () => {
  expect((await recognizeLines(['BELORME', 'ZINFANDEL PORT'])).reading.type).toBe('fortified');
});

test('takes the aging term in the largest type', async () => {
  const lines = ['BELORME', 'RIOJA RESERVA', createSmallPrint('CRIANZA EN BOTELLA')];
  expect((await recognizeLines(lines)).reading.styleId).toBe('rioja-reserva');
});

test.each([
  ['SWEET RED', 'red'],
  ['Xqa red Wzk', null],
])('the doubtful line %s gives the type %s', async (text, expected) => {
  const { reading } = await recognizeLines(['BELORME', { text, confidence: 0.7 }]);
  expect(reading.type).toBe(expected);
});

test('reads a grape that runs over two lines', async () => {
  const { reading } = await recognizeLines(['BELORME', 'CABERNET', 'FRANC']);
  expect(reading.grapes).toEqual(['Cabernet Franc']);
});

test('does not read a clearly printed name as the grape that it resembles', async () => {
  expect((await recognizeLines(['CHATEAU MERLET', 'GRAVES'])).reading.grapes).toEqual([]);
});

test('ignores the color words of a sentence', async () => {
  const lines = [
    'BELORME',
    'CHARDONNAY',
    'Grown beside the old red windmill behind our farmhouse kitchen',
  ];
  expect((await recognizeLines(lines)).reading.name).toBe('Chardonnay');
});
