import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScanDestination } from '../navigation/params/bottleScanParams';
import type { RecentScan } from '../stores/formats/recentScans';
import { getScanVintage } from '../stores/scans/confirmScan';

export function useScanNavigation(destination: ScanDestination = 'Wine') {
  const navigation = useNavigation();

  function openWine(scan: RecentScan, wineId: string, action: 'push' | 'replace' = 'push'): void {
    const vintage = getScanVintage(scan);
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.dispatch(
      destination === 'WineMatch'
        ? StackActions.popTo('WineMatch', { scannedWineId: wineId, vintage }, { merge: true })
        : StackActions[action]('Wine', { wineId, vintage, scanId: scan.id }),
    );
  }

  const openResult = (scanId: string) => navigation.navigate('ScanResult', { scanId, destination });
  return {
    openWine,
    openResult,
    openScan: (scan: RecentScan) =>
      scan.wineId ? openWine(scan, scan.wineId) : openResult(scan.id),
    openCamera: () => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true }),
  };
}
