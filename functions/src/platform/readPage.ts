import type { TimeCursor } from '@corklight/core/reviews';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

export const PAGE_SIZE = 20;

/** Reads one page of an ordered `query`. `nextCursor` is the page's last item if more follow. */
export async function readPage<Item>(query: Query, schema: z.ZodType<Item>, pageSize = PAGE_SIZE) {
  const { docs } = await query.limit(pageSize + 1).get();
  const items = docs.slice(0, pageSize).map(doc => schema.parse({ ...doc.data(), id: doc.id }));
  return { items, nextCursor: docs.length > pageSize ? items[pageSize - 1] : null };
}

/** Reads the page of `query` that follows `cursor`, newest first. */
export function readNewestPage<Item>(
  query: Query,
  schema: z.ZodType<Item>,
  cursor?: TimeCursor | null,
) {
  const sortedQuery = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = cursor
    ? sortedQuery.startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)
    : sortedQuery;
  return readPage(pageQuery, schema);
}
