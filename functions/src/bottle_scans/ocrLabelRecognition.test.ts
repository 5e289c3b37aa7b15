import sharp from 'sharp';
import { renderLabel } from '../../../test/support/renderLabel';
import { createOcrLabelRecognitionService } from './ocrLabelRecognition';

const COMMON_FIELDS = { type: 'white', country: '', region: '', grapes: [] };
const WINES = [
  { ...COMMON_FIELDS, id: 'spatlese', wineryName: 'Selbach-Oster', name: 'Riesling Spätlese' },
  { ...COMMON_FIELDS, id: 'sancerre', wineryName: 'Henri Bourgeois', name: 'Sancerre' },
  { ...COMMON_FIELDS, id: 'red', wineryName: 'Mouton Cadet', name: 'Bordeaux', type: 'red' },
  { ...COMMON_FIELDS, id: 'white', wineryName: 'Mouton Cadet', name: 'Bordeaux Blanc' },
  { ...COMMON_FIELDS, id: 'rose', wineryName: 'Mouton Cadet', name: 'Bordeaux Rosé', type: 'rose' },
];
const SPATLESE_LINES = ['Selbach-Oster', '2019', 'Riesling Spätlese', 'Mosel'];
const SURE_SPATLESE = { candidates: [WINES[0]], isConfident: true };

function recognizeLabel(photo) {
  return createOcrLabelRecognitionService().recognizeLabel(photo, WINES);
}

test.each([0, 30, 90, 180, 270])('is sure of a label rotated by %i degrees', async rotation => {
  const photo = await renderLabel(SPATLESE_LINES, { rotation });
  expect(await recognizeLabel(photo)).toMatchObject(SURE_SPATLESE);
});

test('is sure of a label in dim light', async () => {
  const photo = await sharp(await renderLabel(SPATLESE_LINES))
    .linear(0.1)
    .toBuffer();
  expect(await recognizeLabel(photo)).toMatchObject(SURE_SPATLESE);
});

test('does not offer a maker’s Spätlese for their Auslese', async () => {
  const photo = await renderLabel(['Selbach-Oster', '2019', 'Riesling Auslese', 'Mosel']);
  expect(await recognizeLabel(photo)).toMatchObject({ candidates: [], isConfident: false });
});

test('ranks the middle one of three bottles first', async () => {
  const neighbor = await renderLabel(SPATLESE_LINES);
  const bottles = [neighbor, await renderLabel(['Henri Bourgeois', 'Sancerre']), neighbor];
  const photo = await sharp(bottles, { join: { across: 3 } })
    .jpeg()
    .toBuffer();
  expect((await recognizeLabel(photo)).candidates[0].id).toBe('sancerre');
});

test.each([
  ['white', '#c8b450'],
  ['rose', '#f0825a'],
  ['red', '#140a0c'],
])('ranks the %s wine first by the color of the bottle', async (expectedId, bottleColor) => {
  const photo = await renderLabel(['MOUTON CADET', 'BORDEAUX'], { bottleColor });
  expect((await recognizeLabel(photo)).candidates[0].id).toBe(expectedId);
});

test('reads a wine that the catalog lacks', async () => {
  const photo = await renderLabel([
    'CHÂTEAU BELORME',
    'SAINT-ÉMILION',
    '2018',
    { text: '13.5% vol', fontSize: 30 },
  ]);
  expect((await recognizeLabel(photo)).reading).toMatchObject({
    wineryName: 'Château Belorme',
    name: 'Saint-Émilion',
    vintage: 2018,
    abv: 13.5,
    country: 'France',
    type: 'red',
    styleId: 'saint-emilion',
  });
});

test('returns no candidate and an empty reading for a photo with no text', async () => {
  expect(await recognizeLabel(await renderLabel([]))).toMatchObject({
    candidates: [],
    reading: { text: '', name: '' },
  });
});

test('reads the next photo after rejecting a corrupt one', async () => {
  await expect(recognizeLabel(Buffer.from('ffd8ffe0', 'hex'))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect(await recognizeLabel(await renderLabel(SPATLESE_LINES))).toMatchObject(SURE_SPATLESE);
});
