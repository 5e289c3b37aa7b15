import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CompressedPhoto } from '../../../device/types';
import { useScanNavigation } from '../../../hooks/useScanNavigation';
import { useScanEstimate } from '../../../hooks/useScannedBottles';
import type { ScanDestination } from '../../../navigation/params/bottleScanParams';
import { useMember } from '../../../stores/account';
import type { RecentScan } from '../../../stores/formats/recentScans';
import { confirmScan } from '../../../stores/scans/confirmScan';
import { ChoiceRow } from '../../common/ChoiceRow';
import { Pill } from '../../common/Pill';
import { Screen } from '../../common/Screen';
import { WineChooser } from '../../search/WineChooser';
import { CandidateResult } from './CandidateResult';
import { EstimateResult } from './EstimateResult';
import type { ResultProps } from './resultProps';

interface ScanResultProps {
  scan: RecentScan;
  photo: CompressedPhoto | null;
  destination?: ScanDestination;
  onCrop(): void;
}

/** Shows a scan's candidates, its estimate or a catalog search, until one of them is confirmed. */
export function ScanResult({ scan, photo, destination, onCrop }: ScanResultProps) {
  const { reading, missedBarcode } = scan;
  const navigation = useNavigation();
  const scanNavigation = useScanNavigation(destination);
  const isMember = useMember() !== null;
  const estimate = useScanEstimate(scan);
  const hasCandidates = scan.candidates.length > 0;
  const wasEstimateChosen = Boolean(scan.editedFields ?? scan.chosenType ?? scan.comparedAt);
  const [prefersEstimate, setPrefersEstimate] = useState(
    wasEstimateChosen || (estimate?.isSaved === true && !scan.isConfident),
  );
  const [isSearching, setIsSearching] = useState(false);
  const [shouldLinkBarcode, setShouldLinkBarcode] = useState(true);

  function confirmWine(wine: WineSummary): void {
    confirmScan(scan, wine, { photo, barcodeToLink: shouldLinkBarcode ? missedBarcode : null });
  }

  function acceptWine(wine: WineSummary): void {
    confirmWine(wine);
    scanNavigation.openWine(scan, wine.id, 'replace');
  }

  const resultProps: ResultProps = {
    scan,
    photo,
    isForMatch: destination === 'WineMatch',
    confirmWine,
    acceptWine,
    barcodeChoice: isMember && missedBarcode !== null && (
      <ChoiceRow
        label="Remember barcode for this wine"
        role="checkbox"
        isChecked={shouldLinkBarcode}
        onPress={() => setShouldLinkBarcode(!shouldLinkBarcode)}
      />
    ),
    correctionPills: (
      <>
        <Pill label="Search" icon="search" onPress={() => setIsSearching(true)} />
        {photo && <Pill label="Crop" icon="crop" onPress={onCrop} />}
      </>
    ),
  };

  if (isSearching) {
    return (
      <Screen title="Search the catalog" isScrollable={false} onBack={() => setIsSearching(false)}>
        <WineChooser
          initialText={reading ? formatWineTitle(scan.editedFields ?? reading) : ''}
          hasPictures={false}
          onSelect={acceptWine}
        />
      </Screen>
    );
  }
  if (reading && (prefersEstimate || !hasCandidates)) {
    return (
      <EstimateResult
        {...resultProps}
        reading={reading}
        estimate={estimate}
        onBack={hasCandidates ? () => setPrefersEstimate(false) : undefined}
      />
    );
  }
  return (
    <CandidateResult
      {...resultProps}
      onReject={reading ? () => setPrefersEstimate(true) : navigation.goBack}
    />
  );
}
