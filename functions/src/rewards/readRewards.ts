import { DEFAULT_FEATURE_TITLES, type Rewards } from '@corklight/core/rewards';
import mapValues from 'lodash/mapValues';
import { listPerks } from './perks';
import { listRedemptions } from './redemptions';
import { listFlightAxes } from './tastingFlights';

/** A redeemed feature takes its current title. A partner code keeps the title that it was sold with. */
export async function readRewards(userId: string): Promise<Rewards> {
  const [perks, redemptions, flightAxes] = await Promise.all([
    listPerks(),
    listRedemptions(userId),
    listFlightAxes(userId),
  ]);
  const featureTitles = mapValues(
    DEFAULT_FEATURE_TITLES,
    (defaultTitle, feature) => perks.find(perk => perk.id === feature)?.title ?? defaultTitle,
  );
  return {
    perks: perks.filter(perk => perk.active),
    redemptions: redemptions.map(redemption =>
      redemption.feature ? { ...redemption, title: featureTitles[redemption.feature] } : redemption,
    ),
    featureTitles,
    flightAxes,
  };
}
