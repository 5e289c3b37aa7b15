import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import isEmpty from 'lodash/isEmpty';
import sumBy from 'lodash/sumBy';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import {
  getImportReference,
  getPhotoFileReference,
  logBatch,
  readChangedDocuments,
  type ChangeBatch,
  type ImportOwner,
} from './importStore';
import { listCreations, type RecordChange } from './planning/recordChange';

const MAX_BATCH_SIZE = 250;
/** A batch is logged in one document, whose limit is 1 MiB. */
const MAX_BATCH_BYTES = 900_000;

interface Write {
  document: DocumentSnapshot;
  change: RecordChange;
  createdAt: Timestamp;
}

export function splitIntoBatches({ table, changes }: ChangeBatch): ChangeBatch[] {
  const batches: ChangeBatch[] = [];
  let batchBytes = 0;
  for (const change of changes) {
    const changeBytes = Buffer.byteLength(JSON.stringify(change));
    const batch = batches.at(-1);
    if (
      batch &&
      batch.changes.length < MAX_BATCH_SIZE &&
      batchBytes + changeBytes <= MAX_BATCH_BYTES
    ) {
      batch.changes.push(change);
      batchBytes += changeBytes;
    } else {
      batches.push({ table, changes: [change] });
      batchBytes = changeBytes;
    }
  }
  return batches;
}

/** Throws if the import was undone. */
async function isImportPaused(transaction: Transaction, importId: string): Promise<boolean> {
  const document = await transaction.get(getImportReference(importId));
  if (!document.exists || document.get('status') === 'undoing') {
    throw new AppError('failed-precondition', 'This import was undone.');
  }
  return document.get('status') === 'paused';
}

/** Planning does not read the tombstones that an undo leaves, so a creation can replace one. */
function isAsPlanned({ document, change }: Write): boolean {
  if (change.storedUpdatedAt !== undefined) {
    return document.get('updatedAt')?.toMillis() === change.storedUpdatedAt;
  }
  const { isDeleted, isEdited, quantity } = document.data() ?? {};
  return !document.exists || (isDeleted && !isEdited && quantity !== 0);
}

function writeChange(transaction: Transaction, write: Write, owner: ImportOwner): void {
  const { document, change, createdAt } = write;
  const { id, kind, fields, base64 } = change;
  const { userId } = owner;
  const table = document.ref.parent.id;
  const update = { ...fields, isEdited: false, updatedAt: FieldValue.serverTimestamp() };
  if (table === COLLECTIONS.favorites) {
    transaction.set(document.ref, { ...fields, userId, createdAt });
  } else if (kind === 'created') {
    const isDeleted = fields.quantity === 0;
    const operationIds = document.get('operationIds') ?? [];
    transaction.set(document.ref, { ...update, ...owner, id, isDeleted, operationIds, createdAt });
  } else {
    transaction.update(document.ref, update);
  }
  if (table === COLLECTIONS.winePhotos) {
    transaction.set(getPhotoFileReference(id), { ...fields, userId, base64 });
  }
}

function incrementCounts(transaction: Transaction, importId: string, batch: ChangeBatch): void {
  const creations = listCreations(batch.changes);
  const revisions = batch.changes.filter(
    ({ kind, fields }) => kind !== 'created' && !isEmpty(fields),
  );
  transaction.update(getImportReference(importId), {
    bottleCount: FieldValue.increment(
      sumBy(creations, ({ fields }) => Number(fields.quantity ?? 0)),
    ),
    tastingCount: FieldValue.increment(batch.table === COLLECTIONS.tastings ? creations.length : 0),
    changedCount: FieldValue.increment(revisions.length),
  });
}

/**
 * Returns the number of records written, or null if the import is paused. A record that changed
 * since planning is left to the next call.
 */
export function writeBatch(batch: ChangeBatch, owner: ImportOwner): Promise<number | null> {
  const { userId, importId } = owner;
  return runMemberTransaction(userId, async transaction => {
    if (await isImportPaused(transaction, importId)) {
      return null;
    }
    const documents = await readChangedDocuments(transaction, batch);
    if (documents.some(document => document.exists && document.get('userId') !== userId)) {
      throw new Error(`A planned id in ${batch.table} belongs to another user.`);
    }
    const now = Date.now();
    const writes = batch.changes
      .map((change, index) => ({
        change,
        document: documents[index],
        // Distinct times within one millisecond keep the order of the palate drift.
        createdAt: Timestamp.fromMillis((change.createdAt ?? now) + index / MAX_BATCH_SIZE),
      }))
      .filter(isAsPlanned);
    writes.forEach(write => writeChange(transaction, write, owner));
    if (writes.length > 0) {
      const writtenBatch = { table: batch.table, changes: writes.map(write => write.change) };
      logBatch(transaction, owner, writtenBatch);
      incrementCounts(transaction, importId, writtenBatch);
    }
    return writes.length;
  });
}
