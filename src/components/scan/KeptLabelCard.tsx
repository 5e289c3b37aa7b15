import { formatCount } from '@corklight/core/text';
import { useKeptPhotoStore } from '../../stores/keptPhotos';
import { KeptPhotoCard } from './KeptPhotoCard';

/** Offers to retry the oldest label photo that could not be sent. */
export function KeptLabelCard({ onRetry }: { onRetry(photoId: string): void }) {
  const photoIds = useKeptPhotoStore(state => state.label);
  return photoIds.length === 0 ? null : (
    <KeptPhotoCard
      title={`${formatCount(photoIds.length, 'photo')} waiting`}
      photoIds={photoIds.slice(0, 1)}
      discardLabel="Discard this photo"
      action={{ label: 'Retry', onPress: () => onRetry(photoIds[0]) }}
    />
  );
}
