import { COLLECTIONS, IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { ImportRecord, ImportRequest } from '@corklight/core/transfer/imports';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { recountJourney } from '../journal/recountJourney';
import { deriveId } from '../platform/deriveId';
import {
  getImportReference,
  listImports,
  logBatch,
  readChangedDocuments,
  WRITE_TIME_LIMIT_MS,
  type ChangeBatch,
  type ProgressContext,
} from './importStore';
import { queryMemberDocuments } from './memberDocuments';
import { prepareImport } from './prepareImport';

const MAX_BATCH_SIZE = 250;
/** A batch is logged in one document, whose limit is 1 MiB. */
const MAX_BATCH_BYTES = 900_000;

interface WriteContext {
  userId: string;
  importId: string;
  /** The `updatedAt` of each record when the import was planned. */
  plannedUpdateTimes: Map<string, number>;
}

function splitIntoBatches({ table, changes }: ChangeBatch): ChangeBatch[] {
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

function startImport(record: Omit<ImportRecord, 'status' | 'createdAt'>): Promise<void> {
  return runMemberTransaction(record.userId, async transaction => {
    const createdAt = FieldValue.serverTimestamp();
    transaction.set(getImportReference(record.id), { ...record, status: 'running', createdAt });
  });
}

/** Throws if the import was undone. */
async function isImportPaused(transaction: Transaction, importId: string): Promise<boolean> {
  const document = await transaction.get(getImportReference(importId));
  if (!document.exists || document.get('status') === 'undoing') {
    throw new AppError('failed-precondition', 'This import was undone.');
  }
  return document.get('status') === 'paused';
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

function finishImport({ userId, importId }: WriteContext): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const document = await transaction.get(getImportReference(importId));
    if (document.exists && document.get('status') !== 'undoing') {
      transaction.update(document.ref, { status: 'done' });
    }
  });
}

/**
 * Returns the number of records written, or null if the import is paused. A record that changed
 * since planning is left to the next call.
 */
function writeBatch(batch: ChangeBatch, context: WriteContext): Promise<number | null> {
  const { userId, importId, plannedUpdateTimes } = context;
  return runMemberTransaction(userId, async transaction => {
    if (await isImportPaused(transaction, importId)) {
      return null;
    }
    const documents = await readChangedDocuments(transaction, batch);
    const writes = documents
      .map((document, index) => ({ document, change: batch.changes[index] }))
      .filter(
        ({ document }) =>
          document.get('updatedAt')?.toMillis() === plannedUpdateTimes.get(document.id),
      );
    const now = Date.now();
    for (const [index, { document, change }] of writes.entries()) {
      const update = { ...change.fields, isEdited: false, updatedAt: FieldValue.serverTimestamp() };
      if (change.kind === 'created') {
        transaction.set(document.ref, {
          ...update,
          id: change.id,
          userId,
          importId,
          isDeleted: false,
          operationIds: document.get('operationIds') ?? [],
          // Distinct times within one millisecond keep the order of the palate drift.
          createdAt: Timestamp.fromMillis(now + index / MAX_BATCH_SIZE),
        });
      } else {
        transaction.update(document.ref, update);
      }
    }
    if (writes.length > 0) {
      const changes = writes.map(write => write.change);
      logBatch(transaction, { userId, importId }, { table: batch.table, changes });
    }
    return writes.length;
  });
}

/** Writes as much of the import as the time limit allows. A repeated call continues it. */
export async function commitImport(
  userId: string,
  request: ImportRequest,
  { sendChunk }: ProgressContext,
) {
  const { preview, changes, records } = await prepareImport(userId, request);
  if (preview.ambiguousDate && !request.dateOrder) {
    throw new AppError('failed-precondition', 'Choose whether the day or the month comes first.');
  }
  const fileHash = deriveId(request.content);
  const latestImport = (await listImports(userId)).at(0);
  const isContinued = latestImport?.fileHash === fileHash && latestImport.status !== 'undoing';
  const batches = IMPORTED_COLLECTIONS.flatMap(table =>
    splitIntoBatches({ table, changes: changes[table] }),
  );
  if (batches.length === 0 && !isContinued) {
    return { importId: null, remainingCount: 0 };
  }

  const importId = isContinued
    ? latestImport.id
    : deriveId(userId, fileHash, latestImport?.id ?? '');
  const { bottleCount, tastingCount } = preview;
  const { fileName } = request;
  await startImport({ id: importId, userId, fileName, fileHash, bottleCount, tastingCount });

  const plannedUpdateTimes = new Map<string, number>();
  for (const table of IMPORTED_COLLECTIONS) {
    records[table].forEach(record => plannedUpdateTimes.set(record.id, record.updatedAt));
  }
  const context = { userId, importId, plannedUpdateTimes };
  const deadline = Date.now() + WRITE_TIME_LIMIT_MS;
  let remainingCount = sumBy(batches, batch => batch.changes.length);
  try {
    for (const batch of batches) {
      await sendChunk({ remainingCount });
      const writtenCount = await writeBatch(batch, context);
      remainingCount -= writtenCount ?? 0;
      if (writtenCount === null || Date.now() > deadline) {
        break;
      }
    }
  } finally {
    if (tastingCount > 0) {
      await recountJourney(userId);
    }
  }
  if (remainingCount === 0) {
    await finishImport(context);
  }
  return { importId, remainingCount };
}
