import { max } from 'lodash';
import { getMedian } from '../statistics';
import { UNREAD_GLYPH } from '../textBox';
import type { InkCell } from './inkProfile';

export interface PositionedCharacter {
  character: string;
  /** The strip column at which the recognizer emitted the character. */
  column: number;
}

/** The extra gap that makes a space, in heights of the capitals. */
const WORD_GAP = 0.25;
/** Tabular digits such as 1 have wide margins, so a space inside a number needs a wider gap. */
const NUMBER_GAP = 0.5;
/** From this usual gap between letters, the text is letter-spaced. */
const LETTER_SPACING = 0.28;
/** Ink this far beyond the center of an outer digit belongs to another glyph. */
const UNREAD_GLYPH_DISTANCE = 0.95;

/**
 * Joins the recognized characters into text. The recognizer drops spaces, adds them to
 * letter-spaced headings and skips currency signs; the gaps in the cell's ink correct all three.
 */
export function spellCell(
  characters: PositionedCharacter[],
  { start, end, glyphs, height }: Pick<InkCell, 'start' | 'end' | 'glyphs' | 'height'>,
): string {
  const gaps = glyphs.slice(1).map((glyph, index) => {
    const gapStart = glyphs[index].end;
    return { center: (gapStart + glyph.start) / 2, width: (glyph.start - gapStart) / height };
  });
  const letters = characters
    .map((letter, index) => ({ ...letter, isAfterSpace: characters[index - 1]?.character === ' ' }))
    .filter(({ character }) => character !== ' ')
    .map((letter, index, allLetters) => {
      const previous = allLetters[index - 1] ?? letter;
      const gapsBefore = gaps.filter(
        gap => gap.center > previous.column && gap.center <= letter.column,
      );
      const isInNumber = /^[\d.,'’]{2}$/.test(previous.character + letter.character);
      return { ...letter, isInNumber, gap: max(gapsBefore.map(gap => gap.width)) ?? 0 };
    });

  const letterGap = letters.length > 3 ? getMedian(letters.slice(1).map(({ gap }) => gap)) : 0.1;
  const isLetterSpaced = letterGap >= LETTER_SPACING;
  return letters
    .map(({ character, column, gap, isAfterSpace, isInNumber }, index) => {
      const isBesideSpace = [letters[index - 1], letters[index + 1]].some(
        neighbor => neighbor?.isAfterSpace && neighbor.gap < letterGap + WORD_GAP,
      );
      const isWideGap = gap >= letterGap + (isInNumber ? NUMBER_GAP : WORD_GAP);
      const hasSpace = isLetterSpaced ? isWideGap : isAfterSpace || (isWideGap && !isBesideSpace);
      const markUnreadGlyph = (isOuter: boolean, distance: number) =>
        isOuter && /\d/.test(character) && distance > UNREAD_GLYPH_DISTANCE * height
          ? UNREAD_GLYPH
          : '';
      return [
        hasSpace && index > 0 ? ' ' : '',
        markUnreadGlyph(index === 0, column - start),
        character,
        markUnreadGlyph(index === letters.length - 1, end - column),
      ].join('');
    })
    .join('');
}
