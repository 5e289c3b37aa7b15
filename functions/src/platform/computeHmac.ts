import { createHmac } from 'node:crypto';
import { requireSetting } from './settings';

/** A keyed hash for values that are easy to enumerate: addresses and sign-in codes. */
export function computeHmac(value: string): string {
  return createHmac('sha256', requireSetting('HASH_SECRET')).update(value).digest('hex');
}
