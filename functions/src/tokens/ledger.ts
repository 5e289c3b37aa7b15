import type { User } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { DAY_MS } from '@corklight/core/primitives';
import {
  DAILY_REWARD_LIMITS,
  TOKEN_AMOUNTS,
  type EarningKind,
  type TokenEvent,
} from '@corklight/core/rewards';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import noop from 'lodash/noop';
import { z } from 'zod';
import { getUserReference } from '../platform/users';
import { firestore, readDocument } from '../platform/database';
import { incrementQuota, readQuota } from '../platform/quotas';
import { deriveId } from '../platform/deriveId';

/** A server-only `tokenAwards` document: the ledger state of one record. */
export const awardSchema = z.object({
  earnedAmount: z.int(),
  /** What the reversal took back. Null while the record exists. */
  reversedAmount: z.int().nullable(),
  /** The latest balance change, until `awardTokens` has returned it to the member. */
  unreportedAmount: z.int().nullable(),
});
type Award = z.infer<typeof awardSchema>;

export interface EarningRecord {
  kind: EarningKind;
  refId: string;
  /** The wine's title, for the token history. */
  title: string;
  /** False if the record is missing, deleted or not eligible (an imported tasting, a repost). */
  isEarning: boolean;
}

export function getAwardReference(userId: string, kind: EarningKind, refId: string) {
  return firestore.collection(COLLECTIONS.tokenAwards).doc(deriveId(userId, kind, refId));
}

/** Writes one event and the resulting balance. `user` must have been read in `transaction`. */
export function appendTokenEvent(
  transaction: Transaction,
  user: User,
  event: Pick<TokenEvent, 'kind' | 'amount' | 'refId' | 'title'>,
): void {
  const reference = firestore.collection(COLLECTIONS.tokenEvents).doc();
  transaction.create(reference, {
    ...event,
    id: reference.id,
    userId: user.id,
    createdAt: Timestamp.now(),
  });
  transaction.update(getUserReference(user.id), { tokenBalance: user.tokenBalance + event.amount });
}

async function readDailyQuota(transaction: Transaction, userId: string, kind: EarningKind) {
  if (kind === 'review') {
    return null;
  }
  const limit = DAILY_REWARD_LIMITS[kind];
  const message = `Up to ${limit} ${kind}s a day earn tokens.`;
  return readQuota(
    { name: `${kind}Rewards`, limit, windowMs: DAY_MS, message },
    { userId },
    transaction,
  );
}

/**
 * The read phase of reconciling the ledger with `record`. Call the returned function in the write
 * phase of the same `transaction`, in which `user` was read. Idempotent; one record per transaction.
 */
export async function prepareTokenChange(
  transaction: Transaction,
  user: User,
  { kind, refId, title, isEarning }: EarningRecord,
): Promise<() => void> {
  const reference = getAwardReference(user.id, kind, refId);
  const award = await readDocument(reference, awardSchema, transaction);

  function writeAward(fields: Award): void {
    transaction.set(reference, { userId: user.id, kind, refId, ...fields });
  }

  function creditTokens(amount: number): void {
    writeAward({ earnedAmount: amount, reversedAmount: null, unreportedAmount: amount });
    if (amount > 0) {
      appendTokenEvent(transaction, user, { kind, amount, refId, title });
    }
  }

  function reverseTokens(earnedAmount: number): void {
    const reversedAmount = Math.min(earnedAmount, user.tokenBalance);
    // Unary minus would store -0 for an empty balance.
    const amount = 0 - reversedAmount;
    writeAward({ earnedAmount, reversedAmount, unreportedAmount: amount });
    appendTokenEvent(transaction, user, { kind: 'reversal', amount, refId, title });
  }

  if (!award) {
    if (!isEarning) {
      return noop;
    }
    const quota = await readDailyQuota(transaction, user.id, kind);
    const amount = quota && quota.remainingCount <= 0 ? 0 : TOKEN_AMOUNTS[kind];
    return () => {
      creditTokens(amount);
      if (quota && amount > 0) {
        incrementQuota(transaction, quota);
      }
    };
  }

  const { earnedAmount, reversedAmount } = award;
  if (!isEarning && reversedAmount === null && earnedAmount > 0) {
    return () => reverseTokens(earnedAmount);
  }
  return noop;
}
