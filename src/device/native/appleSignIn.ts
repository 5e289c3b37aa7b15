import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { SocialCredential } from '../types';
import { hasNativeErrorCode } from './hasNativeErrorCode';

export function isAppleSignInSupported(): boolean {
  return appleAuth.isSupported;
}

export async function requestAppleCredential(): Promise<SocialCredential | null> {
  try {
    // The library generates a random nonce, sends its SHA-256 hash and returns the raw value.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('The Apple sign-in response has no identityToken.');
    }
    return {
      provider: 'apple',
      idToken: identityToken,
      rawNonce: nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (hasNativeErrorCode(error, appleAuth.Error.CANCELED)) {
      return null;
    }
    throw error;
  }
}
