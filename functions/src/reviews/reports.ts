import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { ReportReason, ReportTarget } from '@corklight/core/moderation';
import { DAY_MS } from '@corklight/core/primitives';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { firestore, readDocument } from '../platform/database';
import { assertQuotaAvailable, incrementQuota, readQuota, type Quota } from '../platform/quotas';
import { requireReview } from './reviewDocuments';
import { deriveId } from '../platform/deriveId';

/** Holds open reports only: a moderator's decision deletes them. */
export const reportCollection = firestore.collection(COLLECTIONS.reports);

const REPORT_QUOTA: Quota = {
  name: 'reports',
  limit: 50,
  windowMs: DAY_MS,
  message: 'You can send 50 reports a day.',
};

const messageSchema = z.object({ userId: z.string(), role: z.string(), text: z.string() });

async function readOwnReplyText(transaction: Transaction, userId: string, messageId: string) {
  const reference = firestore.collection(COLLECTIONS.chatMessages).doc(messageId);
  const message = await readDocument(reference, messageSchema, transaction);
  if (message?.userId !== userId || message.role !== 'assistant') {
    throw new AppError('not-found', 'That reply is no longer in your chat.');
  }
  return message.text;
}

export function reportContent(
  userId: string,
  { kind, targetId }: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const reference = reportCollection.doc(deriveId(userId, kind, targetId));
    if ((await transaction.get(reference)).exists) {
      return;
    }
    if (kind === 'review' && (await requireReview(targetId, transaction)).userId === userId) {
      throw new AppError('invalid-argument', 'You can edit or delete your own review instead.');
    }
    // Moderators cannot read a chat, so the report holds a copy of the reply.
    const replyText =
      kind === 'reply' ? await readOwnReplyText(transaction, userId, targetId) : null;
    const quota = await readQuota(REPORT_QUOTA, { userId }, transaction);
    assertQuotaAvailable(quota);

    incrementQuota(transaction, quota);
    transaction.create(reference, {
      id: reference.id,
      userId,
      kind,
      targetId,
      reason,
      replyText,
      createdAt: Timestamp.now(),
    });
  });
}

/** Reads the reports of `target`. Call the returned function in the write phase to delete them. */
export async function prepareReportRemoval(
  transaction: Transaction,
  target: ReportTarget,
): Promise<() => void> {
  const { docs } = await transaction.get(
    reportCollection.where('kind', '==', target.kind).where('targetId', '==', target.targetId),
  );
  return () => docs.forEach(doc => transaction.delete(doc.ref));
}

export function dismissReports(target: ReportTarget): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const removeReports = await prepareReportRemoval(transaction, target);
    removeReports();
  });
}
