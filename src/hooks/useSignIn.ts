import { EMAIL_CODE_RESEND_DELAY_MS, type User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { suggestNickname } from '@corklight/core/suggestNickname';
import { useMutation } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { completeSignUp, fetchUser } from '../api/account';
import {
  getAuthenticatedEmail,
  requestEmailCode,
  signInWithEmailCode,
  signInWithSocialCredential,
  subscribeToAuthState,
} from '../api/auth';
import { getDevice } from '../device/deviceRegistry';
import type { SocialProvider } from '../device/types';

/** Receives the user document of the authenticated account, or null if it has none yet. */
export type AuthenticationHandler = (user: User | null, suggestedName?: string) => Promise<void>;

/** A code that is in the member's mailbox and can be entered. */
export interface CodeDelivery {
  email: string;
  /** False if a limit prevented a new code, and the previous one is still valid. */
  isNew: boolean;
  /** The epoch milliseconds from which another code can be requested. */
  resendAt: number;
}

async function requestCodeDelivery(email: string): Promise<CodeDelivery> {
  try {
    await requestEmailCode(email);
    return { email, isNew: true, resendAt: Date.now() + EMAIL_CODE_RESEND_DELAY_MS };
  } catch (error) {
    if (error instanceof AppError && error.code === 'already-exists' && error.retryAt) {
      return { email, isNew: false, resendAt: error.retryAt };
    }
    throw error;
  }
}

/** `requestCode` does nothing while a request is in flight. An unmounted caller gets no result. */
export function useEmailCodeRequest(onDelivered: (delivery: CodeDelivery) => void) {
  // `isPending` lags by a render, so two quick submissions would both see it as false.
  const isInFlight = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: requestCodeDelivery,
    onSettled: () => {
      isInFlight.current = false;
    },
  });

  function requestCode(email: string): void {
    if (!isInFlight.current) {
      isInFlight.current = true;
      mutate(email, { onSuccess: onDelivered });
    }
  }
  return { requestCode, isPending, error };
}

export function useSignedInEmail(): string | null {
  return useSyncExternalStore(subscribeToAuthState, getAuthenticatedEmail);
}

export function useEmailCodeSignIn(email: string, onAuthenticated: AuthenticationHandler) {
  // A code is single-use, so a retry after a later step failed must not send it again.
  const authenticatedUid = useRef<string | null>(null);
  return useMutation({
    mutationFn: async (code: string) => {
      authenticatedUid.current ??= await signInWithEmailCode(email, code);
      await onAuthenticated(await fetchUser(authenticatedUid.current));
    },
  });
}

export function useSocialSignIn(onAuthenticated: AuthenticationHandler) {
  return useMutation({
    mutationFn: async (provider: SocialProvider) => {
      const credential = await getDevice().socialSignIn.requestCredential(provider);
      if (credential) {
        const user = await fetchUser(await signInWithSocialCredential(credential));
        // App Review rejects a sign-up that requires typing a name after Sign in with Apple.
        await onAuthenticated(user, provider === 'apple' ? suggestNickname() : undefined);
      }
    },
  });
}

export function useSignUp(onCreated: (user: User) => Promise<void>) {
  return useMutation({
    mutationFn: async (displayName: string) => onCreated(await completeSignUp(displayName)),
  });
}
