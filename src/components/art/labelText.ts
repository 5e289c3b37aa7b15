import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

const MAX_LINE_COUNT = 3;
const MAX_WORD_COUNT = 6;
const MAX_WORD_LENGTH = 16;
const MAX_FONT_SIZE = 16;
const LINE_HEIGHT = 1.08;
/** From the center of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.35;
const COMPANY_SUFFIX = / (family )?(vineyards?|winery|wines|wine (cellars|company))$/i;

export interface TextBox {
  centerY: number;
  width: number;
  height: number;
}

/** In em, for a bold face. SVG text cannot be measured before it is drawn. */
function estimateCharacterWidth(character: string): number {
  if (/[ijlftrI .,'’-]/.test(character)) {
    return 0.42;
  }
  if (/[mwMW\u2e80-\uffff]/.test(character)) {
    return 1;
  }
  return character === character.toLowerCase() ? 0.65 : 0.78;
}

function splitWords(producer: string): string[] {
  const words = producer.replace(COMPANY_SUFFIX, '').match(/[^\s-]+-?/g) ?? [];
  return words
    .slice(0, MAX_WORD_COUNT)
    .map(word => truncate(word, { length: MAX_WORD_LENGTH, omission: '…' }));
}

function joinWords(words: string[]): string {
  return words.join(' ').replace(/- /g, '-');
}

/** Every way to wrap `words` into at most `lineCount` lines. */
function listWrappings(words: string[], lineCount: number): string[][] {
  const breakIndexes = lineCount > 1 ? range(1, words.length, 1) : [];
  return [
    [joinWords(words)],
    ...breakIndexes.flatMap(index =>
      listWrappings(words.slice(index), lineCount - 1).map(lines => [
        joinWords(words.slice(0, index)),
        ...lines,
      ]),
    ),
  ];
}

function fitFontSize(lines: string[], box: TextBox): number {
  const width = Math.max(...lines.map(line => sumBy([...line], estimateCharacterWidth)));
  return Math.min(MAX_FONT_SIZE, box.width / width, box.height / (lines.length * LINE_HEIGHT));
}

/** Wraps the producer's name so that it fills `box` at the largest font size. */
export function layOutLabelText(producer: string, box: TextBox) {
  const wrappings = listWrappings(splitWords(producer), MAX_LINE_COUNT);
  const lines = maxBy(wrappings, wrapping => fitFontSize(wrapping, box)) ?? [];
  const fontSize = fitFontSize(lines, box);
  const middleIndex = (lines.length - 1) / 2;
  return {
    fontSize,
    lines: lines.map((text, index) => ({
      text,
      baselineY: box.centerY + fontSize * ((index - middleIndex) * LINE_HEIGHT + BASELINE_OFFSET),
    })),
  };
}
