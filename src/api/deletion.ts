import {
  deleteAccountContract,
  getDeletionStatusContract,
  type DeletionOptions,
} from '@corklight/core/deletion';
import { MINUTE_MS } from '@corklight/core/primitives';
import type { AppSettings } from '../settings';
import { callFunction } from './callFunction';
import { getFirebase } from './firebase';
import { getIdToken, runRequest, runRequestAs } from './request';
import { createOfflineError } from './toAppError';

const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;
/** The client id for which Apple issues the authorization code. */
const IOS_BUNDLE_ID = 'com.corklight.app';

export function requestAccountDeletion(userId: string, options: DeletionOptions = {}) {
  return runRequestAs(
    userId,
    () => callFunction(deleteAccountContract, options, DELETION_TIMEOUT_MS),
    DELETION_TIMEOUT_MS,
  );
}

export async function fetchIsAccountDeleted(userId: string): Promise<boolean> {
  return (await callFunction(getDeletionStatusContract, { userId })).isDeleted;
}

export function hasAppleSignIn(): boolean {
  const providers = getFirebase().auth.currentUser?.providerData ?? [];
  return providers.some(provider => provider.providerId === 'apple.com');
}

/** Uses the REST API: the SDK's revokeAccessToken does not accept an authorization code. */
export function revokeAppleSignIn(settings: AppSettings, authorizationCode: string): Promise<void> {
  const url = `${settings.authApiUrl}/v2/accounts:revokeToken?key=${settings.firebase.apiKey}`;
  return runRequest(async () => {
    const body = JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await getIdToken(),
    });
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': IOS_BUNDLE_ID },
      body,
    }).catch(() => {
      throw createOfflineError();
    });
    if (!response.ok) {
      throw new Error(`accounts:revokeToken returned HTTP ${response.status}.`);
    }
  });
}
