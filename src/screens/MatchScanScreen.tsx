import { Screen } from '../components/common/Screen';
import { Scanner } from '../components/scan/Scanner';
import type { ScreenProps } from '../navigation/routes';

/** Step 2 of Wine Match. It returns the scanned wine through that screen's params. */
export function MatchScanScreen({ navigation }: ScreenProps<'MatchScan'>) {
  return (
    <Screen kind="form" title="Scan the bottle" isScrollable={false}>
      <Scanner
        modes={['label', 'barcode']}
        onConfirmed={({ wineId, vintage }) =>
          navigation.popTo('WineMatch', { scannedWineId: wineId, vintage })
        }
        onUnknownWine={prefill =>
          navigation.navigate('PrivateWineForm', { ...prefill, next: 'WineMatch' })
        }
      />
    </Screen>
  );
}
