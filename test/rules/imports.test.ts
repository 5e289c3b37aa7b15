import { assertFails, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rules';

const COLLECTION_NAMES = ['imports', 'importBatches'];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await database.doc('users/owner').set({ id: 'owner', role: 'member', status: 'active' });
    for (const name of COLLECTION_NAMES) {
      await database.doc(`${name}/existing`).set({ userId: 'owner' });
    }
  });
});

afterAll(() => environment.cleanup());

describe.each(COLLECTION_NAMES)('%s', name => {
  const getCollection = (userId: string) =>
    environment.authenticatedContext(userId).firestore().collection(name);

  test.each(['owner', 'stranger'])('the %s cannot read a document', async userId => {
    await assertFails(getCollection(userId).doc('existing').get());
  });

  test('the owner cannot create a document', async () => {
    await assertFails(getCollection('owner').add({ userId: 'owner' }));
  });

  test('the owner cannot update a document', async () => {
    await assertFails(getCollection('owner').doc('existing').update({ changes: '[]' }));
  });

  test('the owner cannot delete a document', async () => {
    await assertFails(getCollection('owner').doc('existing').delete());
  });
});
