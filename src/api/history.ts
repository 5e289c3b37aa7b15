import { documentId, limit, orderBy, startAfter, Timestamp, where } from 'firebase/firestore/lite';
import { z } from 'zod';
import { queryDocuments } from './documents';
import { parseResponse } from './parseResponse';

const PAGE_SIZE = 20;

/** The collections whose documents a member lists, newest first. */
export type HistoryCollection = 'chatMessages' | 'listScans' | 'matches' | 'tokenEvents';

// The cursor keeps nanoseconds, because a server timestamp does not survive conversion to milliseconds.
export const historyCursorSchema = z.object({
  id: z.string(),
  createdAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
});
export type HistoryCursor = z.infer<typeof historyCursorSchema>;

export async function fetchHistoryPage<Schema extends z.ZodType>(
  collectionName: HistoryCollection,
  schema: Schema,
  userId: string,
  cursor: HistoryCursor | null,
) {
  const documents = await queryDocuments(
    collectionName,
    z.unknown(),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor
      ? [
          startAfter(
            new Timestamp(cursor.createdAt.seconds, cursor.createdAt.nanoseconds),
            cursor.id,
          ),
        ]
      : []),
    limit(PAGE_SIZE),
  );
  return {
    items: documents.map(document => parseResponse(schema, document, collectionName)),
    nextCursor: documents.length === PAGE_SIZE ? historyCursorSchema.parse(documents.at(-1)) : null,
  };
}
