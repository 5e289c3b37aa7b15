import type { LabelRecognitionService } from '../services/labelRecognition';

/** Reads labels with PP-OCRv4. The native libraries and the models load on the first photo. */
export function createOcrLabelRecognitionService(): LabelRecognitionService {
  return {
    async recognizeLabel(image, wines) {
      const { recognizeLabel } = await import('./reader/recognizeLabel');
      return recognizeLabel(image, wines);
    },
  };
}
