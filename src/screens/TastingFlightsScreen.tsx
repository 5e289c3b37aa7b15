import { PremiumScreen } from '../components/rewards/PremiumScreen';
import { TastingFlightView } from '../components/rewards/TastingFlightView';

export function TastingFlightsScreen() {
  return (
    <PremiumScreen feature="tasting_flights" hasFreeTrial>
      {member => <TastingFlightView member={member} />}
    </PremiumScreen>
  );
}
