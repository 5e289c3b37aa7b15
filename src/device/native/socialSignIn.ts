import type { SocialSignInService } from '../types';
import { isAppleSignInSupported, requestAppleCredential } from './appleSignIn';
import { requestGoogleCredential, type GoogleClientIds } from './googleSignIn';

export function createSocialSignIn(googleClientIds: GoogleClientIds): SocialSignInService {
  return {
    providers: isAppleSignInSupported() ? ['apple', 'google'] : ['google'],
    requestCredential: provider =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(googleClientIds),
  };
}
