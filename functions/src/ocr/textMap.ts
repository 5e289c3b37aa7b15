import { Image } from 'paddleocr';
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

/** Scales with sharp, which filters; paddleocr's bilinear resize drops thin strokes. */
async function createDetectorInput(image: RasterImage, sideLength: number): Promise<Image> {
  const scale = sideLength / Math.max(image.width, image.height);
  const scaleSide = (length: number) =>
    Math.max(1, Math.round((length * scale) / INPUT_STRIDE)) * INPUT_STRIDE;
  const { data, width, height } = await renderPipeline(
    createPipeline(image).resize(scaleSide(image.width), scaleSide(image.height), { fit: 'fill' }),
  );
  return new Image(width, height, CHANNEL_COUNT, data);
}

/** Runs the detector on `image` with its longer side scaled to about `sideLength` pixels. */
export async function detectTextMap(image: RasterImage, sideLength: number): Promise<TextMap> {
  const input = await createDetectorInput(image, sideLength);
  const { width, height } = input;
  const tensor = input.tensor({
    channel_order: 'bgr',
    mean_values: [127.5, 127.5, 127.5],
    norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
  });
  const { runDetector } = await loadModels();
  const data = await runDetector(tensor, [1, CHANNEL_COUNT, height, width]);
  return { data, width, height };
}
