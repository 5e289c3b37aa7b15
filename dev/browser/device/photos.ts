import { AppError } from '@corklight/core/errors';
import {
  MAX_PHOTO_WIDTH,
  toPhotoUri,
  UNREADABLE_PHOTO_MESSAGE,
  type PhotoService,
} from '../../../src/device/types';
import { chooseFiles, readBase64 } from './files';

const JPEG_QUALITY = 0.85;
const THUMBNAIL_JPEG_QUALITY = 0.7;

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

export async function decodeImage(uri: string) {
  // An image element applies the EXIF orientation to its size and pixels.
  const image = Object.assign(new Image(), { src: uri });
  await image.decode().catch(() => {
    throw new AppError('invalid-argument', UNREADABLE_PHOTO_MESSAGE);
  });
  return image;
}

async function encodeJpeg(canvas: OffscreenCanvas, quality: number) {
  return { base64: await readBase64(await canvas.convertToBlob({ type: 'image/jpeg', quality })) };
}

async function resizeImage(uri: string, maxWidth: number, maxHeight: number, quality: number) {
  const image = await decodeImage(uri);
  const aspectRatio = image.naturalWidth / image.naturalHeight;
  const width = Math.min(image.naturalWidth, maxWidth, Math.ceil(maxHeight * aspectRatio));
  const { canvas } = drawImage(image, width, Math.min(maxHeight, Math.ceil(width / aspectRatio)));
  return encodeJpeg(canvas, quality);
}

async function pickPhotos(maxCount: number) {
  const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return chosenFiles.slice(0, maxCount).map(file => ({ uri: URL.createObjectURL(file) }));
}

export const photos: PhotoService = {
  pickPhotos,
  // A desktop browser has no system camera, so the file chooser stands in for it.
  capturePhoto: async () => (await pickPhotos(1))[0] ?? null,
  compressPhoto: ({ uri }) => resizeImage(uri, MAX_PHOTO_WIDTH, Infinity, JPEG_QUALITY),
  shrinkPhoto: (photo, maxSide) =>
    resizeImage(toPhotoUri(photo), maxSide, maxSide, THUMBNAIL_JPEG_QUALITY),
  async measurePhoto(photo) {
    const { width, height } = await decodeImage(toPhotoUri(photo));
    return { width, height };
  },
  async cropPhoto(photo, { left, top, right, bottom }) {
    const image = await decodeImage(toPhotoUri(photo));
    const bitmap = await createImageBitmap(
      image,
      left * image.width,
      top * image.height,
      (right - left) * image.width,
      (bottom - top) * image.height,
    );
    return encodeJpeg(drawImage(bitmap, bitmap.width, bitmap.height).canvas, JPEG_QUALITY);
  },
};
