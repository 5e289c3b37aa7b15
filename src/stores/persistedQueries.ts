import {
  getDiscoverFeedContract,
  getSimilarWinesContract,
  listOwnReviewsContract,
  listRecentFavoritesContract,
} from '@corklight/core/advice/contracts';
import { searchCatalogContract, searchWineriesContract } from '@corklight/core/catalog';
import { listScanSchema } from '@corklight/core/list_scans/listScan';
import { getPalateReportContract, getTastingFlightContract } from '@corklight/core/premiumFeatures';
import { getOwnReviewContract, listReviewsContract } from '@corklight/core/reviews';
import { getRewardsContract, tokenEventSchema } from '@corklight/core/rewards';
import { savedMatchSchema } from '@corklight/core/savedMatch';
import { chatMessageSchema } from '@corklight/core/sommelier/chat';
import { winerySchema, wineSchema } from '@corklight/core/wine';
import { z } from 'zod';
import { historyCursorSchema } from '../api/history';
import type { QueryName } from './queryKeys';
import { versionFieldsSchema } from './versionedQueries';

/** The data of usePagedQuery. */
function createPagesSchema(pageSchema: z.ZodType) {
  return z.object({ pages: z.array(pageSchema), pageParams: z.array(z.unknown()) });
}

/** Each page is a response whose property `itemsKey` is renamed to `items`. */
function createSearchSchema<Shape extends Record<string, z.ZodType>>(
  responseSchema: z.ZodObject<Shape>,
  itemsKey: keyof Shape,
) {
  const { [itemsKey]: items, ...otherFields } = responseSchema.shape;
  return createPagesSchema(z.object({ ...otherFields, items }));
}

function createHistorySchema(itemSchema: z.ZodType) {
  return createPagesSchema(
    z.object({ items: z.array(itemSchema), nextCursor: historyCursorSchema.nullable() }),
  );
}

/**
 * The queries that are saved on the device, each with the schema of its data. Saved data that fails
 * its schema is dropped and fetched again, so a screen never receives an outdated shape.
 */
export const PERSISTED_QUERY_SCHEMAS: Partial<Record<QueryName, z.ZodType>> = {
  wine: wineSchema.nullable(),
  winery: winerySchema.nullable(),
  countries: z.array(z.string()),
  catalogSearch: createSearchSchema(searchCatalogContract.response, 'wines'),
  winerySearch: createSearchSchema(searchWineriesContract.response, 'wineries'),

  discoverFeed: getDiscoverFeedContract.response,
  similarWines: getSimilarWinesContract.response,
  ownReviews: listOwnReviewsContract.response.extend(versionFieldsSchema.shape),
  recentFavorites: listRecentFavoritesContract.response.extend(versionFieldsSchema.shape),
  isFavorite: z.boolean(),
  favorites: z.array(z.string()),

  listScan: listScanSchema.nullable(),
  listScans: createHistorySchema(listScanSchema),
  matches: createHistorySchema(savedMatchSchema),

  chatMessages: createHistorySchema(chatMessageSchema),
  memories: z.array(z.string()),

  reviews: z.union([
    createPagesSchema(listReviewsContract.response),
    getOwnReviewContract.response,
  ]),
  rewards: getRewardsContract.response,
  tokenEvents: createHistorySchema(tokenEventSchema),
  palateReport: getPalateReportContract.response,
  tastingFlight: getTastingFlightContract.response,
};
