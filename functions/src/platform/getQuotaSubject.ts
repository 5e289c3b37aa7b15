import type { CallContext } from './callable';
import { computeHmac } from './computeHmac';
import type { QuotaSubject } from './quotas';

export type QuotaCaller = Pick<CallContext<'public'>, 'user' | 'clientAddress'>;

/** Needs HASH_SECRET for a guest: an unkeyed hash of an IPv4 address is reversible by brute force. */
export function getQuotaSubject({ user, clientAddress }: QuotaCaller): QuotaSubject {
  return user ? { userId: user.id } : { key: computeHmac(clientAddress) };
}
