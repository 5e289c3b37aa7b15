import type { User } from '@corklight/core/account';
import { hasErrorCode } from '@corklight/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchUser } from '../api/account';
import { hasAppleSignIn, requestAccountDeletion, revokeAppleSignIn } from '../api/deletion';
import { runRequestAs } from '../api/request';
import { getDevice } from '../device/deviceRegistry';
import type { AppSettings } from '../settings';
import { getMember } from './account';
import { deleteLocalData } from './cellar/cellarStore';
import { showMessage } from './dialog';
import { removeMemberStores } from './persistence';
import { deleteScanPhotos } from './scans/scanLifecycle';
import { signOut } from './session';

/** Holds the user id from the request until the device is cleared, in case the response is lost. */
const PENDING_DELETION_KEY = 'pendingDeletion';

const DELETED_MESSAGE = 'Your account and its records are gone. You’re welcome back any time.';
const APPLE_LINK_MESSAGE =
  'To unlink Apple too, open your Apple Account settings and remove Corklight under Sign in with Apple.';

/** A failed revocation must not prevent the deletion, unless a retry can succeed. */
async function unlinkApple(settings: AppSettings): Promise<'unlinked' | 'linked' | 'cancelled'> {
  const { socialSignIn } = getDevice();
  if (!hasAppleSignIn()) {
    return 'unlinked';
  }
  if (!socialSignIn.providers.includes('apple')) {
    return 'linked';
  }
  try {
    const credential = await socialSignIn.requestCredential('apple');
    if (!credential?.authorizationCode) {
      return credential ? 'linked' : 'cancelled';
    }
    await revokeAppleSignIn(settings, credential.authorizationCode);
    return 'unlinked';
  } catch (error) {
    if (hasErrorCode(error, 'offline')) {
      throw error;
    }
    return 'linked';
  }
}

async function clearDevice(userId: string, message: string): Promise<void> {
  await deleteLocalData(userId);
  await deleteScanPhotos(userId);
  await removeMemberStores(userId);
  if (getMember()?.id === userId) {
    await signOut();
  }
  await AsyncStorage.removeItem(PENDING_DELETION_KEY);
  showMessage('Account deleted', message);
}

export async function deleteAccount(userId: string, settings: AppSettings): Promise<void> {
  const appleStatus = await unlinkApple(settings);
  if (appleStatus === 'cancelled') {
    return;
  }
  await AsyncStorage.setItem(PENDING_DELETION_KEY, userId);
  await requestAccountDeletion(userId);
  await clearDevice(userId, appleStatus === 'linked' ? APPLE_LINK_MESSAGE : DELETED_MESSAGE);
}

async function fetchAccountStatus(userId: string): Promise<User['status'] | 'deleted'> {
  try {
    return (await runRequestAs(userId, () => fetchUser(userId)))?.status ?? 'deleted';
  } catch (error) {
    // The ID token of a deleted Auth user cannot be refreshed.
    if (hasErrorCode(error, 'unauthenticated')) {
      return 'deleted';
    }
    throw error;
  }
}

/** Finishes a deletion that the server has started. Never starts one. */
export async function resumeAccountDeletion(userId: string, status: User['status']): Promise<void> {
  const isPending = (await AsyncStorage.getItem(PENDING_DELETION_KEY)) === userId;
  if (status === 'active' && !isPending) {
    return;
  }
  const serverStatus = await fetchAccountStatus(userId);
  if (serverStatus === 'active') {
    await AsyncStorage.removeItem(PENDING_DELETION_KEY);
    return;
  }
  if (serverStatus === 'deleting') {
    await requestAccountDeletion(userId);
  }
  await clearDevice(userId, DELETED_MESSAGE);
}
