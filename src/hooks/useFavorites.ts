import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { fetchFavoriteIds, saveFavorite } from '../api/favorites';
import { getDevice } from '../device/deviceRegistry';
import { useMember } from '../stores/account';
import { queryClient } from '../stores/queryCache';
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

function updateCachedFavorites({ userId, wineId, isFavorite }: FavoriteChange): void {
  queryClient.setQueryData(getFavoriteQueryOptions(userId).queryKey, wineIds => {
    const otherIds = wineIds?.filter(id => id !== wineId);
    return otherIds && isFavorite ? [wineId, ...otherIds] : otherIds;
  });
}

export function useFavoriteToggle(wineId: string) {
  const requireMember = useRequireMember();
  const isFavorite = useFavoriteIds().data?.includes(wineId) ?? false;
  const { mutate } = useMutation({
    // One scope sends quick successive toggles in order.
    scope: { id: 'favorites' },
    mutationFn: (change: FavoriteChange) =>
      saveFavorite(change.userId, change.wineId, change.isFavorite),
    onMutate: async change => {
      await queryClient.cancelQueries(getFavoriteQueryOptions(change.userId));
      updateCachedFavorites(change);
    },
    onError: (error, change) => {
      updateCachedFavorites({ ...change, isFavorite: !change.isFavorite });
      showErrorToast(error);
    },
    onSettled: (_result, _error, change) => {
      void queryClient.invalidateQueries(getFavoriteQueryOptions(change.userId));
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
