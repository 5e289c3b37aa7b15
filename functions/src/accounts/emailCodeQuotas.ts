import { DAY_MS, HOUR_MS } from '@corklight/core/primitives';
import type { Transaction } from 'firebase-admin/firestore';
import { computeHmac } from '../platform/computeHmac';
import { readQuota, type Quota } from '../platform/quotas';

// One client can use only a quarter of an address's quotas, so it cannot lock the owner out.
const CODES_PER_ADDRESS_AND_CLIENT: Quota = {
  name: 'emailCodesPerAddressAndClient',
  limit: 5,
  windowMs: HOUR_MS,
  message: 'We can send 5 codes an hour to one address.',
};
const CODES_PER_ADDRESS: Quota = {
  name: 'emailCodesPerAddress',
  limit: 20,
  windowMs: HOUR_MS,
  message: 'This address has been sent 20 codes this hour.',
};
const CODES_PER_CLIENT: Quota = {
  name: 'emailCodesPerClient',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'We can send 60 codes an hour to one network.',
};
const FAILURES_PER_ADDRESS_AND_CLIENT: Quota = {
  name: 'failedEmailCodesPerClient',
  limit: 15,
  windowMs: DAY_MS,
  message: 'This address has had 15 wrong codes from your network today.',
};
const FAILURES_PER_ADDRESS: Quota = {
  name: 'failedEmailCodes',
  limit: 60,
  windowMs: DAY_MS,
  message: 'This address has had 60 wrong codes today.',
};

function readKeyedQuota(transaction: Transaction, quota: Quota, ...keyParts: string[]) {
  return readQuota(quota, { key: computeHmac(keyParts.join(' ')) }, transaction);
}

export async function readSendQuotas(
  transaction: Transaction,
  email: string,
  clientAddress: string,
) {
  const [clientQuota, ...addressQuotas] = await Promise.all([
    readKeyedQuota(transaction, CODES_PER_CLIENT, clientAddress),
    readKeyedQuota(transaction, CODES_PER_ADDRESS_AND_CLIENT, email, clientAddress),
    readKeyedQuota(transaction, CODES_PER_ADDRESS, email),
  ]);
  return { clientQuota, addressQuotas };
}

export function readFailureQuotas(transaction: Transaction, email: string, clientAddress: string) {
  return Promise.all([
    readKeyedQuota(transaction, FAILURES_PER_ADDRESS_AND_CLIENT, email, clientAddress),
    readKeyedQuota(transaction, FAILURES_PER_ADDRESS, email),
  ]);
}
