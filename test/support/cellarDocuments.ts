import type { SyncedRecord } from '@corklight/core/cellar/syncedRecord';
import { RECORD_SCHEMAS, type TableName } from '@corklight/core/cellar/tables';
import type { Wine } from '@corklight/core/wine';
import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { firestore } from './admin';
import { buildWine } from './catalog';

export async function writeDocuments(
  collectionName: string,
  documents: { id: string }[],
): Promise<void> {
  for (const page of chunk(documents, 500)) {
    const batch = firestore.batch();
    page.forEach(document =>
      batch.set(firestore.collection(collectionName).doc(document.id), document),
    );
    await batch.commit();
  }
}

/** Writes `records` as the server would. */
export function storeRecords(table: TableName, records: SyncedRecord[]): Promise<void> {
  return writeDocuments(
    table,
    records.map(record => ({
      ...record,
      createdAt: Timestamp.fromMillis(record.createdAt),
      updatedAt: FieldValue.serverTimestamp(),
    })),
  );
}

/** Writes wine documents without adding them to the search index. */
export async function storeWines(overrides: Partial<Wine>[] = [{}]): Promise<Wine[]> {
  const wines = overrides.map(fields => buildWine({ id: randomUUID(), ...fields }));
  await writeDocuments('wines', wines);
  return wines;
}

export async function readLiveRecords<Name extends TableName>(table: Name, userId: string) {
  const snapshot = await firestore
    .collection(table)
    .where('userId', '==', userId)
    .where('isDeleted', '==', false)
    .get();
  return snapshot.docs.map(document => RECORD_SCHEMAS[table].parse(document.data()));
}
