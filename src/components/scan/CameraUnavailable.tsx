import { getDevice } from '../../device/deviceRegistry';
import { showErrorToast } from '../../stores/toast';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/Screen';

interface CameraUnavailableProps {
  isDenied: boolean;
  /** Shown in place of the explanation while a scan is in flight. */
  progressText?: string;
  onRetry(): void;
  onPickPhotos(): void;
  onTypeBarcode?: () => void;
}

export function CameraUnavailable({
  isDenied,
  progressText,
  onRetry,
  onPickPhotos,
  onTypeBarcode,
}: CameraUnavailableProps) {
  const alternatives = [
    { label: 'Pick from photos', onPress: onPickPhotos },
    ...(onTypeBarcode ? [{ label: 'Type the number', onPress: onTypeBarcode }] : []),
  ];
  const openSettings = () => getDevice().openSettings().catch(showErrorToast);
  if (progressText) {
    return <EmptyState scene="search" title={progressText} hint="This takes a moment." />;
  }
  return (
    <ScrollContent>
      {isDenied ? (
        <EmptyState
          icon="camera"
          title="Camera access is off"
          hint="We use it only to read labels, barcodes and wine lists."
          actions={[{ label: 'Open settings', onPress: openSettings }, ...alternatives]}
        />
      ) : (
        <EmptyState
          icon="camera"
          title="The camera isn’t available"
          hint="You can still scan a photo you already have."
          actions={[...alternatives, { label: 'Try the camera again', onPress: onRetry }]}
        />
      )}
    </ScrollContent>
  );
}
