import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rules';

const READABLE_PATHS = ['chatMessages/message', 'memories/owner'];
const QUOTA_PATH = 'quotas/counter';

let environment;

const getFirestore = userId => environment.authenticatedContext(userId).firestore();

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all([
      ...['owner', 'other'].map(id =>
        firestore.doc(`users/${id}`).set({ status: 'active', role: 'member' }),
      ),
      ...[...READABLE_PATHS, QUOTA_PATH].map(path => firestore.doc(path).set({ userId: 'owner' })),
    ]);
  });
});

afterAll(() => environment.cleanup());

test.each(READABLE_PATHS)('only the owner reads %s', async path => {
  await assertSucceeds(getFirestore('owner').doc(path).get());
  await assertFails(getFirestore('other').doc(path).get());
  await assertFails(environment.unauthenticatedContext().firestore().doc(path).get());
});

test('only the owner lists their messages', async () => {
  const listMessages = userId =>
    getFirestore(userId).collection('chatMessages').where('userId', '==', 'owner').get();
  await assertSucceeds(listMessages('owner'));
  await assertFails(listMessages('other'));
});

test.each([...READABLE_PATHS, QUOTA_PATH, 'chatMessages/new', 'chatStops/owner'])(
  'the owner cannot write %s',
  async path => {
    await assertFails(getFirestore('owner').doc(path).set({ userId: 'owner' }));
    await assertFails(getFirestore('owner').doc(path).delete());
  },
);
