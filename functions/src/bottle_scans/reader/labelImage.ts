import { clamp } from 'lodash';
import type { Region } from 'sharp';
import { rotatePoint, type Point } from '../../ocr/geometry';
import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';
import type { TextBounds } from './labelLayout';

export interface LabelCrop {
  image: RasterImage;
  /** The center of the whole photo, in the pixels of `image`. */
  origin: Point;
}

const CONTRAST_SAMPLE_COUNT = 5000;
/** The share of samples that is clipped at each end of the range. */
const CLIPPED_SHARE = 0.005;
/** A smaller gain is not worth a pass over the pixels. */
const MIN_CONTRAST_GAIN = 1.25;
const MAX_CONTRAST_GAIN = 10;
/** The margin beside the text that has been found, as a share of its width. */
const HORIZONTAL_CROP_MARGIN = 0.25;

/** Expands the levels that `reference` has, which is by default the whole image, to the full range. */
export async function stretchContrast(image: RasterImage, reference = image): Promise<RasterImage> {
  const step = reference.data.length / CONTRAST_SAMPLE_COUNT;
  const samples = new Uint8Array(CONTRAST_SAMPLE_COUNT)
    // The offset varies the channel and the column.
    .map((_value, index) => reference.data[Math.floor(index * step + ((index * 7) % step))])
    .sort();
  const clippedCount = CLIPPED_SHARE * CONTRAST_SAMPLE_COUNT;
  const blackLevel = samples[clippedCount];
  const gain = Math.min(
    255 / (samples[samples.length - clippedCount] - blackLevel),
    MAX_CONTRAST_GAIN,
  );
  return gain < MIN_CONTRAST_GAIN
    ? image
    : renderPipeline(createPipeline(image).linear(gain, -gain * blackLevel));
}

/** Returns the pixels around `bounds` and a `margin` on each side. */
function findRegion(image: RasterImage, angle: number, bounds: TextBounds, margin: Point): Region {
  const corners = [bounds.left - margin.x, bounds.right + margin.x].flatMap(x =>
    [bounds.top - margin.y, bounds.bottom + margin.y].map(y => rotatePoint({ x, y }, angle)),
  );
  const columns = corners.map(({ x }) => clamp(Math.round(image.width / 2 + x), 0, image.width));
  const rows = corners.map(({ y }) => clamp(Math.round(image.height / 2 + y), 0, image.height));
  const [left, top] = [Math.min(...columns), Math.min(...rows)];
  return { left, top, width: Math.max(...columns) - left, height: Math.max(...rows) - top };
}

/**
 * Returns the label without its surroundings. `angle` is the direction of its text, and
 * `verticalMargin` a share of the text's width.
 */
export async function cropLabel(
  image: RasterImage,
  angle: number,
  bounds: TextBounds,
  verticalMargin: number,
): Promise<LabelCrop> {
  const labelWidth = Math.max(bounds.right - bounds.left, Math.min(image.width, image.height) / 2);
  const margin = { x: HORIZONTAL_CROP_MARGIN * labelWidth, y: verticalMargin * labelWidth };
  const labelRegion = findRegion(image, angle, bounds, margin);
  // The text area sets the contrast, because a label in shadow can stand before a bright room.
  const textRegion = findRegion(image, angle, bounds, { x: 0, y: 0 });
  const [labelImage, textImage] = await Promise.all(
    [labelRegion, textRegion].map(region => renderPipeline(createPipeline(image).extract(region))),
  );
  return {
    image: await stretchContrast(labelImage, textImage),
    origin: { x: image.width / 2 - labelRegion.left, y: image.height / 2 - labelRegion.top },
  };
}
