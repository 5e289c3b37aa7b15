import { DAY_MS } from '@corklight/core/primitives';
import { DAILY_MESSAGE_LIMIT, type Exchange } from '@corklight/core/sommelier/chat';
import type { Transaction } from 'firebase-admin/firestore';
import {
  assertQuotaAvailable,
  incrementQuota,
  readQuota,
  refundQuota,
  type Quota,
  type QuotaState,
} from '../platform/quotas';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { readExchange } from './chatMessages';

export const CHAT_QUOTA: Quota = {
  name: 'sommelierChat',
  limit: DAILY_MESSAGE_LIMIT,
  windowMs: DAY_MS,
  message: `You’ve used today’s ${DAILY_MESSAGE_LIMIT} messages.`,
};

/**
 * A retry or a refunded attempt costs no message but counts toward the project's daily ceiling.
 * A member can cause either at will, by a stop or by asking for an empty reply, so they are limited.
 */
export const FREE_ATTEMPT_QUOTA: Quota = { ...CHAT_QUOTA, name: 'sommelierFreeAttempt' };

export interface Reservation {
  quota: QuotaState;
  isCharged: boolean;
  /** The question's earlier attempt, if one was saved. */
  savedExchange: Exchange | null;
}

/** Returns false once FREE_ATTEMPT_QUOTA is exhausted. */
async function consumeFreeAttempt(transaction: Transaction, userId: string): Promise<boolean> {
  const freeAttempts = await readQuota(FREE_ATTEMPT_QUOTA, { userId }, transaction);
  const isAvailable = freeAttempts.remainingCount > 0;
  if (isAvailable) {
    incrementQuota(transaction, freeAttempts);
  }
  return isAvailable;
}

/** Consumes one message of the quota, unless an earlier attempt at this question has paid for it. */
export function reserveMessage(
  userId: string,
  questionId: string,
  text: string,
): Promise<Reservation> {
  return runMemberTransaction(userId, async transaction => {
    const [quota, savedExchange] = await Promise.all([
      readQuota(CHAT_QUOTA, { userId }, transaction),
      readExchange(transaction, userId, questionId),
    ]);
    const isFree =
      savedExchange?.reply.isComplete ||
      (savedExchange?.question.text === text && (await consumeFreeAttempt(transaction, userId)));
    if (isFree) {
      return { quota, isCharged: false, savedExchange };
    }
    assertQuotaAvailable(quota);
    incrementQuota(transaction, quota);
    return {
      quota: { ...quota, remainingCount: quota.remainingCount - 1 },
      isCharged: true,
      savedExchange,
    };
  });
}

/** Refunds the message of an attempt that produced no text, within FREE_ATTEMPT_QUOTA. */
export async function refundMessage(
  userId: string,
  { quota, isCharged }: Reservation,
): Promise<void> {
  const isRefunded =
    isCharged &&
    (await runMemberTransaction(userId, transaction => consumeFreeAttempt(transaction, userId)));
  if (isRefunded) {
    await refundQuota(quota);
  }
}
