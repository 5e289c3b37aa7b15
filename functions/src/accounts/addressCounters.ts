import { COLLECTIONS } from '@corklight/core/collections';
import { DAY_MS, timestampSchema } from '@corklight/core/primitives';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { computeHmac } from '../platform/computeHmac';
import { auth, firestore, readDocument } from '../platform/database';
import { deriveId } from '../platform/deriveId';
import { findAuthUser } from './authUsers';

const COUNTER_LIFETIME_MS = 30 * DAY_MS;
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

const counterSchema = z.object({ usedCount: z.int(), expiresAt: timestampSchema });

/** Removes the plus tag, and the dots that Gmail ignores. */
function normalizeAddress(email: string): string {
  const [localPart, domain] = email.toLowerCase().split('@');
  const [mailbox] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${mailbox.replaceAll('.', '')}@${GMAIL_DOMAINS[0]}`
    : `${mailbox}@${domain}`;
}

/** Returns a keyed hash that is equal for all accounts of one mailbox. Needs HASH_SECRET. */
export async function readAddressHash(userId: string): Promise<string> {
  const authUser = await findAuthUser(auth.getUser(userId));
  return computeHmac(authUser?.email ? normalizeAddress(authUser.email) : userId);
}

/** Reads a counter that outlives account deletion. It expires 30 days after its last write. */
export async function readAddressCounter(
  transaction: Transaction,
  addressHash: string,
  name: 'suspension' | `perk:${string}`,
) {
  const reference = firestore.collection(COLLECTIONS.quotas).doc(deriveId(name, addressHash));
  const counter = await readDocument(reference, counterSchema, transaction);
  return {
    count: counter && counter.expiresAt > Date.now() ? counter.usedCount : 0,
    writeCount(usedCount: number): void {
      const expiresAt = Timestamp.fromMillis(Date.now() + COUNTER_LIFETIME_MS);
      transaction.set(reference, { name, userId: null, usedCount, expiresAt });
    },
  };
}
