import { isWineUnavailable } from '@corklight/core/cellar/wineLookup';
import type { WinePhoto } from '@corklight/core/cellar/winePhotos';
import { useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { usePhotoUri, useWinePhoto } from '../../hooks/useWinePhoto';
import { artColors } from '../../theme/artColors';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { BottleArt } from '../art/BottleArt';
import { designBottle, type DrawableWine } from '../art/bottleDesign';
import { Icon } from '../common/Icon';

interface PhotoProps {
  uri: string | null | undefined;
  /** `contain` shows the whole image on white, as a catalog's bottle shots need. */
  resizeMode: 'cover' | 'contain';
  /** Shown if there is no `uri`, or if it fails to load. */
  fallback: ReactNode;
}

function Photo({ uri, resizeMode, fallback }: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!uri || uri === failedUri) {
    return fallback;
  }
  const image = (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={resizeMode}
      onError={() => setFailedUri(uri)}
      style={styles[resizeMode]}
    />
  );
  return resizeMode === 'contain' ? <View style={styles.backdrop}>{image}</View> : image;
}

/** Draws no `fallback` while a stored image is read, since it would flash for a frame. */
function MemberPhoto({ photo, fallback }: { photo: WinePhoto; fallback: ReactNode }) {
  const uri = usePhotoUri(photo);
  return uri !== undefined && <Photo uri={uri} resizeMode="cover" fallback={fallback} />;
}

interface WinePictureProps {
  wine: DrawableWine & { id?: string; imageUrl?: string | null };
  width?: DimensionValue;
  height: number;
  /** Absolutely positioned overlays, such as a corner badge. */
  children?: ReactNode;
}

/** The member's photo, else the catalog's, or a drawn bottle when there is none or it fails to load. */
export function WinePicture({ wine, width, height, children }: WinePictureProps) {
  const photo = useWinePhoto(wine.id);
  const design = useMemo(() => designBottle(wine), [wine]);
  const isUnavailable = isWineUnavailable(wine);
  const catalogPicture = isUnavailable ? (
    <Icon name="help-circle" size={height / 3} color="secondary" />
  ) : (
    <Photo uri={wine.imageUrl} resizeMode="contain" fallback={<BottleArt design={design} />} />
  );
  const tint = !isUnavailable && { backgroundColor: design.palette.tile };
  return (
    // The light tint would show as a fringe at the corners of a dark photo.
    <View style={[styles.tile, { width, height }, !photo && tint]}>
      {photo ? (
        <MemberPhoto
          photo={photo}
          fallback={<View style={[styles.cover, tint]}>{catalogPicture}</View>}
        />
      ) : (
        catalogPicture
      )}
      {children}
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const FULL_SIZE = { width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({
  tile: {
    ...CENTERED,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  backdrop: { ...CENTERED, ...FULL_SIZE, backgroundColor: artColors.highlight },
  cover: FULL_SIZE,
  contain: { width: '90%', height: '90%' },
});
