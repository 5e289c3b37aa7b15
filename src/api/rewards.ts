import {
  getPalateReportContract,
  getTastingFlightContract,
  replaceTastingFlightContract,
} from '@corklight/core/premiumFeatures';
import {
  awardTokensContract,
  getRewardsContract,
  redeemPerkContract,
  type RedemptionRequest,
  type TokenReference,
} from '@corklight/core/rewards';
import type { TasteAxis } from '@corklight/core/taste';
import { callFunction } from './callFunction';
import { runRequestAs } from './request';

export function awardTokens(userId: string, reference: TokenReference) {
  return runRequestAs(userId, () => callFunction(awardTokensContract, reference));
}

export function fetchRewards() {
  return callFunction(getRewardsContract, {});
}

export function redeemPerk(request: RedemptionRequest) {
  return callFunction(redeemPerkContract, request);
}

export function fetchPalateReport() {
  return callFunction(getPalateReportContract, {});
}

export function fetchTastingFlight(axis: TasteAxis) {
  return callFunction(getTastingFlightContract, { axis });
}

export function replaceTastingFlight(axis: TasteAxis) {
  return callFunction(replaceTastingFlightContract, { axis });
}
