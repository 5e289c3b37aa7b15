import { buildQuotaCharge } from '@corklight/core/writeQuota';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import memoize from 'lodash/memoize';
import {
  buildBottle,
  buildCollection,
  buildDefaultCollection,
  buildPrivateWine,
  buildTasting,
  OWNER_ID,
} from '../support/cellarRecords';
import { createRulesEnvironment, writeAsMember } from '../support/rules';

const BUILDERS = {
  cellarCollections: buildCollection,
  cellarBottles: buildBottle,
  tastings: buildTasting,
  privateWines: buildPrivateWine,
};

let environment;
let owner;
let other;

const getDatabase = memoize(userId => environment.authenticatedContext(userId).firestore());

async function seedRecord(table, record) {
  await environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), table, record.id), record),
  );
  return record.id;
}

function createRecord(table, overrides, userId = OWNER_ID) {
  const record = {
    ...BUILDERS[table](),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  };
  return writeAsMember(userId, 'set', doc(getDatabase(userId), table, record.id), record);
}

function updateRecord(table, id, fields, userId = OWNER_ID) {
  return writeAsMember(userId, 'update', doc(getDatabase(userId), table, id), {
    isEdited: true,
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = getDatabase(OWNER_ID);
  other = getDatabase('other');
  await Promise.all([
    seedRecord('users', {
      id: OWNER_ID,
      status: 'active',
      tier: 'beginner',
      triedCount: 0,
      tokenBalance: 0,
    }),
    seedRecord('users', { id: 'other', status: 'active' }),
    seedRecord('users', { id: 'leaving', status: 'deleting' }),
    seedRecord('wines', { id: 'wine' }),
    seedRecord('wines', { id: 'second-wine' }),
    seedRecord('cellarCollections', buildDefaultCollection()),
    seedRecord('cellarCollections', buildCollection({ id: 'foreign', userId: 'other' })),
    seedRecord('cellarCollections', buildCollection({ id: 'deleted', isDeleted: true })),
    seedRecord('privateWines', buildPrivateWine({ id: 'private-own' })),
    seedRecord('privateWines', buildPrivateWine({ id: 'private-foreign', userId: 'other' })),
  ]);
});

afterAll(() => environment.cleanup());

describe.each(Object.keys(BUILDERS))('%s', table => {
  const listRecords = database =>
    getDocs(query(collection(database, table), where('userId', '==', OWNER_ID)));
  let id;

  beforeAll(async () => {
    id = await seedRecord(table, BUILDERS[table]({ importId: 'import', isEdited: false }));
  });

  test.each([
    ['creates a record', () => createRecord(table, {})],
    ['reads a record', () => getDoc(doc(owner, table, id))],
    ['reads a missing record', () => getDoc(doc(owner, table, 'missing'))],
    ['lists their records', () => listRecords(owner)],
    ['edits an imported record', () => updateRecord(table, id, {})],
    [
      'leaves a tombstone',
      async () =>
        updateRecord(table, await seedRecord(table, BUILDERS[table]()), { isDeleted: true }),
    ],
  ])('the owner %s', (_name, sendRequest) => assertSucceeds(sendRequest()));

  test.each([
    [
      'a read by a guest',
      () => getDoc(doc(environment.unauthenticatedContext().firestore(), table, id)),
    ],
    ['a read by another member', () => getDoc(doc(other, table, id))],
    ['a list by another member', () => listRecords(other)],
    ['a record created for another member', () => createRecord(table, {}, 'other')],
    ['an edit by another member', () => updateRecord(table, id, { userId: 'other' }, 'other')],
    ['a deletion without a tombstone', () => deleteDoc(doc(owner, table, id))],
    ['an import mark from the client', () => createRecord(table, { importId: 'import' })],
    ['the removal of an import mark', () => updateRecord(table, id, { importId: null })],
    ['an edit that is not marked as one', () => updateRecord(table, id, { isEdited: false })],
    ['a client timestamp', () => createRecord(table, { updatedAt: new Date(0) })],
    ['an unknown field', () => createRecord(table, { extra: 1 })],
  ])('denies %s', (_name, sendRequest) => assertFails(sendRequest()));
});

test.each([
  ['cellarCollections', { name: '🍷'.repeat(40) }],
  [
    'cellarBottles',
    {
      quantity: 999,
      vintage: 2015,
      price: 12.5,
      valuation: 40,
      currency: 'EUR',
      drunkOn: Array(200).fill('2026-03-01'),
      drinkFrom: 2020,
      drinkBy: 2035,
      purchaseDate: '2024-02-29',
      location: '🍷'.repeat(100),
      wineId: 'private-own',
    },
  ],
  [
    'tastings',
    {
      notes: '🍷\n'.repeat(1000),
      flavors: Array(12).fill('🍷'.repeat(40)),
      dislikeReason: 'thin',
      vintage: 2015,
      wineId: 'private-own',
    },
  ],
  ['privateWines', { grapes: ['Merlot'], abv: 13.5 }],
])('%s accepts values at their limits (%#)', (table, fields) =>
  assertSucceeds(createRecord(table, fields)),
);

test.each([
  ['cellarCollections', { name: ' ' }],
  ['cellarCollections', { name: 'x'.repeat(41) }],
  ['cellarCollections', { name: '🍷'.repeat(41) }],
  ['cellarCollections', { isDefault: true }],
  ['cellarCollections', { id: 'default-other', name: 'My cellar', isDefault: true }],
  ['cellarBottles', { collectionId: 'foreign' }],
  ['cellarBottles', { collectionId: 'deleted' }],
  ['cellarBottles', { collectionId: 'missing' }],
  ['cellarBottles', { wineId: 'missing' }],
  ['cellarBottles', { wineId: 'private-foreign' }],
  ['cellarBottles', { quantity: 0 }],
  ['cellarBottles', { quantity: 1000 }],
  ['cellarBottles', { quantity: 1.5 }],
  ['cellarBottles', { vintage: '2015' }],
  ['cellarBottles', { price: -1 }],
  ['cellarBottles', { sizeMl: 0 }],
  ['cellarBottles', { valuation: -1 }],
  ['cellarBottles', { currency: 'euro' }],
  ['cellarBottles', { drunkOn: ['yesterday'] }],
  ['cellarBottles', { deletedQuantity: -1 }],
  ['cellarBottles', { operationIds: ['first', 'second'] }],
  ['cellarBottles', { drinkBy: 30 }],
  ['cellarBottles', { purchaseDate: '01/03/2026' }],
  ['tastings', { rating: 0 }],
  ['tastings', { rating: 4.5 }],
  ['tastings', { body: 5.1 }],
  ['tastings', { dislikeReason: 'boring' }],
  ['tastings', { flavors: Array(13).fill('fig') }],
  ['tastings', { body: 3.25 }],
  ['tastings', { tastedOn: '2026-02-30' }],
  ['tastings', { wineId: 'private-foreign' }],
  ['privateWines', { id: 'no-prefix' }],
  ['privateWines', { name: '' }],
  ['privateWines', { type: 'orange' }],
  ['privateWines', { abv: 101 }],
])('%s denies %j', (table, fields) => assertFails(createRecord(table, fields)));

test('notes above 2,000 code points are denied', () =>
  assertFails(createRecord('tastings', { notes: 'x'.repeat(2001) })));

test('the default collection cannot be deleted', () =>
  assertFails(updateRecord('cellarCollections', buildDefaultCollection().id, { isDeleted: true })));

test('a bottle cannot be moved to another member’s collection', async () => {
  const id = await seedRecord('cellarBottles', buildBottle());
  await assertFails(updateRecord('cellarBottles', id, { collectionId: 'foreign' }));
});

describe.each(['cellarBottles', 'tastings'])('relinking a record of %s', table => {
  const relinkRecord = async wineId =>
    updateRecord(table, await seedRecord(table, BUILDERS[table]()), { wineId });

  test.each(['second-wine', 'private-own'])('to %s is allowed', wineId =>
    assertSucceeds(relinkRecord(wineId)),
  );

  test.each(['missing', 'private-foreign'])('to %s is denied', wineId =>
    assertFails(relinkRecord(wineId)),
  );
});

test('the costliest commit stays within the expression limit', async () => {
  const source = buildBottle({
    wineId: 'private-own',
    vintage: 2015,
    price: 12.5,
    valuation: 40,
    currency: 'EUR',
    drinkFrom: 2020,
    drinkBy: 2035,
    purchaseDate: '2024-02-29',
    location: '🍷'.repeat(100),
    note: '🍷'.repeat(2000),
  });
  await seedRecord('cellarBottles', source);
  const times = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  const newCollection = buildCollection(times);
  const writes = [
    ['cellarCollections', newCollection],
    ['cellarBottles', { ...source, ...times, id: 'split', collectionId: newCollection.id }],
    ['cellarBottles', { ...source, quantity: 1, updatedAt: serverTimestamp() }],
  ];
  const charge = buildQuotaCharge(
    OWNER_ID,
    writes.map(([table, { id }]) => ({ collection: table, id, isCreation: id !== source.id })),
    { increment, serverTimestamp },
  );
  const batch = writeBatch(owner).set(doc(owner, 'writeQuotas', OWNER_ID), charge, { merge: true });
  writes.forEach(([table, record]) => batch.set(doc(owner, table, record.id), record));
  await assertSucceeds(batch.commit());
});

test.each([
  ['cellarCollections', {}],
  ['tastings', {}],
  ['cellarBottles', { note: 'Edited' }],
])('an edit cannot restore a deleted record of %s', async (table, fields) => {
  const id = await seedRecord(table, BUILDERS[table]({ isDeleted: true }));
  await assertFails(updateRecord(table, id, { ...fields, isDeleted: false }));
});

test('an undo restores a bottle that was drunk', async () => {
  const id = await seedRecord('cellarBottles', buildBottle({ isDeleted: true, quantity: 0 }));
  await assertSucceeds(updateRecord('cellarBottles', id, { isDeleted: false, quantity: 1 }));
});

test('a member whose account is being deleted cannot write', () =>
  assertFails(createRecord('tastings', { userId: 'leaving' }, 'leaving')));

test.each([{ tier: 'expert' }, { triedCount: 30 }, { tokenBalance: 100 }])(
  'only the server writes %j',
  fields =>
    assertFails(updateDoc(doc(owner, 'users', OWNER_ID), { displayName: 'Owner', ...fields })),
);
