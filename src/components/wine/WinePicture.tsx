import { useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { useWinePhotoUri } from '../../hooks/useWinePhoto';
import { artColors } from '../../theme/artColors';
import { radii } from '../../theme/scales';
import { BottleArt } from '../art/BottleArt';
import { designBottle, type DrawableWine } from '../art/bottleDesign';

interface WinePictureProps {
  wine: DrawableWine & { id?: string; imageUrl?: string | null };
  width?: DimensionValue;
  height: number;
  /** Absolutely positioned overlays, such as a corner badge. */
  children?: ReactNode;
}

/** The member's photo, else the catalog's, or a drawn bottle when there is none or it fails to load. */
export function WinePicture({ wine, width, height, children }: WinePictureProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const memberPhotoUri = useWinePhotoUri(wine.id);
  const imageUrl = memberPhotoUri ?? wine.imageUrl;
  const hasPhoto = imageUrl && imageUrl !== failedUrl;
  const design = useMemo(() => designBottle(wine), [wine]);
  const backgroundColor = hasPhoto ? artColors.highlight : design.palette.tile;
  return (
    <View style={[styles.tile, { width, height, backgroundColor }]}>
      {hasPhoto ? (
        <Image
          aria-hidden
          source={{ uri: imageUrl }}
          resizeMode={memberPhotoUri ? 'cover' : 'contain'}
          onError={() => setFailedUrl(imageUrl)}
          style={memberPhotoUri ? StyleSheet.absoluteFill : styles.photo}
        />
      ) : (
        <BottleArt design={design} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  photo: { width: '90%', height: '90%' },
});
