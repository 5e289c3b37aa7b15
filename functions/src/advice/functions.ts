import { listBuyableWines } from '@corklight/core/advice/candidates';
import {
  getDinnerWinesContract,
  getDiscoverFeedContract,
  getSimilarWinesContract,
  listOwnReviewsContract,
  listRecentFavoritesContract,
} from '@corklight/core/advice/contracts';
import { selectDinnerWines } from '@corklight/core/advice/dinner';
import { createMemberModel } from '@corklight/core/advice/memberModel';
import { recommendWines } from '@corklight/core/advice/recommendWines';
import { findSimilarWines } from '@corklight/core/advice/similarWines';
import { resolveTasteRequest, resolveWineReference } from '@corklight/core/advice/tasteRequest';
import { findFoods } from '@corklight/core/knowledge/foods';
import { getTierCollections } from '../catalog/getCatalogIndex';
import { getIndexWithinQuota } from '../catalog/quotas';
import { readRatedWineIds } from '../catalog/ratedWines';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { readOwnReviews, readRecentFavorites } from './readMemberModel';

export function createAdviceFunctions() {
  const publicOptions = {
    access: 'public',
    runtime: RUNTIMES.catalog,
    secrets: ['HASH_SECRET'],
  } as const;
  const memberOptions = { access: 'member', runtime: RUNTIMES.catalog } as const;
  return {
    getDiscoverFeed: createCallable(
      getDiscoverFeedContract,
      publicOptions,
      async (request, caller) => {
        const [catalog, ratedWineIds] = await Promise.all([
          getIndexWithinQuota(caller),
          // The request lacks old opinions, and those of a journal that is still downloading.
          caller.user ? readRatedWineIds(caller.user.id) : new Set(),
        ]);
        const model = createMemberModel(resolveTasteRequest(request, catalog.getWine));
        const wines = listBuyableWines(catalog.entries).filter(({ id }) => !ratedWineIds.has(id));
        return { ...recommendWines(model, wines), collections: getTierCollections() };
      },
    ),

    getDinnerWines: createCallable(
      getDinnerWinesContract,
      publicOptions,
      async (request, caller) => {
        const catalog = await getIndexWithinQuota(caller);
        const model = createMemberModel(resolveTasteRequest(request, catalog.getWine));
        const foods = findFoods(request.meal);
        return { wines: selectDinnerWines(model, foods, listBuyableWines(catalog.entries)) };
      },
    ),

    getSimilarWines: createCallable(
      getSimilarWinesContract,
      publicOptions,
      async (reference, caller) => {
        const catalog = await getIndexWithinQuota(caller);
        const wine = resolveWineReference(reference, catalog.getWine);
        return wine
          ? findSimilarWines(wine, listBuyableWines(catalog.entries))
          : { similar: [], cheaper: [] };
      },
    ),

    listOwnReviews: createCallable(
      listOwnReviewsContract,
      memberOptions,
      async (_request, caller) => ({
        reviews: await readOwnReviews(caller.user.id, await getIndexWithinQuota(caller)),
      }),
    ),

    listRecentFavorites: createCallable(
      listRecentFavoritesContract,
      memberOptions,
      async (_request, caller) => ({
        wines: await readRecentFavorites(caller.user.id, await getIndexWithinQuota(caller)),
      }),
    ),
  };
}
