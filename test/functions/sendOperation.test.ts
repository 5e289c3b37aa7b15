import { appSettings } from '../support/environment';
import { randomUUID } from 'node:crypto';
import { bottleFieldsSchema } from '@corklight/core/cellar/records';
import { createUser } from '../../functions/src/platform/users';
import * as client from '../stress/appApi';
import { signInWithoutCode } from '../stress/appClient';
import { firestore } from '../support/admin';
import { buildWine } from '../support/catalog';
import { buildBottle } from '../support/cellarRecords';
import { readData } from '../support/community';

const userId = randomUUID();

beforeAll(async () => {
  await createUser(userId, 'Test Member');
  client.connectEmulators(appSettings, client.inMemoryPersistence);
  await signInWithoutCode(client, userId);
});

async function storeWine(fields = {}) {
  const id = randomUUID();
  await firestore.doc(`wines/${id}`).set({ ...buildWine({ id }), ...fields });
  return id;
}

async function sendBottle(wineId) {
  const bottle = buildBottle({ userId, wineId });
  const fields = bottleFieldsSchema.parse(bottle);
  const change = { kind: 'create', table: 'cellarBottles', recordId: bottle.id, fields };
  await client.sendOperation({ id: randomUUID(), userId, change });
  return readData(`cellarBottles/${bottle.id}`);
}

test('a bottle of a merged wine is stored under the target', async () => {
  const targetId = await storeWine();
  const duplicateId = await storeWine({ mergedIntoId: targetId });
  expect(await sendBottle(duplicateId)).toMatchObject({ wineId: targetId });
});

test('a bottle of an unknown wine is refused', async () => {
  await expect(sendBottle(randomUUID())).rejects.toMatchObject({ code: 'not-found' });
});
