import {
  DetectionService,
  type DetectionRuntimeOptions,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';
import { mapQuad, type Point, type Quadrilateral } from './geometry';
import { loadModels } from './models';
import { CHANNEL_COUNT, type RasterImage } from './photo';
import { createDetectorInput } from './textMap';

export interface DetectionSettings extends Pick<
  DetectionRuntimeOptions,
  'textPixelThreshold' | 'boxScoreThreshold' | 'unclipRatio' | 'dilationKernelSize'
> {
  /** The image's longer side is scaled to this many pixels for the detector. */
  sideLength: number;
}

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
  const { runtime, detectionSession } = await loadModels();
  const input = await createDetectorInput(image, sideLength);
  const { width, height } = input;

  // paddleocr declares its own, looser copies of ONNX Runtime's types.
  const detector = new DetectionService(
    runtime as OrtModule,
    detectionSession as OrtInferenceSession,
    INPUT_NORMALIZATION,
  );
  const boxes = await detector.run(input, {
    ...options,
    inputShape: [CHANNEL_COUNT, height, width],
  });
  const scalePoint = ({ x, y }: Point) => ({
    x: (x * image.width) / width,
    y: (y * image.height) / height,
  });
  return boxes.flatMap(({ points }) => (points ? [mapQuad(points, scalePoint)] : []));
}
