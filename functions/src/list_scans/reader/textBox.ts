/** The blank space at the left of a glyph's top and bottom rows, in heights of the capitals. */
export interface GlyphIndents {
  top: number;
  bottom: number;
}

/** A run of words with no wide gap, in the pixels of the straightened page. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  /** Halfway between the baseline and the top of the capitals. */
  centerY: number;
  /** The height of the capitals. Distances on a page are measured in this unit. */
  height: number;
  /** The mean thickness of the strokes, which is larger for bold text. */
  strokeWidth: number;
  /** The `strokeWidth` of each space-separated word of `text`, as a multiple of the box's. */
  wordWeights?: number[];
  firstGlyphIndents?: GlyphIndents;
  /** The recognizer's mean probability for the characters. */
  confidence: number;
  /** It is a tasting note that follows a name on the same line. */
  isNote?: boolean;
}

/** Stands for a glyph beside a number that the recognizer has no class for, such as `€`. */
export const UNREAD_GLYPH = '¤';

/** The digit that each letter stands for in a misread number. */
export const LOOK_ALIKE_DIGITS: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  a: '4',
  s: '5',
  b: '8',
  z: '2',
};
