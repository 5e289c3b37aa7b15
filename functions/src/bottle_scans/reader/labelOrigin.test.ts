import { buildWine } from '../../../../test/support/catalog';
import { recognizeLines } from '../../../../test/support/labelPasses';

async function readLabel(lines, wineryFields = { region: 'Rioja', country: 'Spain' }) {
  const wines = [
    buildWine({ wineryName: 'Valdorna', name: 'Primero', grapes: [], ...wineryFields }),
  ];
  return (await recognizeLines(lines, { wines, glassTone: 'dark' })).reading;
}

// prettier-ignore
test.each([
  ['legal wording', ['BELORME', 'DENOMINAZIONE DI ORIGINE CONTROLLATA'], '', 'Italy'],
  ['the language', ['HERDADE DO BELORME'], '', 'Portugal'],
  ['the producer’s other wines', ['VALDORNA', 'ALTOS'], 'Rioja', 'Spain'],
  ['the producer, but only its country beside a grape', ['VALDORNA', 'MERLOT'], '', 'Spain'],
  ['the stated country rather than a namesake producer', ['VALDORNA', 'WINE OF CHILE'], '', 'Chile'],
  ['the bottler’s address', ['BELORME', 'VITICULTEUR A POMMARD'], 'Burgundy', 'France'],
  ['a producer that only the gazetteer has', ['QUINTA DOS TERMOS'], 'Beira Interior', 'Portugal'],
  ['a producer beside a wine term', ['VALDORNA RESERVA'], 'Rioja', 'Spain'],
  ['a town', ['BELORME', 'PENAFIEL - PORTUGAL'], 'Minho', 'Portugal'],
  ['its namesake in another country', ['BELORME', 'PENAFIEL - ESPANA'], 'Ribera del Duero', 'Spain'],
  ['a town in small print without spaces', ['BELORME', 'IMBOTTIGLIATO DA BELORMECASTELNUOVOBERARDENGA'], 'Tuscany', 'Italy'],
  ['a town, but only its country beside a grape', ['BELORME', 'MERLOT', 'BOTTLED BY BELORME, HEALDSBURG'], '', 'United States'],
  ['a postal code', ['BELORME', 'SCEA BELORME 33420 MOULINET'], 'Bordeaux', 'France'],
  ['a province code', ['BELORME', 'CANTINA BELORME, BORGATA (CN)'], 'Piedmont', 'Italy'],
  ['a place that is also a name, on its own line', ['BELORME', 'RUTHERFORD'], 'Rutherford', 'United States'],
  ['a town below an importer’s strip', ['IMPORTED BY', 'ACME', 'HEALDSBURG', 'BELORME', 'LAGUARDIA'], 'Rioja', 'Spain'],
  ['an appellation that runs around the bottle', ['BELORME', 'CHATEAUNEUF-DU'], 'Châteauneuf-du-Pape', 'France'],
  ['an appellation in misread script', ['BELORME', 'Paligny-Mentrachat'], 'Puligny-Montrachet', 'France'],
  ['a long producer’s name with a misread letter', ['QUINTA DO PESSEGUFIRO'], 'Douro', 'Portugal'],
  ['the stated country rather than a place that the brand resembles', ['CHA[LB]LIS', 'PRODOTTO IN ITALIA'], '', 'Italy'],
  ['a village', ['BELORME', 'EPERNAY'], 'Champagne', 'France'],
])('infers the origin from %s', async (_source, lines, region, country) => {
  expect(await readLabel(lines)).toMatchObject({ region, country });
});

test.each([
  ['an importer’s town', ['BELORME', 'IMPORTED BY ACME', 'HEALDSBURG']],
  ['a postal code with no country', ['BELORME', '33420 MOULINET']],
  ['a short name that resembles a region', ['ALFREDO PARANGA']],
  ['a producer whose name differs by a clear letter', ['BALDORNA']],
])('infers no origin from %s', async (_source, lines) => {
  expect(await readLabel(lines)).toMatchObject({ region: '', country: '' });
});

test('does not widen a Beaujolais producer’s region to Burgundy', async () => {
  const reading = await readLabel(['VALDORNA', 'ALTOS'], { region: 'Morgon', country: 'France' });
  expect(reading.region).toBe('Beaujolais');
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
