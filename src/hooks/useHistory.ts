import type { z } from 'zod';
import { fetchHistoryPage, type HistoryCollection, type HistoryCursor } from '../api/history';
import { queryClient } from '../stores/queryCache';
import { usePagedQuery } from './usePagedQuery';

/** The member's documents in `collectionName`, newest first and paged. */
export function useHistory<Item extends { id: string }>(
  collectionName: HistoryCollection,
  schema: z.ZodType<Item>,
  userId: string,
) {
  return usePagedQuery<Item, HistoryCursor>([collectionName, userId], cursor =>
    fetchHistoryPage(collectionName, schema, userId, cursor),
  );
}

export function invalidateHistory(collectionName: HistoryCollection): void {
  void queryClient.invalidateQueries({ queryKey: [collectionName] });
}
