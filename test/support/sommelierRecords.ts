import { randomUUID } from 'node:crypto';
import { getDefaultCollectionId, type CellarBottle } from '@corklight/core/cellar/records';
import { createExchange } from '@corklight/core/sommelier/chat';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from './admin';
import { saveExchange } from '../../functions/src/sommelier/chatMessages';

/** Saves "Question 1", "Reply 1" and so on, without using the quota. */
export async function saveSmallTalk(userId: string, exchangeCount: number): Promise<void> {
  for (let number = 1; number <= exchangeCount; number++) {
    const { question, reply } = createExchange({
      id: randomUUID(),
      userId,
      text: `Question ${number}`,
      topicWine: null,
      createdAt: Date.now(),
    });
    await saveExchange({
      question,
      reply: { ...reply, text: `Reply ${number}`, isComplete: true },
    });
  }
}

export async function saveSyncedRecord(
  collectionName: string,
  userId: string,
  fields: object,
): Promise<void> {
  const now = Timestamp.now();
  const record = {
    id: randomUUID(),
    userId,
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  await firestore.collection(collectionName).doc(record.id).set(record);
}

export function saveBottle(userId: string, fields: Partial<CellarBottle>): Promise<void> {
  return saveSyncedRecord('cellarBottles', userId, {
    collectionId: getDefaultCollectionId(userId),
    quantity: 1,
    vintage: null,
    isNonVintage: false,
    sizeMl: null,
    price: null,
    location: '',
    drinkFrom: null,
    drinkBy: null,
    purchaseDate: null,
    note: '',
    ...fields,
  });
}
