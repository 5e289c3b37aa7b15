import type { ListLine } from '../layout/lines';
import { hasWord } from '../text/describeText';
import { FEE_WORDS, NOTICE_WORDS } from '../text/nonWineVocabulary';
import { isNameWord, tokenizeRow } from '../text/rowTokens';
import { FLAVOR_WORDS, TASTE_WORDS } from '../text/vocabulary';
import { hasPrice, hasVintage } from './lineStyle';

/** A line with fewer lowercase words may be a name. */
const MIN_LOWERCASE_WORD_COUNT = 3;
/** A discount or a time of day. */
const OFFER_PATTERN = /[$£€]\d+ off\b(?![ -]dry)|\b\d\d? ?(?:pm|PM)\b/;

function describesWine(line: ListLine): boolean {
  const { grapes, regions, countries } = line.terms;
  return (
    [...grapes, ...regions, ...countries].length > 0 ||
    hasVintage(line) ||
    hasWord(line.tokens, TASTE_WORDS, FLAVOR_WORDS)
  );
}

/** True if words precede and follow the line's only amount: "Make it a large for $4 extra". */
function hasEmbeddedAmount({ rawText, prices }: ListLine): boolean {
  const tokens = tokenizeRow(rawText);
  const amountIndex = tokens.findIndex(({ value }) => value === prices.at(0)?.value);
  return prices.length === 1 && amountIndex > 0 && tokens.slice(-1).every(isNameWord);
}

function isOffer(line: ListLine): boolean {
  const lowercaseWords = line.text.split(' ').filter(word => /^\p{Ll}/u.test(word));
  return (
    hasPrice(line) &&
    lowercaseWords.length >= MIN_LOWERCASE_WORD_COUNT &&
    !describesWine(line) &&
    (hasWord(line.tokens, NOTICE_WORDS) || hasEmbeddedAmount(line))
  );
}

/** True for a fee or an offer, whose amounts are not the prices of a wine. */
export function isNotice(line: ListLine): boolean {
  return hasWord(line.tokens, FEE_WORDS) || OFFER_PATTERN.test(line.rawText) || isOffer(line);
}
