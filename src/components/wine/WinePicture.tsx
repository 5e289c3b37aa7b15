import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { bottleColors } from '../../theme/artColors';
import { radii } from '../../theme/scales';
import { BottleArt } from '../art/BottleArt';
import type { DrawableWine } from '../art/bottleDesign';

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
  return (
    <View
      style={[styles.tile, { width, height, backgroundColor: bottleColors[wine.type].backdrop }]}
    >
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          aria-hidden
          source={{ uri: imageUrl }}
          resizeMode="contain"
          onError={() => setFailedUrl(imageUrl)}
          style={styles.photo}
        />
      ) : (
        <BottleArt wine={wine} height={height * 0.86} />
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
