import { clamp } from 'lodash';
import { getQuadSize, type Quadrilateral } from './geometry';
import { CHANNEL_COUNT, type RasterImage } from './photo';

export const LINE_HEIGHT = 48;
/** The recognizer emits one frame for this many input columns. */
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 400;
const MAX_SAMPLES_PER_AXIS = 3;

/**
 * Warps `quad` straight into the recognizer's planar BGR input, with values in -1..1. paddleocr
 * first crops bicubically at full resolution, which costs more than the inference on large text.
 */
export function createLineTensor(image: RasterImage, quad: Quadrilateral, widthScale: number) {
  const { data: pixels, width: imageWidth, height: imageHeight } = image;
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const size = getQuadSize(quad);
  const frameCount = Math.round(
    (widthScale * LINE_HEIGHT * size.width) / size.height / FRAME_WIDTH,
  );
  const width = clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
  const samplesPerAxis = clamp(Math.round(size.height / LINE_HEIGHT), 1, MAX_SAMPLES_PER_AXIS);
  const sampleWeight = 1 / (127.5 * samplesPerAxis ** 2);
  const planeSize = width * LINE_HEIGHT;
  const rowStride = imageWidth * CHANNEL_COUNT;
  const data = new Float32Array(CHANNEL_COUNT * planeSize).fill(-1);

  for (let row = 0; row < LINE_HEIGHT * samplesPerAxis; row++) {
    const rowFraction = (row + 0.5) / (LINE_HEIGHT * samplesPerAxis);
    const startX = topLeft.x + (bottomLeft.x - topLeft.x) * rowFraction;
    const startY = topLeft.y + (bottomLeft.y - topLeft.y) * rowFraction;
    const spanX = topRight.x + (bottomRight.x - topRight.x) * rowFraction - startX;
    const spanY = topRight.y + (bottomRight.y - topRight.y) * rowFraction - startY;
    const targetRowOffset = Math.floor(row / samplesPerAxis) * width;

    for (let column = 0; column < width * samplesPerAxis; column++) {
      const columnFraction = (column + 0.5) / (width * samplesPerAxis);
      const x = Math.max(0, Math.min(imageWidth - 2, startX + spanX * columnFraction));
      const y = Math.max(0, Math.min(imageHeight - 2, startY + spanY * columnFraction));
      const rightWeight = x - Math.floor(x);
      const bottomWeight = y - Math.floor(y);
      const sourceOffset = Math.floor(y) * rowStride + Math.floor(x) * CHANNEL_COUNT;
      const targetOffset = targetRowOffset + Math.floor(column / samplesPerAxis);

      for (let channel = 0; channel < 3; channel++) {
        const top = interpolateSamples(pixels, sourceOffset + channel, rightWeight);
        const bottom = interpolateSamples(pixels, sourceOffset + rowStride + channel, rightWeight);
        const targetIndex = (2 - channel) * planeSize + targetOffset;
        data[targetIndex] =
          (data[targetIndex] ?? 0) + (top + (bottom - top) * bottomWeight) * sampleWeight;
      }
    }
  }
  return { data, dimensions: [1, CHANNEL_COUNT, LINE_HEIGHT, width] };
}

function interpolateSamples(pixels: Uint8Array, offset: number, rightWeight: number): number {
  const left = pixels[offset] ?? 0;
  return left + ((pixels[offset + 3] ?? 0) - left) * rightWeight;
}
