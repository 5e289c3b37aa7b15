import { AppError } from '@corklight/core/errors';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { SocialCredential } from '../types';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

async function requirePlayServices(): Promise<void> {
  try {
    await GoogleSignin.hasPlayServices();
  } catch {
    throw new AppError(
      'unavailable',
      'Google sign-in needs Google Play services. Use your e-mail instead.',
    );
  }
}

export async function requestGoogleCredential(
  clientIds: GoogleClientIds,
): Promise<SocialCredential | null> {
  GoogleSignin.configure(clientIds);
  await requirePlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Firebase keeps the session. Google's own would skip the account chooser for the next user.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('The Google sign-in response has no idToken. Check GOOGLE_WEB_CLIENT_ID.');
  }
  return { provider: 'google', idToken: response.data.idToken };
}
