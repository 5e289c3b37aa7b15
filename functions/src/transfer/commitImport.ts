import type { User } from '@corklight/core/account';
import { COLLECTIONS, IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { ImportRecord, ImportRequest } from '@corklight/core/transfer/imports';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import { recountJourney } from '../journal/recountJourney';
import { deriveId } from '../platform/deriveId';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { getPalateReference, getUserReference } from '../platform/users';
import {
  getImportReference,
  listImports,
  WRITE_TIME_LIMIT_MS,
  type ImportOwner,
  type ProgressContext,
} from './importStore';
import { queryMemberDocuments } from './memberDocuments';
import { isHigherTier, type RestoredSettings } from './planning/planProfile';
import { prepareImport } from './prepareImport';
import { getPreferencesReference } from './readMemberRecords';
import { splitIntoBatches, writeBatch } from './writeBatch';

/** `recountJourney` adds the drift to a restored quiz result. */
function writeSettings(transaction: Transaction, user: User, settings: RestoredSettings): void {
  const { quizResult, budgetUsd, tier } = settings;
  const userId = user.id;
  const metadata = { userId, updatedAt: FieldValue.serverTimestamp() };
  if (quizResult) {
    transaction.set(getPalateReference(userId), {
      ...metadata,
      ...quizResult,
      ...quizResult.quizTaste,
      quizTakenAt: Timestamp.fromMillis(quizResult.quizTakenAt),
    });
  }
  if (budgetUsd !== null) {
    transaction.set(getPreferencesReference(userId), { ...metadata, budgetUsd }, { merge: true });
  }
  // A tier grants nothing, and any file of 30 tastings reaches the highest, so a backup is trusted.
  if (isHigherTier(tier, user.tier)) {
    transaction.update(getUserReference(userId), { tier });
  }
}

function startImport(
  record: Pick<ImportRecord, 'id' | 'userId' | 'fileName' | 'fileHash'>,
  settings: RestoredSettings,
): Promise<void> {
  return runMemberTransaction(record.userId, async (transaction, user) => {
    const document = await transaction.get(getImportReference(record.id));
    transaction.set(document.ref, {
      ...(document.data() ?? { bottleCount: 0, tastingCount: 0, changedCount: 0 }),
      ...record,
      status: 'running',
      createdAt: FieldValue.serverTimestamp(),
    });
    writeSettings(transaction, user, settings);
  });
}

export function pauseImport(userId: string): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const query = queryMemberDocuments(COLLECTIONS.imports, userId).where(
      'status',
      '==',
      'running',
    );
    const { docs } = await transaction.get(query);
    docs.forEach(document => transaction.update(document.ref, { status: 'paused' }));
  });
}

function finishImport({ userId, importId }: ImportOwner): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const document = await transaction.get(getImportReference(importId));
    if (document.exists && document.get('status') !== 'undoing') {
      transaction.update(document.ref, { status: 'done' });
    }
  });
}

/** Writes as much of the import as the time limit allows. A repeated call continues it. */
export async function commitImport(
  userId: string,
  request: ImportRequest,
  { sendChunk }: ProgressContext,
) {
  const { preview, changes, settings, fileHash } = await prepareImport(userId, request);
  if (preview.ambiguousDate && !request.dateOrder) {
    throw new AppError('failed-precondition', 'Choose whether the day or the month comes first.');
  }
  const latestImport = (await listImports(userId)).at(0);
  const isContinued = latestImport?.fileHash === fileHash && latestImport.status !== 'undoing';
  const writableChanges = {
    ...changes,
    winePhotos: changes.winePhotos.filter(photo => photo.base64),
  };
  const batches = IMPORTED_COLLECTIONS.flatMap(table =>
    splitIntoBatches({ table, changes: writableChanges[table] }),
  );
  const { hasPalate, hasBudget, tier } = preview.additions;
  if (batches.length === 0 && !hasPalate && !hasBudget && !tier && !isContinued) {
    return { importId: null, remainingCount: 0 };
  }

  const importId = isContinued
    ? latestImport.id
    : deriveId(userId, fileHash, latestImport?.id ?? '');
  await startImport({ id: importId, userId, fileName: request.fileName, fileHash }, settings);

  const owner = { userId, importId };
  const deadline = Date.now() + WRITE_TIME_LIMIT_MS;
  let remainingCount = sumBy(batches, batch => batch.changes.length);
  try {
    for (const batch of batches) {
      await sendChunk({ remainingCount });
      const writtenCount = await writeBatch(batch, owner);
      remainingCount -= writtenCount ?? 0;
      if (writtenCount === null || Date.now() > deadline) {
        break;
      }
    }
  } finally {
    if (preview.tastingCount > 0 || hasPalate) {
      await recountJourney(userId);
    }
  }
  if (remainingCount === 0) {
    await finishImport(owner);
  }
  return { importId, remainingCount };
}
