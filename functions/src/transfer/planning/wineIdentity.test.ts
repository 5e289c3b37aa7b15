import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { buildWine } from '../../../../test/support/catalog';
import { createCatalogIndex } from '../../catalog/catalogIndex';
import { readCsvFile } from '../reading/readImportFile';
import { NO_RECORDS } from './memberRecords';
import { planImport } from './planImport';

const CATALOG = createCatalogIndex([
  buildWine({
    id: 'margaux',
    wineryName: 'Château Margaux',
    country: 'France',
    region: 'Margaux',
    name: 'Margaux',
    grapes: ['Merlot', 'Malbec'],
  }),
  buildWine({
    id: 'chablis',
    wineryName: 'Alder',
    name: 'Chablis',
    country: 'France',
    region: 'Chablis',
    type: 'white',
    grapes: ['Chardonnay'],
  }),
]);

/** The values overlap between columns and with the catalog, as those of real cellars do. */
const VALUES_BY_HEADER = {
  Producer: ['Margaux', 'Alder', 'Alder Creek'],
  Wine: ['Margaux', 'Solstice', 'Merlot'],
  Cuvée: ['Tradition', 'Vieilles Vignes'],
  'Lieu-dit': ['Le Mont', 'Clos du Bourg'],
  Classification: ['Reserva', 'Gran Reserva', 'Kabinett'],
  Appellation: ['Margaux', 'Chablis', 'Chablis Grand Cru'],
  Type: ['Rouge', 'Blanc', 'Blanc moelleux'],
  Grapes: ['Merlot', 'Malbec', 'Merlot/Malbec'],
  Region: ['Bordeaux', 'Lodi', 'Heron Hills'],
  Country: ['France', 'Chile'],
};
/** In the other columns an empty cell is an unknown fact, which can equal any value. */
const NAME_HEADERS = ['Producer', 'Cuvée', 'Lieu-dit', 'Classification'];
const HEADERS = Object.keys(VALUES_BY_HEADER);

const rowArbitrary = fc
  .record(
    mapValues(VALUES_BY_HEADER, values => fc.constantFrom('', ...values)),
    { requiredKeys: ['Producer'] },
  )
  .filter(row => Boolean(row.Wine || row.Appellation));

function listWineIds(rows: Record<string, string>[]): string[] {
  const lines = [[...Object.keys(rows[0]), 'Year', 'Qty']].concat(
    rows.map(row => [...Object.values(row), '2019', '1']),
  );
  const text = lines.map(cells => `${cells.join()}\n`).join('');
  const file = readCsvFile(Buffer.from(text), { emptyGroupCells: 'unknown' });
  const options = { userId: 'owner', today: '2026-03-01', records: NO_RECORDS, catalog: CATALOG };
  return planImport(file, options).preview.rows.map(row => row.wine.id);
}

test.each(HEADERS)('rows that differ under %s are different wines', header => {
  const values = [...VALUES_BY_HEADER[header], ...(NAME_HEADERS.includes(header) ? [''] : [])];
  const pairArbitrary = fc.shuffledSubarray(values, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(rowArbitrary, pairArbitrary, (row, pair) => {
      const wineIds = listWineIds(pair.map(value => ({ ...row, [header]: value })));
      expect(new Set(wineIds).size).toBe(2);
    }),
    { seed: 16, numRuns: 30 },
  );
});

test('an estate named after its appellation differs from an unknown producer there', () => {
  const wineIds = listWineIds([
    { Château: 'Margaux', Appellation: 'Margaux' },
    { Château: '', Appellation: 'Margaux' },
  ]);
  expect(new Set(wineIds).size).toBe(2);
});

test.each([
  ['Appellation', 'Chablis', 'Chablis Grand Cru'],
  ['Region', 'Napa Valley', 'Lodi'],
  ['Grapes', 'Merlot/Syrah', 'Merlot/Malbec'],
  ['Vineyard', 'North', 'South'],
  ['Prädikat', 'Kabinett', 'Auslese'],
  ['Couleur', 'Blanc sec', 'Blanc demi-sec'],
  ['Country', 'Chile', 'Frankrijk'],
  ['Crianza', 'Reserva', 'Gran Reserva'],
  ['Tipo', 'Tinto Crianza', 'Tinto Reserva'],
  ['Batch', 'Oaked', 'Steel'],
])('rows that differ under %s are two wines', (header, first, second) => {
  const rows = [first, second].map(cell => ({
    Winery: 'Alder',
    Wine: 'Tradition',
    [header]: cell,
  }));
  expect(new Set(listWineIds(rows)).size).toBe(2);
});
