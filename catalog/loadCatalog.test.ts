import { TIERS } from '@corklight/core/tiers';
import { formatWineTitle, wineSchema } from '@corklight/core/wine';
import iconv from 'iconv-lite';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import Papa from 'papaparse';
import { createCatalogIndex } from '../functions/src/catalog/catalogIndex';
import { buildTierCollection } from '../functions/src/catalog/tierCollections';
import { findNamedWines } from '../functions/src/matching/findNamedWines';
import { getWineMatcher } from '../functions/src/matching/wineMatcher';
import {
  buildCatalogTable,
  writeCatalogFile,
  writeTemporaryFile,
} from '../test/support/catalogFiles';
import { loadCatalog } from './loadCatalog';

const RELEASED_IDS = {
  "Penfolds Max's Shiraz Cabernet": { id: '06435f63cfd36ec8', wineryId: 'b608479209ba19f8' },
  'Penfolds St Henri Shiraz': { id: 'ed04c1c8672233dd', wineryId: 'b608479209ba19f8' },
  'Domaine de la Romanée-Conti La Tâche': { id: 'fbce8f9fdeac1149', wineryId: '4aeb6744ff123c1f' },
  'Moët & Chandon Grand Vintage': { id: '3c8a3d5844396bd2', wineryId: '2669f42dcad95e31' },
  'Taylor Fladgate 10 Year Tawny Port': { id: 'afd9b881d56cd1fc', wineryId: '7c420acfdcc89e48' },
};

const loadWines = async (...paths) => (await loadCatalog(paths)).wines;

describe('the starter catalog', () => {
  let catalog;
  beforeAll(async () => {
    catalog = await loadCatalog(['starter']);
  });

  test('has no skipped row', () => {
    expect(catalog.skippedRows).toEqual([]);
  });

  test('has at least 3,000 wines from 900 wineries', () => {
    expect(catalog.wines.length).toBeGreaterThanOrEqual(3000);
    expect(catalog.wineries.length).toBeGreaterThanOrEqual(900);
  });

  test('does not link The Mascot, which it lacks, to La Mascota', () => {
    expect(getWineMatcher(catalog.wines).matchText({ text: 'Mascot Cabernet' })).toBeNull();
  });

  test.each([
    ["Stag's Leap Wine Cellars", undefined],
    ["Stags' Leap Winery", "Stags' Leap Winery"],
  ])('matches a plain Cabernet of %s to the winery %s', (wineryName, expected) => {
    const wine = getWineMatcher(catalog.wines).matchText({
      text: 'Cabernet Sauvignon',
      wineryName,
    });
    expect(wine?.wineryName).toBe(expected);
  });

  test.each([
    ['Whispering Angel, Côtes de Provence', 'Whispering Angel Rosé'],
    ['Veuve Clicquot Yellow Label, Reims', 'Veuve Clicquot Yellow Label Brut'],
  ])('matches "%s", as wine lists print it', (text, expectedTitle) => {
    expect(formatWineTitle(getWineMatcher(catalog.wines).matchText({ text }))).toBe(expectedTitle);
  });

  test('has the wine of the matchText example in docs/label-reading.md', () => {
    expect(
      getWineMatcher(catalog.wines).matchText({ text: 'Caymus Cab Sauv, Napa 2019', type: 'red' }),
    ).toMatchObject({ wineryName: 'Caymus Vineyards', name: 'Napa Valley Cabernet Sauvignon' });
  });

  test('has only valid wines', () => {
    expect(catalog.wines.filter(wine => !wineSchema.safeParse(wine).success)).toEqual([]);
  });

  test('marks every taste and note as estimated', () => {
    expect(catalog.wines.filter(wine => !wine.isTasteEstimated || !wine.areNotesEstimated)).toEqual(
      [],
    );
  });

  test('keeps the ids of release 1.0', () => {
    const getIds = title =>
      pick(
        catalog.wines.find(wine => formatWineTitle(wine) === title),
        'id',
        'wineryId',
      );
    expect(mapValues(RELEASED_IDS, (_ids, title) => getIds(title))).toEqual(RELEASED_IDS);
  });

  test('places a winery in the region of most of its wines', () => {
    expect(catalog.wineries.find(winery => winery.name === 'Louis Latour').region).toBe('Burgundy');
  });

  // The `catalogNames` benchmark tries every title.
  test.each([
    [
      'search',
      wines => {
        const index = createCatalogIndex(wines);
        return text => index.searchCatalog({ text }).wines[0];
      },
    ],
    ['the matcher', wines => text => getWineMatcher(wines).matchText({ text })],
    ['a sentence', wines => text => findNamedWines(`Is ${text} any good?`, wines)[0]?.wine],
  ])('has titles that find themselves in %s', (_finder, createFinder) => {
    const findWine = createFinder(catalog.wines);
    const sample = catalog.wines.filter((_wine, index) => index % 15 === 0);
    expect(
      sample.filter(wine => findWine(formatWineTitle(wine)) !== wine).map(formatWineTitle),
    ).toEqual([]);
  });

  test.each(TIERS)('fills the %s collection', tier => {
    expect(buildTierCollection(catalog.wines, tier).length).toBeGreaterThanOrEqual(12);
  });
});

describe.each(['csv', 'xwines', 'bc', 'lwin'])('a %s file', format => {
  const table = buildCatalogTable(format);
  const [header, row] = table;
  const text = Papa.unparse(table);
  const decimalCommaRow = row.map(cell => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'));

  test.each([
    ['semicolons and decimal commas', Papa.unparse([header, decimalCommaRow], { delimiter: ';' })],
    ['tabs', Papa.unparse(table, { delimiter: '\t' })],
    ['a sep= line', `sep=;\r\n${Papa.unparse(table, { delimiter: ';' })}`],
    ['a byte-order mark', `\ufeff${text}`],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['Windows-1252', iconv.encode(text, 'windows-1252')],
    ['an uppercase header', Papa.unparse([header.map(cell => cell.toUpperCase()), row])],
    ['a lowercase header', Papa.unparse([header.map(cell => cell.toLowerCase()), row])],
    ['padded cells', Papa.unparse(table.map(cells => cells.map(cell => ` ${cell} `)))],
    [
      'spaces around quoted cells',
      table.map(cells => cells.map(cell => `"${cell}"`).join(' , ')).join('\n'),
    ],
    ['empty rows', Papa.unparse([[], header, [], row, header.map(() => '')])],
    ['a title above the header', `Our wines, January\r\n\r\n${text}`],
  ])('with %s gives the result of the clean file', async (_variant, content) => {
    expect(await loadCatalog([writeTemporaryFile(content)])).toEqual(
      await loadCatalog([writeTemporaryFile(text)]),
    );
  });
});

describe('merging', () => {
  test('one wine in all four formats becomes one entry', async () => {
    const wines = await loadWines(
      writeCatalogFile('bc', [{ PRODUCT_BASE_UPC_NO: '36000291452' }]),
      writeCatalogFile('lwin'),
      writeCatalogFile('xwines', [{ WineName: 'Pomerol (Grand Cru Classé)' }]),
      writeCatalogFile('csv', [{ name: 'Pomerol' }]),
    );
    expect(wines).toMatchObject([
      {
        wineryName: 'Château Héron',
        name: 'Pomerol',
        grapes: ['Merlot', 'Cabernet Franc'],
        barcodes: ['00036000291452'],
        sources: ['csv', 'xwines', 'lwin', 'bc'],
      },
    ]);
  });

  test('vintages merge into the latest', async () => {
    const rows = [
      { name: 'Merlot 2021', abv: 14 },
      { name: 'Merlot', vintage: 2019 },
    ];
    expect(await loadWines(writeCatalogFile('csv', rows))).toMatchObject([
      { name: 'Merlot', vintage: 2021, abv: 14 },
    ]);
  });

  test.each([
    [{ type: 'red' }, { type: 'white' }],
    [
      { name: 'Chardonnay', region: 'Jura' },
      { name: 'Chardonnay', region: 'Limoux' },
    ],
    [{ grapes: 'Merlot' }, { grapes: 'Syrah' }],
    [{ country: 'Chile' }, { country: 'Spain' }],
  ])('rows %j and %j stay apart', async (...rows) => {
    expect(await loadWines(writeCatalogFile('csv', rows))).toHaveLength(2);
  });

  test.each([
    ['Cuvée Plume Brut', 'Plume', 'Champagne'],
    ['Chablis Grand Cru Les Clos', 'Chablis Les Clos', 'Chablis'],
    ['Plume Bordeaux', 'Plume', 'Pomerol'],
  ])('%s and %s from two sources merge', async (name, otherName, region) => {
    expect(
      await loadWines(
        writeCatalogFile('csv', [{ name, region }]),
        writeCatalogFile('xwines', [{ WineName: otherName, RegionName: region }]),
      ),
    ).toHaveLength(1);
  });

  test.each([
    ['Plume Brut', 'Plume Extra Brut'],
    ['Riesling Spätlese', 'Riesling Auslese'],
    ['Reserva', 'Gran Reserva'],
    ['Chablis', 'Chablis Premier Cru'],
    ['Bourgogne', 'Meursault'],
    ['Bin 28', 'Bin 128'],
    ['Réserve Merlot', 'Réserve'],
    ['Pomerol de Héron', 'Pomerol'],
  ])('%s and %s from two sources stay apart', async (name, otherName) => {
    expect(
      await loadWines(
        writeCatalogFile('csv', [{ name }]),
        writeCatalogFile('xwines', [{ WineName: otherName }]),
      ),
    ).toHaveLength(2);
  });

  test.each(['Garza', 'Garza Reserva'])(
    'the name %s merges although one source adds a trade word to the winery',
    async name => {
      const wines = await loadWines(
        writeCatalogFile('csv', [{ winery: 'Garza', name }]),
        writeCatalogFile('xwines', [{ WineryName: 'Bodega Garza', WineName: name }]),
      );
      expect(wines).toHaveLength(1);
    },
  );

  test('a name merges although it starts with another source’s name of its winery', async () => {
    const wines = await loadWines(
      writeCatalogFile(
        'csv',
        ['Plume', 'Merlot'].map(name => ({ winery: 'Héron', name })),
      ),
      writeCatalogFile(
        'xwines',
        ['Plume', 'Héron Merlot'].map(WineName => ({ WineryName: 'Lucien Héron', WineName })),
      ),
    );
    expect(wines).toHaveLength(2);
  });

  test('a name that fits two wines joins neither', async () => {
    const wines = await loadWines(
      writeCatalogFile('csv', [{ name: 'Tradition Morgon' }, { name: 'Tradition Fleurie' }]),
      writeCatalogFile('xwines', [{ WineName: 'Tradition', RegionName: '' }]),
    );
    expect(wines).toHaveLength(3);
  });

  test('all wines of a winery show the most trusted spelling of its name', async () => {
    const wines = await loadWines(
      writeCatalogFile('csv', [{ winery: 'Heron Vineyards', name: 'Plume' }]),
      writeCatalogFile('xwines', [{ WineryName: 'Heron', WineName: 'Aigrette' }]),
    );
    expect(wines.map(wine => wine.wineryName)).toEqual(['Heron Vineyards', 'Heron Vineyards']);
  });

  test.each([
    ['Plume', 1],
    ['Merlot', 2],
  ])('a shortened winery name with a shared %s gives %d wineries', async (name, expectedCount) => {
    const { wineries } = await loadCatalog([
      writeCatalogFile('csv', [{ winery: 'Lucien Héron', name }]),
      writeCatalogFile('xwines', [{ WineryName: 'Héron', WineName: name }]),
    ]);
    expect(wineries).toHaveLength(expectedCount);
  });

  test('a second wine with the same key is skipped', async () => {
    const filePath = writeTemporaryFile(
      'key,winery,name,type\n007,Heron,Plume,red\n7,Heron,Aigrette,red\n',
    );
    expect((await loadCatalog([filePath])).skippedRows).toMatchObject([
      { rowNumber: 3, reason: 'Its key already belongs to another wine, in row 2' },
    ]);
  });

  test.each([
    ['Cantine Airone', 'Airone', 'Barolo', 1],
    ['Castello di Airone', 'Airone', 'Barolo', 1],
    ['Luca Airone', 'Airone Luca', 'Barolo', 1],
    ['Cantine Airone', 'Airone', 'Soave', 2],
    ['Tenuta Airone', 'Cantine Airone', 'Barolo', 2],
  ])(
    '%s in Barolo and %s in %s give %d wineries',
    async (name, otherName, region, expectedCount) => {
      const rows = [
        { WineryName: name, WineName: 'Piuma', Country: 'Italy', RegionName: 'Barolo' },
        { WineryName: otherName, WineName: 'Nido', Country: 'Italy', RegionName: region },
      ];
      const { wineries } = await loadCatalog([writeCatalogFile('xwines', rows)]);
      expect(wineries).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['Château de Héron', 1],
    ['Château le Héron', 2],
  ])('Château du Héron and %s give %d wineries', async (otherName, expectedCount) => {
    const rows = [{ WineryName: 'Château du Héron' }, { WineryName: otherName }];
    const { wineries } = await loadCatalog([writeCatalogFile('xwines', rows)]);
    expect(wineries).toHaveLength(expectedCount);
  });

  test('similar winery names in one curated source are two wineries', async () => {
    const rows = [{ WineryName: "Finch's Leap Cellars" }, { WineryName: "Finchs' Leap Winery" }];
    expect((await loadCatalog([writeCatalogFile('xwines', rows)])).wineries).toHaveLength(2);
  });
});

test.each([
  ['No such file', () => 'missing.csv'],
  ['needs the columns winery, name and type', () => writeTemporaryFile('winery,name\nHeron,Red\n')],
  ['a header but no rows', () => writeCatalogFile('csv', [])],
  [
    'No row is a usable wine. Row 2: The winery is missing',
    () => writeCatalogFile('csv', [{ winery: '' }]),
  ],
])('an unusable file is refused with "%s"', async (message, createFile) => {
  await expect(loadCatalog([createFile()])).rejects.toThrow(message);
});
