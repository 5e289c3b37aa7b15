import { createHash } from 'node:crypto';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { runMemberTransaction } from './runMemberTransaction';
import { firestore } from './database';

/** A fixed-window rate limit. Windows are aligned to the epoch, so a day is a UTC day. */
export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
  /** Shown to the user when the limit is reached. */
  message: string;
}

/** `userId` is stored so that account deletion finds the counter. `key` is stored only as a hash. */
export type QuotaSubject = { userId: string } | { key: string };

function locateCounter(quota: Quota, subject: QuotaSubject, now: number) {
  const windowIndex = Math.floor(now / quota.windowMs);
  const subjectKey = 'userId' in subject ? subject.userId : subject.key;
  const id = createHash('sha256')
    .update(`${quota.name}:${windowIndex}:${subjectKey}`)
    .digest('hex');
  return {
    reference: firestore.collection(COLLECTIONS.quotas).doc(id),
    resetAt: (windowIndex + 1) * quota.windowMs,
  };
}

export async function readQuota(quota: Quota, subject: QuotaSubject, transaction?: Transaction) {
  const { reference, resetAt } = locateCounter(quota, subject, Date.now());
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const usedCount: number = snapshot.get('usedCount') ?? 0;
  return { quota, subject, reference, resetAt, remainingCount: quota.limit - usedCount };
}
export type QuotaState = Awaited<ReturnType<typeof readQuota>>;

export function assertQuotaAvailable(state: QuotaState, amount = 1): void {
  if (state.remainingCount < amount) {
    throw new AppError('resource-exhausted', state.quota.message, state.resetAt);
  }
}

/** Adds `amount` to a counter that was read in the same `transaction`. */
export function incrementQuota(transaction: Transaction, state: QuotaState, amount = 1): void {
  transaction.set(state.reference, {
    name: state.quota.name,
    userId: 'userId' in state.subject ? state.subject.userId : null,
    usedCount: state.quota.limit - state.remainingCount + amount,
    expiresAt: Timestamp.fromMillis(state.resetAt),
  });
}

/** Atomically consumes `amount` and returns the new state, or throws `resource-exhausted`. */
export function consumeQuota(quota: Quota, subject: QuotaSubject, amount = 1): Promise<QuotaState> {
  async function consumeAmount(transaction: Transaction): Promise<QuotaState> {
    const state = await readQuota(quota, subject, transaction);
    assertQuotaAvailable(state, amount);
    incrementQuota(transaction, state, amount);
    return { ...state, remainingCount: state.remainingCount - amount };
  }
  return 'userId' in subject
    ? runMemberTransaction(subject.userId, consumeAmount)
    : firestore.runTransaction(consumeAmount);
}

/** Returns `amount` to the window from which `consumeQuota` took it. */
export async function refundQuota(state: QuotaState, amount = 1): Promise<void> {
  await state.reference.update({ usedCount: FieldValue.increment(-amount) });
}
