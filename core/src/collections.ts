import mapValues from 'lodash/mapValues';

/** The operations on a member's records that cover a collection. Each selects by `userId`. */
type Coverage = readonly ('deletion' | 'export' | 'importUndo')[];

const UNOWNED = [] as const;
/** Server state about a member. It is not exported: `blocks`, for one, holds other members' ids. */
const MEMBER_STATE = ['deletion'] as const;
const MEMBER_CONTENT = ['deletion', 'export'] as const;
const IMPORTED_CONTENT = ['deletion', 'export', 'importUndo'] as const;

/** Every Firestore collection. A collection follows those that its documents refer to. */
const COVERAGE_BY_COLLECTION = {
  wineries: UNOWNED,
  wines: UNOWNED,
  catalogSnapshots: UNOWNED,
  catalogImportState: UNOWNED,

  // Deletion and export address the user document by its id.
  users: UNOWNED,
  emailCodes: UNOWNED,
  quotas: MEMBER_STATE,
  writeQuotas: MEMBER_STATE,
  palateProfiles: MEMBER_CONTENT,
  preferences: MEMBER_CONTENT,
  ratedWines: MEMBER_STATE,

  cellarCollections: IMPORTED_CONTENT,
  privateWines: IMPORTED_CONTENT,
  cellarBottles: IMPORTED_CONTENT,
  tastings: IMPORTED_CONTENT,
  winePhotos: ['deletion', 'importUndo'] as const,
  winePhotoFiles: MEMBER_CONTENT,

  imports: MEMBER_CONTENT,
  importBatches: MEMBER_STATE,

  favorites: IMPORTED_CONTENT,
  matches: MEMBER_CONTENT,
  listScans: MEMBER_CONTENT,
  memberBarcodes: MEMBER_CONTENT,
  scanTickets: MEMBER_STATE,

  chatMessages: MEMBER_CONTENT,
  memories: MEMBER_CONTENT,
  chatStops: MEMBER_STATE,

  reviews: MEMBER_CONTENT,
  reviewSlots: MEMBER_STATE,
  countedVotes: UNOWNED,
  reports: MEMBER_CONTENT,
  blocks: MEMBER_STATE,
  moderationLog: UNOWNED,

  tokenEvents: MEMBER_CONTENT,
  tokenAwards: MEMBER_STATE,
  perks: UNOWNED,
  partnerCodes: UNOWNED,
  redemptions: MEMBER_CONTENT,
  tastingFlights: MEMBER_STATE,
} satisfies Record<string, Coverage>;

type CoverageByCollection = typeof COVERAGE_BY_COLLECTION;
export type CollectionName = keyof CoverageByCollection;

export const COLLECTIONS = mapValues(COVERAGE_BY_COLLECTION, (_coverage, name) => name) as {
  [Name in CollectionName]: Name;
};

type CoveredCollection<Operation> = {
  [Name in CollectionName]: Operation extends CoverageByCollection[Name][number] ? Name : never;
}[CollectionName];

function listCoveredCollections<Operation extends Coverage[number]>(operation: Operation) {
  return Object.entries<Coverage>(COVERAGE_BY_COLLECTION)
    .filter(([, coverage]) => coverage.includes(operation))
    .map(([name]) => name as CoveredCollection<Operation>);
}

export const DELETED_COLLECTIONS = listCoveredCollections('deletion');
export const EXPORTED_COLLECTIONS = listCoveredCollections('export');
/** In write order. */
export const IMPORTED_COLLECTIONS = listCoveredCollections('importUndo');
