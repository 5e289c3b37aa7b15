import { appSettings } from '../support/environment';
import { randomUUID } from 'node:crypto';
import { createUser } from '../../functions/src/platform/users';
import { saveMatch } from '../../src/api/matches';
import * as client from '../stress/appApi';
import { signInWithoutCode } from '../stress/appClient';
import { firestore } from '../support/admin';

const userId = randomUUID();

beforeAll(async () => {
  await createUser(userId, 'Test Member');
  client.connectEmulators(appSettings, client.inMemoryPersistence);
  await signInWithoutCode(client, userId);
});

test('a deleted wine list resolves to null', async () => {
  expect(await client.fetchListScan(randomUUID())).toBeNull();
});

test('another member’s wine list is denied', async () => {
  const { id } = await firestore.collection('listScans').add({ userId: randomUUID() });
  await expect(client.fetchListScan(id)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a favorite of a missing wine rejects as not-found', async () => {
  await expect(client.saveFavorite(userId, randomUUID(), true)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a match with a missing private wine rejects as not-found', async () => {
  const match = {
    userId,
    favoriteWineId: null,
    scannedWineId: `private-${randomUUID()}`,
    score: 80,
  };
  await expect(saveMatch(match)).rejects.toMatchObject({ code: 'not-found' });
});
