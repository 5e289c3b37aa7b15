import { clamp } from 'lodash';
import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';
import type { TextBounds } from './labelLayout';

const CONTRAST_SAMPLE_COUNT = 5000;
/** The share of samples that is clipped at each end of the range. */
const CLIPPED_SHARE = 0.005;
const MAX_CONTRAST_GAIN = 10;
/** Margins around the text that has been found, as shares of its width. */
const HORIZONTAL_CROP_MARGIN = 0.25;
const VERTICAL_CROP_MARGIN = 0.5;

export function stretchContrast(image: RasterImage): Promise<RasterImage> {
  const step = image.data.length / CONTRAST_SAMPLE_COUNT;
  const samples = Uint8Array.from(
    { length: CONTRAST_SAMPLE_COUNT },
    (_value, index) =>
      // The offset varies the channel and the column.
      image.data[Math.floor(index * step + ((index * 7) % step))],
  ).sort();
  const clippedCount = CLIPPED_SHARE * CONTRAST_SAMPLE_COUNT;
  const blackLevel = samples[clippedCount];
  const gain = Math.min(
    255 / (samples[samples.length - clippedCount] - blackLevel),
    MAX_CONTRAST_GAIN,
  );
  return renderPipeline(createPipeline(image).linear(gain, -gain * blackLevel));
}

/** Returns the label upright and without its surroundings. `angle` is the direction of its text. */
export async function cropLabel(
  image: RasterImage,
  angle: number,
  bounds: TextBounds,
): Promise<RasterImage> {
  const upright = await renderPipeline(createPipeline(image).rotate((-angle * 180) / Math.PI));
  const labelWidth = Math.max(bounds.right - bounds.left, Math.min(image.width, image.height) / 2);
  const getColumn = (x: number) => clamp(Math.round(upright.width / 2 + x), 0, upright.width);
  const getRow = (y: number) => clamp(Math.round(upright.height / 2 + y), 0, upright.height);
  const left = getColumn(bounds.left - HORIZONTAL_CROP_MARGIN * labelWidth);
  const top = getRow(bounds.top - VERTICAL_CROP_MARGIN * labelWidth);
  const width = getColumn(bounds.right + HORIZONTAL_CROP_MARGIN * labelWidth) - left;
  const height = getRow(bounds.bottom + VERTICAL_CROP_MARGIN * labelWidth) - top;
  return stretchContrast(
    await renderPipeline(createPipeline(upright).extract({ left, top, width, height })),
  );
}
