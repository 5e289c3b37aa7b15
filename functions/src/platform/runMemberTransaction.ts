import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from './database';
import { readActiveUser } from './users';

/** Runs `body` only while `userId` is active, so that a slow call cannot write after a deletion. */
export function runMemberTransaction<Result>(
  userId: string,
  body: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async transaction => {
    const user = await readActiveUser(userId, transaction);
    if (!user) {
      throw new AppError('unauthenticated', 'Please sign in to continue.');
    }
    return body(transaction, user);
  });
}
