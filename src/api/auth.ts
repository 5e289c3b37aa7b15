import { requestEmailCodeContract, verifyEmailCodeContract } from '@corklight/core/account';
import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { SocialCredential } from '../device/types';
import { callFunction } from './callFunction';
import { getFirebase } from './firebase';
import { runRequest } from './request';

export async function requestEmailCode(email: string): Promise<void> {
  await callFunction(requestEmailCodeContract, { email });
}

/** Resolves to the uid. */
export async function signInWithEmailCode(email: string, code: string): Promise<string> {
  const { customToken } = await callFunction(verifyEmailCodeContract, { email, code });
  const result = await runRequest(() => signInWithCustomToken(getFirebase().auth, customToken));
  return result.user.uid;
}

/** Resolves to the uid. */
export async function signInWithSocialCredential({
  provider,
  idToken,
  rawNonce,
}: SocialCredential): Promise<string> {
  const credential =
    provider === 'apple'
      ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
      : GoogleAuthProvider.credential(idToken);
  const result = await runRequest(() => signInWithCredential(getFirebase().auth, credential));
  return result.user.uid;
}

export function getAuthenticatedUid(): string | null {
  return getFirebase().auth.currentUser?.uid ?? null;
}

export function getAuthenticatedEmail(): string | null {
  return getFirebase().auth.currentUser?.email ?? null;
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getFirebase().auth);
}

/** Calls `listener` once the stored sign-in has loaded, and on each later change. */
export function subscribeToAuthState(listener: (uid: string | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, user => listener(user?.uid ?? null));
}
