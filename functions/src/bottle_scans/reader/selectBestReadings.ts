import { countBy, maxBy, meanBy, orderBy, sumBy } from 'lodash';
import { isClearlyRead } from '../../ocr/orientation';
import { isCoveredBy, type LabelLine } from './labelLayout';
import type { DecodedLabelLine } from './lineRoles';
import { findTerms, isGrapeOrRegion } from './lineTerms';

const MIN_TEXT_CONFIDENCE = 0.6;
const MIN_CONSENSUS_READING_COUNT = 3;
/** The share of readings that must have a character. The recognizer drops more than it inserts. */
const MIN_CHARACTER_SUPPORT = 0.3;

function countSharedCharacters(first: string, second: string): number {
  const secondCounts = countBy(second);
  return sumBy(Object.entries(countBy(first)), ([character, count]) =>
    Math.min(count, secondCounts[character] ?? 0),
  );
}

/** Gives `line` the text that agrees best with all of its readings among `lines`. */
function applyConsensus(line: LabelLine, lines: LabelLine[]): LabelLine {
  const readings = lines.filter(other => isCoveredBy(line, other) && isCoveredBy(other, line));
  if (readings.length < MIN_CONSENSUS_READING_COUNT) {
    return line;
  }
  const measureSupport = ({ text }: LabelLine) =>
    meanBy(readings, other => countSharedCharacters(text, other.text)) -
    MIN_CHARACTER_SUPPORT * text.length;
  const { text, characters, frames } = maxBy(readings, measureSupport) ?? line;
  return { ...line, text, characters, frames, confidence: meanBy(readings, 'confidence') };
}

/** Drops noise, and keeps one of the readings that several passes have of each line. */
export function selectBestReadings(lines: LabelLine[]): LabelLine[] {
  const rankedLines = orderBy(
    lines.filter(line => line.confidence >= MIN_TEXT_CONFIDENCE),
    ({ text, confidence }) => text.length * confidence ** 2,
    'desc',
  );
  const selectedLines: LabelLine[] = [];
  for (const line of rankedLines) {
    if (!selectedLines.some(other => isCoveredBy(line, other) || isCoveredBy(other, line))) {
      selectedLines.push(line);
    }
  }
  return lines
    .filter(line => selectedLines.includes(line))
    .map(line => applyConsensus(line, rankedLines));
}

/** Of the readings of a doubtful line, one that spells a grape or a region is more likely right. */
export function preferTermReading(
  line: DecodedLabelLine,
  lines: DecodedLabelLine[],
): DecodedLabelLine {
  const readings = lines.filter(
    other => other.confidence >= MIN_TEXT_CONFIDENCE && isCoveredBy(line, other),
  );
  const termReading = isClearlyRead(line)
    ? line
    : [line, ...readings].find(reading => findTerms([reading]).some(isGrapeOrRegion));
  return termReading ? { ...termReading, prominence: line.prominence } : line;
}
