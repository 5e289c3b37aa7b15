import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { fetchFavoriteIds, fetchIsFavorite, saveFavorite } from '../api/favorites';
import { getDevice } from '../device/deviceRegistry';
import { useMember } from '../stores/account';
import { invalidateQueries, queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';
import { useRequireMember } from './useRequireMember';

interface FavoriteChange {
  userId: string;
  wineId: string;
  isFavorite: boolean;
}

function getFavoriteQueryOptions(userId: string | undefined) {
  return queryOptions({
    queryKey: createQueryKey('favorites', userId),
    queryFn: userId ? () => fetchFavoriteIds(userId) : skipToken,
  });
}

/** The ids of the member's favorites, newest first. A guest has no data. */
export function useFavoriteIds() {
  return useQuery(getFavoriteQueryOptions(useMember()?.id));
}

/** Reads one favorite. Until it arrives, and offline, the cached list answers. */
function useIsFavorite(wineId: string): boolean {
  const userId = useMember()?.id;
  const { data } = useQuery({
    queryKey: createQueryKey('isFavorite', userId, wineId),
    queryFn: userId ? () => fetchIsFavorite(userId, wineId) : skipToken,
  });
  const cachedIds = queryClient.getQueryData(getFavoriteQueryOptions(userId).queryKey);
  return data ?? cachedIds?.includes(wineId) ?? false;
}

function updateCachedFavorites({ userId, wineId, isFavorite }: FavoriteChange): void {
  queryClient.setQueryData(createQueryKey('isFavorite', userId, wineId), isFavorite);
  queryClient.setQueryData(getFavoriteQueryOptions(userId).queryKey, wineIds => {
    const otherIds = wineIds?.filter(id => id !== wineId);
    return otherIds && isFavorite ? [wineId, ...otherIds] : otherIds;
  });
}

export function useFavoriteToggle(wineId: string) {
  const requireMember = useRequireMember();
  const isFavorite = useIsFavorite(wineId);
  const { mutate } = useMutation({
    // One scope sends quick successive toggles in order.
    scope: { id: 'favorites' },
    mutationFn: (change: FavoriteChange) =>
      saveFavorite(change.userId, change.wineId, change.isFavorite),
    onMutate: async change => {
      await queryClient.cancelQueries(getFavoriteQueryOptions(change.userId));
      await queryClient.cancelQueries({
        queryKey: createQueryKey('isFavorite', change.userId, change.wineId),
      });
      updateCachedFavorites(change);
    },
    onError: (error, change) => {
      updateCachedFavorites({ ...change, isFavorite: !change.isFavorite });
      showErrorToast(error);
    },
    onSettled: () => {
      void invalidateQueries('isFavorite', 'favorites', 'recentFavorites');
    },
  });

  function toggleFavorite(): void {
    requireMember('save favorites', member => {
      getDevice().playHaptic('selection');
      mutate({ userId: member.id, wineId, isFavorite: !isFavorite });
    });
  }
  return { isFavorite, toggleFavorite };
}
