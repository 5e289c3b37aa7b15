import { EMPTY_TABLES } from '@corklight/core/cellar/tables';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { buildWine } from '../../test/support/catalog';
import { useAccountStore } from '../stores/account';
import { EMPTY_CACHE } from '../stores/cellar/cacheStorage';
import { getReplica } from '../stores/cellar/cellarStore';
import { INITIAL_REPLICA_STATE } from '../stores/cellar/replica';
import { clearQueryCache, queryClient } from '../stores/queryCache';
import { useIsHistoryDownloaded, useRecentFavorites } from './useMemberHistory';

jest.mock('../stores/cellar/cellarStore', () => ({ getReplica: jest.fn() }));

const PRIVATE_WINE = { ...buildWine({ name: 'House Red' }), id: 'private-1' };
const DOWNLOADED_CACHE = { ...EMPTY_CACHE, cursors: { tastings: {} } };

function QueryProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function renderWithReplica(useValue, replicaState) {
  const state = { ...INITIAL_REPLICA_STATE, isLoaded: true, ...replicaState };
  getReplica.mockReturnValue({ store: createStore(() => state) });
  return renderHook(useValue, { wrapper: QueryProvider }).result.current;
}

function buildContents(privateWine) {
  const privateWines = new Map([[privateWine.id, privateWine]]);
  return { ...EMPTY_CACHE, tables: { ...EMPTY_TABLES, privateWines } };
}

beforeEach(() => {
  useAccountStore.setState({ user: { id: 'ana' } });
  clearQueryCache();
  queryClient.setQueryData(['ownReviews', 'ana'], { reviews: [] });
  queryClient.setQueryData(['recentFavorites', 'ana'], { wines: [PRIVATE_WINE] });
});

describe('useRecentFavorites', () => {
  test('returns the replica’s version of a private wine', () => {
    const contents = buildContents({ ...PRIVATE_WINE, name: 'Garden Red', updatedAt: 1 });
    expect(renderWithReplica(useRecentFavorites, { contents })).toMatchObject([
      { name: 'Garden Red' },
    ]);
  });

  test('omits a deleted private wine', () => {
    const contents = buildContents({ ...PRIVATE_WINE, isDeleted: true });
    expect(renderWithReplica(useRecentFavorites, { contents })).toEqual([]);
  });

  test('keeps a private wine that the replica has not downloaded', () => {
    expect(renderWithReplica(useRecentFavorites, {})).toEqual([PRIVATE_WINE]);
  });
});

test.each([
  [false, 'before the first pull', {}],
  [false, 'during a download of wines', { cache: DOWNLOADED_CACHE, remainingWineCount: 300 }],
  [false, 'after a failed pull', { cache: DOWNLOADED_CACHE, syncError: new Error('Failed.') }],
  [true, 'after a complete pull', { cache: DOWNLOADED_CACHE }],
])('useIsHistoryDownloaded is %s %s', (expected, _name, replicaState) => {
  expect(renderWithReplica(useIsHistoryDownloaded, replicaState)).toBe(expected);
});
