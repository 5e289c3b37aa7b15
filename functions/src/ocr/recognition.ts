import { meanBy, times } from 'lodash';
import { type TextBand } from './geometry';
import { createLineTensor } from './lineTensor';
import { loadModels } from './models';
import type { RasterImage } from './photo';

export interface RecognitionSettings {
  /** Horizontal stretch of the line. Below 1 is faster; above 1 separates narrow letters. */
  widthScale: number;
  /** The input's rows, from 33 to the default of 48. Fewer are faster. */
  lineHeight?: number;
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

/** The plausible characters of one time step, most probable first. */
export type Frame = CharacterProbability[];

export interface RecognizedText {
  text: string;
  /** The mean probability of the characters; 0 for an empty line. */
  confidence: number;
  characters: RecognizedCharacter[];
  frames: Frame[];
}

const MIN_ALTERNATIVE_PROBABILITY = 1e-4;

function decodeFrames(frames: Frame[]): RecognizedText {
  const characters = frames.flatMap(([best], index) =>
    best.character === '' || best.character === frames[index - 1]?.[0].character
      ? []
      : [{ ...best, position: (index + 0.5) / frames.length }],
  );
  const text = characters
    .map(({ character }) => character)
    .join('')
    .trim();
  return { text, confidence: text ? meanBy(characters, 'probability') : 0, characters, frames };
}

/** Reads the text in `band`. The model also knows Chinese; only its Latin classes are decoded. */
export async function recognizeBand(
  image: RasterImage,
  band: TextBand,
  { widthScale, lineHeight }: RecognitionSettings = { widthScale: 1 },
): Promise<RecognizedText> {
  const { runRecognizer, latinClasses } = await loadModels();
  const classCount = latinClasses.length;
  const { data, dimensions } = createLineTensor(image, band, widthScale, lineHeight);
  const probabilities = await runRecognizer(data, dimensions);
  const frames = times(probabilities.length / classCount, frameIndex => {
    const frame: Frame = [];
    for (let column = 0; column < classCount; column++) {
      const { character } = latinClasses[column];
      const probability = probabilities[frameIndex * classCount + column];
      if (probability >= MIN_ALTERNATIVE_PROBABILITY || character === '') {
        frame.push({ character, probability });
      }
    }
    return frame.sort((first, second) => second.probability - first.probability);
  });
  return decodeFrames(frames);
}
