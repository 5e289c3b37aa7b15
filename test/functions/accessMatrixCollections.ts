import { pickTaste } from '@corklight/core/taste';
import { buildWine } from '../support/catalog';
import {
  buildBottle,
  buildCollection,
  buildPrivateWine,
  buildTasting,
  buildWinePhoto,
  OWNER_ID,
} from '../support/cellarRecords';
import { BOLD_RED_PALATE } from '../support/palates';
import { EVERYONE, MEMBERS, MODERATOR, OWNER, type Role } from './accessMatrixRoles';

export const OPERATIONS = [
  'get',
  'list',
  'listAll',
  'create',
  'update',
  'changeOwner',
  'delete',
] as const;

interface CollectionAccess {
  /**
   * The roles that may perform each operation. An omitted operation is denied to all of them.
   * `list` applies `filter`, and `listAll` reads the whole collection.
   */
  allow: Partial<Record<(typeof OPERATIONS)[number], Role[]>>;
  /** A valid document. Its time fields are replaced by server timestamps. */
  document: object;
  /** Defaults to `document.id`, then to the owner's id. */
  documentId?: string;
  /** Defaults to the owner's documents. */
  filter?: [field: string, value: unknown];
}

const OWNER_READS = { get: OWNER, list: OWNER };
const OWNER_SYNCS = { ...OWNER_READS, create: OWNER, update: OWNER };
const PUBLIC_READS = { get: EVERYONE };

/** No rule validates the fields of a collection that only the server writes. */
const OWNED_DOCUMENT = { userId: OWNER_ID, createdAt: 0 };
const SERVER_ONLY = { allow: {}, document: OWNED_DOCUMENT };

/** test/static/firestore.test.ts fails if a collection in the source or the rules has no row. */
export const COLLECTION_ACCESS: Record<string, CollectionAccess> = {
  wines: { allow: PUBLIC_READS, document: buildWine() },
  wineries: { allow: PUBLIC_READS, document: { id: 'winery', name: 'Heron Ridge' } },

  users: {
    allow: { get: OWNER, update: OWNER },
    document: { id: OWNER_ID, displayName: 'Test Member', role: 'member', status: 'active' },
  },
  palateProfiles: {
    allow: { get: OWNER, create: OWNER, update: OWNER },
    document: {
      ...BOLD_RED_PALATE,
      userId: OWNER_ID,
      quizTaste: pickTaste(BOLD_RED_PALATE),
      quizTakenAt: 0,
      updatedAt: 0,
    },
  },
  preferences: {
    allow: { get: OWNER, create: OWNER, update: OWNER },
    document: { userId: OWNER_ID, budgetUsd: 15, updatedAt: 0 },
  },
  favorites: {
    allow: { list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    document: { ...OWNED_DOCUMENT, wineId: 'wine' },
    documentId: `${OWNER_ID}_wine`,
  },
  matches: {
    allow: { ...OWNER_SYNCS, delete: OWNER },
    document: {
      ...OWNED_DOCUMENT,
      id: 'match',
      favoriteWineId: 'wine',
      scannedWineId: 'wine',
      score: 100,
    },
  },
  cellarCollections: { allow: OWNER_SYNCS, document: buildCollection() },
  cellarBottles: { allow: OWNER_SYNCS, document: buildBottle() },
  tastings: { allow: OWNER_SYNCS, document: buildTasting() },
  privateWines: { allow: OWNER_SYNCS, document: buildPrivateWine() },
  winePhotos: { allow: OWNER_SYNCS, document: buildWinePhoto() },
  winePhotoFiles: {
    allow: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    document: { userId: OWNER_ID, wineId: 'wine', fileId: 'file', base64: '/9j/4AAQ' },
    documentId: `${OWNER_ID}_wine`,
  },
  // An update must raise the counters, which test/rules/cellarWriteQuota.test.ts covers.
  writeQuotas: {
    allow: { get: OWNER, create: OWNER },
    document: {
      userId: OWNER_ID,
      lastPaths: [],
      lastCost: 1,
      minuteCost: 1,
      dayCost: 1,
      updatedAt: 0,
    },
  },

  listScans: { allow: OWNER_READS, document: OWNED_DOCUMENT },
  tokenEvents: { allow: OWNER_READS, document: OWNED_DOCUMENT },
  redemptions: { allow: OWNER_READS, document: OWNED_DOCUMENT },
  chatMessages: { allow: OWNER_READS, document: OWNED_DOCUMENT },
  memories: { allow: { get: OWNER }, document: OWNED_DOCUMENT },

  reviews: {
    allow: { get: ['moderator', 'owner'], list: ['moderator', 'owner'], listAll: MODERATOR },
    document: { ...OWNED_DOCUMENT, hidden: false },
  },
  reports: {
    allow: { get: MODERATOR, list: MODERATOR, listAll: MODERATOR },
    document: OWNED_DOCUMENT,
  },
  perks: {
    allow: { get: MEMBERS, list: MEMBERS, listAll: MODERATOR },
    document: { id: 'perk', active: true },
    filter: ['active', true],
  },

  blocks: SERVER_ONLY,
  catalogImportState: SERVER_ONLY,
  catalogSnapshots: SERVER_ONLY,
  chatStops: SERVER_ONLY,
  countedVotes: SERVER_ONLY,
  emailCodes: SERVER_ONLY,
  importBatches: SERVER_ONLY,
  imports: SERVER_ONLY,
  memberBarcodes: SERVER_ONLY,
  moderationLog: SERVER_ONLY,
  partnerCodes: SERVER_ONLY,
  quotas: SERVER_ONLY,
  ratedWines: SERVER_ONLY,
  reviewSlots: SERVER_ONLY,
  scanTickets: SERVER_ONLY,
  tastingFlights: SERVER_ONLY,
  tokenAwards: SERVER_ONLY,
};
