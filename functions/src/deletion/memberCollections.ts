/** Collections of a member's own content. */
export const MEMBER_CONTENT_COLLECTIONS = [
  'palateProfiles',
  'favorites',
  'matches',
  'listScans',
  'memberBarcodes',
  'privateWines',
  'cellarCollections',
  'cellarBottles',
  'tastings',
  'imports',
  'reviews',
  'tokenEvents',
  'redemptions',
  'chatMessages',
  'memories',
  'reports',
] as const;

/** Collections of server state about a member. Not for export: `blocks` holds other members' ids. */
const MEMBER_STATE_COLLECTIONS = [
  'blocks',
  'importBatches',
  'quotas',
  'ratedWines',
  'reviewSlots',
  'scanTickets',
  'tokenAwards',
] as const;

/** Every collection whose documents belong to the member in their `userId` field. */
export const MEMBER_COLLECTIONS = [...MEMBER_CONTENT_COLLECTIONS, ...MEMBER_STATE_COLLECTIONS];
