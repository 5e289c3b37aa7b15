import { max, sum, sumBy } from 'lodash';
import type { Frame } from '../../../ocr/recognition';
import { getMedian } from '../statistics';
import { LOOK_ALIKE_DIGITS, UNREAD_GLYPH } from '../textBox';
import type { InkCell, Span } from './inkProfile';

export interface CellCharacter {
  character: string;
  /** The strip column at which the recognizer emitted the character. */
  column: number;
  /** Every character that was plausible at that column, most probable first. */
  alternatives: Frame;
}

export interface SpelledWord extends Span {
  text: string;
}

type CellShape = Pick<InkCell, 'start' | 'end' | 'glyphs' | 'height'>;

/** The extra gap that makes a space, in heights of the capitals. */
const WORD_GAP = 0.25;
/** Tabular digits such as 1 have wide margins, so a space inside a number needs a wider gap. */
const NUMBER_GAP = 0.5;
const USUAL_LETTER_GAP = 0.13;
/** From this usual gap between letters, the text is letter-spaced. */
const LETTER_SPACING = 0.28;
/** Ink this far beyond the center of an outer digit belongs to another glyph. */
const UNREAD_GLYPH_DISTANCE = 0.8;
/** The size of the digit 1, in heights of the capitals. */
const MAX_ONE_WIDTH = 0.5;
const MIN_ONE_HEIGHT = 0.85;
const MIN_SIGN_PROBABILITY = 0.006;
/** Two or more digits that are not a year. */
const AMOUNT_PATTERN = /^(?!(?:19|20)\d\d$)\d[\d.,]*\d$/;
/** Numbers in which blurred or old-style digits were read as letters. */
const MISREAD_NUMBER_PATTERNS = [
  // After a currency sign: "$ll0", "e7s".
  /^(?:[$£]|[EeCc](?=s?\d))[\dSsIilOoB.,]+$/,
  // Before a euro sign: "2SE".
  /^(?:\d[\dSIlOoB]{1,2}|[SIl]\d|SS)[€Ee]$/,
  // With cents: "2A.50", "I2,5o".
  /^[$£EL]?[\dSIlOoBbA]{1,3}[.,](?:\d[\dOo]|[OoSs]\d)[€EeC]?$/,
  // "4,5O", "I2", "2oi1".
  /^(?:\d[\dSIOoB.,]*[\dSOoB%]|[Il]\d+|\ds|2[0Oo][\dIilOo]{2}|z[0o][\do]{2})$/,
];

/** Splits at the gaps in the ink: the recognizer drops spaces, and adds them to spaced letters. */
function splitWords(characters: CellCharacter[], { glyphs, height }: CellShape): CellCharacter[][] {
  const gaps = glyphs.slice(1).map((glyph, index) => ({
    center: (glyphs[index].end + glyph.start) / 2,
    width: (glyph.start - glyphs[index].end) / height,
  }));
  const letters = characters
    .map((letter, index) => ({ ...letter, isAfterSpace: characters[index - 1]?.character === ' ' }))
    .filter(({ character }) => character !== ' ')
    .map((letter, index, allLetters) => {
      const previous = allLetters[index - 1] ?? letter;
      const gapsBefore = gaps.filter(
        ({ center }) => center > previous.column && center <= letter.column,
      );
      const widths = gapsBefore.map(({ width }) => width);
      const isInNumber = /^[\d.,'’]{2}$/.test(previous.character + letter.character);
      return { ...letter, isInNumber, gap: (isInNumber ? sum(widths) : max(widths)) ?? 0 };
    });
  const letterGap =
    letters.length > 3 ? getMedian(letters.slice(1).map(({ gap }) => gap)) : USUAL_LETTER_GAP;
  const wordGap =
    WORD_GAP + (letterGap >= LETTER_SPACING ? letterGap : Math.min(letterGap, USUAL_LETTER_GAP));

  const words: CellCharacter[][] = [];
  letters.forEach((letter, index) => {
    const isWideGap = letter.gap >= (letter.isInNumber ? letterGap + NUMBER_GAP : wordGap);
    // Columns are approximate, so the gap of a recognized space can fall one letter off.
    const isBesideSpace = [letters[index - 1], letters[index + 1]].some(
      neighbor => neighbor?.isAfterSpace && neighbor.gap < letterGap + WORD_GAP,
    );
    const isLetterSpaced = letterGap >= LETTER_SPACING && !letter.isInNumber;
    const startsWord = isLetterSpaced
      ? isWideGap
      : letter.isAfterSpace || (isWideGap && !isBesideSpace);
    if (index === 0 || startsWord) {
      words.push([]);
    }
    words[words.length - 1].push(letter);
  });
  return words;
}

/** The bar of "11 | 41" is read as a 1 or a letter, but it is taller than they are. */
function restoreBar(letter: CellCharacter, { glyphs, height }: CellShape): CellCharacter {
  const isBar =
    /[1Il]/.test(letter.character) &&
    glyphs.some(
      (glyph, index) =>
        Math.abs(glyph.start - letter.column) < 0.4 * height &&
        glyph.end - glyph.start < 0.3 * height &&
        glyph.height > 1.12 * height &&
        glyph.start - (glyphs[index - 1]?.end ?? glyph.start) > WORD_GAP * height &&
        (glyphs[index + 1]?.start ?? glyph.end) - glyph.end > WORD_GAP * height,
    );
  return isBar ? { ...letter, character: '|' } : letter;
}

/** The recognizer can merge the narrow digits of "11" into one, which it places between them. */
function restoreDoubleOne(
  letter: CellCharacter,
  letters: CellCharacter[],
  { glyphs, height }: CellShape,
) {
  const isNear = (column: number) => Math.abs(column - letter.column) < MAX_ONE_WIDTH * height;
  const isOne = (glyph: CellShape['glyphs'][number]) =>
    glyph.end - glyph.start <= MAX_ONE_WIDTH * height && glyph.height >= MIN_ONE_HEIGHT * height;
  const ones = glyphs.filter(glyph => isOne(glyph) && isNear((glyph.start + glyph.end) / 2));
  const printedLetters = letters.filter(({ character }) => character !== ' ');
  const isMerged =
    letter.character === '1' &&
    ones.length === 2 &&
    Math.abs(ones[0].end - ones[0].start - (ones[1].end - ones[1].start)) <= 1 &&
    printedLetters.length === glyphs.length - 1 &&
    printedLetters.every(
      other =>
        other === letter || Math.abs(other.column - letter.column) > UNREAD_GLYPH_DISTANCE * height,
    );
  return isMerged ? [letter, letter] : [letter];
}

/** A real digit leaves the letters that resemble € and £ next to no probability. */
function isSignReadAsDigit({ alternatives }: CellCharacter, digitCount: number): boolean {
  const lookAlikes = alternatives.filter(({ character }) => /[Eef€£]/.test(character));
  const minProbability = digitCount > 2 ? MIN_SIGN_PROBABILITY : 5 * MIN_SIGN_PROBABILITY;
  return sumBy(lookAlikes, 'probability') >= minProbability;
}

/** True if there is room for a skipped glyph before the last two digits, as in "23€00". */
function hasGlyphBeforeCents(word: CellCharacter[], height: number): boolean {
  const [units, tenths, hundredths] = word.slice(-3).map(({ column }) => column);
  return tenths - units > Math.max(height, 1.6 * (hundredths - tenths));
}

function spellWord(word: CellCharacter[], height: number): string {
  const text = word.map(({ character }) => character).join('');
  if (/^\d{3,}$/.test(text) && hasGlyphBeforeCents(word, height)) {
    return text.slice(0, -2) + UNREAD_GLYPH + text.slice(-2);
  }
  if (AMOUNT_PATTERN.test(text)) {
    return text.replace(/^[256]|[068]$|6(?=\d\d$)/g, (digit, index) =>
      isSignReadAsDigit(word[index], text.length) ? UNREAD_GLYPH : digit,
    );
  }
  const findBestDigit = (letter: string, index: number) =>
    word[index].alternatives.find(({ character }) => /\d/.test(character))?.character ??
    LOOK_ALIKE_DIGITS[letter.toLowerCase()];
  return MISREAD_NUMBER_PATTERNS.some(pattern => pattern.test(text))
    ? text.replace(/[oilasbz]/gi, findBestDigit)
    : text;
}

/** The recognizer skips long dashes. One is a flat glyph that stands alone between two words. */
function findDash(start: number, end: number, { glyphs, height }: CellShape): Span | undefined {
  const [glyph, ...otherGlyphs] = glyphs.filter(span => span.start > start && span.end < end);
  const isFlat = glyph && glyph.end - glyph.start > Math.max(2 * glyph.height, WORD_GAP * height);
  return isFlat && otherGlyphs.length === 0 ? glyph : undefined;
}

/** Groups the recognized characters into words, corrected by the ink of their cell. */
export function spellCell(characters: CellCharacter[], cell: CellShape): SpelledWord[] {
  const words = splitWords(
    characters
      .map((letter, index) =>
        /[\d ]/.test(characters[index - 1]?.character ?? '') ? restoreBar(letter, cell) : letter,
      )
      .flatMap(letter => restoreDoubleOne(letter, characters, cell)),
    cell,
  );
  const markUnreadGlyph = ({ character, column }: CellCharacter, edge: number) =>
    /\d/.test(character) && Math.abs(column - edge) > UNREAD_GLYPH_DISTANCE * cell.height
      ? UNREAD_GLYPH
      : '';
  return words.flatMap((word, index) => {
    const [first, last] = [word[0], word[word.length - 1]];
    const nextWord = words.at(index + 1);
    const text =
      (index === 0 ? markUnreadGlyph(first, cell.start) : '') +
      spellWord(word, cell.height) +
      (nextWord ? '' : markUnreadGlyph(last, cell.end));
    const dash = nextWord && findDash(last.column, nextWord[0].column, cell);
    return [
      { text, start: Math.round(first.column), end: Math.round(last.column) },
      ...(dash ? [{ ...dash, text: '-' }] : []),
    ];
  });
}
