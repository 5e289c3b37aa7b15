import { COLLECTIONS } from '@corklight/core/collections';
import { logEntrySchema } from '@corklight/core/moderation';
import type { TimeCursor } from '@corklight/core/reviews';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { readNewestPage } from '../platform/readPage';
import { readDisplayNames } from '../platform/users';

export const logCollection = firestore.collection(COLLECTIONS.moderationLog);

/** Holds ids and no names, so that account deletion can anonymise an entry. */
const storedEntrySchema = logEntrySchema
  .omit({ moderatorName: true, memberName: true })
  .extend({ moderatorId: z.string().nullable(), memberId: z.string().nullable() });
type StoredEntry = z.infer<typeof storedEntrySchema>;

type NewEntry = Pick<StoredEntry, 'action' | 'moderatorId'> &
  Partial<Pick<StoredEntry, 'memberId' | 'subject'>>;

/** Call it in the transaction of the action, so that neither is committed without the other. */
export function logAction(transaction: Transaction, entry: NewEntry): void {
  const document = { memberId: null, subject: '', ...entry, createdAt: Timestamp.now() };
  transaction.create(logCollection.doc(), document);
}

export async function listModerationLog(cursor?: TimeCursor | null) {
  const { items, nextCursor } = await readNewestPage(logCollection, storedEntrySchema, cursor);
  const names: Map<string | null, string> = await readDisplayNames(
    compact(items.flatMap(entry => [entry.moderatorId, entry.memberId])),
  );
  return {
    items: items.map(entry => ({
      ...entry,
      moderatorName: names.get(entry.moderatorId) ?? null,
      memberName: names.get(entry.memberId) ?? null,
    })),
    nextCursor,
  };
}
