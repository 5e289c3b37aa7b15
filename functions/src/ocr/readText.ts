import { sortBy } from 'lodash';
import { detectText, type DetectionSettings } from './detection';
import { getQuadCenter } from './geometry';
import type { RasterImage } from './photo';
import { recognizeLine, type RecognitionSettings, type TextLine } from './recognition';

export interface OcrSettings {
  detection: DetectionSettings;
  recognition?: RecognitionSettings;
}

/** Detects and reads every non-empty line of `image`, from top to bottom. */
export async function readText(image: RasterImage, settings: OcrSettings): Promise<TextLine[]> {
  const quads = await detectText(image, settings.detection);
  const lines: TextLine[] = [];
  for (const quad of quads) {
    lines.push(await recognizeLine(image, quad, settings.recognition));
  }
  return sortBy(
    lines.filter(line => line.text !== ''),
    line => getQuadCenter(line.quad).y,
  );
}
