import { buildWine } from '../../../../test/support/catalog';
import { getWineIndex } from '../../matching/wineIndex';
import { createWineProfile } from '../../matching/wineProfile';
import { decodeLabelCatalog, extractLabelCatalog } from './labelCatalog';
import { encodeCatalog } from './storedCatalog';

const ORIGIN = { region: 'Napa Valley', country: 'United States' };
const WINES = [buildWine({ name: 'Napa Valley', isFlagship: true, ...ORIGIN })];
const EXCERPT = extractLabelCatalog(encodeCatalog({ entries: WINES, withdrawnWines: [] }));

test('a decoded wine has the profile of the whole entry', () => {
  const wines = decodeLabelCatalog(EXCERPT);
  expect(createWineProfile(wines[0], getWineIndex(wines))).toEqual(
    createWineProfile(WINES[0], getWineIndex(WINES)),
  );
});

test('an index of another format is rebuilt', () => {
  const wines = decodeLabelCatalog({ ...EXCERPT, indexFormat: 'other', indexes: { titles: {} } });
  expect(getWineIndex(wines).postings.has('napa')).toBe(true);
});
