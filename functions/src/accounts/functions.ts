import {
  completeSignUpContract,
  requestEmailCodeContract,
  verifyEmailCodeContract,
} from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { createCallable } from '../platform/callable';
import { auth } from '../platform/database';
import { RUNTIMES } from '../platform/runtime';
import type { Services } from '../services/services';
import { findAuthUser, resolveVerifiedEmail } from './authUsers';
import { consumeEmailCode, sendEmailCode } from './emailCodes';
import { createUser } from '../platform/users';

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
      async ({ email, code }) => {
        await consumeEmailCode(email, code);
        return { customToken: await auth.createCustomToken(await resolveVerifiedEmail(email)) };
      },
    ),

    completeSignUp: createCallable(
      completeSignUpContract,
      { access: 'authenticated', runtime: RUNTIMES.standard },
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
        return { user: await createUser(uid, displayName) };
      },
    ),
  };
}
