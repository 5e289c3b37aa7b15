import type { MatchableWine } from '../matching/wineIndex';
import { getWineMatcher } from '../matching/wineMatcher';
import { decodePhoto } from '../ocr/photo';
import type { LabelRecognition } from '../services/labelRecognition';
import { createLabelReading } from './labelReading';
import type { DecodedLabelLine } from './nameBlocks';
import { readLabelPasses, type LabelPass } from './readLabelPasses';

const MAX_SIDE_LENGTH = 1600;

/** Matches the lines of all passes so far, and stops at the first pass that leaves no doubt. */
export async function matchPasses<Wine extends MatchableWine>(
  passes: AsyncIterable<LabelPass>,
  wines: readonly Wine[],
): Promise<LabelRecognition<Wine>> {
  const matcher = getWineMatcher(wines);
  const decodedPasses: DecodedLabelLine[][] = [];
  let match = matcher.matchLabel({ lines: [], isPale: false });
  for await (const { lines, isPale } of passes) {
    decodedPasses.push(lines.map(line => ({ ...line, ...matcher.decodeLine(line.frames) })));
    match = matcher.matchLabel({ lines: decodedPasses.flat(), isPale });
    if (match.isConfident) {
      break;
    }
  }
  const wineryNames = match.candidates.map(wine => wine.wineryName);
  return { ...match, reading: createLabelReading(decodedPasses, wineryNames) };
}

export async function recognizeLabel<Wine extends MatchableWine>(
  image: Buffer,
  wines: readonly Wine[],
): Promise<LabelRecognition<Wine>> {
  return matchPasses(readLabelPasses(await decodePhoto(image, MAX_SIDE_LENGTH)), wines);
}
