import { hasErrorCode } from '@corklight/core/errors';
import type { Palate } from '@corklight/core/palate';
import { focusManager } from '@tanstack/react-query';
import { saveQuizResult } from '../api/account';
import { saveBudget } from '../api/advice';
import { getMember, updateAccount, useAccountStore } from './account';
import { subscribeToOnline } from './connectivity';
import { unsentPreferencesFormat } from './formats/unsentPreferences';
import { createMemberStore } from './persistence';
import { showErrorToast } from './toast';

/** A new quiz result, a new budget, or both. A null `budgetUsd` removes the budget. */
export interface Preferences {
  palate?: Palate;
  budgetUsd?: number | null;
}

/** Until they are sent, these take precedence over the account's values. */
export const getUnsentPreferenceStore = createMemberStore<Preferences>(unsentPreferencesFormat, {});

let lastSend = Promise.resolve();

/** Keeps a value that the member changed during the request. */
function removeUnsentPreferences(userId: string, sent: Preferences): void {
  getUnsentPreferenceStore(userId).setState(({ palate, budgetUsd }) => ({
    palate: palate === sent.palate ? undefined : palate,
    budgetUsd: budgetUsd === sent.budgetUsd ? undefined : budgetUsd,
  }));
}

async function saveUnsentPreferences(userId: string): Promise<void> {
  const preferences = getUnsentPreferenceStore(userId).getState();
  const { palate, budgetUsd } = preferences;
  if (palate === undefined && budgetUsd === undefined) {
    return;
  }
  try {
    await Promise.all([
      palate !== undefined && saveQuizResult(userId, palate),
      budgetUsd !== undefined && saveBudget(userId, budgetUsd),
    ]);
    updateAccount(userId, preferences);
    removeUnsentPreferences(userId, preferences);
  } catch (error) {
    // Any other failure is retried.
    if (hasErrorCode(error, 'permission-denied')) {
      removeUnsentPreferences(userId, preferences);
      showErrorToast(error);
    }
  }
}

/** Sends run in order, so that an older value cannot overwrite a newer one. Never rejects. */
export function sendPreferences(userId: string): Promise<void> {
  lastSend = lastSend.then(() => saveUnsentPreferences(userId));
  return lastSend;
}

/** Applies `preferences` on the device at once. A member's are then sent to their account. */
export function storePreferences(preferences: Preferences): void {
  const member = getMember();
  if (member) {
    getUnsentPreferenceStore(member.id).setState(preferences);
    void sendPreferences(member.id);
    return;
  }
  useAccountStore.setState(({ guestPalate, guestBudgetUsd }) => {
    const { palate = guestPalate, budgetUsd = guestBudgetUsd } = preferences;
    return { guestPalate: palate, guestBudgetUsd: budgetUsd };
  });
}

/** Sends now, on reconnection and on a return to the foreground, until the result is called. */
export function startPreferenceSync(userId: string): () => void {
  const subscriptions = [
    subscribeToOnline(isOnline => isOnline && sendPreferences(userId)),
    focusManager.subscribe(isFocused => isFocused && sendPreferences(userId)),
  ];
  void sendPreferences(userId);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
