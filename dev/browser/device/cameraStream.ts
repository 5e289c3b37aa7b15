import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { drawImage } from './photos';

// By default the library downloads its WebAssembly module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1920 } });
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function captureFrame(video: HTMLVideoElement) {
  return drawImage(video, video.videoWidth, video.videoHeight);
}

/** Returns the digits of the EAN and UPC codes in the current frame of `video`. */
export async function detectBarcodes(video: HTMLVideoElement): Promise<string[]> {
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    return [];
  }
  const pixels = captureFrame(video).getImageData(0, 0, video.videoWidth, video.videoHeight);
  const results = await readBarcodes(pixels, { formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'] });
  return results.map(result => result.text);
}
