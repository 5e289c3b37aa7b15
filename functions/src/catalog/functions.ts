import {
  getDiscoverFeedContract,
  listCountriesContract,
  searchCatalogContract,
  searchWineriesContract,
} from '@corklight/core/catalog';
import { TIERS } from '@corklight/core/tiers';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { getCatalogIndex } from './getCatalogIndex';
import { readRatedWineIds } from './ratedWines';
import { buildTierCollection } from './tierCollections';

const PICK_COUNT = 20;

export function createCatalogFunctions() {
  const options = { access: 'public', runtime: RUNTIMES.catalog } as const;
  return {
    searchCatalog: createCallable(searchCatalogContract, options, async query =>
      (await getCatalogIndex()).searchCatalog(query),
    ),

    searchWineries: createCallable(searchWineriesContract, options, async query =>
      (await getCatalogIndex()).searchWineries(query),
    ),

    listCountries: createCallable(listCountriesContract, options, async () => ({
      countries: (await getCatalogIndex()).listCountries(),
    })),

    getDiscoverFeed: createCallable(
      getDiscoverFeedContract,
      options,
      async ({ palate }, { user }) => {
        const [index, ratedWineIds] = await Promise.all([
          getCatalogIndex(),
          user && palate ? readRatedWineIds(user.id) : new Set(),
        ]);
        return {
          picks: palate
            ? index.rankByTaste(palate, {
                limit: PICK_COUNT,
                filter: ({ id }) => !ratedWineIds.has(id),
              })
            : [],
          collections: TIERS.map(tier => ({
            tier,
            wines: buildTierCollection(index.entries, tier),
          })),
        };
      },
    ),
  };
}
