import { buildWine } from '../../../../test/support/catalog';
import { getWineIndex } from '../../matching/wineIndex';
import { createWineProfile } from '../../matching/wineProfile';
import { decodeLabelCatalog, encodeLabelCatalog } from './labelCatalog';
import { encodeCatalog } from './storedCatalog';

const ORIGIN = { region: 'Napa Valley', country: 'United States' };
const WINES = [buildWine({ name: 'Napa Valley', isFlagship: true, ...ORIGIN })];

function storeExcerpt() {
  const stored = encodeCatalog({ entries: WINES, withdrawnWines: [] });
  return JSON.parse(JSON.stringify(encodeLabelCatalog(WINES, stored)));
}

test('a decoded wine has the profile of the whole entry', () => {
  const wines = decodeLabelCatalog(storeExcerpt());
  expect(createWineProfile(wines[0], getWineIndex(wines))).toEqual(
    createWineProfile(WINES[0], getWineIndex(WINES)),
  );
});

test('an excerpt of another index format is not decoded', () => {
  expect(decodeLabelCatalog({ ...storeExcerpt(), indexFormat: 'other' })).toBeNull();
});
