import { getDefaultCollectionId } from '@corklight/core/cellar/records';
import { COLLECTIONS, IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { FieldValue } from 'firebase-admin/firestore';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { recountJourney } from '../journal/recountJourney';
import {
  deleteLoggedBatch,
  getImportReference,
  getPhotoFileReference,
  iterateLoggedBatches,
  listImports,
  readChangedDocuments,
  WRITE_TIME_LIMIT_MS,
  type LoggedBatch,
  type ProgressContext,
} from './importStore';
import { queryMemberDocuments, streamDocuments } from './memberDocuments';

/** The fields that can hold the id of a private wine or of a cellar collection. */
const REFERENCE_FIELDS = new Map([
  [COLLECTIONS.cellarBottles, ['wineId', 'collectionId']],
  [COLLECTIONS.tastings, ['wineId']],
  [COLLECTIONS.favorites, ['wineId']],
  [COLLECTIONS.matches, ['favoriteWineId', 'scannedWineId']],
  [COLLECTIONS.memberBarcodes, ['wineId']],
]);

async function readReferencedIds(userId: string): Promise<Set<string>> {
  const ids = new Set([getDefaultCollectionId(userId)]);
  for (const [collectionName, fields] of REFERENCE_FIELDS) {
    const query = queryMemberDocuments(collectionName, userId).select(
      'isDeleted',
      'quantity',
      ...fields,
    );
    for await (const document of streamDocuments(query)) {
      if (!document.get('isDeleted')) {
        fields.forEach(field => ids.add(document.get(field)));
      } else if (document.get('quantity') === 0) {
        ids.add(document.get('wineId'));
      }
    }
  }
  return ids;
}

/** Reverts the records that are neither edited nor in `keptIds`. Returns how many live ones it kept. */
function revertBatch(userId: string, batch: LoggedBatch, keptIds?: Set<string>): Promise<number> {
  return runMemberTransaction(userId, async transaction => {
    const documents = await readChangedDocuments(transaction, batch);
    let keptCount = 0;
    for (const [index, document] of documents.entries()) {
      if (batch.table === COLLECTIONS.favorites) {
        transaction.delete(document.ref);
      } else if (!document.get('isEdited') && !keptIds?.has(document.id)) {
        const { undoFields } = batch.changes[index];
        transaction.update(document.ref, {
          ...undoFields,
          updatedAt: FieldValue.serverTimestamp(),
        });
        if (batch.table === COLLECTIONS.winePhotos) {
          transaction.delete(getPhotoFileReference(document.id));
        }
      } else if (!document.get('isDeleted')) {
        keptCount += 1;
      }
    }
    deleteLoggedBatch(transaction, batch);
    return keptCount;
  });
}

/**
 * Reverts as much of the import as the time limit allows. A repeated call continues it. Only the
 * latest import can be undone, because a later one depends on the records that it found unchanged.
 */
export async function undoImport(userId: string, importId: string, { sendChunk }: ProgressContext) {
  const importIndex = (await listImports(userId)).findIndex(record => record.id === importId);
  if (importIndex === -1) {
    return { remainingCount: 0, keptCount: 0 };
  }
  if (importIndex > 0) {
    throw new AppError('failed-precondition', 'Undo your newer imports first.');
  }
  const importReference = getImportReference(importId);
  await runMemberTransaction(userId, async transaction => {
    transaction.update(importReference, { status: 'undoing' });
  });

  const loggedBatches: LoggedBatch[] = [];
  for await (const batch of iterateLoggedBatches(userId, importId)) {
    loggedBatches.push(batch);
  }
  const getTableIndex = (batch: LoggedBatch) => IMPORTED_COLLECTIONS.indexOf(batch.table);
  const batches = sortBy(loggedBatches, getTableIndex, 'createdAt').reverse();
  // The first call comes after the last batch of records that refer to others.
  const getReferencedIds = once(() => readReferencedIds(userId));
  const deadline = Date.now() + WRITE_TIME_LIMIT_MS;
  let remainingCount = sumBy(batches, batch => batch.changes.length);
  let keptCount = 0;
  try {
    for (const batch of batches) {
      await sendChunk({ remainingCount });
      if (Date.now() > deadline) {
        break;
      }
      if (batch.table === 'privateWines' || batch.table === 'cellarCollections') {
        await revertBatch(userId, batch, await getReferencedIds());
      } else {
        keptCount += await revertBatch(userId, batch);
      }
      remainingCount -= batch.changes.length;
    }
  } finally {
    await recountJourney(userId);
  }
  if (remainingCount === 0) {
    await importReference.delete();
  }
  return { remainingCount, keptCount };
}
