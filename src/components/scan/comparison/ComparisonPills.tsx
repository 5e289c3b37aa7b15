import { Carousel } from '../../common/Carousel';
import { Pill } from '../../common/Pill';
import { useComparisonActions } from './useComparisonActions';

/** Leads from the page of a scanned wine to the comparison tray. */
export function ComparisonPills({ scanId }: { scanId: string }) {
  return (
    <Carousel>
      {useComparisonActions(scanId).map(({ label, icon, onPress }) => (
        <Pill key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </Carousel>
  );
}
