import { sumBy } from 'lodash';

interface ScoredText {
  text: string;
  confidence: number;
}

const MIN_CLEAR_CONFIDENCE = 0.9;
/** A line with this confidence has no misread letter: Taberner is not Cabernet. */
export const MIN_EXACT_CONFIDENCE = 0.95;
/** Upside-down text never has this share of its letters clearly read. */
const UPRIGHT_CLEAR_SHARE = 0.25;

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Estimates the number of correctly read letters. */
export function measureLegibility(lines: ScoredText[]): number {
  return sumBy(lines, ({ text, confidence }) => countLetters(text) * confidence ** 4);
}

export function isClearlyRead({ confidence }: ScoredText): boolean {
  return confidence >= MIN_CLEAR_CONFIDENCE;
}

function isUpright(lines: ScoredText[]): boolean {
  const sumLetters = (someLines: ScoredText[]) => sumBy(someLines, line => countLetters(line.text));
  return sumLetters(lines.filter(isClearlyRead)) > UPRIGHT_CLEAR_SHARE * sumLetters(lines);
}

/**
 * A line's shape gives its axis but not its direction. Calls `readSample` for the lines as traced
 * and, if they read poorly, rotated by 180 degrees. Returns the more legible sample.
 */
export async function readUprightSample<Sample extends { lines: ScoredText[] }>(
  readSample: (isReversed: boolean) => Promise<Sample>,
): Promise<Sample> {
  const forward = await readSample(false);
  if (forward.lines.length === 0 || isUpright(forward.lines)) {
    return forward;
  }
  const reversed = await readSample(true);
  return measureLegibility(reversed.lines) > measureLegibility(forward.lines) ? reversed : forward;
}
