import { recognizeLines } from '../../../../test/support/labelPasses';

async function readLines(lines, wines = []) {
  return (await recognizeLines(lines, { wines })).reading;
}

test('joins a winery that is set on several lines', async () => {
  const reading = await readLines([
    { text: 'CHATEAU DU', prominence: 0.4 },
    { text: 'BOUSQUET', prominence: 1 },
  ]);
  expect(reading.wineryName).toBe('Château du Bousquet');
});

test('takes the line that says Vineyards as the winery, and the larger one as the cuvée', async () => {
  const reading = await readLines(['GEYSERVILLE ROAD', 'RIDGE VINEYARDS', 'ZINFANDEL']);
  expect(reading).toMatchObject({
    wineryName: 'Ridge Vineyards',
    name: 'Geyserville Road Zinfandel',
  });
});

test.each([
  ['a known producer', ['SOLATIO', 'SARONSBERG'], 'Saronsberg'],
  ['a person’s name', ['SOLATIO', 'ROBERTO BELORME'], 'Roberto Belorme'],
  ['a word for a business', ['SOLATIO', 'FRATELLI BELORME'], 'Fratelli Belorme'],
  ['the bottling statement', ['SOLATIO', 'BELORME', 'BOTTLED BY BELORME, ITALY'], 'Belorme'],
  ['the word Cuvée before the other name', ['CUVEE SOLATIO', 'BELORME'], 'Belorme'],
])('tells the producer from a larger cuvée by %s', async (_cue, lines, expected) => {
  expect((await readLines(lines)).wineryName).toBe(expected);
});

test.each(['Quinta do Portal', 'Vignerons de Mancey', 'Three Wine Company', 'Belorme & Cie'])(
  'keeps the name %s, whose parts resemble legal text',
  async name => {
    expect((await readLines([name, 'MERLOT'])).wineryName).toBe(name);
  },
);

test.each([
  ['BELORME 2011', 'Belorme'],
  ['BELORME 1858', 'Belorme 1858'],
])('the line %s gives the winery %s', async (line, expected) => {
  expect((await readLines([line, 'MERLOT'])).wineryName).toBe(expected);
});

test('names the wine by its smallest appellation, with accents', async () => {
  const reading = await readLines(['PEYROUQUET', 'GRAND VIN DE BORDEAUX', 'SAINTEMILION']);
  expect(reading.name).toBe('Saint-Émilion');
});

test('keeps the spelling of a name that resembles a wine term', async () => {
  expect((await readLines(['Naturae', 'MERLOT'])).wineryName).toBe('Naturae');
});

test('does not correct a name into that of a catalog winery', async () => {
  const latour = {
    id: 'latour',
    wineryName: 'Château Latour',
    name: 'Pauillac',
    type: 'red',
    country: '',
    region: '',
    grapes: [],
  };
  const reading = await readLines(['CHATEAU', 'La Tour de By', 'MEDOC'], [latour]);
  expect(reading.wineryName).toBe('Château La Tour de By');
});

test('does not continue a name that ends with By on the next line', async () => {
  const reading = await readLines(['CHATEAU LA TOUR DE BY', { text: 'MEDOC', prominence: 1 }]);
  expect(reading.wineryName).toBe('Château La Tour de By');
});

test('restores an ordinary word in a doubtful line', async () => {
  const reading = await readLines([{ text: 'Le [NM]oulin Belorme', confidence: 0.8 }]);
  expect(reading.wineryName).toBe('Le Moulin Belorme');
});

test('leaves out the text of a neighboring bottle', async () => {
  const reading = await readLines(['CITRAN', { text: 'CHABLIS 2020', isOnBottle: false }]);
  expect(reading).toMatchObject({ text: 'CITRAN', vintage: null });
});

test.each(['MAISON FONDEE EN 1814', 'CANALE - ITALIA'])(
  'does not take %s for a cuvée',
  async text => {
    expect((await readLines(['BELORME', text, 'MERLOT'])).name).toBe('Merlot');
  },
);
