import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { auth } from '../platform/database';

/** Resolves an Auth lookup to null when the user does not exist. */
export async function findAuthUser(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}

/** Returns the uid for an `email` whose ownership was just proven, creating the Auth user if needed. */
export async function resolveVerifiedEmail(email: string): Promise<string> {
  const existingUser = await findAuthUser(auth.getUserByEmail(email));
  if (existingUser?.emailVerified) {
    return existingUser.uid;
  }
  if (existingUser) {
    // Whoever registered this address never proved it, and must not share the owner's account.
    // No data is lost: completeSignUp rejects unverified addresses.
    await auth.deleteUser(existingUser.uid);
  }
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
