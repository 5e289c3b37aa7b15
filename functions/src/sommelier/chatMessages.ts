import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import {
  chatMessageSchema,
  getReplyId,
  type ChatMessage,
  type Exchange,
} from '@corklight/core/sommelier/chat';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { firestore } from '../platform/database';

const HISTORY_MESSAGE_COUNT = 20;
/** Even, so that a batch never separates a question from its reply. */
const DELETION_BATCH_SIZE = 400;

const messageCollection = firestore.collection(COLLECTIONS.chatMessages);

/** Returns the latest messages, oldest first, without an earlier attempt at `retriedQuestionId`. */
export async function readRecentMessages(
  userId: string,
  retriedQuestionId?: string | null,
): Promise<ChatMessage[]> {
  const retriedIds = retriedQuestionId ? [retriedQuestionId, getReplyId(retriedQuestionId)] : [];
  const { docs } = await messageCollection
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_MESSAGE_COUNT + retriedIds.length)
    .get();
  return docs
    .filter(({ id }) => !retriedIds.includes(id))
    .slice(0, HISTORY_MESSAGE_COUNT)
    .map(document => chatMessageSchema.parse(document.data()))
    .reverse();
}

/** Returns null if nothing is saved. Throws if `questionId` belongs to another member. */
export async function readExchange(
  transaction: Transaction,
  userId: string,
  questionId: string,
): Promise<Exchange | null> {
  const snapshots = await transaction.getAll(
    messageCollection.doc(questionId),
    messageCollection.doc(getReplyId(questionId)),
  );
  if (!snapshots.every(snapshot => snapshot.exists)) {
    return null;
  }
  const [question, reply] = snapshots.map(snapshot => chatMessageSchema.parse(snapshot.data()));
  if (question.userId !== userId) {
    throw new AppError('already-exists', 'That message couldn’t be sent. Please type it again.');
  }
  return { question, reply };
}

/** Saves both messages or neither, so that roles alternate. Never overwrites a complete reply. */
export function saveExchange(exchange: Exchange): Promise<Exchange> {
  const { userId, id } = exchange.question;
  return runMemberTransaction(userId, async transaction => {
    const savedExchange = await readExchange(transaction, userId, id);
    if (savedExchange?.reply.isComplete) {
      return savedExchange;
    }
    for (const message of [exchange.question, exchange.reply]) {
      transaction.set(messageCollection.doc(message.id), {
        ...message,
        createdAt: Timestamp.fromMillis(message.createdAt),
      });
    }
    return exchange;
  });
}

export async function deleteMessages(userId: string): Promise<void> {
  const query = messageCollection
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .select();
  const { docs } = await query.get();
  for (const documents of chunk(docs, DELETION_BATCH_SIZE)) {
    const batch = firestore.batch();
    documents.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
