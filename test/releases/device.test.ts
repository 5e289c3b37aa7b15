import { TABLE_NAMES } from '@corklight/core/cellar/tables';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { parseSettings } from '../../src/device/native/parseSettings';
import { accountFormat } from '../../src/stores/formats/account';
import { cachedWinesFormat, privateStylesFormat } from '../../src/stores/formats/cellarCache';
import { errorReportsFormat } from '../../src/stores/formats/errorReports';
import { scanConfirmationsFormat } from '../../src/stores/formats/scanConfirmations';
import { createQueryKey } from '../../src/stores/queryKeys';
import { parseStoredJson } from '../../src/stores/storedJson';
import {
  ADDITIONS_2_1,
  ADDITIONS_2_2,
  MALBEC_ID,
  MEMBER_ID,
  OLD_BLOCK_ID,
  RELEASES,
} from './fixtures';

const PALATE_FIELDS = ['wineType', 'sweetness', 'acidity', 'tannin', 'body'];
const MEMBER_KEY_PREFIX = `member:${MEMBER_ID}:`;
const DRAFTS_KEY = `${MEMBER_KEY_PREFIX}drafts`;
const MEMBER_STORE_NAMES = [
  'dismissedScans',
  'keptPhotos',
  'recentScans',
  'scanPhotoChoice',
  'unsentPreferences',
];
/** The storage key and the name of each store whose state needs no migration. */
const STORE_KEYS = [
  ['recentSearches', 'recentSearches'],
  ['recordLayouts', 'recordLayouts'],
  ...MEMBER_STORE_NAMES.map(name => [MEMBER_KEY_PREFIX + name, name]),
];
const QUEUE_KEYS = [
  ['errorReports', errorReportsFormat],
  [`${MEMBER_KEY_PREFIX}scanConfirmations`, scanConfirmationsFormat],
];

function parseByPrefix(textsByKey, keyPrefix) {
  return Object.keys(textsByKey)
    .filter(key => key.startsWith(keyPrefix))
    .map(key => JSON.parse(textsByKey[key]));
}

/** Loads the modules again, because the stores are singletons that read the storage once. */
function restartDevice(storedTexts, files) {
  jest.resetModules();
  return require('./startDevice').startDevice(storedTexts, files);
}

describe.each(RELEASES)('release $version', ({ readJson, listDocuments }) => {
  const storedTexts = readJson('async-storage.json');
  const files = readJson('files.json');
  let device;

  const isStored = ([key]) => key in storedTexts;
  const readStoredState = key => JSON.parse(storedTexts[key]).state;
  const getCellarKey = name => `cellar-${MEMBER_ID}-${name}`;
  const readCellarFile = name => JSON.parse(files[getCellarKey(name)]).content;
  const getQueryData = (...key) => device.queryClient.getQueryData(createQueryKey(...key));

  beforeAll(async () => {
    device = await restartDevice(storedTexts, files);
  });

  test('nothing is unreadable', () => {
    expect(device.reportedErrors).toEqual([]);
  });

  describe('the stores keep', () => {
    test('the member and their palate', () => {
      const { user, memberPalate } = readStoredState('account');
      expect(device.stores.account.getState()).toMatchObject({
        user,
        memberPalate: pick(memberPalate, PALATE_FIELDS),
      });
    });

    test('a guest’s quiz result', () => {
      const { account } = readJson('guest-async-storage.json');
      expect(parseStoredJson(account, accountFormat, 'state')).toMatchObject(
        JSON.parse(account).state,
      );
    });

    test.each(STORE_KEYS.filter(isStored))('the state of %s', (key, name) => {
      expect(device.stores[name].getState()).toMatchObject(readStoredState(key));
    });

    for (const [key, format] of QUEUE_KEYS.filter(isStored)) {
      test(`the unsent ${format.name}`, () => {
        expect(parseStoredJson(storedTexts[key], format, 'state')).toMatchObject(
          readStoredState(key),
        );
      });
    }

    if (DRAFTS_KEY in storedTexts) {
      test('what was typed in a draft', () => {
        const expectedDrafts = readStoredState(DRAFTS_KEY).drafts.map(draft => omit(draft, 'wine'));
        expect(device.stores.drafts.getState().drafts).toMatchObject(expectedDrafts);
      });
    }

    test('the latest scan', () => {
      expect(device.stores.recentScans.getState().scans[0].wineId).toBe(OLD_BLOCK_ID);
    });

    test.each([
      ['label', state => state.bottles[0].id],
      ['list', state => state.list[0]],
    ])('an unread %s photo', async (_kind, getPhotoId) => {
      const photoId = getPhotoId(device.stores.keptPhotos.getState());
      expect(await device.readKeptPhoto(photoId)).toBe(files[`photo-${photoId}`]);
    });

    test('the meal of an unread list', () => {
      expect(device.stores.keptPhotos.getState().meal).toBe('roast chicken');
    });
  });

  describe('the replica keeps', () => {
    test('every outbox entry, in order', () => {
      const entries = sortBy(parseByPrefix(storedTexts, 'outbox:'), 'sequence');
      expect(device.replica.state.outbox).toMatchObject(
        entries.map(entry => omit(entry, 'version')),
      );
    });

    test.each(TABLE_NAMES.filter(table => getCellarKey(table) in files))(
      'the records and the cursor of %s',
      table => {
        const { tables, cursors } = device.replica.state.cache;
        expect({ records: [...tables[table].values()], cursor: cursors[table] }).toMatchObject(
          readCellarFile(table),
        );
      },
    );

    test('the image of each synced photo', async () => {
      const photoFiles = listDocuments('winePhotoFiles');
      const images = await Promise.all(
        photoFiles.map(({ fileId }) => device.photoStorage.readFile(fileId)),
      );
      expect(images).toEqual(photoFiles.map(file => file.base64));
    });

    test('the wine summaries', () => {
      expect([...device.replica.state.cache.wines.values()]).toMatchObject(readCellarFile('wines'));
    });

    test('the complete wines', async () => {
      const wines = parseByPrefix(files, `cellar-${MEMBER_ID}-wineDetails`).flatMap(
        file => file.content,
      );
      expect(
        await Promise.all(wines.map(wine => device.replica.readWineDetails(wine.id))),
      ).toMatchObject(wines);
    });
  });

  describe('the query cache keeps', () => {
    test('the favorites', () => {
      expect(getQueryData('favorites', MEMBER_ID)).toEqual([MALBEC_ID, OLD_BLOCK_ID]);
    });

    test('a viewed wine and its winery', () => {
      const { wineryId } = getQueryData('wine', OLD_BLOCK_ID);
      expect(getQueryData('winery', wineryId)).toMatchObject({ name: 'Heron Ridge' });
    });

    test('a wine that was cached only in a list', () => {
      expect(getQueryData('wine', MALBEC_ID)).toMatchObject({ wineryName: 'Alamos' });
    });

    test('a search', () => {
      const [[, search]] = device.queryClient.getQueriesData({
        queryKey: ['catalogSearch', 'malbec'],
      });
      expect(search.pages[0].items).toMatchObject([{ id: MALBEC_ID }]);
    });

    test.each(['chatMessages', 'listScans', 'matches', 'tokenEvents'])('the %s', name => {
      const documents = listDocuments(name).filter(document => document.userId === MEMBER_ID);
      expect(getQueryData(name, MEMBER_ID).pages[0].items).toHaveLength(documents.length);
    });
  });
});

describe('the additions of release 2.1.0 keep', () => {
  const files = ADDITIONS_2_1.readJson('files.json');
  let device;

  beforeAll(async () => {
    device = await restartDevice(ADDITIONS_2_1.readJson('async-storage.json'), files);
  });

  test('the meal of a comparison', () => {
    expect(device.stores.recentScans.getState().comparisonMeal).toBe('grilled salmon');
  });

  test.each(JSON.parse(files.queryCache).queries)('$queryKey.0 with its list version', query => {
    expect(device.queryClient.getQueryData(query.queryKey)).toMatchObject(query.data);
  });
});

describe('the additions of release 2.2.0 keep the keeping years of', () => {
  const files = ADDITIONS_2_2.readJson('files.json');

  test.each([
    ['a catalog wine', 'wines', cachedWinesFormat],
    ['a private wine', 'privateStyles', privateStylesFormat],
  ])('%s', (_description, name, format) => {
    const text = files[`cellar-${MEMBER_ID}-${name}`];
    expect(parseStoredJson(text, format, 'content')).toMatchObject(JSON.parse(text).content);
  });
});

test('the app needs no .env setting that release 1.0.0 lacked', () => {
  const { appSettings } = parseSettings({
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: 'my-project',
    FIREBASE_APP_ID: 'app',
    FUNCTIONS_URL: 'https://functions.example',
    SUPPORT_EMAIL: 'help@example.com',
    GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.ios',
  });
  expect(appSettings.firebase.projectId).toBe('my-project');
});
