import { clamp } from 'lodash';
import { getBandHeight, getBandLength, type TextBand } from './geometry';
import { CHANNEL_COUNT, type RasterImage } from './photo';
import { straightenBand } from './straightenBand';

export const LINE_HEIGHT = 48;
/** The recognizer emits one frame for this many input columns. */
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 400;

/** Returns `band` as the recognizer's planar BGR input, with values in -1..1. `image` can be gray. */
export function createLineTensor(
  image: RasterImage,
  band: TextBand,
  widthScale: number,
  lineHeight = LINE_HEIGHT,
) {
  const aspectRatio = (widthScale * getBandLength(band)) / getBandHeight(band);
  const frameCount = Math.round((aspectRatio * lineHeight) / FRAME_WIDTH);
  const width = clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
  const planeSize = width * lineHeight;
  const planes = straightenBand(image, band, width, lineHeight);
  const data = new Float32Array(CHANNEL_COUNT * planeSize);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const sourceOffset = ((CHANNEL_COUNT - 1 - channel) * planeSize) % planes.length;
    for (let index = 0; index < planeSize; index++) {
      data[channel * planeSize + index] = planes[sourceOffset + index] / 127.5 - 1;
    }
  }
  return { data, dimensions: [1, CHANNEL_COUNT, lineHeight, width] };
}
