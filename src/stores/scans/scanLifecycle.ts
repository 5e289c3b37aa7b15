import { getMember, useAccountStore } from '../account';
import { subscribeToOnline } from '../connectivity';
import { keptPhotoStores, removePhotoFiles } from '../keptPhotos';
import { flushConfirmations } from './confirmationQueue';
import { listPhotoIds, recentScanStores } from './recentScans';

/** Release 1.0.0 stored a member's scans under the guest's keys, so this also migrates those. */
function openMemberScans(): void {
  const userId = getMember()?.id;
  if (userId) {
    keptPhotoStores.adoptGuestState(userId);
    recentScanStores.adoptGuestState(userId);
    void flushConfirmations();
  }
}

/**
 * Moves a guest's scans into the account that signs in, and sends queued confirmations after a
 * sign-in or a reconnection. Call once the persisted stores have loaded.
 */
export function watchScans(): void {
  openMemberScans();
  useAccountStore.subscribe((state, previousState) => {
    if (state.user?.id !== previousState.user?.id) {
      openMemberScans();
    }
  });
  subscribeToOnline(flushConfirmations);
}

/** Removes the photo files of a deleted account. */
export function deleteScanPhotos(userId: string): Promise<void> {
  const { bottles, list } = keptPhotoStores.getMemberStore(userId).getState();
  const { scans } = recentScanStores.getMemberStore(userId).getState();
  return removePhotoFiles([...bottles.map(scan => scan.id), ...list, ...listPhotoIds(scans)]);
}
