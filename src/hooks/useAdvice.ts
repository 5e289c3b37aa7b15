import type { DiscoverFeed } from '@corklight/core/advice/contracts';
import { pruneRecommendations } from '@corklight/core/advice/recommendWines';
import { createTasteRequest, createWineReference } from '@corklight/core/advice/tasteRequest';
import { HOUR_MS } from '@corklight/core/primitives';
import type { WineSummary } from '@corklight/core/wine';
import { useQuery } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useMemo } from 'react';
import { fetchDinnerWines, fetchDiscoverFeed, fetchSimilarWines } from '../api/advice';
import { useMember } from '../stores/account';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import type { QueryState } from './queryState';
import { useReplica } from './useCellar';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useMemberModel } from './useVerdict';

function useTasteRequest() {
  const model = useMemberModel();
  return useMemo(() => createTasteRequest(model), [model]);
}

/** A member can continue from the guest's feed, but never from another member's. */
function findLatestFeed(userId: string | undefined): DiscoverFeed | undefined {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: ['discoverFeed'],
    predicate: ({ queryKey: [, ownerId] }) => !ownerId || ownerId === userId,
  });
  const latestQuery = maxBy(queries, query => query.state.dataUpdatedAt);
  return latestQuery && queryClient.getQueryData(latestQuery.queryKey);
}

/**
 * Until the feed for a changed taste arrives, the data is the previous feed without the wines that
 * no longer suit, and `isOutdated` is true.
 */
export function useDiscoverFeed(): QueryState<DiscoverFeed> & { isOutdated: boolean } {
  const model = useMemberModel();
  const taste = useTasteRequest();
  const userId = useMember()?.id;
  const isJournalLoaded = useReplica(state => state.isLoaded);
  useRefetchOnFocus('discoverFeed');
  const { data, error, refetch } = useQuery({
    queryKey: createQueryKey('discoverFeed', userId, taste),
    queryFn: async () => {
      const feed = await fetchDiscoverFeed(taste);
      queryClient.removeQueries({
        queryKey: ['discoverFeed'],
        type: 'inactive',
        fetchStatus: 'idle',
      });
      return feed;
    },
    enabled: isJournalLoaded,
  });
  const previousFeed = data ? undefined : findLatestFeed(userId);
  return {
    data: previousFeed ? { ...previousFeed, ...pruneRecommendations(model, previousFeed) } : data,
    error,
    refetch,
    isOutdated: previousFeed !== undefined,
  };
}

export function useDinnerWines(meal: string) {
  const taste = useTasteRequest();
  return useQuery({
    queryKey: createQueryKey('dinnerWines', meal, taste),
    queryFn: () => fetchDinnerWines(taste, meal),
  });
}

export function useSimilarWines(wine: WineSummary) {
  const reference = createWineReference(wine);
  return useQuery({
    queryKey: createQueryKey('similarWines', reference),
    queryFn: () => fetchSimilarWines(reference),
    staleTime: HOUR_MS,
  });
}
