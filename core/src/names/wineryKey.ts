import intersection from 'lodash/intersection';
import { ESTATE_PREFIXES, FUNCTION_WORDS, TRADE_WORDS, WINERY_PREFIXES } from './genericWords';
import { tokenizeName } from './tokenizeName';

/** False for the tokens that vary between spellings of a winery, as in "Champagne Pol Roger & Co". */
export function isDistinctiveToken(token: string): boolean {
  return !FUNCTION_WORDS.has(token) && !TRADE_WORDS.has(token) && token !== 'champagne';
}

/** Like `getWineryKey`, for a tokenized name. */
export function createWineryKey(tokens: string[]): string {
  return tokens.filter(isDistinctiveToken).join('') || tokens.join('');
}

/** Equal for spellings of one winery, such as "Bodegas Muga" and "MUGA". */
export function getWineryKey(wineryName: string): string {
  return createWineryKey(tokenizeName(wineryName)) || wineryName;
}

/** True for "Clos Canon" against Château Canon, but not for "Maison Jadot" against Domaine Jadot. */
export function hasOtherEstatePrefix(textTokens: string[], titleTokens: string[]): boolean {
  const [textPrefixes, titlePrefixes] = [textTokens, titleTokens].map(tokens =>
    tokens.filter(token => WINERY_PREFIXES.has(token)),
  );
  return (
    textPrefixes.length > 0 &&
    titlePrefixes.includes(titleTokens[0]) &&
    intersection(textPrefixes, titlePrefixes).length === 0 &&
    [...textPrefixes, titleTokens[0]].some(prefix => ESTATE_PREFIXES.has(prefix))
  );
}
