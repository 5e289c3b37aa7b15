import type { MatchableWine } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { decodePhoto } from '../../ocr/photo';
import type { LabelRecognition } from '../../services/labelRecognition';
import { joinFragments } from './joinFragments';
import type { LabelLine } from './labelLayout';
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
  const decodeLine = (line: LabelLine) => ({ ...line, ...matcher.decodeLine(line.frames) });
  const decodedPasses: DecodedLabelLine[][] = [];
  const joinedLines: DecodedLabelLine[] = [];
  let match = matcher.matchLabel({ lines: [], excludedTypes: [] });
  for await (const { lines, excludedTypes } of passes) {
    decodedPasses.push(lines.map(decodeLine));
    // A joined line only suggests tokens; its words are already those of its fragments.
    joinedLines.push(...joinFragments(lines).map(line => ({ ...decodeLine(line), words: [] })));
    match = matcher.matchLabel({ lines: [...decodedPasses.flat(), ...joinedLines], excludedTypes });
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
