import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDevice } from '../../../device/deviceRegistry';
import type { CompressedPhoto, CropRegion } from '../../../device/types';
import { colors } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/scales';
import { reportError } from '../../../utils/errorReporting';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Layout';
import { Overlay } from '../../common/Overlay';
import { PillGroup } from '../../common/PillGroup';
import { SubmitButton } from '../../common/SubmitButton';
import { CropFrame } from './CropFrame';

const MIDDLE_REGION = { left: 0.15, top: 0.05, right: 0.85, bottom: 0.95 };
/** They also serve people who cannot drag. */
const PRESETS: { label: string; value: CropRegion }[] = [
  { label: 'Left', value: { ...MIDDLE_REGION, left: 0, right: 0.55 } },
  { label: 'Middle', value: MIDDLE_REGION },
  { label: 'Right', value: { ...MIDDLE_REGION, left: 0.45, right: 1 } },
];

interface CropOverlayProps {
  photo: CompressedPhoto;
  onCropped(photo: CompressedPhoto): Promise<void>;
  onClose(): void;
}

/** An overlay rather than a screen, so that dragging the frame cannot start the back gesture. */
export function CropOverlay({ photo, onCropped, onClose }: CropOverlayProps) {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const [region, setRegion] = useState(MIDDLE_REGION);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(0);
  const cropping = useMutation({
    mutationFn: async () => onCropped(await getDevice().photos.cropPhoto(photo, region)),
  });
  useEffect(() => {
    getDevice()
      .photos.measurePhoto(photo)
      .then(size => setAspectRatio(size.width / size.height))
      .catch(error => reportError(error, { kind: 'unhandled', source: 'measurePhoto' }));
  }, [photo]);
  const width = Math.min(area.width - MIN_TOUCH_SIZE, (area.height - MIN_TOUCH_SIZE) * aspectRatio);

  return (
    <Overlay label="Crop the photo" onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop, paddingBottom }]}>
        <Row isSpread style={styles.bar}>
          <AppText role="heading" variant="heading">
            Frame one label
          </AppText>
          <IconButton label="Close" icon="close" variant="round" onPress={onClose} />
        </Row>
        <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
          {width > 0 && (
            <CropFrame
              photo={photo}
              width={width}
              height={width / aspectRatio}
              region={region}
              onChange={setRegion}
            />
          )}
        </View>
        <Column gap="sm" style={styles.bar}>
          <PillGroup
            label="Drag the corners, or pick a side"
            options={PRESETS}
            value={region}
            onChange={setRegion}
          />
          <SubmitButton
            mutation={cropping}
            label="Read this part"
            onPress={() => cropping.mutate()}
          />
        </Column>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.pageDeep },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
