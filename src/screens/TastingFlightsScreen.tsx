import { PremiumScreen } from '../components/rewards/PremiumScreen';
import { TastingFlightView } from '../components/rewards/TastingFlightView';

export function TastingFlightsScreen() {
  return (
    <PremiumScreen feature="tasting_flights">
      {member => <TastingFlightView userId={member.id} />}
    </PremiumScreen>
  );
}
