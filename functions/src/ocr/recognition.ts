import { meanBy } from 'lodash';
import type { Quadrilateral } from './geometry';
import { createLineTensor } from './lineTensor';
import { loadModels, runModel } from './models';
import type { RasterImage } from './photo';

export interface RecognitionSettings {
  /** Horizontal stretch of the line. Below 1 is faster; above 1 separates narrow letters. */
  widthScale: number;
}

export interface CharacterProbability {
  /** Empty for the CTC blank. */
  character: string;
  probability: number;
}

export interface RecognizedCharacter extends CharacterProbability {
  /** The character's center, from 0 at the start of the line to 1 at its end. */
  position: number;
}

export interface TextLine {
  text: string;
  /** The mean probability of the characters; 0 for an empty line. */
  confidence: number;
  quad: Quadrilateral;
  characters: RecognizedCharacter[];
}

/**
 * Reads the line inside `quad`. Decoding considers Latin classes only: paddleocr's allowlist drops
 * a letter that the model mistakes for a Chinese character, where this takes the best Latin one.
 */
export async function recognizeLine(
  image: RasterImage,
  quad: Quadrilateral,
  { widthScale }: RecognitionSettings = { widthScale: 1 },
): Promise<TextLine> {
  const { classCount, latinClasses } = await loadModels();
  const { data, dimensions } = createLineTensor(image, quad, widthScale);
  const probabilities = await runModel('recognitionSession', data, dimensions);

  const frameCount = probabilities.length / classCount;
  const characters: RecognizedCharacter[] = [];
  let previousCharacter = '';
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    let best: CharacterProbability = { character: '', probability: 0 };
    for (const { character, classIndex } of latinClasses) {
      const probability = probabilities[frameIndex * classCount + classIndex] ?? 0;
      if (probability > best.probability) {
        best = { character, probability };
      }
    }
    if (best.character !== '' && best.character !== previousCharacter) {
      characters.push({ ...best, position: (frameIndex + 0.5) / frameCount });
    }
    previousCharacter = best.character;
  }

  const text = characters
    .map(({ character }) => character)
    .join('')
    .trim();
  return { text, confidence: text ? meanBy(characters, 'probability') : 0, quad, characters };
}
