import { randomInt, timingSafeEqual } from 'node:crypto';
import { EMAIL_CODE_RESEND_DELAY_MS } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { MINUTE_MS, timestampSchema } from '@corklight/core/primitives';
import { formatCount } from '@corklight/core/text';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { computeHmac } from '../platform/computeHmac';
import { firestore, readDocument } from '../platform/database';
import {
  assertQuotaAvailable,
  incrementQuota,
  refundQuota,
  type QuotaState,
} from '../platform/quotas';
import type { MailService } from '../services/mail';
import { readFailureQuotas, readSendQuotas } from './emailCodeQuotas';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const codeRecordSchema = z.object({
  /** Null until a code has been delivered. */
  codeHash: z.string().nullable(),
  attemptCount: z.int(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
});
type CodeRecord = z.infer<typeof codeRecordSchema>;

function getCodeReference(email: string) {
  return firestore.collection(COLLECTIONS.emailCodes).doc(computeHmac(email));
}

function hashCode(email: string, code: string): string {
  return computeHmac(`${email}:${code}`);
}

function buildRecord(codeHash: string | null, sentAt: number) {
  return {
    codeHash,
    attemptCount: 0,
    sentAt: Timestamp.fromMillis(sentAt),
    expiresAt: Timestamp.fromMillis(sentAt + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
}

/** Throws `already-exists` if the previous code can still be entered, else `resource-exhausted`. */
function assertCanSend(record: CodeRecord | null, quotas: QuotaState[], now: number): void {
  const hasAttempts = record !== null && record.attemptCount < MAX_ATTEMPTS_PER_CODE;
  const fullQuota = quotas.find(state => state.remainingCount <= 0);
  if (fullQuota) {
    const isCodeValid = hasAttempts && record.codeHash !== null && record.expiresAt > now;
    const errorCode = isCodeValid ? 'already-exists' : 'resource-exhausted';
    throw new AppError(errorCode, fullQuota.quota.message, fullQuota.resetAt);
  }
  const retryAt = (record?.sentAt ?? 0) + EMAIL_CODE_RESEND_DELAY_MS;
  if (now >= retryAt) {
    return;
  }
  if (hasAttempts) {
    throw new AppError('already-exists', 'We sent a code less than a minute ago.', retryAt);
  }
  const delayText = formatCount(Math.ceil((retryAt - now) / 1000), 'second');
  throw new AppError(
    'resource-exhausted',
    `The last code had ${MAX_ATTEMPTS_PER_CODE} wrong tries. You can ask for a new one in ${delayText}.`,
  );
}

/** Charges the quotas and starts the resend delay. The returned function reverts both for `email`. */
function reserveDelivery(email: string, clientAddress: string, now: number) {
  const reference = getCodeReference(email);
  return firestore.runTransaction(async transaction => {
    const [record, { addressQuotas, clientQuota }] = await Promise.all([
      readDocument(reference, codeRecordSchema, transaction),
      readSendQuotas(transaction, email, clientAddress),
    ]);
    const quotas = [...addressQuotas, clientQuota];
    assertCanSend(record, quotas, now);

    quotas.forEach(state => incrementQuota(transaction, state));
    if (record) {
      transaction.update(reference, { sentAt: Timestamp.fromMillis(now) });
    } else {
      transaction.set(reference, buildRecord(null, now));
    }
    // The update fails harmlessly if the previous code has been consumed since.
    return () =>
      Promise.allSettled([
        reference.update({ sentAt: Timestamp.fromMillis(record?.sentAt ?? 0) }),
        ...addressQuotas.map(state => refundQuota(state)),
      ]);
  });
}

/**
 * Mails a new code, which replaces the previous one only after delivery. The result does not depend
 * on whether `email` has an account.
 */
export async function sendEmailCode(
  mail: MailService,
  email: string,
  clientAddress: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const now = Date.now();
  const cancelReservation = await reserveDelivery(email, clientAddress, now);
  try {
    await mail.sendMail({
      to: email,
      subject: 'Your Corklight code',
      text:
        `Your Corklight code is ${code}.\n\n` +
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
        'If you didn’t ask for it, you can ignore this message.\n',
    });
  } catch (error) {
    await cancelReservation();
    throw error;
  }
  await getCodeReference(email).set(buildRecord(hashCode(email, code), now));
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeEmailCode(
  email: string,
  code: string,
  clientAddress: string,
): Promise<void> {
  const reference = getCodeReference(email);
  const isMatch = await firestore.runTransaction(async transaction => {
    const [record, failureQuotas] = await Promise.all([
      readDocument(reference, codeRecordSchema, transaction),
      readFailureQuotas(transaction, email, clientAddress),
    ]);
    failureQuotas.forEach(state => assertQuotaAvailable(state));
    if (!record?.codeHash || record.expiresAt <= Date.now()) {
      throw new AppError('failed-precondition', 'That code has expired. Ask for a new one.');
    }
    if (record.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new AppError(
        'resource-exhausted',
        `A code allows ${MAX_ATTEMPTS_PER_CODE} tries. Ask for a new one.`,
      );
    }
    if (timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(hashCode(email, code)))) {
      transaction.delete(reference);
      return true;
    }
    // Throwing here would roll back the attempt counters.
    transaction.update(reference, { attemptCount: record.attemptCount + 1 });
    failureQuotas.forEach(state => incrementQuota(transaction, state));
    return false;
  });
  if (!isMatch) {
    throw new AppError(
      'invalid-argument',
      'That code isn’t right. Check the e-mail and try again.',
    );
  }
}
