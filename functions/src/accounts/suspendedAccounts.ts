import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { firestore } from '../platform/database';
import { readAddressCounter, readAddressHash } from './addressCounters';

export function assertNotSuspended(user: User): void {
  if (user.isSuspended) {
    throw new AppError(
      'permission-denied',
      'A moderator has suspended your account from reviews, reports and partner perks.',
    );
  }
}

/** Whether an account with the mailbox of the Auth user `uid` was recently suspended. */
export async function isAddressSuspended(uid: string): Promise<boolean> {
  const addressHash = await readAddressHash(uid);
  const { count } = await firestore.runTransaction(
    transaction => readAddressCounter(transaction, addressHash, 'suspension'),
    { readOnly: true },
  );
  return count > 0;
}
