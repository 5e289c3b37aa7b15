import {
  completeSignUpContract,
  requestEmailCodeContract,
  setDisplayNameContract,
  verifyEmailCodeContract,
} from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { createCallable } from '../platform/callable';
import { auth } from '../platform/database';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { RUNTIMES } from '../platform/runtime';
import { createUser, getUserReference } from '../platform/users';
import type { Services } from '../services/services';
import { findAuthUser, resolveVerifiedEmail } from './authUsers';
import { consumeEmailCode, sendEmailCode } from './emailCodes';
import { assertNameAllowed } from './publicNames';
import { isAddressSuspended } from './suspendedAccounts';

export function createAccountFunctions({ mail }: Services) {
  return {
    requestEmailCode: createCallable(
      requestEmailCodeContract,
      { access: 'public', runtime: RUNTIMES.standard, secrets: ['HASH_SECRET', 'SMTP_URL'] },
      async ({ email }, { clientAddress }) => {
        await sendEmailCode(mail, email, clientAddress);
        return {};
      },
    ),

    verifyEmailCode: createCallable(
      verifyEmailCodeContract,
      { access: 'public', runtime: RUNTIMES.standard, secrets: ['HASH_SECRET'] },
      async ({ email, code }, { clientAddress }) => {
        await consumeEmailCode(email, code, clientAddress);
        return { customToken: await auth.createCustomToken(await resolveVerifiedEmail(email)) };
      },
    ),

    completeSignUp: createCallable(
      completeSignUpContract,
      { access: 'authenticated', runtime: RUNTIMES.standard, secrets: ['HASH_SECRET'] },
      async ({ displayName }, { uid }) => {
        // The ID token of a deleted account stays valid for up to an hour.
        const authUser = await findAuthUser(auth.getUser(uid));
        if (!authUser) {
          throw new AppError('unauthenticated', 'Please sign in again.');
        }
        if (!authUser.emailVerified) {
          throw new AppError(
            'failed-precondition',
            'That account has no verified address. Continue with e-mail instead.',
          );
        }
        assertNameAllowed(displayName);
        const isSuspended = await isAddressSuspended(uid);
        return { user: await createUser(uid, displayName, { isSuspended }) };
      },
    ),

    setDisplayName: createCallable(
      setDisplayNameContract,
      { access: 'member', runtime: RUNTIMES.standard },
      async ({ displayName }, { user }) => {
        assertNameAllowed(displayName);
        await runMemberTransaction(user.id, async transaction => {
          transaction.update(getUserReference(user.id), { displayName });
        });
        return {};
      },
    ),
  };
}
