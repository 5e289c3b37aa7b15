import { memoize } from 'lodash';
import { formatWineTitle } from '@corklight/core/wine';
import type { MatchableWine } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { loadModels } from '../../ocr/models';
import { decodePhoto } from '../../ocr/photo';
import type { LabelRecognition } from '../../services/labelRecognition';
import { getOriginsByProducer } from './gazetteer/gazetteer';
import { joinFragments } from './joinFragments';
import type { LabelLine } from './labelLayout';
import { createLabelReading, type LabelContent } from './labelReading';
import { readLabelTerms } from './labelTerms';
import { estimateTypes } from './labelTypes';
import { isGrapeOrRegion } from './lineTerms';
import { findNameBlocks } from './nameBlocks';
import { findNonWineProduct, isNonWineTitle } from './nonWineProduct';
import { readLabelPasses, type LabelPass } from './readLabelPasses';
import { preferTermReading, selectBestReadings } from './selectBestReadings';

const MAX_SIDE_LENGTH = 1600;
const MIN_LEGIBLE_NAME_CONFIDENCE = 0.8;

/** True if the label has given a legible name, and a grape or a region. */
function isComplete({ lines, terms }: LabelContent): boolean {
  return (
    terms.some(isGrapeOrRegion) &&
    findNameBlocks(lines).some(block => block.confidence >= MIN_LEGIBLE_NAME_CONFIDENCE)
  );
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
 * Stops at the first pass that gives an exact match, or a name with a grape or region and no
 * candidate with a part of its title still unread.
 */
export async function matchPasses<Wine extends MatchableWine>(
  passes: AsyncIterable<LabelPass>,
  wines: readonly Wine[],
): Promise<LabelRecognition<Wine>> {
  const matcher = getWineMatcher(wines);
  const decodeFrames = memoize(matcher.decodeLine);
  const decodeLine = (line: LabelLine) => ({ ...line, ...decodeFrames(line.frames) });

  const matchPass = ({ lines, glassTone }: Pick<LabelPass, 'lines' | 'glassTone'>) => {
    const bestLines = selectBestReadings(lines);
    const readings = lines.map(decodeLine);
    const bottleLines = bestLines
      .filter(line => line.isOnBottle)
      .map(line => preferTermReading(decodeLine(line), readings));
    const terms = readLabelTerms(bottleLines);
    const region = terms.find(term => term.kind === 'region');
    const match = matcher.matchLabel({
      lines: bottleLines,
      otherLines: [...readings, ...joinFragments(bestLines).map(decodeLine)],
      terms,
      types: estimateTypes({ region: region?.name }, terms, glassTone),
    });
    return { content: { lines: bottleLines, terms, glassTone }, match };
  };

  let { content, match } = matchPass({ lines: [], glassTone: 'hidden' });
  for await (const pass of passes) {
    ({ content, match } = matchPass(pass));
    const needsNextPass = pass.isHeadlinePending || match.hasMissingPart;
    if (match.isExact || (!needsNextPass && isComplete(content))) {
      break;
    }
  }
  const recognition = {
    candidates: match.candidates,
    isConfident: match.isConfident,
    reading: createLabelReading(content, match.namedWineryWines),
    nonWineProduct: findNonWineProduct(content.lines, content.terms),
  };
  return recognition.nonWineProduct ? removeWineAnswers(recognition) : recognition;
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
  // On a new instance, the main thread builds its tables while the workers read the photo.
  const preparation = Promise.resolve(wines).then(list => {
    getWineMatcher(list).prepareLexicons();
    getOriginsByProducer();
  });
  const [passes, loadedWines] = await Promise.all([startLabelPasses(image), wines, preparation]);
  return matchPasses(passes, loadedWines);
}
