import '../support/emptyProject';
import { listBuyableWines } from '@corklight/core/advice/candidates';
import { TASTE_AXES } from '@corklight/core/taste';
import { getCatalogIndex } from '../../functions/src/catalog/getCatalogIndex';
import { buildTastingFlight } from '../../functions/src/rewards/buildTastingFlight';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { firestore } from '../support/admin';
import { buildModel } from '../support/advice';
import { readStarterWines } from '../support/starterWines';

const PALATE = { wineType: 'light_red', sweetness: 1.5, acidity: 3.6, tannin: 2, body: 2.4 };

const wines = readStarterWines();

beforeAll(() => publishCatalog({ wines }));

test('every starter wine has a document', async () => {
  const snapshot = await firestore.collection('wines').count().get();
  expect(snapshot.data().count).toBe(wines.length);
});

test('every starter wine is in the index', async () => {
  const index = await getCatalogIndex();
  expect(wines.filter(wine => !index.getWine(wine.id))).toEqual([]);
});

test.each(TASTE_AXES)('the starter catalog has a flight for %s', async axis => {
  const { entries } = await getCatalogIndex();
  const flight = buildTastingFlight(
    listBuyableWines(entries),
    buildModel({ palate: PALATE }),
    PALATE,
    axis,
  );
  expect(flight.wines).toHaveLength(3);
});
