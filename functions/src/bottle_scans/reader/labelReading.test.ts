import { createLabelPass } from '../../../../test/support/labelPasses';
import { matchPasses } from './recognizeLabel';

const NO_WINES = [];

async function readPasses(...passes) {
  const { reading } = await matchPasses(
    passes.map(lines => createLabelPass(lines)),
    NO_WINES,
  );
  return reading;
}

test('joins a winery that is set on several lines', async () => {
  const reading = await readPasses([
    { text: 'CHATEAU DU', prominence: 0.4 },
    { text: 'BOUSQUET', prominence: 1 },
  ]);
  expect(reading.wineryName).toBe('Château du Bousquet');
});

test('takes the line that says Vineyards as the winery, and the larger one as the cuvée', async () => {
  const reading = await readPasses(['GEYSERVILLE ROAD', 'RIDGE VINEYARDS', 'ZINFANDEL']);
  expect(reading).toMatchObject({
    wineryName: 'Ridge Vineyards',
    name: 'Geyserville Road Zinfandel',
  });
});

test('names the wine by its smallest appellation, with accents', async () => {
  const reading = await readPasses(['PEYROUQUET', 'GRAND VIN DE BORDEAUX', 'SAINTEMILION']);
  expect(reading.name).toBe('Saint-Émilion');
});

test('keeps the spelling of a name that resembles a wine term', async () => {
  expect((await readPasses(['Naturae', 'MERLOT'])).wineryName).toBe('Naturae');
});

test('uses the pass that read a line best', async () => {
  const reading = await readPasses([{ text: 'EMPLIER', confidence: 0.9 }], ['TEMPLIER']);
  expect(reading.wineryName).toBe('Templier');
});

test('leaves out the text of a neighboring bottle', async () => {
  const reading = await readPasses(['CITRAN', { text: 'CHABLIS 2020', isOnBottle: false }]);
  expect(reading).toMatchObject({ text: 'CITRAN', vintage: null });
});
