import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import { isWineType } from '../columns/cellShapes';
import { parseCountry } from '../values/parseWineFacts';
import { CONSUMED_PATTERN, ORDERED_PATTERN, WISH_LIST_PATTERN } from '../values/stockWords';

export const HEADING_SKIP_REASON = 'A heading, not a wine';
const MAX_STATUS_WORD_COUNT = 2;

/** True for a heading such as "Drunk" or "Wish list", which is the status of the rows below it. */
export function isStatusHeading(heading: string): boolean {
  const words = normalizeText(heading);
  return (
    words.split(' ').length <= MAX_STATUS_WORD_COUNT &&
    [CONSUMED_PATTERN, ORDERED_PATTERN, WISH_LIST_PATTERN].some(pattern => pattern.test(words))
  );
}

/** True for a status, or for text of only types, places and grapes, such as "France - Reds". */
export function isSectionHeading(text: string): boolean {
  const { types, countries, regions, grapes } = findFieldTerms(text);
  const termTokens = [...types, ...countries, ...regions, ...grapes].flatMap(term => term.tokens);
  const tokens = tokenizeText(text);
  const hasOnlyCategories =
    tokens.length > 0 &&
    difference(tokens, termTokens).every(token => isWineType(token) || parseCountry(token));
  return hasOnlyCategories || isStatusHeading(text) || parseCountry(text) !== null;
}
