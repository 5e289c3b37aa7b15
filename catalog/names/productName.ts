import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { expandAbbreviation } from '@corklight/core/names/aliases';
import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import type { Vintage } from '@corklight/core/vintage';
import memoize from 'lodash/memoize';

/** The BC list cuts names at this length. */
const MAX_LISTED_LENGTH = 60;
const VINTAGE = /(?<!\b(?:BIN|SOLERA|NO\.?|CUVEE|EST\.?)) (19[5-9]\d|20[0-4]\d)(?:\/\d{2,4})*\b/;
const SHORT_VINTAGE = / (20[12]|0\d(\/\d\d)*|(?<=.{54})[12]\d)$/;
const CUT_FRAGMENT = / (\d{1,3}|[A-Z]{1,2})$/;
const NON_VINTAGE = / N[./]?V\b\.?/;
const PACKAGING =
  /\(?REPACK\)?|\[ ?\]|\b(\d+ ?X ?)?[\d.]+ ?(ML|L|LITRE|LTR)\b(?!')|\b(MAGNUM|PICCOLO|TETRA|BIB|OWC|CDN)\b| CAN$/g;

/** Wineries print these abbreviated: St. Francis, Mt. Difficulty. */
const PRINTED_ABBREVIATION = /^(ST[AE]?|MT|BROS|ZIN)$/;

function expandAbbreviations(listedName: string): string {
  return listedName
    .replace(/\bDOM\b\.? (?!PERIGNON|RUINART)/g, 'DOMAINE ')
    .replace(/\b1ER\b(?! CRU\b)/g, '1ER CRU')
    .replace(/([\p{L}\d]+)(\. ?)?/gu, (text, word: string, period) => {
      const expansion = PRINTED_ABBREVIATION.test(word)
        ? ''
        : expandAbbreviation(word.toLowerCase());
      return expansion ? expansion.toUpperCase() + (period ? ' ' : '') : text;
    });
}

/** A listed name in capitals, without its vintage and packaging. */
export interface ProductName extends Vintage {
  /** The text before the dash. Empty if there is no dash. */
  left: string;
  right: string;
}

/** The share of the words of `text` that are grapes, places or label terms. */
export const measureStyleShare = memoize((text: string): number => {
  const styleTokens = new Set(
    Object.values(findWineTerms(text))
      .flat()
      .flatMap(term => term.tokens),
  );
  const tokens = tokenizeText(text).filter(token => !FUNCTION_WORDS.has(token));
  return tokens.filter(token => styleTokens.has(token)).length / Math.max(1, tokens.length);
});

function splitAtDash(text: string): string[] {
  const spacedParts = text.split(/ -+ ?|-+ /);
  if (spacedParts.length > 1) {
    return spacedParts;
  }
  // An unspaced hyphen separates the parts only if exactly one of them is a style.
  const parts = text.split('-');
  const styleCount = parts.filter(part => measureStyleShare(part) === 1).length;
  return parts.length === 2 && styleCount === 1 ? parts : [text];
}

/** Completes the last word of a cut name from `knownText`, if the same two words occur there. */
export function completeCutName(listedName: string, knownText: string): string {
  const lastWords = / [A-Z]+ [A-Z]{3,}$/.exec(listedName)?.[0];
  if (listedName.length < MAX_LISTED_LENGTH || !lastWords || knownText.includes(`${lastWords} `)) {
    return listedName;
  }
  return listedName + (new RegExp(`${lastWords}([A-Z]+) `).exec(knownText)?.[1] ?? '');
}

export function parseProductName(listedName: string): ProductName {
  const isCut = listedName.length >= MAX_LISTED_LENGTH;
  const name = listedName.replace(isCut ? CUT_FRAGMENT : SHORT_VINTAGE, '');
  const year = VINTAGE.exec(name)?.[1];
  const bareName = name.replace(VINTAGE, '').replace(NON_VINTAGE, '').replace(PACKAGING, ' ');
  const text = expandAbbreviations(bareName);
  const [first = name, ...others] = splitAtDash(text.replace(/\s+/g, ' '))
    .map(part => part.trim())
    .filter(Boolean);
  return {
    left: others.length > 0 ? first : '',
    right: others.length > 0 ? others.join(' ') : first,
    vintage: year ? Number(year) : null,
    isNonVintage: !year && NON_VINTAGE.test(name),
  };
}
