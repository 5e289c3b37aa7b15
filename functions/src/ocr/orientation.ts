import { sumBy } from 'lodash';

interface ScoredText {
  text: string;
  confidence: number;
}

/** Upside-down text never reads with this mean confidence. */
const UPRIGHT_CONFIDENCE = 0.87;

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Estimates the number of correctly read letters. */
export function measureLegibility(lines: ScoredText[]): number {
  return sumBy(lines, ({ text, confidence }) => countLetters(text) * confidence ** 4);
}

function measureConfidence(lines: ScoredText[]): number {
  const characterCount = sumBy(lines, ({ text }) => text.length);
  return sumBy(lines, ({ text, confidence }) => text.length * confidence) / characterCount;
}

/**
 * A line's shape gives its axis but not its direction. Calls `readSample` for the lines as traced
 * and, if they read poorly, rotated by 180 degrees. Returns the more legible sample.
 */
export async function readUprightSample<Sample extends { lines: ScoredText[] }>(
  readSample: (isReversed: boolean) => Promise<Sample>,
): Promise<Sample> {
  const forward = await readSample(false);
  if (forward.lines.length === 0 || measureConfidence(forward.lines) >= UPRIGHT_CONFIDENCE) {
    return forward;
  }
  const reversed = await readSample(true);
  return measureLegibility(reversed.lines) > measureLegibility(forward.lines) ? reversed : forward;
}
