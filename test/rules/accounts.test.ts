import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp } from 'firebase/firestore';
import { createRulesEnvironment, writeAsMember } from '../support/rules';

const taste = { sweetness: 1.1, acidity: 3, tannin: 4.3, body: 5 };
const palate = {
  userId: 'owner',
  wineType: 'bold_red',
  ...taste,
  quizTaste: taste,
  quizTakenAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};
const favorite = { userId: 'owner', wineId: 'wine', createdAt: serverTimestamp() };
const match = {
  id: 'match',
  userId: 'owner',
  favoriteWineId: 'wine',
  scannedWineId: 'wine',
  score: 88,
  createdAt: serverTimestamp(),
};

let environment;
let databases;

function setDocument(caller, path, data) {
  return writeAsMember(caller, 'set', doc(databases[caller], path), data);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  databases = {
    guest: environment.unauthenticatedContext().firestore(),
    ...Object.fromEntries(
      ['owner', 'other', 'deleting', 'deleted'].map(uid => [
        uid,
        environment.authenticatedContext(uid).firestore(),
      ]),
    ),
  };
  const documents = {
    'users/owner': { status: 'active', displayName: 'Owner', tokenBalance: 0 },
    'users/other': { status: 'active' },
    'users/deleting': { status: 'deleting' },
    'wines/wine': { name: 'Wine' },
    'privateWines/private-own': { userId: 'owner' },
    'privateWines/private-other': { userId: 'other' },
  };
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => database.doc(path).set(data)),
    );
  });
});

afterAll(() => environment.cleanup());

describe('users', () => {
  test.each(['New name', '🍷'.repeat(40)])(
    'the owner can set displayName to %s',
    async displayName => {
      await assertSucceeds(databases.owner.doc('users/owner').update({ displayName }));
    },
  );

  test.each([
    { displayName: '  ' },
    { displayName: 'x'.repeat(41) },
    { displayName: 7 },
    { displayName: 'Corklight Moderator' },
    { displayName: 'Former member' },
    { displayName: '\u200b\u200b' },
    { displayName: '\u3164\u3164' },
    { displayName: 'Sam\nSmith' },
    { displayName: '\u202emaS' },
    { isSuspended: false },
    { deletesReviews: true },
    { tokenBalance: 100 },
    { role: 'moderator' },
    { tier: 'expert' },
    { triedCount: 30 },
    { unlockedFeatures: ['palate_report'] },
    { status: 'deleting' },
  ])('the owner cannot write %j', async update => {
    await assertFails(databases.owner.doc('users/owner').update(update));
  });

  test('another member cannot change the name', async () => {
    await assertFails(databases.other.doc('users/owner').update({ displayName: 'Renamed' }));
  });

  test('a client cannot create its own user document', async () => {
    await assertFails(setDocument('deleted', 'users/deleted', { status: 'active' }));
  });
});

describe.each([
  [
    'palateProfiles/owner',
    palate,
    [
      { wineType: 'orange' },
      { body: 4 },
      { body: 5.1, quizTaste: { ...taste, body: 5.1 } },
      { body: 3.14, quizTaste: { ...taste, body: 3.14 } },
      { quizTakenAt: new Date(0) },
    ],
  ],
  [
    'preferences/owner',
    { userId: 'owner', budgetUsd: 15, updatedAt: serverTimestamp() },
    [{ budgetUsd: 0 }, { budgetUsd: '15' }, { updatedAt: new Date(0) }],
  ],
  ['favorites/owner_wine', favorite, [{ wineId: 'private-own' }, { createdAt: new Date(0) }]],
  [
    'matches/match',
    match,
    [
      { score: 101 },
      { score: 87.5 },
      { id: 'other' },
      { scannedWineId: 'missing' },
      { favoriteWineId: 'private-other' },
      { createdAt: 0 },
    ],
  ],
])('%s', (path, document, invalidFields) => {
  test('the owner can write it, and write it again', async () => {
    await assertSucceeds(setDocument('owner', path, document));
    await assertSucceeds(setDocument('owner', path, document));
  });

  test.each([...invalidFields, { userId: 'other' }, { extraField: true }])(
    'the owner cannot write %j',
    async fields => {
      await assertFails(setDocument('owner', path, { ...document, ...fields }));
    },
  );

  test.each(['guest', 'other'])('%s cannot write it', async caller => {
    await assertFails(setDocument(caller, path, document));
    await assertFails(setDocument(caller, path, { ...document, userId: caller }));
  });

  test('another member cannot delete it', async () => {
    await setDocument('owner', path, document);
    await assertFails(databases.other.doc(path).delete());
  });
});

test.each(['deleting', 'deleted'])(
  'the token of a %s account cannot add a favorite',
  async userId => {
    await assertFails(setDocument(userId, `favorites/${userId}_wine`, { ...favorite, userId }));
  },
);

test('only the owner of a private wine can favorite it', async () => {
  await assertSucceeds(
    setDocument('owner', 'favorites/owner_private-own', { ...favorite, wineId: 'private-own' }),
  );
  await assertFails(
    setDocument('owner', 'favorites/owner_private-other', { ...favorite, wineId: 'private-other' }),
  );
});

test('a match may compare with the palate', async () => {
  await assertSucceeds(setDocument('owner', 'matches/match', { ...match, favoriteWineId: null }));
});

test.each(['favorites/owner_wine', 'matches/match'])(
  'the owner can delete %s twice',
  async path => {
    await assertSucceeds(databases.owner.doc(path).delete());
    await assertSucceeds(databases.owner.doc(path).delete());
  },
);
