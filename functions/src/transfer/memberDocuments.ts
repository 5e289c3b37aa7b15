import { COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { isPastWine } from '@corklight/core/transfer/pastWines';
import {
  FieldPath,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { firestore } from '../platform/database';

/** 1,000 CSV rows with the longest notes and names are 15 MB; a response can hold 32 MB. */
const PAGE_SIZE = 1000;
const PHOTO_PAGE_SIZE = 20;

export function queryMemberDocuments(collectionName: CollectionName, userId: string): Query {
  return firestore.collection(collectionName).where('userId', '==', userId);
}

/** Unlike `get`, it does not hold all snapshots in memory, which are several times their data. */
export function streamDocuments(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  return query.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>;
}

export function isExported(data: DocumentData): boolean {
  return !data.isDeleted || isPastWine(data);
}

/** Reads the member's documents whose ids follow `cursor`. */
export async function readDocumentPage(
  collectionName: CollectionName,
  userId: string,
  cursor: string | null,
) {
  const pageSize = collectionName === COLLECTIONS.winePhotoFiles ? PHOTO_PAGE_SIZE : PAGE_SIZE;
  const query = queryMemberDocuments(collectionName, userId)
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return { documents: docs, nextCursor: docs.at(pageSize - 1)?.id ?? null };
}
