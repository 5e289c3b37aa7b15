import { AppError } from '@corklight/core/errors';
import {
  MAX_PHOTO_WIDTH,
  UNREADABLE_PHOTO_MESSAGE,
  type PhotoService,
} from '../../../src/device/types';
import { chooseFiles, readBase64 } from './files';

const JPEG_QUALITY = 0.85;

/** Draws `source` at the given size on a white canvas, as JPEG has no transparency. */
export function drawImage(source: CanvasImageSource, width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a ${width}×${height} canvas.`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export const photos: PhotoService = {
  async pickPhotos(maxCount) {
    const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return chosenFiles.slice(0, maxCount).map(file => ({ uri: URL.createObjectURL(file) }));
  },
  async compressPhoto({ uri }) {
    // An image element applies the EXIF orientation to its size and pixels.
    const image = Object.assign(new Image(), { src: uri });
    await image.decode().catch(() => {
      throw new AppError('invalid-argument', UNREADABLE_PHOTO_MESSAGE);
    });
    const width = Math.min(image.naturalWidth, MAX_PHOTO_WIDTH);
    const height = Math.ceil((image.naturalHeight * width) / image.naturalWidth);
    const { canvas } = drawImage(image, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { base64: await readBase64(jpeg) };
  },
};
