import type { User } from '@corklight/core/account';
import type { Palate } from '@corklight/core/palate';
import { fetchPalateProfile, fetchUser } from '../api/account';
import { fetchBudget } from '../api/advice';
import { accountFormat } from './formats/account';
import { createPersistedStore } from './persistence';

/** Stored on the device, so that a member's screens open without waiting for Firebase Auth. */
export const useAccountStore = createPersistedStore(accountFormat, {
  user: null,
  memberPalate: null,
  guestPalate: null,
  memberBudgetUsd: null,
  guestBudgetUsd: null,
});

/** The signed-in member, or null for a guest. */
export function useMember(): User | null {
  return useAccountStore(state => state.user);
}

export function getMember(): User | null {
  return useAccountStore.getState().user;
}

interface AccountUpdate {
  user?: Partial<User>;
  palate?: Palate | null;
  budgetUsd?: number | null;
}

let updateCount = 0;

/** Applies values from the server. Does nothing if `userId` is no longer signed in. */
export function updateAccount(userId: string, update: AccountUpdate): void {
  const { user, memberPalate, memberBudgetUsd } = useAccountStore.getState();
  if (user?.id === userId) {
    updateCount += 1;
    useAccountStore.setState({
      user: { ...user, ...update.user },
      memberPalate: update.palate === undefined ? memberPalate : update.palate,
      memberBudgetUsd: update.budgetUsd === undefined ? memberBudgetUsd : update.budgetUsd,
    });
  }
}

/** Reads the member's user document and palate again. Resolves to null if the user is missing. */
export async function refreshAccount(userId: string): Promise<User | null> {
  const initialUpdateCount = updateCount;
  const [user, palate, budgetUsd] = await Promise.all([
    fetchUser(userId),
    fetchPalateProfile(userId),
    fetchBudget(userId),
  ]);
  // An update that arrived during the read can be newer than its result.
  if (user && updateCount === initialUpdateCount) {
    updateAccount(userId, { user, palate, budgetUsd });
  }
  return user;
}
