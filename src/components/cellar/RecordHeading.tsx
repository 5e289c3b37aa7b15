import { isWineUnavailable } from '@corklight/core/cellar/wineLookup';
import { appendVintage, type Vintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useWinePhoto, useWinePhotoUri } from '../../hooks/useWinePhoto';
import { removeWinePhoto, saveWinePhoto } from '../../stores/cellar/winePhotos';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { WineTypeBadge } from '../wine/WineBadges';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { PendingBadge } from './PendingBadge';
import { PhotoPicker } from './PhotoPicker';

interface RecordHeadingProps {
  userId: string;
  wine: WineSummary;
  /** The saved bottle or tasting. A form passes none, and gets a compact heading. */
  record?: Vintage & { id: string };
}

/** A wine's name, beside its picture, which changes the member's photo. */
export function RecordHeading({ userId, wine, record }: RecordHeadingProps) {
  const { title, subtitle } = getWineHeading(wine);
  const hasPhoto = useWinePhoto(wine.id) !== null;
  const photoUri = useWinePhotoUri(wine.id);
  const isCompact = useIsNarrowWindow() || !record;
  return (
    <Row gap="lg">
      <PhotoPicker
        hasPhoto={hasPhoto}
        photoUri={photoUri}
        onChange={photo =>
          photo ? saveWinePhoto(userId, wine, photo) : removeWinePhoto(userId, wine)
        }
      >
        <WinePicture wine={wine} width={isCompact ? 66 : 104} height={isCompact ? 88 : 140} />
      </PhotoPicker>
      <Column isFlexible gap="xs">
        <AppText variant={isCompact ? 'strong' : 'heading'}>
          {record ? appendVintage(title, record) : title}
        </AppText>
        {subtitle !== '' && <AppText variant="small">{subtitle}</AppText>}
        <Row isWrapping>
          {!isWineUnavailable(wine) && <WineTypeBadge type={wine.type} />}
          {record && <PendingBadge recordId={record.id} />}
        </Row>
      </Column>
    </Row>
  );
}
