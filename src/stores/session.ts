import type { User } from '@corklight/core/account';
import type { Palate } from '@corklight/core/palate';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { fetchPalateProfile, fetchUser, saveQuizResult } from '../api/account';
import { fetchBudget, saveBudget } from '../api/advice';
import { getAuthenticatedUid, signOutOfFirebase, subscribeToAuthState } from '../api/auth';
import { getDevice } from '../device/deviceRegistry';
import { getMember, useAccountStore } from './account';
import { confirmAction } from './dialog';
import { sendPreferences } from './preferences';
import { clearQueryCache } from './queryCache';
import { clearRecentSearches } from './recentSearches';
import { dismissAllToasts, showErrorToast } from './toast';

function confirmPalateReplacement(savedPalate: Palate, guestPalate: Palate): Promise<boolean> {
  const savedLabel = PALATE_STYLES[savedPalate.wineType].label;
  const guestLabel = PALATE_STYLES[guestPalate.wineType].label;
  return confirmAction({
    title: 'Which palate should we keep?',
    message:
      savedLabel === guestLabel
        ? `Your account and the quiz on this phone both say “${savedLabel}”. Using the new result starts your palate afresh.`
        : `Your account says “${savedLabel}”. The quiz on this phone says “${guestLabel}”.`,
    confirmLabel: 'Use the new quiz result',
    cancelLabel: 'Keep my saved palate',
  });
}

/** A guest's budget goes with their quiz result, and otherwise only fills a missing budget. */
async function mergeGuestBudget(user: User, isGuestPalateKept: boolean): Promise<number | null> {
  const { guestBudgetUsd } = useAccountStore.getState();
  const savedBudgetUsd = await fetchBudget(user.id);
  const canMerge = guestBudgetUsd !== null && user.status === 'active';
  if (canMerge && (isGuestPalateKept || savedBudgetUsd === null)) {
    await saveBudget(user.id, guestBudgetUsd);
    return guestBudgetUsd;
  }
  return savedBudgetUsd;
}

/** Makes `user`, who is signed in to Firebase, the app's member, and merges a guest's quiz result. */
export async function openSession(user: User): Promise<void> {
  // Unsent preferences of an earlier session would later overwrite the guest's newer ones.
  await sendPreferences(user.id);
  const { guestPalate } = useAccountStore.getState();
  let memberPalate: Palate | null = await fetchPalateProfile(user.id);
  const canMerge = guestPalate !== null && user.status === 'active';
  if (canMerge && (!memberPalate || (await confirmPalateReplacement(memberPalate, guestPalate)))) {
    await saveQuizResult(user.id, guestPalate);
    memberPalate = guestPalate;
  }
  const memberBudgetUsd = await mergeGuestBudget(user, memberPalate === guestPalate);
  // The sign-in can be abandoned while the requests above are in flight.
  if (getAuthenticatedUid() === user.id) {
    useAccountStore.setState({
      user,
      memberPalate,
      memberBudgetUsd,
      guestPalate: null,
      guestBudgetUsd: null,
    });
  }
}

function closeSession(): void {
  if (getMember()) {
    useAccountStore.setState({ user: null, memberPalate: null, memberBudgetUsd: null });
    clearQueryCache();
    clearRecentSearches();
    getDevice().files.deleteSharedFiles().catch(showErrorToast);
    dismissAllToasts();
  }
}

let isSigningOut = false;

export async function signOut(): Promise<void> {
  isSigningOut = true;
  try {
    await signOutOfFirebase();
    closeSession();
  } finally {
    isSigningOut = false;
  }
}

/** Signs out of Firebase if the sign-in screen closed before a session was opened. */
export function abandonSignIn(): void {
  if (!getMember()) {
    void signOutOfFirebase();
  }
}

/** The keychain can hold a sign-in with no stored member: after a reinstall or an interrupted sign-up. */
async function restoreSession(uid: string): Promise<void> {
  const user = await fetchUser(uid);
  if (user) {
    await openSession(user);
  } else {
    abandonSignIn();
  }
}

/**
 * Keeps the stored member and Firebase Auth consistent. Call once the account store has loaded.
 * `onSessionLost` is called when a session ends without a call of `signOut`.
 */
export function watchSession(onSessionLost: (userId: string) => void): () => void {
  let isInitialState = true;
  return subscribeToAuthState(uid => {
    const member = getMember();
    if (uid !== member?.id) {
      closeSession();
      if (member && !isSigningOut) {
        onSessionLost(member.id);
      }
      if (uid && isInitialState) {
        restoreSession(uid).catch(abandonSignIn);
      }
    }
    isInitialState = false;
  });
}
