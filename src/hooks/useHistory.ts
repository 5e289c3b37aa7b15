import type { z } from 'zod';
import { fetchHistoryPage, type HistoryCollection, type HistoryCursor } from '../api/history';
import { createQueryKey } from '../stores/queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** The member's documents in `collectionName`, newest first and paged. */
export function useHistory<Item extends { id: string }>(
  collectionName: HistoryCollection,
  schema: z.ZodType<Item>,
  userId: string,
) {
  return usePagedQuery<Item, HistoryCursor>(createQueryKey(collectionName, userId), cursor =>
    fetchHistoryPage(collectionName, schema, userId, cursor),
  );
}
