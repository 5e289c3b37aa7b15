import type { TasteRequest, WineReference } from '@corklight/core/advice/contracts';
import type { SearchFilters } from '@corklight/core/catalog';
import type { ReviewOrder } from '@corklight/core/reviews';
import type { TasteAxis } from '@corklight/core/taste';
import type { Tier } from '@corklight/core/tiers';

/** Undefined for a guest. */
type OptionalUserId = string | undefined;

/** The parameters that follow each query's name in its key. */
interface QueryParameters {
  account: [userId: string];
  deletionResume: [userId: string, status: string];
  favorites: [userId: OptionalUserId];
  isFavorite: [userId: OptionalUserId, wineId: string];

  wine: [wineId: string];
  wineSummary: [wineId: string];
  winePhoto: [fileId: string | undefined];
  winery: [wineryId: string];
  countries: [];
  catalogSearch: [text: string, filters: SearchFilters];
  winerySearch: [text: string];

  discoverFeed: [userId: OptionalUserId, taste: TasteRequest];
  dinnerWines: [meal: string, taste: TasteRequest];
  similarWines: [wine: WineReference];
  ownReviews: [userId: OptionalUserId];
  recentFavorites: [userId: OptionalUserId];

  labelRequest: [scanId: string];
  listScan: [listScanId: string];
  listScans: [userId: string];
  matches: [userId: string];

  chatMessages: [userId: string];
  memories: [userId: string];
  sommelierStatus: [userId: string];

  imports: [userId: string];

  reviews: [
    userId: OptionalUserId,
    wineId: string,
    filter: Tier | 'own' | null,
    order?: ReviewOrder,
  ];
  blockedAuthors: [userId: string];
  moderation: [
    userId: string,
    section: 'reports' | 'hidden' | 'perks' | 'codes' | 'suspended' | 'log',
    perkId?: string,
  ];

  rewards: [userId: OptionalUserId];
  tokenEvents: [userId: string];
  palateReport: [userId: string];
  tastingFlight: [userId: string, axis: TasteAxis];
}

export type QueryName = keyof QueryParameters;

export function createQueryKey<Name extends QueryName>(
  name: Name,
  ...parameters: QueryParameters[Name]
): unknown[] {
  return [name, ...parameters];
}
