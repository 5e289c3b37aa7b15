import { randomUUID } from 'node:crypto';
import { createBarcode } from '../support/barcodes';
import { callFunction } from '../support/callFunction';
import { ERROR_REPORT } from '../support/errorReport';
import { createEmailAddress } from '../support/members';
import { renderBarcode } from '../support/renderBarcode';
import {
  buildImportRequest,
  buildPerkRequest,
  createBlock,
  createCodeSelection,
  createEmailCode,
  createExchange,
  createHiddenReview,
  createImport,
  createListScan,
  createMemory,
  createPerk,
  createReplyTarget,
  createReport,
  createReview,
  createRunningImport,
  createScanTicket,
  createSuspension,
  createWine,
  getCatalogWineId,
  renderLabelImage,
  renderListImage,
  REVIEW_INPUT,
  type Callers,
} from './accessMatrixRecords';
import { MODERATOR, type Role } from './accessMatrixRoles';

export interface CallableAccess {
  /** The error code for each role that is refused. The call succeeds for the other roles. */
  errors: Partial<Record<Role, string>>;
  /** The roles besides the owner that receive the owner's id, address or private text. */
  readers?: Role[];
  /** The roles besides the owner whose call changes one of the owner's documents. */
  writers?: Role[];
  /** Runs once, before the calls. Resolves to the request fields that refer to the records. */
  createRecords?(callers: Callers): Promise<object>;
  /** Returns the other request fields. Runs before each call. */
  getFields?(): object | Promise<object>;
}

const PUBLIC = {};
const MEMBERS_ONLY = { guest: 'unauthenticated' };
const MODERATORS_ONLY = { ...MEMBERS_ONLY, owner: 'permission-denied', other: 'permission-denied' };

function refuseNonOwners(errorCode: string) {
  return { ...MEMBERS_ONLY, other: errorCode, moderator: errorCode };
}

function createOwnReview({ owner }: Callers) {
  return createReview(owner);
}

/** No role can call these: the platform invokes them. */
export const EVENT_FUNCTION_NAMES = [
  'onCollectionUpdated',
  'onReviewWritten',
  'onTastingWritten',
  'resumeDeletions',
];

/** Open to anyone. They read no database. */
export const HTTP_FUNCTION_NAMES = ['pages'];

export const CALLABLE_ACCESS: Record<string, CallableAccess> = {
  requestEmailCode: { errors: PUBLIC, getFields: () => ({ email: createEmailAddress() }) },
  verifyEmailCode: { errors: PUBLIC, getFields: createEmailCode },
  completeSignUp: {
    errors: MEMBERS_ONLY,
    getFields: () => ({ displayName: 'Sam', isOfLegalAge: true }),
  },
  setDisplayName: { errors: MEMBERS_ONLY, getFields: () => ({ displayName: 'Sam' }) },
  getDeletionStatus: {
    errors: PUBLIC,
    createRecords: async ({ owner }) => ({ userId: owner.uid }),
  },
  deleteAccount: { errors: MEMBERS_ONLY, createRecords: createMemory },
  logClientError: { errors: PUBLIC, getFields: () => ERROR_REPORT },

  searchCatalog: { errors: PUBLIC, getFields: () => ({ text: 'malbec', filters: {} }) },
  searchWineries: { errors: PUBLIC, getFields: () => ({ text: 'alamos' }) },
  getWines: { errors: PUBLIC, getFields: async () => ({ wineIds: [await getCatalogWineId()] }) },
  listCountries: { errors: PUBLIC },
  getDiscoverFeed: { errors: PUBLIC, getFields: () => ({ palate: null }) },
  getDinnerWines: { errors: PUBLIC, getFields: () => ({ palate: null, meal: 'steak' }) },
  getSimilarWines: {
    errors: PUBLIC,
    getFields: async () => ({ wineId: await getCatalogWineId() }),
  },
  listOwnReviews: { errors: MEMBERS_ONLY },
  listRecentFavorites: { errors: MEMBERS_ONLY },

  recognizeLabel: { errors: PUBLIC, getFields: async () => ({ image: await renderLabelImage() }) },
  recognizeBarcode: {
    errors: PUBLIC,
    getFields: async () => ({ image: (await renderBarcode(createBarcode())).toString('base64') }),
  },
  lookUpBarcode: { errors: PUBLIC, getFields: () => ({ barcode: createBarcode() }) },
  rememberBarcode: {
    errors: MEMBERS_ONLY,
    getFields: async () => ({ barcode: createBarcode(), wineId: await getCatalogWineId() }),
  },
  parseWineList: {
    errors: MEMBERS_ONLY,
    getFields: async () => ({ images: [await renderListImage()], meal: 'steak' }),
  },
  setListMeal: {
    errors: refuseNonOwners('not-found'),
    createRecords: createListScan,
    getFields: () => ({ meal: 'oysters' }),
  },
  correctListEntry: {
    errors: refuseNonOwners('not-found'),
    createRecords: createListScan,
    getFields: () => ({ entryIndex: 0, wineId: null }),
  },
  renameListScan: {
    errors: refuseNonOwners('not-found'),
    createRecords: createListScan,
    getFields: () => ({ name: 'Trattoria' }),
  },
  deleteListScan: { errors: refuseNonOwners('not-found'), createRecords: createListScan },

  sommelierChat: {
    errors: refuseNonOwners('already-exists'),
    createRecords: createExchange,
    getFields: () => ({ text: 'Pick a red for me' }),
  },
  getSommelierStatus: { errors: MEMBERS_ONLY },
  stopReply: { errors: MEMBERS_ONLY, getFields: () => ({ attemptId: randomUUID() }) },
  clearChat: { errors: MEMBERS_ONLY, createRecords: createExchange },
  forgetFacts: { errors: MEMBERS_ONLY, createRecords: createMemory },

  listReviews: { errors: PUBLIC, createRecords: createOwnReview },
  getOwnReview: { errors: MEMBERS_ONLY, createRecords: createHiddenReview },
  postReview: { errors: MEMBERS_ONLY, createRecords: createWine, getFields: () => REVIEW_INPUT },
  editReview: {
    errors: refuseNonOwners('permission-denied'),
    createRecords: createOwnReview,
    getFields: () => ({ ...REVIEW_INPUT, stars: 1 }),
  },
  deleteReview: { errors: refuseNonOwners('permission-denied'), createRecords: createOwnReview },
  blockAuthor: {
    errors: { ...MEMBERS_ONLY, owner: 'invalid-argument' },
    createRecords: createOwnReview,
  },
  unblockAuthor: { errors: MEMBERS_ONLY, createRecords: createBlock },
  listBlockedAuthors: { errors: MEMBERS_ONLY, createRecords: createBlock },

  reportContent: { errors: refuseNonOwners('not-found'), createRecords: createReplyTarget },
  listReports: { errors: MODERATORS_ONLY, readers: MODERATOR, createRecords: createReport },
  dismissReports: { errors: MODERATORS_ONLY, writers: MODERATOR, createRecords: createReport },
  listHiddenReviews: {
    errors: MODERATORS_ONLY,
    readers: MODERATOR,
    createRecords: createHiddenReview,
  },
  setReviewHidden: {
    errors: MODERATORS_ONLY,
    writers: MODERATOR,
    createRecords: createOwnReview,
    getFields: () => ({ hidden: true }),
  },
  suspendAuthor: { errors: MODERATORS_ONLY, writers: MODERATOR, createRecords: createOwnReview },
  reinstateMember: { errors: MODERATORS_ONLY, writers: MODERATOR, createRecords: createSuspension },
  listSuspendedMembers: {
    errors: MODERATORS_ONLY,
    readers: MODERATOR,
    createRecords: createSuspension,
  },
  listModerationLog: { errors: MODERATORS_ONLY, createRecords: createSuspension },
  listPartnerCodes: { errors: MODERATORS_ONLY, createRecords: createCodeSelection },
  removePartnerCodes: { errors: MODERATORS_ONLY, createRecords: createCodeSelection },
  movePartnerCodes: { errors: MODERATORS_ONLY, createRecords: createCodeSelection },
  listAllPerks: { errors: MODERATORS_ONLY },
  savePerk: { errors: MODERATORS_ONLY, getFields: buildPerkRequest },
  setModeratorRole: {
    errors: MODERATORS_ONLY,
    writers: MODERATOR,
    createRecords: async ({ owner }) => ({ email: owner.email }),
    getFields: () => ({ isModerator: true }),
  },

  awardTokens: { errors: refuseNonOwners('not-found'), createRecords: createScanTicket },
  getRewards: {
    errors: MEMBERS_ONLY,
    createRecords: async callers =>
      callFunction('redeemPerk', await createPerk(callers), callers.owner),
  },
  redeemPerk: { errors: MEMBERS_ONLY, createRecords: createPerk },
  getPalateReport: { errors: MEMBERS_ONLY },
  replaceTastingFlight: { errors: MEMBERS_ONLY, getFields: () => ({ axis: 'tannin' }) },
  getTastingFlight: { errors: MEMBERS_ONLY, getFields: () => ({ axis: 'tannin' }) },

  previewImport: { errors: MEMBERS_ONLY, getFields: buildImportRequest },
  commitImport: {
    errors: MEMBERS_ONLY,
    createRecords: createImport,
    getFields: buildImportRequest,
  },
  pauseImport: { errors: MEMBERS_ONLY, createRecords: createRunningImport },
  undoImport: { errors: MEMBERS_ONLY, createRecords: createImport },
  listImports: { errors: MEMBERS_ONLY, createRecords: createImport },
  exportCsvPage: {
    errors: MEMBERS_ONLY,
    createRecords: createImport,
    getFields: () => ({ kind: 'cellar', cursor: null }),
  },
  exportAccountPage: {
    errors: MEMBERS_ONLY,
    createRecords: createImport,
    getFields: () => ({ cursor: null }),
  },
};
