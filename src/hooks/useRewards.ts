import type { Perk } from '@corklight/core/rewards';
import type { TasteAxis } from '@corklight/core/taste';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchPalateReport, fetchRewards, fetchTastingFlight, redeemPerk } from '../api/rewards';
import { getDevice } from '../device/deviceRegistry';
import { updateAccount } from '../stores/account';
import { queryClient } from '../stores/queryCache';
import { showErrorToast } from '../stores/toast';
import { invalidateHistory } from './useHistory';

export function useRewards(userId: string) {
  return useQuery({ queryKey: ['rewards', userId], queryFn: fetchRewards, staleTime: 0 });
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
      void queryClient.invalidateQueries({ queryKey: ['account', userId] });
    },
    onSettled: () => {
      invalidateHistory('tokenEvents');
      void queryClient.invalidateQueries({ queryKey: ['rewards', userId] });
    },
  });
}

export function usePalateReport(userId: string) {
  return useQuery({ queryKey: ['palateReport', userId], queryFn: fetchPalateReport, staleTime: 0 });
}

export function useTastingFlight(userId: string, axis: TasteAxis) {
  return useQuery({
    queryKey: ['tastingFlight', userId, axis],
    queryFn: () => fetchTastingFlight(axis),
  });
}
