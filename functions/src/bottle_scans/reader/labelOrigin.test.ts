import { buildWine } from '../../../../test/support/catalog';
import { recognizeLines } from '../../../../test/support/labelPasses';

async function readLabel(lines, wineryFields = { region: 'Rioja', country: 'Spain' }) {
  const wines = [
    buildWine({ wineryName: 'Valdorna', name: 'Primero', grapes: [], ...wineryFields }),
  ];
  return (await recognizeLines(lines, { wines, glassColors: ['red'] })).reading;
}

// prettier-ignore
test.each([
  ['legal wording', ['BELORME', 'DENOMINAZIONE DI ORIGINE CONTROLLATA'], '', 'Italy'],
  ['the language', ['HERDADE DO BELORME'], '', 'Portugal'],
  ['the producer’s other wines', ['VALDORNA', 'ALTOS'], 'Rioja', 'Spain'],
  ['the producer, but only its country beside a grape', ['VALDORNA', 'MERLOT'], '', 'Spain'],
  ['the stated country rather than a namesake producer', ['VALDORNA', 'WINE OF CHILE'], '', 'Chile'],
  ['the bottler’s address', ['BELORME', 'VITICULTEUR A POMMARD'], 'Burgundy', 'France'],
  ['a village', ['BELORME', 'EPERNAY'], 'Champagne', 'France'],
])('infers the origin from %s', async (_source, lines, region, country) => {
  expect(await readLabel(lines)).toMatchObject({ region, country });
});

test('does not take an unmarked wine by a Barolo producer for a Barolo', async () => {
  const reading = await readLabel(['VALDORNA', 'ALTOS'], { region: 'Barolo', country: 'Italy' });
  expect(reading.region).toBe('Piedmont');
});

test('does not take a brand for the estate of the same name', async () => {
  const estate = { wineryName: 'Domaine de Valdorna', region: 'Graves', country: 'France' };
  expect((await readLabel(['VALDORNA', 'BRUT'], estate)).region).toBe('');
});

test('an inferred region orders the types but does not settle one', async () => {
  const { type, typeOptions } = await readLabel(['BELORME', 'EPERNAY']);
  expect([type, typeOptions[0]]).toEqual([null, 'sparkling']);
});
