import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDevice } from '../../device/deviceRegistry';
import type { CameraHandle, SourcePhoto } from '../../device/types';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { colors } from '../../theme/colors';
import { Gradient } from '../common/Gradient';
import type { HeaderProps } from '../common/Header';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { FramingGuide } from './FramingGuide';
import { SCAN_MODES, type ScanMode } from './scanModes';
import { useBarcodeDetection } from './useBarcodeDetection';

const TOP_FADE_HEIGHT = 190;
const REPEAT_HINT = 'Already scanned. Try another bottle';

interface CameraStageProps {
  header: Pick<HeaderProps, 'title' | 'kind' | 'action'>;
  mode: ScanMode;
  isBusy: boolean;
  /** Replaces the mode's hint. */
  progressText?: string;
  /** Drawn over the top of the preview. */
  chips: ReactNode;
  modeSwitch: ReactNode;
  onCapture(photo: Promise<SourcePhoto>): void;
  onPickPhotos(): void;
  onBarcode(digits: string): void;
  onTypeBarcode(): void;
}

/** A screen that the camera's preview fills, with the controls over it. */
export function CameraStage(props: CameraStageProps) {
  const { mode, isBusy, onPickPhotos, onTypeBarcode } = props;
  const { Preview } = getDevice().camera;
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const topFadeStyle = { height: useSafeAreaInsets().top + TOP_FADE_HEIGHT };
  const camera = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canScan = capabilities !== null && !isBusy;
  const { onSighting, isRepeatInView } = useBarcodeDetection({
    isEnabled: mode === 'barcode',
    isPaused: !canScan,
    onNewBarcode: props.onBarcode,
  });
  useEffect(() => {
    if (!isFocused) {
      setCapabilities(null);
      setIsTorchOn(false);
    }
  }, [isFocused]);

  function takePhoto(): void {
    if (camera.current) {
      getDevice().playHaptic('impact');
      props.onCapture(camera.current.takePhoto());
    }
  }

  if (permission === 'denied' || hasFailed) {
    return (
      <Screen {...props.header} isScrollable={false} footer={props.modeSwitch}>
        {props.chips}
        <CameraUnavailable
          isDenied={permission === 'denied'}
          progressText={props.progressText}
          onRetry={() => setHasFailed(false)}
          onPickPhotos={onPickPhotos}
          onTypeBarcode={mode === 'barcode' ? onTypeBarcode : undefined}
        />
      </Screen>
    );
  }

  const background = (
    <View style={styles.preview}>
      {/* Android has one camera session, so a screen that is not focused must release it. */}
      {permission === 'granted' && isFocused && (
        <Preview
          ref={camera}
          isTorchOn={isTorchOn}
          onBarcode={onSighting}
          onReady={setCapabilities}
          onError={() => setHasFailed(true)}
        />
      )}
      <Gradient color="pageDeep" opacity={0.8} solidFraction={0.4} style={topFadeStyle} />
      <Gradient
        from="bottom"
        color="pageDeep"
        opacity={0.9}
        solidFraction={0.4}
        style={styles.bottomFade}
      />
    </View>
  );
  const controls = (
    <Column gap="md">
      {props.modeSwitch}
      <CameraControls
        mode={mode}
        canCapture={canScan}
        hasTorch={capabilities?.hasTorch ?? false}
        isTorchOn={isTorchOn}
        onCapture={takePhoto}
        onPickPhotos={onPickPhotos}
        onTypeBarcode={onTypeBarcode}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </Column>
  );
  return (
    <Screen
      {...props.header}
      isScrollable={false}
      hasDividers={false}
      background={background}
      footer={controls}
    >
      <View style={styles.viewfinder}>
        <FramingGuide
          mode={mode}
          hint={props.progressText ?? (isRepeatInView ? REPEAT_HINT : SCAN_MODES[mode].guidance)}
        />
        <View style={styles.chips}>{props.chips}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.pageDeep },
  bottomFade: { top: '55%' },
  // Touches pass through to the preview, which focuses and zooms.
  viewfinder: { flex: 1, pointerEvents: 'box-none' },
  chips: { position: 'absolute', top: 0, left: 0, right: 0 },
});
