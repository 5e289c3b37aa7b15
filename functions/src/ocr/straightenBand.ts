import { clamp } from 'lodash';
import { getBandHeight, getCrossSection, type TextBand } from './geometry';

/** Interleaved 8-bit pixels with any number of channels. */
interface SourceImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

const MAX_SAMPLES_PER_AXIS = 3;

// The pixel loop calls these millions of times, and a global lookup is slow in a VM context.
const { floor, max, min } = Math;

/** Warps `band` into a `width` × `height` rectangle. Returns one plane of 0..255 for each channel. */
export function straightenBand(
  { data: pixels, width: imageWidth, height: imageHeight }: SourceImage,
  band: TextBand,
  width: number,
  height: number,
): Float32Array {
  const rowStride = pixels.length / imageHeight;
  const channelCount = rowStride / imageWidth;
  const samplesPerAxis = clamp(Math.round(getBandHeight(band) / height), 1, MAX_SAMPLES_PER_AXIS);
  const sampleWeight = 1 / samplesPerAxis ** 2;
  const planeSize = width * height;
  const planes = new Float32Array(channelCount * planeSize);

  for (let column = 0; column < width * samplesPerAxis; column++) {
    const { top, bottom } = getCrossSection(band, (column + 0.5) / (width * samplesPerAxis));
    for (let row = 0; row < height * samplesPerAxis; row++) {
      const fraction = (row + 0.5) / (height * samplesPerAxis);
      // Pixel centers lie at half-integer coordinates.
      const x = max(0, min(imageWidth - 2, top.x + (bottom.x - top.x) * fraction - 0.5));
      const y = max(0, min(imageHeight - 2, top.y + (bottom.y - top.y) * fraction - 0.5));
      const rightWeight = x - floor(x);
      const lowerWeight = y - floor(y);
      const sourceOffset = floor(y) * rowStride + floor(x) * channelCount;
      const targetOffset = floor(row / samplesPerAxis) * width + floor(column / samplesPerAxis);

      for (let channel = 0; channel < channelCount; channel++) {
        const upperIndex = sourceOffset + channel;
        const lowerIndex = upperIndex + rowStride;
        const upper =
          pixels[upperIndex] * (1 - rightWeight) + pixels[upperIndex + channelCount] * rightWeight;
        const lower =
          pixels[lowerIndex] * (1 - rightWeight) + pixels[lowerIndex + channelCount] * rightWeight;
        planes[channel * planeSize + targetOffset] +=
          (upper + (lower - upper) * lowerWeight) * sampleWeight;
      }
    }
  }
  return planes;
}
