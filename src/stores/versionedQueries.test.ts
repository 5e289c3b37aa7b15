import { clearQueryCache, queryClient } from './queryCache';
import { clearQueryVersion, fetchIfChanged, MAX_VERSIONED_AGE_MS } from './versionedQueries';

jest.useFakeTimers();

const QUERY_KEY = ['recentFavorites', 'ana'];

const fetchWines = async version =>
  (await fetchIfChanged(QUERY_KEY, version, async () => ({ wines: ['downloaded'] }))).wines;

beforeEach(() => {
  clearQueryCache();
  queryClient.setQueryData(QUERY_KEY, {
    wines: ['cached'],
    version: '1',
    downloadedAt: Date.now(),
  });
});

test('the same version is not downloaded', async () => {
  expect(await fetchWines('1')).toEqual(['cached']);
});

test('another version is downloaded', async () => {
  expect(await fetchWines('2')).toEqual(['downloaded']);
});

test('the same version is downloaded at the maximum age', async () => {
  jest.advanceTimersByTime(MAX_VERSIONED_AGE_MS);
  expect(await fetchWines('1')).toEqual(['downloaded']);
});

test('a cleared version is downloaded', async () => {
  clearQueryVersion('recentFavorites');
  expect(await fetchWines('1')).toEqual(['downloaded']);
});
