import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import { buildWine } from '../../test/support/catalog';
import { clearQueryCache, queryClient } from './queryCache';
import { restoreQueries, saveQueries, startQueryPersistence } from './queryPersistence';

jest.mock('../api/documents', () => ({}));
jest.useFakeTimers();

const FAVORITES_KEY = ['favorites', 'ana'];
const wine = buildWine();

async function restartApp() {
  await saveQueries(AsyncStorage);
  clearQueryCache();
  await restoreQueries(AsyncStorage);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  clearQueryCache();
  queryClient.setQueryData(FAVORITES_KEY, [wine.id], { updatedAt: 1 });
});

test('a persisted query is restored as stale', async () => {
  await restartApp();
  expect(queryClient.getQueryState(FAVORITES_KEY)).toMatchObject({
    data: [wine.id],
    isInvalidated: true,
  });
});

test('moderation data is not saved', async () => {
  queryClient.setQueryData(['moderation', 'ana', 'reports'], [{ text: 'Reported text' }]);
  await saveQueries(AsyncStorage);
  expect(await AsyncStorage.getItem('queryCache')).not.toContain('Reported text');
});

test('only the data with an outdated shape is dropped', async () => {
  queryClient.setQueryData(['wine', 'outdated'], { ...wine, grapes: 'Merlot' });
  queryClient.setQueryData(['wine', wine.id], wine);
  await restartApp();
  expect(queryClient.getQueriesData({ queryKey: ['wine'] })).toEqual([[['wine', wine.id], wine]]);
});

test('many wines evict the oldest wine and no other query', async () => {
  times(501, index => queryClient.setQueryData(['wine', index], wine, { updatedAt: index + 2 }));
  await restartApp();
  const keys = [['wine', 0], ['wine', 1], FAVORITES_KEY];
  expect(keys.map(key => queryClient.getQueryData(key))).toEqual([undefined, wine, [wine.id]]);
});

test('a sign-out empties the file', async () => {
  await saveQueries(AsyncStorage);
  await startQueryPersistence(AsyncStorage);
  clearQueryCache();
  await jest.runOnlyPendingTimersAsync();
  expect(JSON.parse(await AsyncStorage.getItem('queryCache')).queries).toEqual([]);
});
