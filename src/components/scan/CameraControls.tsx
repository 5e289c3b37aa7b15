import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import type { ScanMode } from './scanModes';

const SHUTTER_SIZE = 72;

interface CameraControlsProps {
  mode: ScanMode;
  canCapture: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onCapture(): void;
  onPickPhotos(): void;
  onTypeBarcode(): void;
  onToggleTorch(): void;
}

export function CameraControls(props: CameraControlsProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row style={styles.row}>
      <IconButton
        label="Pick from photos"
        icon="images-outline"
        onPress={props.onPickPhotos}
        style={styles.sideButton}
      />
      {props.mode === 'barcode' ? (
        <Button
          label={isNarrow ? 'Type' : 'Type the number'}
          accessibleLabel="Type the number"
          icon={isNarrow ? 'keypad-outline' : undefined}
          variant="secondary"
          onPress={props.onTypeBarcode}
          style={styles.typeButton}
        />
      ) : (
        <Touchable
          label="Take photo"
          disabled={!props.canCapture}
          onPress={props.onCapture}
          style={styles.shutter}
        >
          <View style={[styles.shutterCenter, !props.canCapture && styles.disabledCenter]} />
        </Touchable>
      )}
      <IconButton
        label="Torch"
        role="switch"
        aria-checked={props.isTorchOn}
        disabled={!props.hasTorch}
        icon={props.isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color={props.isTorchOn ? 'star' : 'heading'}
        onPress={props.onToggleTorch}
        style={styles.sideButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SHUTTER_SIZE, justifyContent: 'space-around' },
  sideButton: {
    width: 52,
    height: 52,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.scrim,
  },
  typeButton: { flexShrink: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.heading,
  },
  shutterCenter: { flex: 1, borderRadius: radii.round, backgroundColor: colors.heading },
  disabledCenter: { backgroundColor: colors.track },
});
