import '../support/emptyProject';
import { randomUUID } from 'node:crypto';
import { userSchema } from '@corklight/core/account';
import { RECORD_SCHEMAS } from '@corklight/core/cellar/tables';
import { winePhotoFileSchema } from '@corklight/core/cellar/winePhotos';
import { listScanSchema } from '@corklight/core/list_scans/listScan';
import { palateProfileSchema } from '@corklight/core/palate';
import { reviewSchema } from '@corklight/core/reviews';
import { perkSchema, redemptionSchema, tokenEventSchema } from '@corklight/core/rewards';
import { savedMatchSchema } from '@corklight/core/savedMatch';
import { chatMessageSchema } from '@corklight/core/sommelier/chat';
import { memorySchema } from '@corklight/core/sommelier/memory';
import { winerySchema, wineSchema } from '@corklight/core/wine';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { createDevServices } from '../../dev/stand_ins/createDevServices';
import { createFunctions } from '../../functions/src/createFunctions';
import { auth, firestore } from '../support/admin';
import { readLiveRecords } from '../support/cellarDocuments';
import { readData, readTokenBalance, REVIEW_INPUT } from '../support/community';
import { buildImportRequest } from '../support/importRequests';
import { runCallable } from '../support/runCallable';
import { AUTHOR_ID, MALBEC_ID, MEMBER_ID, MODERATOR_ID, OLD_BLOCK_ID, RELEASES } from './fixtures';
import { resetDatabase } from './restoreDocuments';

const DOCUMENT_SCHEMAS = {
  ...RECORD_SCHEMAS,
  winePhotoFiles: winePhotoFileSchema,
  wines: wineSchema,
  wineries: winerySchema,
  users: userSchema,
  palateProfiles: palateProfileSchema,
  matches: savedMatchSchema,
  chatMessages: chatMessageSchema,
  memories: memorySchema,
  reviews: reviewSchema,
  tokenEvents: tokenEventSchema,
  perks: perkSchema,
  redemptions: redemptionSchema,
};

/** The server filters by these, and no schema reads them. */
const QUERY_ONLY_FIELDS = ['ratedAt'];

/** The fields of a record that differ between accounts. */
const ACCOUNT_FIELDS = [
  'id',
  'userId',
  'wineId',
  'collectionId',
  'importId',
  'isEdited',
  'operationIds',
  'createdAt',
  'updatedAt',
];

const functions = createFunctions(createDevServices());

function callAs(uid, name, data = {}) {
  return runCallable(functions[name], data, { uid, token: { moderator: uid === MODERATOR_ID } });
}

beforeAll(() =>
  auth.importUsers(
    RELEASES[0].listDocuments('users').map(user => ({
      uid: user.id,
      email: `${user.displayName.toLowerCase()}@example.com`,
      emailVerified: true,
    })),
  ),
);

describe.each(RELEASES)('release $version', ({ readText, readJson, listDocuments }) => {
  const memberReview = listDocuments('reviews').find(review => review.userId === MEMBER_ID);
  const [storedImport] = listDocuments('imports');
  const backup = readJson('account-export.json');
  const restoreRelease = () => resetDatabase(readJson('firestore.json'));

  describe('the schemas keep', () => {
    async function parseCollection(name, schema) {
      return (await firestore.collection(name).get()).docs.map(document =>
        schema.parse(document.data()),
      );
    }

    beforeAll(restoreRelease);

    const collectionNames = Object.keys(DOCUMENT_SCHEMAS).filter(
      name => listDocuments(name).length > 0,
    );

    test.each(collectionNames)('every field of %s', async name => {
      const expectedDocuments = listDocuments(name).map(document =>
        mapValues(omit(document, QUERY_ONLY_FIELDS), value =>
          value instanceof Date ? value.getTime() : value,
        ),
      );
      expect(await parseCollection(name, DOCUMENT_SCHEMAS[name])).toMatchObject(expectedDocuments);
    });

    test('the wines, prices and scores of a list scan', async () => {
      const [{ score }] = listDocuments('listScans')[0].entries;
      expect(await parseCollection('listScans', listScanSchema)).toMatchObject([
        {
          meal: 'steak',
          entries: [
            { wineId: MALBEC_ID, vintage: 2021, price: '10 / 36', score },
            { name: 'Zorvath Hollow Petite Sirah', price: '14 / 55', score: null },
          ],
        },
      ]);
    });
  });

  describe('the functions read', () => {
    beforeAll(restoreRelease);

    test.each([
      ['lookUpBarcode', { barcode: '2000000000046' }, { wineIds: [MALBEC_ID] }],
      ['listReviews', { wineId: OLD_BLOCK_ID }, { items: [{ id: memberReview.id }] }],
      ['getOwnReview', { wineId: OLD_BLOCK_ID }, { review: { stars: 5 }, canEarnTokens: false }],
      ['listBlockedAuthors', {}, { blocks: [{ authorName: 'Author' }] }],
      ['getRewards', {}, { redemptions: [{ perkId: 'corkscrew' }] }],
      [
        'listImports',
        {},
        {
          imports: [
            { fileName: 'wines.csv', bottleCount: 4, tastingCount: storedImport.tastingCount },
          ],
        },
      ],
    ])('a member’s records in %s', async (name, request, expectedResponse) => {
      expect(await callAs(MEMBER_ID, name, request)).toMatchObject(expectedResponse);
    });

    test.each([
      ['listReports', 2],
      ['listHiddenReviews', 1],
    ])('the moderation queue in %s', async (name, expectedCount) => {
      expect((await callAs(MODERATOR_ID, name)).items).toHaveLength(expectedCount);
    });

    test('every document that the account export held', async () => {
      const expectedCounts = mapValues(backup.collections, 'length');
      const { collections } = await callAs(MEMBER_ID, 'exportAccountPage', { cursor: null });
      expect(mapValues(collections, 'length')).toMatchObject(expectedCounts);
    });
  });

  describe('a member can', () => {
    beforeEach(restoreRelease);

    test('edit a review, which stays counted once', async () => {
      await callAs(MEMBER_ID, 'editReview', {
        ...REVIEW_INPUT,
        reviewId: memberReview.id,
        stars: 4,
      });
      expect(await readData(`wines/${OLD_BLOCK_ID}`)).toMatchObject({
        ratingAvg: 3,
        ratingCount: 2,
      });
    });

    test('delete a review, which takes its tokens back', async () => {
      await callAs(MEMBER_ID, 'deleteReview', { reviewId: memberReview.id });
      expect(await readTokenBalance(MEMBER_ID)).toBe(17 - 10);
    });

    test('redeem the unused partner code', async () => {
      const request = { perkId: 'corkscrew', requestId: randomUUID() };
      const { redemption } = await callAs(AUTHOR_ID, 'redeemPerk', request);
      expect(redemption.code).toBe(listDocuments('partnerCodes').find(code => !code.isUsed).code);
    });

    test('undo an import', async () => {
      await callAs(MEMBER_ID, 'undoImport', { importId: storedImport.id });
      const bottles = await readLiveRecords('cellarBottles', MEMBER_ID);
      expect(bottles.map(bottle => bottle.importId)).toEqual([null, null, null, null]);
    });
  });

  describe.each([
    ['cellar-export.csv', 'cellarBottles'],
    ['journal-export.csv', 'tastings'],
  ])('importing %s', (fileName, table) => {
    const request = buildImportRequest(readText(fileName));

    beforeAll(restoreRelease);

    test('into another account restores every record', async () => {
      const expectedRecords = listDocuments(table)
        .filter(record => !record.isDeleted)
        .map(record => omit(record, ACCOUNT_FIELDS));
      await callAs(AUTHOR_ID, 'commitImport', request);
      expect(sortBy(await readLiveRecords(table, AUTHOR_ID), 'vintage')).toMatchObject(
        sortBy(expectedRecords, 'vintage'),
      );
    });

    test('into its own account changes nothing', async () => {
      const { recordCounts } = await callAs(MEMBER_ID, 'previewImport', request);
      expect(recordCounts).toMatchObject({ created: 0, updated: 0, removed: 0 });
    });
  });

  describe('restoring account-export.json', () => {
    const request = buildImportRequest(readText('account-export.json'));

    beforeAll(async () => {
      await restoreRelease();
      await callAs(MODERATOR_ID, 'commitImport', request);
    });

    test('into another account restores every record', async () => {
      for (const table of ['cellarCollections', 'privateWines', 'cellarBottles', 'tastings']) {
        const records = backup.collections[table].filter(record => !record.isDeleted);
        expect(sortBy(await readLiveRecords(table, MODERATOR_ID), 'name', 'vintage')).toMatchObject(
          sortBy(records, 'name', 'vintage').map(record => omit(record, ACCOUNT_FIELDS)),
        );
      }
    });

    test('into another account restores every photo', async () => {
      const files = await firestore
        .collection('winePhotoFiles')
        .where('userId', '==', MODERATOR_ID)
        .get();
      expect(files.docs.map(file => file.get('base64')).sort()).toEqual(
        listDocuments('winePhotoFiles')
          .map(file => file.base64)
          .sort(),
      );
    });

    test('into another account restores the palate with its drift', async () => {
      const [palate] = backup.collections.palateProfiles;
      expect((await firestore.doc(`palateProfiles/${MODERATOR_ID}`).get()).data()).toMatchObject(
        omit(palate, 'userId', 'quizTakenAt', 'updatedAt'),
      );
    });

    test('into its own account changes nothing', async () => {
      expect(await callAs(MEMBER_ID, 'commitImport', request)).toMatchObject({ importId: null });
    });
  });
});
