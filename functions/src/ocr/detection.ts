import {
  DetectionService,
  Image,
  type DetectionRuntimeOptions,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';
import { mapQuad, type Point, type Quadrilateral } from './geometry';
import { loadModels } from './models';
import { CHANNEL_COUNT, createPipeline, renderPipeline, type RasterImage } from './photo';

export interface DetectionSettings extends Pick<
  DetectionRuntimeOptions,
  'textPixelThreshold' | 'boxScoreThreshold' | 'unclipRatio' | 'dilationKernelSize'
> {
  /** The image's longer side is scaled to this many pixels for the detector. */
  sideLength: number;
}

/** The detector's input sides must be multiples of this. */
const INPUT_STRIDE = 32;
const INPUT_NORMALIZATION: DetectionRuntimeOptions = {
  channelOrder: 'bgr',
  mean: [127.5, 127.5, 127.5],
  stdDeviation: [1 / 127.5, 1 / 127.5, 1 / 127.5],
};

/** Returns the outline of each text line, in the coordinates of `image`. */
export async function detectText(
  image: RasterImage,
  { sideLength, ...options }: DetectionSettings,
): Promise<Quadrilateral[]> {
  const scale = sideLength / Math.max(image.width, image.height);
  const scaleSide = (length: number) =>
    Math.max(1, Math.round((length * scale) / INPUT_STRIDE)) * INPUT_STRIDE;
  // sharp filters when it scales down; paddleocr's bilinear resize drops thin strokes.
  const [{ runtime, detectionSession }, { data, width, height }] = await Promise.all([
    loadModels(),
    renderPipeline(
      createPipeline(image).resize(scaleSide(image.width), scaleSide(image.height), {
        fit: 'fill',
      }),
    ),
  ]);

  // paddleocr declares its own, looser copies of ONNX Runtime's types.
  const detector = new DetectionService(
    runtime as OrtModule,
    detectionSession as OrtInferenceSession,
    INPUT_NORMALIZATION,
  );
  const boxes = await detector.run(new Image(width, height, CHANNEL_COUNT, data), {
    ...options,
    inputShape: [CHANNEL_COUNT, height, width],
  });
  const scalePoint = ({ x, y }: Point) => ({
    x: (x * image.width) / width,
    y: (y * image.height) / height,
  });
  return boxes.flatMap(({ points }) => (points ? [mapQuad(points, scalePoint)] : []));
}
