import { randomInt, timingSafeEqual } from 'node:crypto';
import { EMAIL_CODE_RESEND_DELAY_MS } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, timestampSchema } from '@corklight/core/primitives';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { computeHmac } from '../platform/computeHmac';
import { firestore, readDocument } from '../platform/database';
import {
  assertQuotaAvailable,
  incrementQuota,
  readQuota,
  refundQuota,
  type Quota,
} from '../platform/quotas';
import type { MailService } from '../services/mail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const ADDRESS_QUOTA: Quota = {
  name: 'emailCodesPerAddress',
  limit: 5,
  windowMs: HOUR_MS,
  message: 'We can send 5 codes an hour to one address.',
};
const CLIENT_QUOTA: Quota = {
  name: 'emailCodesPerClient',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'We can send 60 codes an hour to one network.',
};
const FAILED_ATTEMPT_QUOTA: Quota = {
  name: 'failedEmailCodes',
  limit: 15,
  windowMs: DAY_MS,
  message: 'This address has had 15 wrong codes today.',
};

const codeRecordSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.int(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
});

function getCodeReference(email: string) {
  return firestore.collection(COLLECTIONS.emailCodes).doc(computeHmac(email));
}

function hashCode(email: string, code: string): string {
  return computeHmac(`${email}:${code}`);
}

/** Stores and mails a new code. The result does not depend on whether `email` has an account. */
export async function sendEmailCode(
  mail: MailService,
  email: string,
  clientAddress: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const reference = getCodeReference(email);

  const addressQuota = await firestore.runTransaction(async transaction => {
    const [previousRecord, addressState, clientState] = await Promise.all([
      readDocument(reference, codeRecordSchema, transaction),
      readQuota(ADDRESS_QUOTA, { key: reference.id }, transaction),
      readQuota(CLIENT_QUOTA, { key: computeHmac(clientAddress) }, transaction),
    ]);
    const now = Date.now();
    assertQuotaAvailable(addressState);
    assertQuotaAvailable(clientState);
    if (previousRecord && now < previousRecord.sentAt + EMAIL_CODE_RESEND_DELAY_MS) {
      const retryAt = previousRecord.sentAt + EMAIL_CODE_RESEND_DELAY_MS;
      throw new AppError('already-exists', 'We sent a code less than a minute ago.', retryAt);
    }
    incrementQuota(transaction, addressState);
    incrementQuota(transaction, clientState);
    transaction.set(reference, {
      codeHash: hashCode(email, code),
      attemptCount: 0,
      sentAt: Timestamp.fromMillis(now),
      expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    return addressState;
  });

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
    // An undelivered code must not block the retry.
    await Promise.all([reference.delete(), refundQuota(addressQuota)]);
    throw error;
  }
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeEmailCode(email: string, code: string): Promise<void> {
  const reference = getCodeReference(email);
  const isMatch = await firestore.runTransaction(async transaction => {
    const [record, failureState] = await Promise.all([
      readDocument(reference, codeRecordSchema, transaction),
      readQuota(FAILED_ATTEMPT_QUOTA, { key: reference.id }, transaction),
    ]);
    assertQuotaAvailable(failureState);
    if (!record || record.expiresAt <= Date.now()) {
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
    incrementQuota(transaction, failureState);
    return false;
  });
  if (!isMatch) {
    throw new AppError(
      'invalid-argument',
      'That code isn’t right. Check the e-mail and try again.',
    );
  }
}
