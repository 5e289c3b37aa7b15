import { memoize } from 'lodash';
import { formatWineTitle } from '@corklight/core/wine';
import type { MatchableWine } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { loadModels } from '../../ocr/models';
import { decodePhoto } from '../../ocr/photo';
import type { LabelRecognition } from '../../services/labelRecognition';
import { joinFragments } from './joinFragments';
import type { LabelLine } from './labelLayout';
import { createLabelReading } from './labelReading';
import { findStatedType } from './labelStyle';
import { readLabelTerms } from './labelTerms';
import type { DecodedLabelLine } from './lineRoles';
import { findNameBlocks } from './nameBlocks';
import { findNonWineProduct, isNonWineTitle } from './nonWineProduct';
import { readLabelPasses, type LabelPass } from './readLabelPasses';
import { selectBestReadings } from './selectBestReadings';

const MAX_SIDE_LENGTH = 1600;
const MIN_LEGIBLE_NAME_CONFIDENCE = 0.8;

function hasLegibleName(lines: DecodedLabelLine[]): boolean {
  return findNameBlocks(lines).some(block => block.confidence >= MIN_LEGIBLE_NAME_CONFIDENCE);
}

/** A maker's grappa is not their wine. Only the catalog's listing of the grappa itself remains. */
function removeWineAnswers<Wine extends MatchableWine>(
  recognition: LabelRecognition<Wine>,
): LabelRecognition<Wine> {
  const candidates = recognition.candidates.filter(wine => isNonWineTitle(formatWineTitle(wine)));
  return {
    ...recognition,
    candidates,
    isConfident: recognition.isConfident && candidates[0] === recognition.candidates[0],
    reading: { ...recognition.reading, styleId: null },
  };
}

/**
 * Stops at the first pass that gives a sure match, or a name with a grape, region or type and no
 * candidate whose producer is still unread.
 */
export async function matchPasses<Wine extends MatchableWine>(
  passes: AsyncIterable<LabelPass>,
  wines: readonly Wine[],
): Promise<LabelRecognition<Wine>> {
  const matcher = getWineMatcher(wines);
  const decodeFrames = memoize(matcher.decodeLine);
  const decodeLine = (line: LabelLine) => ({ ...line, ...decodeFrames(line.frames) });

  const matchPass = ({ lines, glassColors }: Pick<LabelPass, 'lines' | 'glassColors'>) => {
    const bestLines = selectBestReadings(lines);
    const bottleLines = bestLines.filter(line => line.isOnBottle).map(decodeLine);
    const terms = readLabelTerms(bottleLines);
    const { candidates, isConfident, namedWineryWines } = matcher.matchLabel({
      lines: bottleLines,
      otherLines: [...lines, ...joinFragments(bestLines)].map(decodeLine),
      terms,
      statedType: findStatedType(terms, glassColors),
      glassColors,
    });
    const reading = createLabelReading(
      { lines: bottleLines, terms, glassColors },
      namedWineryWines,
    );
    const isDescribed = reading.type !== null || terms.some(term => term.kind === 'region');
    const nonWineProduct = findNonWineProduct(bottleLines, terms);
    const recognition = { candidates, isConfident, reading, nonWineProduct };
    return {
      recognition: nonWineProduct ? removeWineAnswers(recognition) : recognition,
      isComplete: hasLegibleName(bottleLines) && isDescribed,
      isProducerUnread: candidates.length > 0 && !namedWineryWines.includes(candidates[0]),
    };
  };

  let match = matchPass({ lines: [], glassColors: [] });
  for await (const pass of passes) {
    match = matchPass(pass);
    // Below a large cuvée or vineyard, the producer is often in small print.
    const needsNextPass =
      pass.isHeadlinePending || (pass.isHighResolution && match.isProducerUnread);
    if (match.recognition.isConfident || (match.isComplete && !needsNextPass)) {
      break;
    }
  }
  return match.recognition;
}

/** Computes the first pass at once, and each later one on demand. */
async function startLabelPasses(image: Buffer): Promise<AsyncIterable<LabelPass>> {
  const [photo] = await Promise.all([decodePhoto(image, MAX_SIDE_LENGTH), loadModels()]);
  const passes = readLabelPasses(photo);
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
  // On a new instance, the main thread builds the lexicons while the workers read the photo.
  const preparation = Promise.resolve(wines).then(list => getWineMatcher(list).prepareLexicons());
  const [passes, loadedWines] = await Promise.all([startLabelPasses(image), wines, preparation]);
  return matchPasses(passes, loadedWines);
}
