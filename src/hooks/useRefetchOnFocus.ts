import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from '../stores/queryCache';
import type { QueryName } from '../stores/queryKeys';

/** Tabs stay mounted, so their stale queries named `queryName` are refetched when they gain focus. */
export function useRefetchOnFocus(queryName: QueryName): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [queryName], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryName]),
  );
}
