import type { Palate } from '@corklight/core/palate';
import { calculateMatchScore, type Taste } from '@corklight/core/taste';
import { useAccountStore } from '../stores/account';

/** The member's palate, or a guest's quiz result. Null until the quiz is taken. */
export function usePalate(): Palate | null {
  return useAccountStore(state => (state.user ? state.memberPalate : state.guestPalate));
}

/** The most that the member or guest usually spends on a bottle. Null if they set no budget. */
export function useBudget(): number | null {
  return useAccountStore(state => (state.user ? state.memberBudgetUsd : state.guestBudgetUsd));
}

/** The member's match with `wine`. Null for a guest, and for a member with no palate. */
export function useMatchScore(wine: Taste): number | null {
  return useAccountStore(
    ({ memberPalate }) => memberPalate && calculateMatchScore(memberPalate, wine),
  );
}
