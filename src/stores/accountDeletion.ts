import type { User } from '@corklight/core/account';
import type { DeletionOptions } from '@corklight/core/deletion';
import { hasErrorCode } from '@corklight/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchUser } from '../api/account';
import {
  fetchIsAccountDeleted,
  hasAppleSignIn,
  requestAccountDeletion,
  revokeAppleSignIn,
} from '../api/deletion';
import { runRequestAs } from '../api/request';
import { getDevice } from '../device/deviceRegistry';
import type { AppSettings } from '../settings';
import { getMember } from './account';
import { deleteLocalData } from './cellar/cellarStore';
import { showMessage } from './dialog';
import { removeMemberStores } from './persistence';
import { deleteScanPhotos } from './scans/scanLifecycle';
import { signOut } from './session';

/** Holds the id of an account that may be deleted: its deletion got no response, or its session ended. */
const PENDING_DELETION_KEY = 'pendingDeletion';

const DELETED_MESSAGE = 'Your account and its records are gone. You’re welcome back any time.';
const REMOTE_DELETION_MESSAGE =
  'This account has been deleted, so we signed you out and removed its records from this phone.';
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

export async function deleteAccount(
  userId: string,
  settings: AppSettings,
  options: DeletionOptions,
): Promise<void> {
  const appleStatus = await unlinkApple(settings);
  if (appleStatus === 'cancelled') {
    return;
  }
  await AsyncStorage.setItem(PENDING_DELETION_KEY, userId);
  await requestAccountDeletion(userId, options);
  await clearDevice(userId, appleStatus === 'linked' ? APPLE_LINK_MESSAGE : DELETED_MESSAGE);
}

async function fetchAccountStatus(userId: string): Promise<User['status'] | 'deleted'> {
  try {
    return (await runRequestAs(userId, () => fetchUser(userId)))?.status ?? 'deleted';
  } catch (error) {
    // The ID token of a deleted Auth user cannot be refreshed, but neither can a revoked one.
    if (hasErrorCode(error, 'unauthenticated') && (await fetchIsAccountDeleted(userId))) {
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

/** Resolves to null if the server cannot be reached. */
function checkIsDeleted(userId: string): Promise<boolean | null> {
  return fetchIsAccountDeleted(userId).catch(() => null);
}

/** Signs out and clears this device if another device has deleted the signed-in account. */
export async function checkRemoteDeletion(userId: string): Promise<void> {
  const isPending = (await AsyncStorage.getItem(PENDING_DELETION_KEY)) === userId;
  if (!isPending && (await checkIsDeleted(userId))) {
    // The deletion can be unfinished. If this call fails, the server resumes it within an hour.
    await Promise.allSettled([requestAccountDeletion(userId)]);
    await clearDevice(userId, REMOTE_DELETION_MESSAGE);
  }
}

/** Clears the data of a lost session only if its account is deleted: it can hold unsent edits. */
export async function checkLostSession(): Promise<void> {
  const userId = await AsyncStorage.getItem(PENDING_DELETION_KEY);
  if (!userId || userId === getMember()?.id) {
    return;
  }
  const isDeleted = await checkIsDeleted(userId);
  if (isDeleted) {
    await clearDevice(userId, REMOTE_DELETION_MESSAGE);
  } else if (isDeleted === false) {
    await AsyncStorage.removeItem(PENDING_DELETION_KEY);
  }
}

export async function handleLostSession(userId: string): Promise<void> {
  await AsyncStorage.setItem(PENDING_DELETION_KEY, userId);
  await checkLostSession();
}
