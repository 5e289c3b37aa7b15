import { premiumFeatureSchema, type PremiumFeature } from '@corklight/core/account';
import type { Perk } from '@corklight/core/rewards';
import type { IconName } from '../common/Icon';

interface FeatureScreen {
  route: 'PalateReport' | 'TastingFlights';
  icon: IconName;
}

export const FEATURE_SCREENS: Record<PremiumFeature, FeatureScreen> = {
  palate_report: { route: 'PalateReport', icon: 'analytics-outline' },
  tasting_flights: { route: 'TastingFlights', icon: 'wine-outline' },
};

export function getPerkIcon(perk: Perk): IconName {
  const feature = premiumFeatureSchema.safeParse(perk.id).data;
  return feature ? FEATURE_SCREENS[feature].icon : 'ticket-outline';
}
