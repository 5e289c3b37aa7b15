import {
  getPalateReportContract,
  getTastingFlightContract,
  replaceTastingFlightContract,
} from '@corklight/core/premiumFeatures';
import {
  awardTokensContract,
  getRewardsContract,
  redeemPerkContract,
} from '@corklight/core/rewards';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { awardTokens } from './awardTokens';
import { getPalateReport } from './premiumFeatures';
import { readRewards } from './readRewards';
import { redeemPerk } from './redemptions';
import { getTastingFlight, replaceTastingFlight } from './tastingFlights';

export function createRewardFunctions() {
  const options = { access: 'member', runtime: RUNTIMES.standard } as const;
  const catalogOptions = { access: 'member', runtime: RUNTIMES.catalog } as const;
  return {
    awardTokens: createCallable(awardTokensContract, options, (reference, { user }) =>
      awardTokens(user.id, reference),
    ),

    getRewards: createCallable(getRewardsContract, options, (_request, { user }) =>
      readRewards(user.id),
    ),

    redeemPerk: createCallable(
      redeemPerkContract,
      { ...options, secrets: ['HASH_SECRET'] },
      (request, { user }) => redeemPerk(user.id, request),
    ),

    getPalateReport: createCallable(getPalateReportContract, catalogOptions, (_request, { user }) =>
      getPalateReport(user),
    ),

    getTastingFlight: createCallable(
      getTastingFlightContract,
      catalogOptions,
      ({ axis }, { user }) => getTastingFlight(user, axis),
    ),

    replaceTastingFlight: createCallable(
      replaceTastingFlightContract,
      catalogOptions,
      ({ axis }, { user }) => replaceTastingFlight(user, axis),
    ),
  };
}
