import { PalateReportView } from '../components/rewards/PalateReportView';
import { PremiumScreen } from '../components/rewards/PremiumScreen';

export function PalateReportScreen() {
  return (
    <PremiumScreen feature="palate_report">
      {member => <PalateReportView userId={member.id} />}
    </PremiumScreen>
  );
}
