import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { createRulesEnvironment } from '../support/rules';

const USER = { displayName: 'Ada', status: 'active', role: 'member', tokenBalance: 0 };

const DOCUMENTS = {
  'users/owner': USER,
  'users/other': USER,
  'users/moderator': { ...USER, role: 'moderator' },
  'users/formerModerator': USER,
  'reviews/review': { userId: 'owner', authorTier: 'beginner', hidden: true },
  'tokenEvents/event': { userId: 'owner', amount: 2 },
  'redemptions/redemption': { userId: 'owner', code: 'CODE-1' },
  'perks/active': { active: true, stock: 1 },
  'perks/inactive': { active: false, stock: 1 },
  'reports/report': { userId: 'owner' },
  'partnerCodes/code': { code: 'CODE-2' },
  'tokenAwards/award': { userId: 'owner' },
  'reviewSlots/slot': { userId: 'owner' },
  'countedVotes/review': { stars: 4 },
  'blocks/block': { userId: 'owner' },
  'moderationLog/entry': { moderatorId: 'moderator', memberId: 'owner' },
  'tastingFlights/flight': { userId: 'owner' },
};

const CLAIMS_BY_USER = {
  owner: {},
  other: {},
  moderator: { moderator: true },
  formerModerator: { moderator: true },
};

let environment;
let databases;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(DOCUMENTS).map(([path, data]) => setDoc(doc(database, path), data)),
    );
  });
  databases = { guest: environment.unauthenticatedContext().firestore() };
  for (const [userId, claims] of Object.entries(CLAIMS_BY_USER)) {
    databases[userId] = environment.authenticatedContext(userId, claims).firestore();
  }
});

afterAll(() => environment.cleanup());

test.each([
  ['reviews/review', ['owner', 'moderator']],
  ['tokenEvents/event', ['owner']],
  ['redemptions/redemption', ['owner']],
  ['perks/active', ['owner', 'other', 'moderator', 'formerModerator']],
  ['perks/inactive', ['moderator']],
  ['reports/report', ['moderator']],
  ['partnerCodes/code', []],
  ['tokenAwards/award', []],
  ['reviewSlots/slot', []],
  ['countedVotes/review', []],
  ['blocks/block', []],
  ['moderationLog/entry', []],
  ['tastingFlights/flight', []],
])('%s is readable only by %j', async (path, expectedReaders) => {
  const callers = Object.keys(databases);
  const results = await Promise.allSettled(
    callers.map(caller => getDoc(doc(databases[caller], path))),
  );
  expect(callers.filter((_caller, index) => results[index].status === 'fulfilled')).toEqual(
    expectedReaders,
  );
});

test('a member can change their displayName', () =>
  assertSucceeds(updateDoc(doc(databases.owner, 'users/owner'), { displayName: 'Grace' })));

describe.each(['owner', 'moderator'])('the %s', caller => {
  test.each([
    ['users/owner', { tokenBalance: 100 }],
    ['users/owner', { unlockedFeatures: ['palate_report'] }],
    ['users/owner', { role: 'moderator' }],
    ['users/owner', { isSuspended: true }],
    ['users/owner', { tier: 'expert' }],
    ['reviews/review', { authorTier: 'expert' }],
    ['reviews/review', { hidden: false }],
    ['tokenEvents/event', { amount: 100 }],
    ['redemptions/redemption', { code: 'CODE-2' }],
    ['perks/active', { stock: 100 }],
  ])('cannot update %s with %j', (path, changes) =>
    assertFails(updateDoc(doc(databases[caller], path), changes)),
  );

  test.each(Object.keys(DOCUMENTS))('cannot copy or delete %s', async path => {
    await assertFails(setDoc(doc(databases[caller], `${path}-copy`), DOCUMENTS[path]));
    await assertFails(deleteDoc(doc(databases[caller], path)));
  });
});
