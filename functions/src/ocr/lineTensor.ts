import { clamp, meanBy, sum } from 'lodash';
import { getDistance, interpolatePoints, type CrossSection, type TextBand } from './geometry';
import { CHANNEL_COUNT, type RasterImage } from './photo';

const LINE_HEIGHT = 48;
/** The recognizer emits one frame for this many input columns. */
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 400;
const MAX_SAMPLES_PER_AXIS = 3;

function getCrossSection(band: TextBand, fraction: number): CrossSection {
  const position = fraction * (band.length - 1);
  const index = Math.floor(position);
  return {
    top: interpolatePoints(band[index].top, band[index + 1].top, position - index),
    bottom: interpolatePoints(band[index].bottom, band[index + 1].bottom, position - index),
  };
}

/** Warps `band` straight into the recognizer's planar BGR input, with values in -1..1. */
export function createLineTensor(image: RasterImage, band: TextBand, widthScale: number) {
  const { data: pixels, width: imageWidth, height: imageHeight } = image;
  const bandHeight = meanBy(band, ({ top, bottom }) => getDistance(top, bottom));
  const bandLength = sum(band.slice(1).map(({ top }, index) => getDistance(band[index].top, top)));
  const frameCount = Math.round((widthScale * LINE_HEIGHT * bandLength) / bandHeight / FRAME_WIDTH);
  const width = clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
  const samplesPerAxis = clamp(Math.round(bandHeight / LINE_HEIGHT), 1, MAX_SAMPLES_PER_AXIS);
  const sampleWeight = 1 / (127.5 * samplesPerAxis ** 2);
  const planeSize = width * LINE_HEIGHT;
  const pixelStride = CHANNEL_COUNT;
  const rowStride = imageWidth * pixelStride;
  const data = new Float32Array(CHANNEL_COUNT * planeSize).fill(-1);

  for (let column = 0; column < width * samplesPerAxis; column++) {
    const { top, bottom } = getCrossSection(band, (column + 0.5) / (width * samplesPerAxis));
    for (let row = 0; row < LINE_HEIGHT * samplesPerAxis; row++) {
      const fraction = (row + 0.5) / (LINE_HEIGHT * samplesPerAxis);
      // Pixel centers lie at half-integer coordinates.
      const x = Math.max(0, Math.min(imageWidth - 2, top.x + (bottom.x - top.x) * fraction - 0.5));
      const y = Math.max(0, Math.min(imageHeight - 2, top.y + (bottom.y - top.y) * fraction - 0.5));
      const rightWeight = x - Math.floor(x);
      const lowerWeight = y - Math.floor(y);
      const sourceOffset = Math.floor(y) * rowStride + Math.floor(x) * pixelStride;
      const targetOffset =
        Math.floor(row / samplesPerAxis) * width + Math.floor(column / samplesPerAxis);

      for (let channel = 0; channel < pixelStride; channel++) {
        const upperIndex = sourceOffset + channel;
        const lowerIndex = upperIndex + rowStride;
        const upper =
          pixels[upperIndex] * (1 - rightWeight) + pixels[upperIndex + pixelStride] * rightWeight;
        const lower =
          pixels[lowerIndex] * (1 - rightWeight) + pixels[lowerIndex + pixelStride] * rightWeight;
        data[(2 - channel) * planeSize + targetOffset] +=
          (upper + (lower - upper) * lowerWeight) * sampleWeight;
      }
    }
  }
  return { data, dimensions: [1, CHANNEL_COUNT, LINE_HEIGHT, width] };
}
