import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

// The project and the emulator addresses come from the environment.
const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** Reads and validates a document, inside `transaction` if given. Returns null if it is missing. */
export async function readDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}
