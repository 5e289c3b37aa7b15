import type { PremiumFeature } from '@corklight/core/account';
import { DEFAULT_FEATURE_TITLES, type Perk } from '@corklight/core/rewards';
import type { TasteAxis } from '@corklight/core/taste';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchPalateReport,
  fetchRewards,
  fetchTastingFlight,
  redeemPerk,
  replaceTastingFlight,
} from '../api/rewards';
import { getDevice } from '../device/deviceRegistry';
import { updateAccount, useMember } from '../stores/account';
import { invalidateQueries, queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { dismissAllToasts, showErrorToast } from '../stores/toast';

export function useRewards(userId: string | undefined) {
  return useQuery({
    queryKey: createQueryKey('rewards', userId),
    queryFn: userId ? fetchRewards : skipToken,
    staleTime: 0,
  });
}

/** The title that moderators have given `feature`. */
export function useFeatureTitle(feature: PremiumFeature): string {
  const rewards = useRewards(useMember()?.id).data;
  return (rewards?.featureTitles ?? DEFAULT_FEATURE_TITLES)[feature];
}

export function useRedeemPerk(userId: string) {
  return useMutation({
    // The request id changes only once a redemption is on screen, so a retry cannot pay twice.
    mutationFn: ({ perk, redeemedCount }: { perk: Perk; redeemedCount: number }) =>
      redeemPerk({ perkId: perk.id, requestId: String(redeemedCount), expectedCost: perk.cost }),
    // The error toast of an earlier attempt must not stay above the code.
    onMutate: dismissAllToasts,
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
    queryFn: async () => {
      const flight = await fetchTastingFlight(axis);
      // The first request for an axis saves its flight, which changes `flightAxes`.
      void invalidateQueries('rewards');
      return flight;
    },
    staleTime: 0,
  });
}

export function useReplaceFlight(userId: string, axis: TasteAxis) {
  return useMutation({
    mutationFn: () => replaceTastingFlight(axis),
    onSuccess: flight =>
      queryClient.setQueryData(createQueryKey('tastingFlight', userId, axis), flight),
    onError: showErrorToast,
  });
}
