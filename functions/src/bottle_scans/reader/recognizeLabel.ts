import { memoize } from 'lodash';
import type { MatchableWine } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { decodePhoto } from '../../ocr/photo';
import type { LabelRecognition } from '../../services/labelRecognition';
import { joinFragments } from './joinFragments';
import { selectBestReadings, type LabelLine } from './labelLayout';
import { createLabelReading } from './labelReading';
import { readLabelTerms } from './labelTerms';
import { readLabelPasses, type LabelPass } from './readLabelPasses';

const MAX_SIDE_LENGTH = 1600;

/** Stops at the first pass that gives a sure match, or a name with a grape, region or type. */
export async function matchPasses<Wine extends MatchableWine>(
  passes: AsyncIterable<LabelPass>,
  wines: readonly Wine[],
): Promise<LabelRecognition<Wine>> {
  const matcher = getWineMatcher(wines);
  const decodeFrames = memoize(matcher.decodeLine);
  const decodeLine = (line: LabelLine) => ({ ...line, ...decodeFrames(line.frames) });

  const matchPass = ({ lines, glassColors }: Omit<LabelPass, 'isHeadlinePending'>) => {
    const bestLines = selectBestReadings(lines);
    const bottleLines = bestLines.filter(line => line.isOnBottle).map(decodeLine);
    const terms = readLabelTerms(bottleLines);
    const { candidates, isConfident, wineryNames } = matcher.matchLabel({
      lines: bottleLines,
      otherLines: [...lines, ...joinFragments(bestLines)].map(decodeLine),
      terms,
      glassColors,
    });
    const reading = createLabelReading({ lines: bottleLines, terms, glassColors }, wineryNames);
    return { candidates, isConfident, reading };
  };

  let recognition = matchPass({ lines: [], glassColors: [] });
  for await (const pass of passes) {
    recognition = matchPass(pass);
    const { wineryName, region, type } = recognition.reading;
    const isReadingComplete = !pass.isHeadlinePending && wineryName && (region || type);
    if (recognition.isConfident || isReadingComplete) {
      break;
    }
  }
  return recognition;
}

/** Computes the first pass at once, and each later one on demand. */
async function startLabelPasses(image: Buffer): Promise<AsyncIterable<LabelPass>> {
  const passes = readLabelPasses(await decodePhoto(image, MAX_SIDE_LENGTH));
  const { value: firstPass } = await passes.next();
  async function* resumePasses() {
    yield firstPass;
    yield* passes;
  }
  return resumePasses();
}

export async function recognizeLabel<Wine extends MatchableWine>(
  image: Buffer,
  wines: readonly Wine[] | Promise<readonly Wine[]>,
): Promise<LabelRecognition<Wine>> {
  const [passes, loadedWines] = await Promise.all([startLabelPasses(image), wines]);
  return matchPasses(passes, loadedWines);
}
