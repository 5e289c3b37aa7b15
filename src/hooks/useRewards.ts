import type { Perk } from '@corklight/core/rewards';
import type { TasteAxis } from '@corklight/core/taste';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchPalateReport, fetchRewards, fetchTastingFlight, redeemPerk } from '../api/rewards';
import { getDevice } from '../device/deviceRegistry';
import { updateAccount } from '../stores/account';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';

export function useRewards(userId: string) {
  return useQuery({
    queryKey: createQueryKey('rewards', userId),
    queryFn: fetchRewards,
    staleTime: 0,
  });
}

export function useRedeemPerk(userId: string) {
  return useMutation({
    // The request id changes only once a redemption is on screen, so a retry cannot pay twice.
    mutationFn: ({ perk, redeemedCount }: { perk: Perk; redeemedCount: number }) =>
      redeemPerk({ perkId: perk.id, requestId: String(redeemedCount), expectedCost: perk.cost }),
    onSuccess: ({ tokenBalance, unlockedFeatures }) => {
      getDevice().playHaptic('success');
      updateAccount(userId, { user: { tokenBalance, unlockedFeatures } });
    },
    onError: error => {
      showErrorToast(error);
      void invalidateQueries('account');
    },
    onSettled: () => {
      void invalidateQueries('tokenEvents');
      void invalidateQueries('rewards');
    },
  });
}

export function usePalateReport(userId: string) {
  return useQuery({
    queryKey: createQueryKey('palateReport', userId),
    queryFn: fetchPalateReport,
    staleTime: 0,
  });
}

export function useTastingFlight(userId: string, axis: TasteAxis) {
  return useQuery({
    queryKey: createQueryKey('tastingFlight', userId, axis),
    queryFn: () => fetchTastingFlight(axis),
  });
}
