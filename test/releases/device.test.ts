import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { registerDevice } from '../../src/device/deviceRegistry';
import { parseSettings } from '../../src/device/native/parseSettings';
import { useAccountStore } from '../../src/stores/account';
import { getReplica } from '../../src/stores/cellar/cellarStore';
import { accountFormat } from '../../src/stores/formats/account';
import { keptPhotoStores, readKeptPhoto } from '../../src/stores/keptPhotos';
import { loadPersistedStores } from '../../src/stores/persistence';
import { queryClient } from '../../src/stores/queryCache';
import { createQueryKey } from '../../src/stores/queryKeys';
import { restoreQueries } from '../../src/stores/queryPersistence';
import { useRecentSearchStore } from '../../src/stores/recentSearches';
import { getRecentScans } from '../../src/stores/scans/recentScans';
import { watchScans } from '../../src/stores/scans/scanLifecycle';
import { parseStoredJson } from '../../src/stores/storedJson';
import { registerErrorReporter } from '../../src/utils/errorReporting';
import { listDocuments, MALBEC_ID, MEMBER_ID, OLD_BLOCK_ID, readFixture } from './fixtures';

const PALATE_FIELDS = ['wineType', 'sweetness', 'acidity', 'tannin', 'body'];

const storedTexts = readFixture('async-storage.json');
const files = readFixture('files.json');
const reportedErrors = [];

function parseByPrefix(textsByKey, keyPrefix) {
  return Object.keys(textsByKey)
    .filter(key => key.startsWith(keyPrefix))
    .map(key => JSON.parse(textsByKey[key]));
}

const readStoredState = key => JSON.parse(storedTexts[key]).state;
const readCellarFile = name => JSON.parse(files[`cellar-${MEMBER_ID}-${name}`]).content;
const getQueryData = (...key) => queryClient.getQueryData(createQueryKey(...key));
const getKeptPhotos = () => keptPhotoStores.getMemberStore(MEMBER_ID).getState();

let replica;

beforeAll(async () => {
  const blobStore = createAsyncStorage('files');
  await Promise.all([AsyncStorage.setMany(storedTexts), blobStore.setMany(files)]);
  registerDevice({ appVersion: '2.0.0', blobStore });
  registerErrorReporter({ captureError: error => reportedErrors.push(error) });
  replica = getReplica(MEMBER_ID);
  await Promise.all([loadPersistedStores(), restoreQueries(blobStore), replica.load()]);
  watchScans();
});

test('nothing is unreadable', () => {
  expect(reportedErrors).toEqual([]);
});

describe('the stores keep', () => {
  test('the member and their palate', () => {
    const { user, memberPalate } = readStoredState('account');
    expect(useAccountStore.getState()).toMatchObject({
      user,
      memberPalate: pick(memberPalate, PALATE_FIELDS),
    });
  });

  test('a guest’s quiz result', () => {
    const { account } = readFixture('guest-async-storage.json');
    expect(parseStoredJson(account, accountFormat, 'state')).toMatchObject(
      JSON.parse(account).state,
    );
  });

  test('the recent searches', () => {
    expect(useRecentSearchStore.getState()).toMatchObject({ searches: ['malbec'] });
  });

  test('the recent scans', () => {
    expect(getRecentScans()).toMatchObject([{ wineId: OLD_BLOCK_ID }]);
  });

  test.each([
    ['label', 'bottles'],
    ['list', 'list'],
  ])('an unread %s photo', async (kind, field) => {
    const [photoId] = readStoredState('keptPhotos')[kind];
    expect(JSON.stringify(getKeptPhotos()[field])).toContain(photoId);
    expect(await readKeptPhoto(photoId)).toBe(files[`photo-${photoId}`]);
  });

  test('the meal of an unread list', () => {
    expect(getKeptPhotos().meal).toBe('roast chicken');
  });
});

describe('the replica keeps', () => {
  test('every outbox entry, in order', () => {
    const entries = sortBy(parseByPrefix(storedTexts, 'outbox:'), 'sequence');
    expect(replica.state.outbox).toMatchObject(entries.map(entry => omit(entry, 'version')));
  });

  test.each(['cellarCollections', 'privateWines', 'cellarBottles', 'tastings'])(
    'the records and the cursor of %s',
    table => {
      const { tables, cursors } = replica.state.cache;
      expect({ records: [...tables[table].values()], cursor: cursors[table] }).toMatchObject(
        readCellarFile(table),
      );
    },
  );

  test('the wine summaries', () => {
    expect([...replica.state.cache.wines.values()]).toMatchObject(readCellarFile('wines'));
  });

  test('the complete wines', async () => {
    const wines = parseByPrefix(files, `cellar-${MEMBER_ID}-wineDetails`).flatMap(
      file => file.content,
    );
    expect(await Promise.all(wines.map(wine => replica.readWineDetails(wine.id)))).toMatchObject(
      wines,
    );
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
    expect(getQueryData('catalogSearch', 'malbec', {}).pages[0].items).toMatchObject([
      { id: MALBEC_ID },
    ]);
  });

  test.each(['chatMessages', 'listScans', 'matches', 'tokenEvents'])('the %s', name => {
    const documents = listDocuments(name).filter(document => document.userId === MEMBER_ID);
    expect(getQueryData(name, MEMBER_ID).pages[0].items).toHaveLength(documents.length);
  });
});

test('the app needs no .env setting that the release lacked', () => {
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
