import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import type { z } from 'zod';

/** Holds a catalog snapshot. With gRPC's 64 KiB, its download stalls whenever the main thread is busy. */
const FLOW_CONTROL_WINDOW_BYTES = 16 * 1024 * 1024;

// The project and the emulator addresses come from the environment.
const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
firestore.settings({ 'grpc-node.flow_control_window': FLOW_CONTROL_WINDOW_BYTES });

/** Reads and validates a document, inside `transaction` if given. Returns null if it is missing. */
export async function readDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

/** Reads the fields of `schema` for `ids` in one request. Missing documents are omitted. */
export async function readDocumentsById<Schema extends z.ZodObject>(
  collection: CollectionReference,
  ids: string[],
  schema: Schema,
): Promise<Map<string, z.output<Schema>>> {
  const references = uniq(ids).map(id => collection.doc(id));
  const fieldMask = Object.keys(schema.shape);
  const snapshots = ids.length > 0 ? await firestore.getAll(...references, { fieldMask }) : [];
  return new Map(
    snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => [snapshot.id, schema.parse(snapshot.data())]),
  );
}
