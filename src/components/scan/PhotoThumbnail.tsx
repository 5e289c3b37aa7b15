import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toPhotoUri, type CompressedPhoto } from '../../device/types';
import { useKeptPhoto } from '../../hooks/useKeptPhoto';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';

interface PhotoFrameProps {
  photo: CompressedPhoto | null;
  blurRadius?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function PhotoFrame({ photo, blurRadius, style, children }: PhotoFrameProps) {
  const source = useMemo(() => photo && { uri: toPhotoUri(photo) }, [photo]);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source && (
        <Image
          source={source}
          resizeMethod="resize"
          blurRadius={blurRadius}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

export function PhotoThumbnail({
  photoId,
  style,
}: {
  photoId: string;
  style?: StyleProp<ViewStyle>;
}) {
  return <PhotoFrame photo={useKeptPhoto(photoId)} style={[styles.thumbnail, style]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.track },
  thumbnail: { width: 44, height: 52, borderRadius: radii.field },
});
