import { buildWine } from '../../../../test/support/catalog';
import { catalogEntrySchema } from '../catalogEntry';
import { createCatalogIndex } from '../catalogIndex';
import { decodeCatalog, encodeCatalog } from './storedCatalog';

const BARCODE = '02000000000015';
const [merlot, syrah, duplicate, retired] = [
  { name: 'Merlot', grapes: ['Merlot'], vintage: 2020, isFlagship: true },
  { name: 'Syrah', region: 'Cornas', body: 4.4 },
  { name: 'Merlott', barcodes: [BARCODE] },
  { name: 'Gamay' },
].map(fields => catalogEntrySchema.parse(buildWine({ isFlagship: false, ...fields })));
const CONTENTS = {
  entries: [merlot, syrah],
  withdrawnWines: [
    { entry: duplicate, mergedIntoId: merlot.id },
    { entry: retired, mergedIntoId: null },
  ],
};

const storeCatalog = () => JSON.parse(JSON.stringify(encodeCatalog(CONTENTS)));

function openCatalog(stored = storeCatalog()) {
  const { entries, ...options } = decodeCatalog(stored);
  return createCatalogIndex(entries, options);
}

test('decoding restores the contents', () => {
  expect(decodeCatalog(storeCatalog())).toMatchObject(CONTENTS);
});

test('the stored indexes serve wine and winery search', () => {
  const index = openCatalog();
  expect(index.searchCatalog({ text: 'heron rhone' }).wines).toEqual([syrah]);
  expect(index.searchWineries({ text: 'heron' }).wineries).toMatchObject([{ wineCount: 2 }]);
});

test('indexes of another format are rebuilt', () => {
  const index = openCatalog({ ...storeCatalog(), indexFormat: 'other', indexes: {} });
  expect(index.searchCatalog({ text: 'syrah' }).wines).toEqual([syrah]);
});

test('a field that was not stored gets its default', () => {
  const stored = storeCatalog();
  delete stored.entries.columns.isPriceEstimated;
  expect(openCatalog(stored).entries[0].isPriceEstimated).toBe(true);
});

test('a retired wine is found by id only', () => {
  const index = openCatalog();
  expect(index.getWine(retired.id)).toEqual(retired);
  expect(index.searchCatalog({ text: 'gamay' }).wines).toEqual([]);
});

test('the id and the barcode of a merged wine lead to its replacement', () => {
  const index = openCatalog();
  expect(index.getWine(duplicate.id)).toEqual(merlot);
  expect(index.findByBarcode(BARCODE)).toEqual([merlot]);
});
