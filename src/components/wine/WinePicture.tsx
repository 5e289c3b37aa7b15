import { useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { artColors } from '../../theme/artColors';
import { radii } from '../../theme/scales';
import { BottleArt } from '../art/BottleArt';
import { designBottle, type DrawableWine } from '../art/bottleDesign';

interface WinePictureProps {
  wine: DrawableWine & { imageUrl?: string | null };
  width?: DimensionValue;
  height: number;
  /** Absolutely positioned overlays, such as a corner badge. */
  children?: ReactNode;
}

/** The wine's photo, or a drawn bottle when there is none or it fails to load. */
export function WinePicture({ wine, width, height, children }: WinePictureProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { imageUrl } = wine;
  const hasPhoto = imageUrl && imageUrl !== failedUrl;
  const design = useMemo(() => designBottle(wine), [wine]);
  const backgroundColor = hasPhoto ? artColors.highlight : design.palette.tile;
  return (
    <View style={[styles.tile, { width, height, backgroundColor }]}>
      {hasPhoto ? (
        <Image
          aria-hidden
          source={{ uri: imageUrl }}
          resizeMode="contain"
          onError={() => setFailedUrl(imageUrl)}
          style={styles.photo}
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
