import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from '../stores/queryCache';

/** Tabs stay mounted, so their stale queries under `rootKey` are refetched when they gain focus. */
export function useRefetchOnFocus(rootKey: string): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [rootKey], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [rootKey]),
  );
}
