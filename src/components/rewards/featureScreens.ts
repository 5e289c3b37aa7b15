import { premiumFeatureSchema, type PremiumFeature } from '@corklight/core/account';
import type { Perk } from '@corklight/core/rewards';
import type { IconName } from '../common/Icon';

interface FeatureScreen {
  route: 'PalateReport' | 'TastingFlights';
  title: string;
  icon: IconName;
}

export const FEATURE_SCREENS: Record<PremiumFeature, FeatureScreen> = {
  palate_report: { route: 'PalateReport', title: 'Palate report', icon: 'analytics-outline' },
  tasting_flights: { route: 'TastingFlights', title: 'Tasting flights', icon: 'wine-outline' },
};

export function getPerkIcon(perk: Perk): IconName {
  const feature = premiumFeatureSchema.safeParse(perk.id).data;
  return feature ? FEATURE_SCREENS[feature].icon : 'ticket-outline';
}
