import { createPipeline, type RasterImage } from '../../../ocr/photo';
import { createGrayPipeline, renderGrayPipeline, type GrayImage } from './grayImage';

/** The background is estimated on a copy whose longer side has this many pixels. */
const BACKGROUND_SIDE_LENGTH = 128;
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

async function estimateBackground(image: GrayImage): Promise<GrayImage> {
  const thumbnail = await renderGrayPipeline(
    createGrayPipeline(image)
      .resize(BACKGROUND_SIDE_LENGTH, BACKGROUND_SIDE_LENGTH, { fit: 'inside' })
      .blur(1.5),
  );
  return renderGrayPipeline(
    createGrayPipeline(thumbnail).resize(image.width, image.height, {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
}

/** Returns the typical contrast of the text: negative on light paper, positive on dark paper. */
function measureTextContrast({ levels }: GrayImage, background: GrayImage): number {
  const contrasts = Float32Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const index = (sampleIndex * SAMPLE_STRIDE) % levels.length;
    return getContrast(levels[index], background.levels[index]);
  }).sort();
  const darkest = contrasts[Math.floor(TEXT_FRACTION * SAMPLE_COUNT)];
  const lightest = contrasts[Math.floor((1 - TEXT_FRACTION) * SAMPLE_COUNT)];
  return Math.log1p(lightest) > -Math.log1p(darkest)
    ? Math.max(lightest, MIN_TEXT_CONTRAST)
    : Math.min(darkest, -MIN_TEXT_CONTRAST);
}

function divideByBackground(image: GrayImage, background: GrayImage): GrayImage {
  const gain = (TEXT_LEVEL - PAPER_LEVEL) / measureTextContrast(image, background);
  const levels = new Uint8ClampedArray(image.levels);
  for (let index = 0; index < levels.length; index++) {
    levels[index] = PAPER_LEVEL + gain * getContrast(levels[index], background.levels[index]);
  }
  return { ...image, levels };
}

/**
 * Removes shadows and uneven light by dividing the page by its blurred copy. The result has dark
 * text on light paper, also for a page that is printed light on dark.
 */
export async function flattenLighting(photo: RasterImage): Promise<GrayImage> {
  const image = await renderGrayPipeline(createPipeline(photo));
  return divideByBackground(image, await estimateBackground(image));
}
