import { MINUTE_MS } from '@corklight/core/primitives';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchSommelierStatus } from '../api/sommelier';
import { createQueryKey } from '../stores/queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function getStatusQueryOptions(userId: string) {
  return queryOptions({
    queryKey: createQueryKey('sommelierStatus', userId),
    queryFn: fetchSommelierStatus,
    staleTime: 0,
    // Refetches when the quota resets.
    refetchInterval: ({ state }) =>
      Math.max(MINUTE_MS, (state.data?.quota.resetAt ?? 0) - Date.now()),
  });
}

/** `quota` is null until it is known for the current day. */
export function useSommelierStatus(userId: string) {
  const { data } = useQuery(getStatusQueryOptions(userId));
  useRefetchOnFocus('sommelierStatus');
  return {
    quota: data && data.quota.resetAt > Date.now() ? data.quota : null,
    hasBottles: data?.hasBottles ?? false,
  };
}
