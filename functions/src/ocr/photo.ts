import sharp, { type Sharp } from 'sharp';
import { AppError } from '@corklight/core/errors';
import { MAX_PHOTO_BYTES, PHOTO_SIZE_MESSAGE } from '@corklight/core/bottle_scans/bottleScan';

/** Interleaved 8-bit RGB pixels. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;
const MAX_PHOTO_PIXELS = 25_000_000;
const MIN_SIDE_LENGTH = 32;
/** A photo is blank if no sample differs from the first pixel's by more than this. */
const BLANK_TOLERANCE = 8;
/** The leading bytes of JPEG, PNG and WebP files, in hexadecimal. No other format reaches sharp. */
const PHOTO_SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// Each photo is decoded once, so cached operations would only retain its pixels.
sharp.cache(false);

export function createPipeline({ data, width, height }: RasterImage): Sharp {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export async function renderPipeline(pipeline: Sharp): Promise<RasterImage> {
  const { data, info } = await pipeline.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  // sharp writes one channel after `greyscale()`; a second pipeline expands it to sRGB.
  return channels === CHANNEL_COUNT
    ? { data, width, height }
    : renderPipeline(sharp(data, { raw: { width, height, channels } }));
}

function isBlankImage({ data }: RasterImage): boolean {
  return data.every(
    (sample, index) => Math.abs(sample - (data[index % CHANNEL_COUNT] ?? 0)) <= BLANK_TOLERANCE,
  );
}

function throwUnreadablePhoto(): never {
  throw new AppError(
    'invalid-argument',
    'That file couldn’t be opened as a photo. Use a JPEG, PNG or WebP picture.',
  );
}

/**
 * Decodes an uploaded photo upright, scaled down to at most `maxSideLength` pixels a side.
 * Rejects with an `invalid-argument` AppError if it is too large, corrupt, blank or not a photo.
 */
export async function decodePhoto(photo: Buffer, maxSideLength: number): Promise<RasterImage> {
  if (photo.length > MAX_PHOTO_BYTES) {
    throw new AppError('invalid-argument', PHOTO_SIZE_MESSAGE);
  }
  if (!PHOTO_SIGNATURE_PATTERN.test(photo.toString('hex', 0, 12))) {
    throwUnreadablePhoto();
  }
  const pipeline = sharp(photo, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await pipeline.metadata().catch(throwUnreadablePhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError('invalid-argument', 'That photo is over the 25 megapixel limit.');
  }

  const image = await renderPipeline(
    pipeline
      .resize(maxSideLength, maxSideLength, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  ).catch(throwUnreadablePhoto);
  if (Math.min(image.width, image.height) < MIN_SIDE_LENGTH) {
    throw new AppError('invalid-argument', 'That photo is too small or too narrow to read.');
  }
  if (isBlankImage(image)) {
    throw new AppError('invalid-argument', 'That photo is blank — retake in better light.');
  }
  return image;
}
