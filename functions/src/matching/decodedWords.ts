import { distance } from 'fastest-levenshtein';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import type { Slot } from './characterLattice';
import type { LexiconEntry } from './lexicon';
import type { WordAlignment } from './spotWords';
import { listTerms, tokenizeWineText } from './wineTokens';

export interface DecodedWord {
  /** As recognized. */
  text: string;
  /** The spaces and punctuation before the word. */
  separator: string;
  /** The tokens of the lexicon entry that `text` spells, or else its own. */
  tokens: string[];
  /** `tokens`, and those of each entry that `text` may be a misreading or a part of. */
  readings: string[][];
}

interface WordSpan {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  entry?: LexiconEntry;
  /** True if the span is too short or inexact to count as a word with no space around it. */
  isFragment: boolean;
}

/** Each correction beyond one in this many letters needs MIN_CORRECTION_NET_GAIN again. */
const LETTERS_PER_CORRECTION = 6;
/** A short word in clear print lacks this gain, so that Merlet does not become Merlot. */
const MIN_CORRECTION_NET_GAIN = 4;
const MIN_EMBEDDED_WORD_LENGTH = 6;
/** Any garbled name resembles some short word. */
const MIN_MISREAD_WORD_LENGTH = 7;
export const MAX_MISREAD_SHARE = 0.3;
const MIN_TRUNCATED_LETTER_COUNT = 4;
/** With more, a grower called Vignon would be a Sauvignon. */
const MAX_RESTORED_LETTER_COUNT = 2;
const WORD_ENDING_PATTERN = /^[aeiouy][lmn]?$/i;

/** Returns the long `readings` of a word that it is a part of, or differs from in few letters. */
export function listCloseReadings({ text, readings }: DecodedWord): string[][] {
  const letters = tokenizeText(text).join('');
  return readings.filter(reading => {
    const spelling = reading.join('');
    return (
      spelling.length >= MIN_MISREAD_WORD_LENGTH &&
      (spelling.includes(letters) ||
        distance(spelling, letters) <= MAX_MISREAD_SHARE * spelling.length)
    );
  });
}

function getSpanText(slots: Slot[], startIndex: number, endIndex: number): string {
  return slots
    .slice(startIndex, endIndex)
    .map((slot, index) => (index > 0 ? slot.separator : '') + slot.character)
    .join('');
}

/** The bottle's edge hides the outer letters of a line: "YRAH", "AMPAGN". */
function isCutByLineEnd(
  letters: string,
  spelling: string,
  startsLine: boolean,
  endsLine: boolean,
): boolean {
  return (
    spelling.includes(letters) &&
    (startsLine || spelling.startsWith(letters)) &&
    (endsLine || spelling.endsWith(letters))
  );
}

function createAlignedSpan(
  slots: Slot[],
  { startIndex, endIndex, entry, gain }: WordAlignment,
): WordSpan {
  const letters = tokenizeText(getSpanText(slots, startIndex, endIndex)).join('');
  const editCount = distance(letters, entry.spelling);
  const excessEditCount = Math.max(
    0,
    editCount - Math.floor(entry.spelling.length / LETTERS_PER_CORRECTION),
  );
  // A rare word pays its cost twice, so that the name Mustela does not become a Mistela.
  const minNetGain = Math.max(entry.cost, (1 + excessEditCount) * MIN_CORRECTION_NET_GAIN);
  const isTruncated =
    letters.length >= MIN_TRUNCATED_LETTER_COUNT &&
    isCutByLineEnd(letters, entry.spelling, startIndex === 0, endIndex === slots.length) &&
    listTerms(entry.tokens).some(({ kind }) => kind === 'grape' || kind === 'region');
  const isMostlyVisible =
    !entry.spelling.includes(letters) || editCount <= MAX_RESTORED_LETTER_COUNT;
  const isCorrectable = isMostlyVisible && (isTruncated || gain - entry.cost >= minNetGain);
  return {
    startIndex,
    endIndex,
    entry: editCount === 0 || isCorrectable ? entry : undefined,
    isFragment: editCount > 0 || letters.length < MIN_EMBEDDED_WORD_LENGTH,
  };
}

/** True for the "al" of "Portal", which is a function word too, but not for the "en" of "Misen". */
function isWordEnding(span: WordSpan, previous: WordSpan, slots: Slot[]): boolean {
  return (
    slots[span.endIndex]?.separator !== '' &&
    WORD_ENDING_PATTERN.test(getSpanText(slots, span.startIndex, span.endIndex)) &&
    !previous.entry?.tokens.every(isGenericWord)
  );
}

/** A short known word that touches unknown letters, such as the "port" of "porte", is chance. */
function appendSpan(spans: WordSpan[], span: WordSpan, slots: Slot[]): void {
  const previous = spans.at(-1);
  const isJoined = slots[span.startIndex].separator === '';
  if (
    isJoined &&
    previous?.isFragment &&
    span.isFragment &&
    (!previous.entry || !span.entry || isWordEnding(span, previous, slots))
  ) {
    spans.pop();
    appendSpan(
      spans,
      { startIndex: previous.startIndex, endIndex: span.endIndex, isFragment: true },
      slots,
    );
  } else {
    spans.push(span);
  }
}

function coversMostOf(alignment: WordAlignment, { startIndex, endIndex }: WordSpan): boolean {
  const overlap =
    Math.min(alignment.endIndex, endIndex) - Math.max(alignment.startIndex, startIndex);
  return overlap >= 0.7 * (endIndex - startIndex);
}

/** `bestAlignments[i]` is the word that starts the best division of the slots from i on, if any. */
export function listWords(
  slots: Slot[],
  bestAlignments: (WordAlignment | undefined)[],
  plausibleAlignments: WordAlignment[],
): DecodedWord[] {
  const spans: WordSpan[] = [];
  for (let startIndex = 0; startIndex < slots.length;) {
    const alignment = bestAlignments[startIndex];
    const span = alignment
      ? createAlignedSpan(slots, alignment)
      : { startIndex, endIndex: startIndex + 1, isFragment: true };
    appendSpan(spans, span, slots);
    startIndex = span.endIndex;
  }

  return spans.map(span => {
    const text = getSpanText(slots, span.startIndex, span.endIndex);
    const tokens = span.entry?.tokens ?? tokenizeWineText(text);
    const otherReadings = plausibleAlignments
      .filter(alignment => coversMostOf(alignment, span))
      .map(({ entry }) => entry.tokens);
    return {
      text,
      separator: slots[span.startIndex].separator,
      tokens,
      readings: [tokens, ...otherReadings],
    };
  });
}
