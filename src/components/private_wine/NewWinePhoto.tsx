import { Image, StyleSheet, View } from 'react-native';
import { toPhotoUri, type CompressedPhoto } from '../../device/types';
import { radii } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { PhotoPicker } from '../cellar/PhotoPicker';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

interface NewWinePhotoProps {
  photo: CompressedPhoto | null;
  onChange(photo: CompressedPhoto | null): void;
}

/** The photo of a private wine that is not saved yet. */
export function NewWinePhoto({ photo, onChange }: NewWinePhotoProps) {
  const uri = photo && toPhotoUri(photo);
  return (
    <Row gap="lg">
      <PhotoPicker hasPhoto={photo !== null} photoUri={uri} onChange={onChange}>
        <View style={[surfaceStyles.card, styles.frame]}>
          {uri ? (
            <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="wine-outline" size={28} color="hint" />
          )}
        </View>
      </PhotoPicker>
      <Column isFlexible>
        <AppText variant="label">Photo</AppText>
        <AppText variant="caption">Optional. The label makes it easy to spot later.</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 66,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
