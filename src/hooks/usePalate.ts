import type { Palate } from '@corklight/core/palate';
import { calculateMatchScore, type Taste } from '@corklight/core/taste';
import { createStore, useStore } from 'zustand';
import { useAccountStore } from '../stores/account';
import { getUnsentPreferenceStore, type Preferences } from '../stores/preferences';

const emptyStore = createStore((): Preferences => ({}));

function useUnsentPreferences(): Preferences {
  const userId = useAccountStore(state => state.user?.id);
  return useStore(userId ? getUnsentPreferenceStore(userId) : emptyStore);
}

/** The member's palate, or a guest's quiz result. Null until the quiz is taken. */
export function usePalate(): Palate | null {
  const savedPalate = useAccountStore(state =>
    state.user ? state.memberPalate : state.guestPalate,
  );
  const { palate = savedPalate } = useUnsentPreferences();
  return palate;
}

/** The most that the member or guest usually spends on a bottle. Null if they set no budget. */
export function useBudget(): number | null {
  const savedBudgetUsd = useAccountStore(state =>
    state.user ? state.memberBudgetUsd : state.guestBudgetUsd,
  );
  const { budgetUsd = savedBudgetUsd } = useUnsentPreferences();
  return budgetUsd;
}

/** The member's match with `wine`. Null for a guest, and for a member with no palate. */
export function useMatchScore(wine: Taste): number | null {
  const isMember = useAccountStore(state => state.user !== null);
  const palate = usePalate();
  return isMember && palate ? calculateMatchScore(palate, wine) : null;
}
