import type { SocialSignInService } from '../types';
import { isAppleSignInSupported, requestAppleCredential } from './appleSignIn';
import { requestGoogleCredential, type GoogleClientIds } from './googleSignIn';
import { SocialButton } from './SocialButton';

export function createSocialSignIn(googleClientIds: GoogleClientIds): SocialSignInService {
  return {
    providers: isAppleSignInSupported() ? ['apple', 'google'] : ['google'],
    Button: SocialButton,
    requestCredential: provider =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(googleClientIds),
  };
}
