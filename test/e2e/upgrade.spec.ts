import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { listDocuments, MEMBER_ID, readFixture } from '../releases/fixtures';
import { restoreDocuments } from '../releases/restoreDocuments';
import { readLiveRecords } from '../support/cellarDocuments';
import { createAuthUser } from '../support/members';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';
import { writeDeviceStorage } from './support/storage';

const TABLE_NAMES = ['cellarCollections', 'privateWines', 'cellarBottles', 'tastings'];
const UUID_PREFIX_PATTERN = /[\da-f]{8}(?=(-[\da-f]{4}){3}-)/g;

/** The tests share one database, so each run gives the member and their records new ids. */
function createFixtureReader(userId) {
  const uuidPrefix = randomUUID().slice(0, 8);
  return fileName =>
    readFixture(fileName, text =>
      text.replaceAll(MEMBER_ID, userId).replace(UUID_PREFIX_PATTERN, uuidPrefix),
    );
}

function isNeededForSync(document, documentPath) {
  const [collectionName] = documentPath.split('/');
  return collectionName === 'wines'
    ? document.sources.includes('csv')
    : ['users', 'palateProfiles', ...TABLE_NAMES].includes(collectionName);
}

test('the unsent edits of release 1.0.0 show offline, then sync as that release synced them', async ({
  page,
}) => {
  const member = await createAuthUser();
  const readMemberFixture = createFixtureReader(member.uid);
  await restoreDocuments(pickBy(readMemberFixture('firestore.json'), isNeededForSync));
  await writeDeviceStorage(page, {
    asyncStorage: readMemberFixture('async-storage.json'),
    files: readMemberFixture('files.json'),
  });

  await setOffline(page, true);
  await signIn(page, member, '/cellar');
  await expect(getButton(page, /Orchard White/)).toContainText('Pending');
  await expect(page.getByRole('alert')).toContainText('It was already removed');

  await setOffline(page, false);
  const syncedDocuments = readMemberFixture('firestore-after-sync.json');
  for (const table of TABLE_NAMES) {
    const expectedRecords = listDocuments(table, syncedDocuments)
      .filter(record => !record.isDeleted)
      .map(record => omit(record, 'createdAt', 'updatedAt'));
    await expect
      .poll(() => readLiveRecords(table, member.uid), { timeout: 60_000 })
      .toMatchObject(sortBy(expectedRecords, 'id'));
  }
});
