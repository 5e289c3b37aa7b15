import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { decode, encode } from '@msgpack/msgpack';
import { buildWine } from '../../../../test/support/catalog';
import { getWineIndex } from '../../matching/wineIndex';
import { catalogEntrySchema } from '../catalogEntry';
import { createCatalogIndex, openStoredCatalog } from '../catalogIndex';
import { encodeCatalog } from './storedCatalog';

const RATINGS = { ...EMPTY_RATINGS, ratingAvg: 4.5, ratingCount: 2 };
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

const storeCatalog = () => decode(encode(encodeCatalog(CONTENTS)));

function openCatalog(stored = storeCatalog()) {
  return openStoredCatalog(stored);
}

test('opening restores the entries', () => {
  expect(openCatalog().entries).toEqual(CONTENTS.entries);
});

test.each(['', 'heron', 'merlto', 'bold red under $500', 'steak'])(
  'a search for "%s" gives the same plain entries as before storing',
  text => {
    const expected = createCatalogIndex(CONTENTS.entries).searchCatalog({ text });
    expect(expected.wines).not.toEqual([]);
    expect(openCatalog().searchCatalog({ text })).toEqual(expected);
  },
);

test.each([
  ['a current position', syrah, 1],
  ['an outdated position', syrah, 0],
  ['a retired wine', retired, 2],
])('a rating with %s reaches its wine', (_description, { id }, entryIndex) => {
  const index = openCatalog();
  index.setRatings(id, RATINGS, entryIndex);
  expect(index.getWine(id)).toMatchObject(RATINGS);
});

test('a rating reaches a wine that is already decoded', () => {
  const index = openCatalog();
  const wine = index.getWine(syrah.id);
  index.setRatings(syrah.id, RATINGS);
  expect(wine).toMatchObject(RATINGS);
});

test('the rating of a merged wine does not reach its replacement', () => {
  const index = openCatalog();
  index.setRatings(duplicate.id, RATINGS);
  expect(index.getWine(merlot.id)).toMatchObject(EMPTY_RATINGS);
});

test('a wine is one object, however it is read', () => {
  const index = openCatalog();
  expect(index.getWine(syrah.id)).toBe(index.entries[1]);
});

test('the matchers get the stored title index', () => {
  expect(getWineIndex(openCatalog().entries).coreVocabulary.tokens).toContain('syrah');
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
