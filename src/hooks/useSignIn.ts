import type { User } from '@corklight/core/account';
import { suggestNickname } from '@corklight/core/suggestNickname';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { completeSignUp, fetchUser } from '../api/account';
import { requestEmailCode, signInWithEmailCode, signInWithSocialCredential } from '../api/auth';
import { getDevice } from '../device/deviceRegistry';
import type { SocialProvider } from '../device/types';

/** Receives the user document of the authenticated account, or null if it has none yet. */
export type AuthenticationHandler = (user: User | null, suggestedName?: string) => Promise<void>;

export function useEmailCodeRequest() {
  return useMutation({ mutationFn: requestEmailCode });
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
