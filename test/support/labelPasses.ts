import type { LabelPass } from '../../functions/src/bottle_scans/reader/readLabelPasses';
import { matchPasses } from '../../functions/src/bottle_scans/reader/recognizeLabel';
import type { MatchableWine } from '../../functions/src/matching/wineIndex';
import type { Frame } from '../../functions/src/ocr/recognition';

interface LineOptions {
  /** "[CT]our" is a "C" that the recognizer nearly read as a "T". */
  text: string;
  prominence?: number;
  confidence?: number;
  isOnBottle?: boolean;
  /** In pixels from the photo's center. Every line is 400 wide. */
  x?: number;
}

const MAX_LINE_HEIGHT = 100;

function createFrames(text: string): Frame[] {
  return [...text.matchAll(/\[(.)(.)\]|./g)].flatMap(([character, first, second]) => [
    first
      ? [
          { character: first, probability: 0.7 },
          { character: second, probability: 0.3 },
        ]
      : [{ character, probability: 1 }],
    [{ character: '', probability: 1 }],
  ]);
}

/** Builds one OCR pass over a label without a photo. The first line is the largest by default. */
export function createLabelPass(lines: (string | LineOptions)[]): LabelPass {
  const labelLines = lines.map((line, index) => {
    const {
      text,
      prominence = index === 0 ? 1 : 0.6,
      confidence = 0.99,
      isOnBottle = true,
      x = 0,
    }: LineOptions = typeof line === 'string' ? { text: line } : line;
    const frames = createFrames(text);
    return {
      text: frames.map(([{ character }]) => character).join(''),
      frames,
      characters: [],
      confidence,
      prominence,
      isOnBottle,
      x,
      y: index * MAX_LINE_HEIGHT,
      width: 400,
      height: prominence * MAX_LINE_HEIGHT,
    };
  });
  return {
    lines: labelLines,
    glassTone: 'hidden',
    isHeadlinePending: false,
  };
}

/** Runs everything after OCR on one pass. */
export function recognizeLines(
  lines: (string | LineOptions)[],
  { wines = [], glassTone = 'hidden' }: { wines?: MatchableWine[] } & Partial<LabelPass> = {},
) {
  async function* readPasses() {
    yield { ...createLabelPass(lines), glassTone };
  }
  return matchPasses(readPasses(), wines);
}
