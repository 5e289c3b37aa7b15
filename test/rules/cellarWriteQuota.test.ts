import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BASE64_LENGTH } from '@corklight/core/cellar/winePhotos';
import { buildQuotaCharge, CREATION_LIMITS, RATE_LIMITS } from '@corklight/core/writeQuota';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  doc,
  getDoc,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { OWNER_ID } from '../support/cellarRecords';
import { createRulesEnvironment, writeAsMember } from '../support/rules';

const QUOTA_PATH = `writeQuotas/${OWNER_ID}`;

let environment;
let owner;

function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}

function seedQuota(counters = {}) {
  return seedDocument(QUOTA_PATH, { userId: OWNER_ID, minuteCost: 0, dayCost: 0, ...counters });
}

function buildMatch() {
  return {
    id: randomUUID(),
    userId: OWNER_ID,
    favoriteWineId: null,
    scannedWineId: 'wine',
    score: 80,
    createdAt: serverTimestamp(),
  };
}

function buildCharge(collection, ids, isCreation = true) {
  const writes = ids.map(id => ({ collection, id, isCreation }));
  return buildQuotaCharge(OWNER_ID, writes, { increment, serverTimestamp });
}

function commitMatches(matches, charge) {
  const batch = writeBatch(owner).set(doc(owner, QUOTA_PATH), charge, { merge: true });
  matches.forEach(match => batch.set(doc(owner, 'matches', match.id), match));
  return batch.commit();
}

function saveMatch(chargeOverrides = {}) {
  const match = buildMatch();
  return commitMatches([match], { ...buildCharge('matches', [match.id]), ...chargeOverrides });
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = environment.authenticatedContext(OWNER_ID).firestore();
  await seedDocument(`users/${OWNER_ID}`, { status: 'active' });
  await seedDocument('wines/wine', {});
  await seedDocument('privateWines/private-foreign', { userId: 'other' });
});

beforeEach(() => seedQuota());

afterAll(() => environment.cleanup());

describe('a commit is denied', () => {
  test('without a charge', () => {
    const match = buildMatch();
    return assertFails(setDoc(doc(owner, 'matches', match.id), match));
  });

  test('with the charge of an earlier commit', async () => {
    const match = buildMatch();
    await commitMatches([match], buildCharge('matches', [match.id]));
    await assertFails(setDoc(doc(owner, 'matches', match.id), match));
  });

  test('when two creations are counted as one', () => {
    const matches = [buildMatch(), buildMatch()];
    return assertFails(
      commitMatches(
        matches,
        buildCharge(
          'matches',
          matches.map(({ id }) => id),
        ),
      ),
    );
  });

  test('when a creation is charged as an update', () => {
    const match = buildMatch();
    return assertFails(commitMatches([match], buildCharge('matches', [match.id], false)));
  });

  test.each([
    { lastCost: 0, minuteCost: 0, dayCost: 0 },
    { minuteCost: 0 },
    { dayCost: 0 },
    { dayStartedAt: new Date(0) },
  ])('when its charge has %j', overrides => assertFails(saveMatch(overrides)));
});

describe.each(Object.entries(RATE_LIMITS))('the %s window', (window, { maxCost, durationMs }) => {
  const costKey = `${window}Cost`;
  const startKey = `${window}StartedAt`;

  async function restartAfter(elapsedMs) {
    await seedQuota({ [costKey]: maxCost, [startKey]: new Date(Date.now() - elapsedMs) });
    await updateDoc(doc(owner, QUOTA_PATH), { [costKey]: 0, [startKey]: serverTimestamp() });
  }

  test('accepts writes up to its limit', async () => {
    await seedQuota({ [costKey]: maxCost - 1 });
    await assertSucceeds(saveMatch());
    await assertFails(saveMatch());
  });

  test('restarts after its duration', () => assertSucceeds(restartAfter(durationMs)));

  test('does not restart early', () => assertFails(restartAfter(0)));
});

test.each(Object.entries(CREATION_LIMITS))(
  'creations in %s are counted up to their limit',
  async (collection, { maxCount }) => {
    await seedQuota({ created: { [collection]: { lastId: 'first', count: maxCount - 1 } } });
    await assertSucceeds(commitMatches([], buildCharge(collection, ['second'])));
    await assertFails(commitMatches([], buildCharge(collection, ['third'])));
  },
);

test('the creation counts cannot be cleared', async () => {
  await saveMatch();
  await assertFails(
    commitMatches([], { ...buildCharge('matches', ['match'], false), created: {} }),
  );
});

describe('a photo file', () => {
  function savePhotoFile(overrides) {
    const file = { userId: OWNER_ID, wineId: 'wine', fileId: 'file', base64: '/9j/', ...overrides };
    const reference = doc(owner, 'winePhotoFiles', `${OWNER_ID}_${file.wineId}`);
    return writeAsMember(OWNER_ID, 'set', reference, file);
  }

  test('is accepted at the size limit', () =>
    assertSucceeds(savePhotoFile({ base64: '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH, 'A') })));

  test.each([
    ['above the size limit', { base64: '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH + 1, 'A') }],
    ['if it is not a JPEG', { base64: 'iVBORw0KGgo=' }],
    ['for another member’s private wine', { wineId: 'private-foreign' }],
    ['with an unknown field', { caption: 'Dinner' }],
  ])('is denied %s', (_name, overrides) => assertFails(savePhotoFile(overrides)));
});

test.each(['winePhotos', 'winePhotoFiles'])(
  'another member cannot learn that a document of %s is missing',
  collection => assertFails(getDoc(doc(owner, collection, 'other_wine'))),
);
