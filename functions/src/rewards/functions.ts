import { getPalateReportContract, getTastingFlightContract } from '@corklight/core/premiumFeatures';
import {
  awardTokensContract,
  getRewardsContract,
  redeemPerkContract,
} from '@corklight/core/rewards';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { awardTokens } from './awardTokens';
import { listPerks } from './perks';
import { getPalateReport, getTastingFlight } from './premiumFeatures';
import { listRedemptions, redeemPerk } from './redemptions';

export function createRewardFunctions() {
  const options = { access: 'member', runtime: RUNTIMES.standard } as const;
  const catalogOptions = { access: 'member', runtime: RUNTIMES.catalog } as const;
  return {
    awardTokens: createCallable(awardTokensContract, options, (reference, { user }) =>
      awardTokens(user.id, reference),
    ),

    getRewards: createCallable(getRewardsContract, options, async (_request, { user }) => {
      const [perks, redemptions] = await Promise.all([listPerks(), listRedemptions(user.id)]);
      return { perks: perks.filter(perk => perk.active), redemptions };
    }),

    redeemPerk: createCallable(redeemPerkContract, options, (request, { user }) =>
      redeemPerk(user.id, request),
    ),

    getPalateReport: createCallable(getPalateReportContract, catalogOptions, (_request, { user }) =>
      getPalateReport(user),
    ),

    getTastingFlight: createCallable(
      getTastingFlightContract,
      catalogOptions,
      ({ axis }, { user }) => getTastingFlight(user, axis),
    ),
  };
}
