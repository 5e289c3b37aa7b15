import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';

/** The background is estimated on a copy whose longer side has this many pixels. */
const BACKGROUND_SIDE_LENGTH = 128;
/** Added to each divisor, so that sensor noise in black areas is not amplified. */
const NOISE_FLOOR = 24;
const SAMPLE_COUNT = 20_000;
const MIN_TEXT_CONTRAST = 0.25;
const PAPER_LEVEL = 215;
const TEXT_LEVEL = 45;

/** Returns the typical contrast of the text: negative on light paper, positive on dark paper. */
function measureTextContrast(getContrast: (index: number) => number, pixelCount: number): number {
  const contrasts = Float32Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    // A prime stride spreads the samples over rows and columns.
    getContrast((index * 7919) % pixelCount),
  ).sort();
  const darkest = contrasts[Math.floor(0.003 * SAMPLE_COUNT)];
  const lightest = contrasts[Math.floor(0.997 * SAMPLE_COUNT)];
  return Math.log1p(lightest) > -Math.log1p(darkest)
    ? Math.max(lightest, MIN_TEXT_CONTRAST)
    : Math.min(darkest, -MIN_TEXT_CONTRAST);
}

/**
 * Removes shadows and uneven light by dividing the page by its blurred copy. The result is gray,
 * with dark text on light paper, also for a page that is printed light on dark.
 */
export async function flattenLighting(photo: RasterImage): Promise<RasterImage> {
  const { width, height } = photo;
  const thumbnail = await renderPipeline(
    createPipeline(photo)
      .resize(BACKGROUND_SIDE_LENGTH, BACKGROUND_SIDE_LENGTH, { fit: 'inside' })
      .blur(1.5),
  );
  const [samples, background] = await Promise.all([
    createPipeline(photo).greyscale().raw().toBuffer(),
    createPipeline(thumbnail)
      .greyscale()
      .resize(width, height, { fit: 'fill', kernel: 'linear' })
      .raw()
      .toBuffer(),
  ]);

  const getContrast = (index: number) =>
    (samples[index] - background[index]) / (background[index] + NOISE_FLOOR);
  const gain = (TEXT_LEVEL - PAPER_LEVEL) / measureTextContrast(getContrast, samples.length);
  const data = new Uint8ClampedArray(photo.data.length);
  for (let index = 0; index < samples.length; index++) {
    data[3 * index] = PAPER_LEVEL + gain * getContrast(index);
    data[3 * index + 1] = data[3 * index + 2] = data[3 * index];
  }
  return { data: new Uint8Array(data.buffer), width, height };
}
