import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import type { CameraHandle, SourcePhoto } from '../../device/types';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column } from '../common/Layout';
import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { FramingGuide } from './FramingGuide';
import type { ScanMode } from './scanModes';

/** A barcode is reported again only after it was out of view for this long. */
const BARCODE_REPEAT_DELAY_MS = 2000;

interface CameraStageProps {
  mode: ScanMode;
  isBusy: boolean;
  onCapture(photo: Promise<SourcePhoto>): void;
  onPickPhotos(): void;
  onBarcode(digits: string): void;
  onTypeBarcode(): void;
  /** Drawn between the preview and the shutter. */
  children: ReactNode;
}

export function CameraStage({
  mode,
  isBusy,
  onCapture,
  onPickPhotos,
  onBarcode,
  onTypeBarcode,
  children,
}: CameraStageProps) {
  const { Preview } = getDevice().camera;
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const camera = useRef<CameraHandle>(null);
  const lastBarcode = useRef({ digits: '', seenAt: 0 });
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isUnavailable = permission === 'denied' || hasFailed;
  useEffect(() => {
    if (!isFocused) {
      setCapabilities(null);
      setIsTorchOn(false);
    }
  }, [isFocused]);

  function handleBarcode(digits: string): void {
    const now = Date.now();
    const isRepeat =
      digits === lastBarcode.current.digits &&
      now - lastBarcode.current.seenAt < BARCODE_REPEAT_DELAY_MS;
    if (isRepeat) {
      lastBarcode.current.seenAt = now;
    } else if (!isBusy) {
      lastBarcode.current = { digits, seenAt: now };
      onBarcode(digits);
    }
  }

  function takePhoto(): void {
    if (camera.current) {
      getDevice().playHaptic('impact');
      onCapture(camera.current.takePhoto());
    }
  }

  return (
    <Column isFlexible>
      {isUnavailable ? (
        <CameraUnavailable
          isDenied={permission === 'denied'}
          onRetry={() => setHasFailed(false)}
          onPickPhotos={onPickPhotos}
          onTypeBarcode={mode === 'barcode' ? onTypeBarcode : undefined}
        />
      ) : (
        <View style={styles.viewfinder}>
          {/* Android has one camera session, so a screen that is not focused must release it. */}
          {permission === 'granted' && isFocused && (
            <View style={StyleSheet.absoluteFill}>
              <Preview
                ref={camera}
                isTorchOn={isTorchOn}
                onBarcode={mode === 'barcode' ? handleBarcode : undefined}
                onReady={setCapabilities}
                onError={() => setHasFailed(true)}
              />
            </View>
          )}
          <FramingGuide mode={mode} />
        </View>
      )}
      <Column gap="xs" style={styles.panel}>
        {children}
        {!isUnavailable && (
          <CameraControls
            mode={mode}
            canCapture={capabilities !== null && !isBusy}
            hasTorch={capabilities?.hasTorch ?? false}
            isTorchOn={isTorchOn}
            onCapture={takePhoto}
            onPickPhotos={onPickPhotos}
            onTypeBarcode={onTypeBarcode}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.pageDeep },
  panel: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
