import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import {
  queueReasonSchema,
  reportTargetSchema,
  type QueueReason,
  type ReportReason,
  type ReportTarget,
} from '@corklight/core/moderation';
import { DAY_MS, timestampSchema } from '@corklight/core/primitives';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotSuspended } from '../accounts/suspendedAccounts';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { firestore, readDocument } from '../platform/database';
import { assertQuotaAvailable, incrementQuota, readQuota, type Quota } from '../platform/quotas';
import { requireReview } from './reviewDocuments';
import { deriveId } from '../platform/deriveId';

/** Holds open reports only: a moderator's decision deletes them. */
export const reportCollection = firestore.collection(COLLECTIONS.reports);

export const reportSchema = reportTargetSchema.extend({
  id: z.string(),
  /** Null for a report that the server filed. */
  userId: z.string().nullable(),
  reason: queueReasonSchema,
  replyText: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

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

function writeReport(transaction: Transaction, report: Omit<Report, 'createdAt'>): void {
  transaction.set(reportCollection.doc(report.id), { ...report, createdAt: Timestamp.now() });
}

/** Files one report without a reporter for each of `reasons`. Performs no read. */
export function enqueueReview(
  transaction: Transaction,
  reviewId: string,
  reasons: QueueReason[],
): void {
  const fields = { userId: null, kind: 'review', targetId: reviewId, replyText: null } as const;
  for (const reason of reasons) {
    writeReport(transaction, { ...fields, id: reportCollection.doc().id, reason });
  }
}

export function reportContent(
  userId: string,
  { kind, targetId }: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  return runMemberTransaction(userId, async (transaction, user) => {
    assertNotSuspended(user);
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
    writeReport(transaction, { id: reference.id, userId, kind, targetId, reason, replyText });
  });
}

export function queryReports({ kind, targetId }: ReportTarget) {
  return reportCollection.where('kind', '==', kind).where('targetId', '==', targetId);
}

/** Reads the reports of `target`. Call `closeReports` in the write phase to delete them. */
export async function readOpenReports(transaction: Transaction, target: ReportTarget) {
  const { docs } = await transaction.get(queryReports(target));
  return {
    reasons: docs.map(doc => queueReasonSchema.parse(doc.get('reason'))),
    closeReports: () => docs.forEach(doc => transaction.delete(doc.ref)),
  };
}
