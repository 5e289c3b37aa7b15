import { randomUUID } from 'node:crypto';
import { buildWine } from '../../support/catalog';
import { buildReading } from '../../support/labelReadings';
import { clearDocuments, FIRESTORE_HANDLERS, storeDocument } from './fakeFirestore';
import { connectivity } from './nativeModules';

export const WINE = buildWine();

const TOKEN_LIFETIME_SECONDS = 3600;
const BOTTLE_SCAN = { scanId: null, wineIds: [WINE.id], candidates: [WINE] };

let requests;
let userId;
let providerId;

export function storeUser(displayName = 'Member') {
  const user = {
    id: userId,
    authId: userId,
    displayName,
    tier: 'beginner',
    triedCount: 0,
    tokenBalance: 0,
    role: 'member',
    unlockedFeatures: [],
    status: 'active',
    createdAt: Date.now(),
  };
  storeDocument(`users/${userId}`, user);
  return user;
}

function createIdToken() {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: userId, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

const AUTH_HANDLERS = {
  'accounts:signInWithIdp': ({ postBody }) => {
    providerId = new URLSearchParams(postBody).get('providerId');
    return {
      localId: userId,
      idToken: createIdToken(),
      refreshToken: 'refresh-token',
      expiresIn: String(TOKEN_LIFETIME_SECONDS),
    };
  },
  'accounts:lookup': () => ({ users: [{ localId: userId, providerUserInfo: [{ providerId }] }] }),
  'accounts:revokeToken': () => ({}),
};

const FUNCTION_HANDLERS = {
  completeSignUp: ({ data }) => ({ result: { user: storeUser(data.displayName) } }),
  deleteAccount: () => ({ result: {} }),
  exportCsvPage: () => ({ result: { header: 'Wine', rows: ['Château'], nextCursor: null } }),
  getWines: () => ({ result: { wines: [WINE] } }),
  logClientError: () => ({ result: {} }),
  lookUpBarcode: () => ({ result: BOTTLE_SCAN }),
  recognizeLabel: () => ({
    result: { ...BOTTLE_SCAN, isConfident: true, reading: buildReading() },
  }),
};

const HANDLERS = { ...AUTH_HANDLERS, ...FIRESTORE_HANDLERS, ...FUNCTION_HANDLERS };

/** Replaces `fetch`. It routes by the last path segment, and answers other methods with 404. */
export async function fetchFromServer(url, init) {
  if (!connectivity.isConnected) {
    throw new TypeError('Network request failed');
  }
  const method = new URL(url).pathname.split('/').at(-1);
  const body = JSON.parse(init.body);
  requests.push({ method, body });
  return method in HANDLERS
    ? Response.json(HANDLERS[method](body))
    : Response.json({}, { status: 404 });
}

export function listRequestedMethods() {
  return requests.map(request => request.method);
}

export function listRequestBodies(method) {
  return requests.filter(request => request.method === method).map(request => request.body);
}

/** Leaves one wine, and gives the next sign-in a new user id. */
export function resetServer() {
  requests = [];
  userId = randomUUID();
  clearDocuments();
  storeDocument(`wines/${WINE.id}`, WINE);
}
