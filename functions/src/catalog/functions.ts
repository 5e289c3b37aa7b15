import {
  getWinesContract,
  listCountriesContract,
  searchCatalogContract,
  searchWineriesContract,
} from '@corklight/core/catalog';
import { COLLECTIONS } from '@corklight/core/collections';
import { wineSchema } from '@corklight/core/wine';
import { createCallable } from '../platform/callable';
import { firestore } from '../platform/database';
import { RUNTIMES } from '../platform/runtime';
import { consumeWineReads, getIndexWithinQuota } from './quotas';
import { resolveWineryId } from './resolveWineId';

export function createCatalogFunctions() {
  const options = {
    access: 'public',
    runtime: RUNTIMES.catalog,
    secrets: ['HASH_SECRET'],
  } as const;
  return {
    searchCatalog: createCallable(searchCatalogContract, options, async (query, caller) => {
      const index = await getIndexWithinQuota(caller);
      const { filters } = query;
      const wineryId = filters.wineryId && (await resolveWineryId(filters.wineryId));
      return index.searchCatalog({ ...query, filters: { ...filters, wineryId } });
    }),

    searchWineries: createCallable(searchWineriesContract, options, async (query, caller) =>
      (await getIndexWithinQuota(caller)).searchWineries(query),
    ),

    getWines: createCallable(
      getWinesContract,
      { ...options, runtime: RUNTIMES.standard },
      async ({ wineIds }, caller) => {
        await consumeWineReads(caller, wineIds.length);
        const references = wineIds.map(wineId =>
          firestore.collection(COLLECTIONS.wines).doc(wineId),
        );
        const snapshots = await firestore.getAll(...references);
        return {
          wines: snapshots
            .filter(snapshot => snapshot.exists)
            .map(snapshot => wineSchema.parse(snapshot.data())),
        };
      },
    ),

    listCountries: createCallable(listCountriesContract, options, async (_request, caller) => ({
      countries: (await getIndexWithinQuota(caller)).listCountries(),
    })),
  };
}
