import type { CollectionName } from '@corklight/core/collections';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { firestore } from '../platform/database';

/** 1,000 CSV rows with the longest notes and names are 15 MB; a response can hold 32 MB. */
const PAGE_SIZE = 1000;

export function queryMemberDocuments(collectionName: CollectionName, userId: string): Query {
  return firestore.collection(collectionName).where('userId', '==', userId);
}

/** Reads the member's documents whose ids follow `cursor`. */
export async function readDocumentPage(
  collectionName: CollectionName,
  userId: string,
  cursor: string | null,
) {
  const query = queryMemberDocuments(collectionName, userId)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return { documents: docs, nextCursor: docs.at(PAGE_SIZE - 1)?.id ?? null };
}
