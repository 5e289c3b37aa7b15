import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { findAuthUser } from '../accounts/authUsers';
import { getUserReference, readActiveUser } from '../platform/users';
import { auth, firestore } from '../platform/database';
import { logAction } from './moderationLog';

/** Sets the custom claim and the `role` field. `callerId` is null for the operator's command. */
export async function setModeratorRole(
  email: string,
  isModerator: boolean,
  callerId: string | null,
): Promise<Pick<User, 'displayName'>> {
  const authUser = await findAuthUser(auth.getUserByEmail(email));
  const user = authUser && (await readActiveUser(authUser.uid));
  if (!authUser || !user) {
    throw new AppError('not-found', 'No member has that address. They need to sign up first.');
  }
  if (user.id === callerId) {
    throw new AppError('failed-precondition', 'Ask another moderator to change your own role.');
  }
  // Moderating needs both values, so a failure between the two writes grants nothing.
  await auth.setCustomUserClaims(user.id, { ...authUser.customClaims, moderator: isModerator });
  await firestore.runTransaction(async transaction => {
    transaction.update(getUserReference(user.id), { role: isModerator ? 'moderator' : 'member' });
    const action = isModerator ? 'grantRole' : 'revokeRole';
    logAction(transaction, { action, moderatorId: callerId, memberId: user.id });
  });
  return { displayName: user.displayName };
}
