import { documentId, limit, orderBy, startAfter, Timestamp, where } from 'firebase/firestore/lite';
import { z } from 'zod';
import { queryDocuments } from './documents';

const PAGE_SIZE = 20;

/** The collections whose documents a member lists, newest first. */
export type HistoryCollection = 'chatMessages' | 'listScans' | 'matches' | 'tokenEvents';

// The cursor keeps nanoseconds, because a server timestamp does not survive conversion to milliseconds.
const cursorSchema = z.object({
  id: z.string(),
  createdAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
});
export type HistoryCursor = z.infer<typeof cursorSchema>;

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
    items: documents.map(document => schema.parse(document)),
    nextCursor: documents.length === PAGE_SIZE ? cursorSchema.parse(documents.at(-1)) : null,
  };
}
