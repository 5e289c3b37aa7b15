import { randomUUID } from 'node:crypto';
import { TABLE_NAMES } from '@corklight/core/cellar/tables';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { MEMBER_ID, openRelease, RELEASES } from '../releases/fixtures';
import { restoreDocuments } from '../releases/restoreDocuments';
import { readLiveRecords } from '../support/cellarDocuments';
import { createAuthUser } from '../support/members';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';
import { writeDeviceStorage } from './support/storage';

const UUID_PREFIX_PATTERN = /[\da-f]{8}(?=(-[\da-f]{4}){3}-)/g;

/** The tests share one database, so each run gives the member and their records new ids. */
function openReleaseAs(version, userId) {
  const uuidPrefix = randomUUID().slice(0, 8);
  return openRelease(version, text =>
    text.replaceAll(MEMBER_ID, userId).replace(UUID_PREFIX_PATTERN, uuidPrefix),
  );
}

function isNeededForSync(document, documentPath) {
  const [collectionName] = documentPath.split('/');
  return collectionName === 'wines'
    ? document.sources.includes('csv')
    : ['users', 'palateProfiles', ...TABLE_NAMES].includes(collectionName);
}

for (const { version } of RELEASES) {
  test(`the unsent edits of release ${version} show offline, then sync as that release synced them`, async ({
    page,
  }) => {
    const member = await createAuthUser();
    const { readJson, listDocuments } = openReleaseAs(version, member.uid);
    await restoreDocuments(pickBy(readJson('firestore.json'), isNeededForSync));
    await writeDeviceStorage(page, {
      asyncStorage: readJson('async-storage.json'),
      files: readJson('files.json'),
    });

    await setOffline(page, true);
    await signIn(page, member, '/cellar');
    await expect(getButton(page, /Orchard White/)).toContainText('Pending');
    await expect(page.getByRole('alert').first()).toContainText('It was already removed');

    await setOffline(page, false);
    for (const table of TABLE_NAMES) {
      const expectedRecords = listDocuments(table, 'firestore-after-sync.json')
        .filter(record => !record.isDeleted)
        .map(record => omit(record, 'createdAt', 'updatedAt'));
      await expect
        .poll(() => readLiveRecords(table, member.uid), { timeout: 60_000 })
        .toMatchObject(sortBy(expectedRecords, 'id'));
    }
  });
}
