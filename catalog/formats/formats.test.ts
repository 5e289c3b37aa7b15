import { writeCatalogFile } from '../../test/support/catalogFiles';
import { loadCatalog } from '../loadCatalog';

async function loadWines(format, ...rows) {
  return (await loadCatalog([writeCatalogFile(format, rows)])).wines;
}

test.each([
  ['csv', { type: 'Rosé' }, { type: 'rose' }],
  ['csv', { type: 'Orange' }, { type: 'white' }],
  ['csv', { vintage: 'NV' }, { vintage: null, isNonVintage: true }],
  ['csv', { name: 'Solera 1927' }, { name: 'Solera 1927', vintage: null, isNonVintage: false }],
  ['csv', { winery: 'HERON RIDGE', name: 'GSM' }, { wineryName: 'Heron Ridge', name: 'GSM' }],
  ['csv', { region: 'POMEROL', grapes: 'merlot' }, { region: 'Pomerol', grapes: ['Merlot'] }],
  ['csv', { country: 'USA' }, { country: 'United States' }],
  ['csv', { abv: '12,5 %' }, { abv: 12.5 }],
  ['csv', { priceUsd: '$1,249.50' }, { typicalPriceUsd: 1249.5, isPriceEstimated: false }],
  ['csv', { priceUsd: '14,99 USD' }, { typicalPriceUsd: 14.99 }],
  ['csv', { priceUsd: '14.990000000000002' }, { typicalPriceUsd: 14.99 }],
  ['csv', { priceUsd: '' }, { typicalPriceUsd: null, isPriceEstimated: true }],
  ['csv', { flagship: 'Yes' }, { isFlagship: true }],
  ['csv', { flagship: 'FALSE' }, { isFlagship: false }],
  ['csv', { tier: 'Expert' }, { curatedTier: 'expert' }],
  ['csv', { barcodes: '810910020858 | 0810910020858' }, { barcodes: ['00810910020858'] }],
  ['csv', { body: '1,2' }, { body: 1.2, isTasteEstimated: true }],
  [
    'csv',
    { sweetness: 2, acidity: 4, tannin: 3, body: 3 },
    { acidity: 4, isTasteEstimated: false },
  ],
  ['csv', { tastingNotes: 'Plum.' }, { tastingNotes: 'Plum.', areNotesEstimated: false }],
  ['xwines', { Grapes: `['Syrah', "Nero d'Avola"]` }, { grapes: ['Syrah', "Nero d'Avola"] }],
  ['xwines', { Type: 'Dessert/Port' }, { type: 'fortified' }],
  ['xwines', { Vintages: "[2018, 2021, 'N.V.']" }, { vintage: 2021 }],
  ['xwines', { Type: 'Sparkling', Vintages: "[2018, 'N.V.']" }, { isNonVintage: true }],
  ['bc', { PRODUCT_BASE_UPC_NO: '36000291452.0' }, { barcode: '00036000291452' }],
  ['lwin', {}, { wineryName: 'Chateau Heron', name: 'Pomerol', region: 'Pomerol', type: 'red' }],
  ['lwin', { COLOUR: 'Rose', SUB_TYPE: 'Sparkling' }, { type: 'sparkling' }],
  ['lwin', { TYPE: 'Fortified Wine' }, { type: 'fortified' }],
  [
    'lwin',
    { DISPLAY_NAME: 'NA', COLOUR: 'White', SUB_REGION: 'Sauternes' },
    { name: 'Sauternes', type: 'dessert' },
  ],
])('%s cells %j give %j', async (format, cells, expected) => {
  expect(await loadWines(format, cells)).toMatchObject([expected]);
});

test.each([
  ['csv', { type: 'lager' }, 'The type "lager" is not one of'],
  ['csv', { body: 7 }, 'The body "7" is not a number from 1 to 5'],
  ['csv', { priceUsd: '12,50 €' }, 'is not a dollar amount'],
  ['csv', { flagship: 'maybe' }, 'The flagship "maybe" is not yes or no'],
  ['csv', { abv: 135 }, 'The alcohol "135"'],
  ['csv', { vintage: 'old' }, 'The vintage "old"'],
  ['csv', { barcodes: '810910020859' }, 'check digit'],
  ['csv', { barcodes: '8.1091E+11' }, 'rounded by a spreadsheet'],
  ['csv', { imageUrl: 'file:///label.png' }, 'not a web address'],
  ['csv', { name: 'a'.repeat(201) }, 'longer than 200 characters'],
  ['bc', { ITEM_CATEGORY_NAME: 'Spirits' }, 'Not a wine (Spirits)'],
  ['bc', { ITEM_SUBCATEGORY_NAME: 'Sake' }, 'Not a wine (Sake)'],
  ['bc', { PRODUCT_BASE_UPC_NO: '8.1091E+11' }, 'rounded by a spreadsheet'],
  ['bc', { PRODUCT_LONG_NAME: '' }, 'The name is missing'],
  ['lwin', { STATUS: 'Combined' }, 'not Live'],
  ['lwin', { TYPE: 'Spirit' }, 'Not a wine (Spirit)'],
])('%s cells %j skip the row', async (format, cells, reason) => {
  const { skippedRows } = await loadCatalog([writeCatalogFile(format, [{}, cells])]);
  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: expect.stringContaining(reason) }]);
});

describe('the BC price list', () => {
  const createRow = (name, country = 'FRANCE') => ({
    PRODUCT_LONG_NAME: name,
    PRODUCT_COUNTRY_ORIGIN_NAME: country,
  });

  test.each([
    ['ST EMILION - CH. BELLEGRUE 2019', 'FRANCE', 'Château Bellegrue', 'Saint-Émilion'],
    [
      'MEURSAULT 1ER - DOM PAUL BELLEGRUE',
      'FRANCE',
      'Domaine Paul Bellegrue',
      'Meursault Premier Cru',
    ],
    ['HERON RIDGE - MERLOT 2020 1.5L', 'CANADA', 'Heron Ridge', 'Merlot'],
    ['HERON RIDGE VINEYARDS MERLOT', 'CANADA', 'Heron Ridge Vineyards', 'Merlot'],
    [
      '(REPACK)PINOT NOIR - HERON RIDGE MARLBOROUGH',
      'NEW ZEALAND',
      'Heron Ridge',
      'Marlborough Pinot Noir',
    ],
    ['GARZA REAL - RIOJA RESERVA', 'SPAIN', 'Garza Real', 'Rioja Reserva'],
    ["BARBERA D'ALBA - AIRONE", 'ITALY', 'Airone', 'Barbera d’Alba'],
    ['TOSCANA - ANTINORI AIRONE', 'ITALY', 'Antinori', 'Airone Toscana'],
    ['MALBEC - FINCA GARZA', 'ARGENTINA', 'Finca Garza', 'Malbec'],
    ['MEURSAULT - JEAN MARC BELLEGRUE', 'FRANCE', 'Jean Marc Bellegrue', 'Meursault'],
    ['CORNAS - CHAPOUTIER', 'FRANCE', 'M. Chapoutier', 'Cornas'],
    ['PAUILLAC - CH LAFITE ROTHCHILD', 'FRANCE', 'Château Lafite Rothschild', 'Pauillac'],
    ['TOSCANA - AIRONE BY ANTINORI', 'ITALY', 'Antinori', 'Airone Toscana'],
    ['TOSCANA - AIRONE ANTINORI', 'ITALY', 'Airone Antinori', 'Toscana'],
  ])('splits %s', async (listedName, country, wineryName, name) => {
    expect(await loadWines('bc', createRow(listedName, country))).toMatchObject([
      { wineryName, name },
    ]);
  });

  test('takes the words that two products share as their winery', async () => {
    const wines = await loadWines(
      'bc',
      createRow('BAROLO - AIRONE BRICCO ALTO', 'ITALY'),
      createRow('BAROLO - AIRONE SORI', 'ITALY'),
    );
    expect(wines.map(wine => wine.wineryName)).toEqual(['Airone', 'Airone']);
  });

  test('files a second wine under its estate', async () => {
    const wines = await loadWines(
      'bc',
      createRow('POMEROL - CHATEAU BELLEGRUE'),
      createRow('POMEROL - LES AILES DE BELLEGRUE'),
    );
    expect(wines.map(wine => wine.wineryName)).toEqual(['Château Bellegrue', 'Château Bellegrue']);
  });

  test('keeps the barcode of every vintage and size', async () => {
    const wines = await loadWines(
      'bc',
      { ...createRow('CHATEAU HERON 2016 1.5L'), PRODUCT_BASE_UPC_NO: '36000291452' },
      { ...createRow('POMEROL - CHATEAU HERON 2020'), PRODUCT_BASE_UPC_NO: '2000000000015' },
    );
    expect(wines).toMatchObject([
      { vintage: 2020, barcodes: ['00036000291452', '02000000000015'] },
    ]);
  });

  test('a sweetness code overrides the estimate', async () => {
    expect(await loadWines('bc', { SWEETNESS_CODE: 4 })).toMatchObject([{ sweetness: 3 }]);
  });

  test('a dry code on a Sauternes is ignored', async () => {
    const [wine] = await loadWines('bc', {
      ...createRow('SAUTERNES - CHATEAU HERON'),
      ITEM_CLASS_NAME: 'France White Wine',
      SWEETNESS_CODE: 0,
    });
    expect(wine.sweetness).toBeGreaterThan(4);
  });
});
