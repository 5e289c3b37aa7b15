import { CHANNEL_COUNT, type RasterImage } from '../../../ocr/photo';
import { createGrayPipeline, renderGrayPipeline, type GrayImage } from './grayImage';

/** The background is estimated on a copy whose longer side has this many pixels. */
const BACKGROUND_SIDE_LENGTH = 128;
const ROW_STRIDE = 4;
/** Added to each divisor, so that sensor noise in black areas is not amplified. */
const NOISE_FLOOR = 24;
const SAMPLE_COUNT = 20_000;
/** A prime, so that the samples spread over rows and columns. */
const SAMPLE_STRIDE = 7919;
/** Text covers at least this fraction of a photo. */
const TEXT_FRACTION = 0.003;
const MIN_TEXT_CONTRAST = 0.25;
const PAPER_LEVEL = 215;
const TEXT_LEVEL = 45;

function getContrast(level: number, backgroundLevel: number): number {
  return (level - backgroundLevel) / (backgroundLevel + NOISE_FLOOR);
}

/** Several times faster than sharp's conversion, which works in linear light. */
function convertToGray({ data, width, height }: RasterImage): GrayImage {
  const levels = new Uint8ClampedArray(width * height);
  const pixelStride = CHANNEL_COUNT;
  for (let index = 0, offset = 0; index < levels.length; index++, offset += pixelStride) {
    levels[index] = (2 * data[offset] + 5 * data[offset + 1] + data[offset + 2]) / 8;
  }
  return { levels, width, height };
}

/** Returns a blurred copy of `image` with its full width, and one row for each ROW_STRIDE rows. */
async function estimateBackground(image: GrayImage): Promise<GrayImage> {
  const thumbnail = await renderGrayPipeline(
    createGrayPipeline(image)
      .resize(BACKGROUND_SIDE_LENGTH, BACKGROUND_SIDE_LENGTH, { fit: 'inside' })
      .blur(1.5),
  );
  return renderGrayPipeline(
    createGrayPipeline(thumbnail).resize(image.width, Math.ceil(image.height / ROW_STRIDE), {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
}

function getRow({ levels, width }: GrayImage, y: number) {
  return levels.subarray(Math.floor(y) * width, (Math.floor(y) + 1) * width);
}

/** Returns the typical contrast of the text: negative on light paper, positive on dark paper. */
function measureTextContrast({ levels, width }: GrayImage, background: GrayImage): number {
  const contrasts = new Float32Array(SAMPLE_COUNT)
    .map((_, sampleIndex) => {
      const index = (sampleIndex * SAMPLE_STRIDE) % levels.length;
      return getContrast(
        levels[index],
        getRow(background, index / width / ROW_STRIDE)[index % width],
      );
    })
    .sort();
  const darkest = contrasts[Math.floor(TEXT_FRACTION * SAMPLE_COUNT)];
  const lightest = contrasts[Math.floor((1 - TEXT_FRACTION) * SAMPLE_COUNT)];
  return Math.log1p(lightest) > -Math.log1p(darkest)
    ? Math.max(lightest, MIN_TEXT_CONTRAST)
    : Math.min(darkest, -MIN_TEXT_CONTRAST);
}

/** Overwrites the pixels of `image`. */
function divideByBackground(image: GrayImage, background: GrayImage): void {
  const gain = (TEXT_LEVEL - PAPER_LEVEL) / measureTextContrast(image, background);
  for (let y = 0; y < image.height; y++) {
    const row = getRow(image, y);
    const backgroundRow = getRow(background, y / ROW_STRIDE);
    for (let x = 0; x < row.length; x++) {
      row[x] = PAPER_LEVEL + gain * getContrast(row[x], backgroundRow[x]);
    }
  }
}

/**
 * Removes shadows and uneven light by dividing the page by its blurred copy. The result has dark
 * text on light paper, also for a page that is printed light on dark.
 */
export async function flattenLighting(photo: RasterImage): Promise<GrayImage> {
  const image = convertToGray(photo);
  divideByBackground(image, await estimateBackground(image));
  return image;
}
