import { MAX_COMPARED_BOTTLES } from '@corklight/core/bottle_scans/compareBottles';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useScanNavigation } from '../../../hooks/useScanNavigation';
import { addToComparison, isCompared, useRecentScans } from '../../../stores/scans/recentScans';
import { showErrorToast, showToast } from '../../../stores/toast';
import type { BarAction } from '../../common/ActionBar';

const FULL_TRAY_MESSAGE = `You can compare ${MAX_COMPARED_BOTTLES} bottles. Remove one, then go back to add this one.`;

/** "Scan another" and "Compare". Each first puts the scan in the tray, after `confirmScan`. */
export function useComparisonActions(
  scanId: string,
  confirmScan?: () => void | Promise<void>,
): BarAction[] {
  const navigation = useNavigation();
  const { openCamera } = useScanNavigation();
  const otherScans = useRecentScans().filter(scan => isCompared(scan) && scan.id !== scanId);
  const bottleCount = Math.min(otherScans.length + 1, MAX_COMPARED_BOTTLES);

  async function addBottle(): Promise<void> {
    await confirmScan?.();
    if (!addToComparison(scanId)) {
      showToast(FULL_TRAY_MESSAGE, { kind: 'error' });
    }
  }

  return compact<BarAction>([
    bottleCount < MAX_COMPARED_BOTTLES && {
      icon: 'scan-outline',
      label: 'Scan another',
      onPress: () => addBottle().then(openCamera, showErrorToast),
    },
    bottleCount > 1 && {
      icon: 'trophy-outline',
      label: `Compare ${bottleCount}`,
      onPress: () => addBottle().then(() => navigation.navigate('ScanComparison'), showErrorToast),
    },
  ]);
}
