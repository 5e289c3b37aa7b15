import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { getSelectedSampleUrl } from '../selectedSample';
import { decodeImage, drawImage } from './photos';

const IMAGE_FRAME_INTERVAL_MS = 200;

// By default the library downloads its WebAssembly module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

async function openImageStream(url: string): Promise<MediaStream> {
  const image = await decodeImage(url);
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const stream = canvas.captureStream();
  // The stream receives a frame only when the canvas is painted.
  function paintFrame(): void {
    if (stream.active) {
      context?.drawImage(image, 0, 0);
      setTimeout(paintFrame, IMAGE_FRAME_INTERVAL_MS);
    }
  }
  paintFrame();
  return stream;
}

export function openCameraStream(): Promise<MediaStream> {
  const sampleUrl = getSelectedSampleUrl();
  return sampleUrl
    ? openImageStream(sampleUrl)
    : navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1920 } });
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
