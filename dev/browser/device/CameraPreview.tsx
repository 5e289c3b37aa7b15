import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { CameraPreviewProps } from '../../../src/device/types';
import { getSelectedSampleUrl } from '../selectedSample';
import { captureFrame, detectBarcodes, openCameraStream, stopStream } from './cameraStream';

const BARCODE_SCAN_INTERVAL_MS = 300;

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Shows the whole picture, behind the framing guide. */
const sampleStyle: CSSProperties = { ...videoStyle, height: '80%', objectFit: 'contain' };

export function CameraPreview({ ref, onBarcode, onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const reportBarcodes = useEffectEvent((codes: string[]) => {
    codes.forEach(digits => onBarcode?.(digits));
  });
  const isScanning = onBarcode !== undefined;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) {
        throw new Error('takePhoto was called after the preview unmounted.');
      }
      const image = await captureFrame(videoRef.current).canvas.convertToBlob();
      return { uri: URL.createObjectURL(image) };
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }
    const streamRequest = openCameraStream();
    streamRequest.then(
      stream => (video.srcObject = stream),
      error => reportError(error),
    );
    return () => {
      streamRequest.then(stopStream, () => {});
    };
  }, []);

  useEffect(() => {
    const video = videoRef.current;
    if (!isScanning || !video) {
      return;
    }
    const timer = setInterval(() => {
      detectBarcodes(video).then(
        codes => reportBarcodes(codes),
        error => reportError(error),
      );
    }, BARCODE_SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScanning]);

  return (
    <video
      ref={videoRef}
      style={getSelectedSampleUrl() ? sampleStyle : videoStyle}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady({ hasTorch: false })}
    />
  );
}
