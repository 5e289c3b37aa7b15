import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevices,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../types';
import { useBarcodeOutput } from './useBarcodeOutput';

export function CameraPreview({ ref, isTorchOn, onBarcode, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // A Pro iPhone's wide lens cannot focus within 20 cm. This virtual device then switches to the
  // ultra-wide lens. Android lists none, because its default camera switches lenses itself.
  const multiLensDevice = useCameraDevices().find(
    ({ position, type }) => position === 'back' && type === 'dual-wide',
  );
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Attached even without `onBarcode`, because a change of outputs interrupts the preview.
  const barcodeOutput = useBarcodeOutput(onBarcode);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [photoOutput],
  );

  // Android rejects a torch request that is superseded or made while the session is stopped.
  // The `torchMode` prop would report that through `onError`, as a failure of the session.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  function handleStarted() {
    const controller = cameraRef.current?.controller;
    // A virtual device starts on its ultra-wide lens. The `zoom` prop excludes the zoom gesture.
    const wideLensZoom = controller?.device.zoomLensSwitchFactors.at(0);
    if (controller && wideLensZoom) {
      controller.setZoom(wideLensZoom).catch(console.warn);
    }
    setIsRunning(true);
    onReady({ hasTorch: controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={multiLensDevice ?? 'back'}
      isActive
      outputs={[photoOutput, barcodeOutput]}
      // The motion sensor cannot tell the orientation of a phone held flat above a wine list.
      orientationSource="interface"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
