import { loadModels } from './models';
import { CHANNEL_COUNT, createPipeline, renderPipeline, type RasterImage } from './photo';

/** For each pixel of the scaled image, the probability that it is in the core of a text line. */
export interface TextMap {
  data: Float32Array;
  width: number;
  height: number;
}

/** The detector's input sides must be multiples of this. */
const INPUT_STRIDE = 32;

function scaleImage(image: RasterImage, sideLength: number): Promise<RasterImage> {
  const scale = sideLength / Math.max(image.width, image.height);
  const scaleSide = (length: number) =>
    Math.max(1, Math.round((length * scale) / INPUT_STRIDE)) * INPUT_STRIDE;
  return renderPipeline(
    createPipeline(image).resize(scaleSide(image.width), scaleSide(image.height), { fit: 'fill' }),
  );
}

/** Returns interleaved RGB `pixels` as the detector's planar BGR input, with values in -1..1. */
function createImageTensor(pixels: Uint8Array): Float32Array<ArrayBuffer> {
  const planeSize = pixels.length / CHANNEL_COUNT;
  const tensor = new Float32Array(pixels.length);
  for (let index = 0, offset = 0; index < planeSize; index++) {
    tensor[2 * planeSize + index] = pixels[offset++] / 127.5 - 1;
    tensor[planeSize + index] = pixels[offset++] / 127.5 - 1;
    tensor[index] = pixels[offset++] / 127.5 - 1;
  }
  return tensor;
}

/** Runs the detector on `image` with its longer side scaled to about `sideLength` pixels. */
export async function detectTextMap(image: RasterImage, sideLength: number): Promise<TextMap> {
  const { data: pixels, width, height } = await scaleImage(image, sideLength);
  const { runDetector } = await loadModels();
  const data = await runDetector(createImageTensor(pixels), [1, CHANNEL_COUNT, height, width]);
  return { data, width, height };
}
