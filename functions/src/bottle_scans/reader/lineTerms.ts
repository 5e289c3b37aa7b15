import { maxBy } from 'lodash';
import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import type { WineType } from '@corklight/core/wine';
import type { DecodedWord } from '../../matching/decodedWords';
import { listLabelTerms, type WineTerm } from '../../matching/wineTokens';
import { countLetters } from '../../ocr/orientation';
import {
  hasWineryWord,
  isDescription,
  listLineTokens,
  listProperTokens,
  type DecodedLabelLine,
} from './lineRoles';
import { joinLetters } from './phraseFinder';

const COLOR_ADJECTIVES = ['red', 'white', 'pink'];
const MIN_DESCRIPTION_LETTER_COUNT = 4;
const MIN_SHORT_TERM_CONFIDENCE = 0.8;
const MAX_SHORT_TERM_LENGTH = 5;

/** Leaves out the color of a brand such as White Oak, and the short terms in Rosehall and Portal. */
function listDescriptiveTokens(line: DecodedLabelLine): string[] {
  const properTokens = listProperTokens(listLineTokens(line));
  const isProper = (word?: DecodedWord) =>
    !!word && /\p{L}{2}/u.test(word.text) && properTokens.includes(word.tokens[0]);
  const isJoined = (index: number) => index > 0 && line.words[index]?.separator === '';
  const isPartOfName = (index: number) =>
    (isJoined(index) && isProper(line.words[index - 1])) ||
    (isJoined(index + 1) && isProper(line.words[index + 1]));
  return line.words.flatMap(({ text, tokens }, index) => {
    const isBrandColor =
      COLOR_ADJECTIVES.includes(tokens.join()) && isProper(line.words[index + 1]);
    return isBrandColor || (text.length <= MAX_SHORT_TERM_LENGTH && isPartOfName(index))
      ? []
      : tokens;
  });
}

/** Returns the type that a word such as Rouge, Brut or Tawny states. */
export function getTermType(term: WineTerm): WineType | undefined {
  if (term.kind === 'type') {
    return term.type;
  }
  return 'impliedType' in term ? term.impliedType : undefined;
}

export function isGrapeOrRegion({ kind }: WineTerm): boolean {
  return kind === 'grape' || kind === 'region';
}

export function hasTerm(line: DecodedLabelLine, { tokens }: WineTerm): boolean {
  return listLineTokens(line).includes(maxBy(tokens, 'length') ?? '');
}

/** False if the decoder corrected the letters, as it does those of a brand called Challis. */
export function isSpelledOut({ tokens }: WineTerm, lines: DecodedLabelLine[]): boolean {
  return tokens.every(token => lines.some(line => joinLetters(line.text).includes(token)));
}

/** Darling and Ortega are also names, but not below the headline with only wine words beside them. */
export function findAmbiguousTerms(line: DecodedLabelLine): WineTerm[] {
  const tokens = listProperTokens(listLineTokens(line)).filter(token => !/^\d/.test(token));
  if (tokens.length !== 1 || line.prominence === 1 || hasWineryWord(line)) {
    return [];
  }
  return [
    ...findTermsInTokens(tokens, 'grape').grapes,
    ...findTermsInTokens(tokens, 'region').regions,
  ];
}

/** Garbled text spells a short term by chance, but not a line of nothing else. */
export function isReliableLine(line: DecodedLabelLine): boolean {
  return (
    line.confidence >= MIN_SHORT_TERM_CONFIDENCE ||
    (isDescription(line) && countLetters(line.text) >= MIN_DESCRIPTION_LETTER_COUNT)
  );
}

/** A term may run over two lines: "Cabernet / Sauvignon". */
export function findTerms(lines: DecodedLabelLine[]): WineTerm[] {
  return listLabelTerms(lines.flatMap(listDescriptiveTokens)).filter(
    term =>
      term.tokens.join('').length > MAX_SHORT_TERM_LENGTH ||
      lines.some(line => hasTerm(line, term) && isReliableLine(line)),
  );
}
