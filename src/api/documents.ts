import type { CollectionName } from '@corklight/core/collections';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { z } from 'zod';
import { getFirebase } from './firebase';
import { parseResponse } from './parseResponse';
import { runRequest } from './request';

export function getDocumentReference(collectionName: CollectionName, id: string) {
  return doc(getFirebase().firestore, collectionName, id);
}

/** Reads and validates one document. Resolves to null if it does not exist. */
export function fetchDocument<Schema extends z.ZodType>(
  collectionName: CollectionName,
  id: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  return runRequest(async () => {
    const snapshot = await getDoc(getDocumentReference(collectionName, id));
    return snapshot.exists() ? parseResponse(schema, snapshot.data(), collectionName) : null;
  });
}

export function queryDocuments<Schema extends z.ZodType>(
  collectionName: CollectionName,
  schema: Schema,
  ...constraints: QueryConstraint[]
): Promise<z.output<Schema>[]> {
  return runRequest(async () => {
    const snapshot = await getDocs(
      query(collection(getFirebase().firestore, collectionName), ...constraints),
    );
    return snapshot.docs.map(document => parseResponse(schema, document.data(), collectionName));
  });
}
