import { useState } from 'react';
import { Screen } from '../components/common/Screen';
import { CropOverlay } from '../components/scan/crop/CropOverlay';
import { LabelFailure } from '../components/scan/result/LabelFailure';
import { MissingScan } from '../components/scan/result/MissingScan';
import { PhotoBackdrop } from '../components/scan/result/PhotoBackdrop';
import { ReadingProgress } from '../components/scan/result/ReadingProgress';
import { ScanResult } from '../components/scan/result/ScanResult';
import type { CompressedPhoto } from '../device/types';
import { useKeptPhoto } from '../hooks/useKeptPhoto';
import { useLabelRequest } from '../hooks/useLabelRequest';
import type { ScreenProps } from '../navigation/routes';
import { useRecentScan } from '../stores/scans/recentScans';
import { keepLabelPhoto } from '../stores/scans/waitingScans';

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>) {
  const { scanId, destination } = route.params;
  const scan = useRecentScan(scanId);
  const photo = useKeptPhoto(scanId);
  const { isWaiting, error, retry } = useLabelRequest(scanId);
  const [isCropping, setIsCropping] = useState(false);

  // The whole photo stays in the recent scans, so that another bottle can be cropped from it.
  async function readCroppedPhoto(croppedPhoto: CompressedPhoto): Promise<void> {
    const { id } = await keepLabelPhoto(croppedPhoto, scan?.missedBarcode ?? null);
    setIsCropping(false);
    navigation.setParams({ scanId: id });
  }

  if (scan) {
    return (
      <>
        <ScanResult
          key={scanId}
          scan={scan}
          photo={photo}
          destination={destination}
          onCrop={() => setIsCropping(true)}
        />
        {isCropping && photo && (
          <CropOverlay
            photo={photo}
            onCropped={readCroppedPhoto}
            onClose={() => setIsCropping(false)}
          />
        )}
      </>
    );
  }
  if (error) {
    return (
      <Screen title="Your bottle">
        <LabelFailure scanId={scanId} error={error} onRetry={retry} />
      </Screen>
    );
  }
  return isWaiting ? (
    <Screen title="Reading the label…" background={<PhotoBackdrop photo={photo} />}>
      <ReadingProgress photo={photo} />
    </Screen>
  ) : (
    <MissingScan />
  );
}
