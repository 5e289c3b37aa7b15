import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { readKeptPhoto } from '../../stores/keptPhotos';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';

export function PhotoThumbnail({
  photoId,
  style,
}: {
  photoId: string;
  style?: StyleProp<ViewStyle>;
}) {
  const [base64, setBase64] = useState<string | null>(null);
  useEffect(() => {
    readKeptPhoto(photoId).then(setBase64, () => setBase64(null));
  }, [photoId]);
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      {base64 !== null && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${base64}` }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 52,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
});
