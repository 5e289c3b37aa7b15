import { FUNCTION_WORDS, TRADE_WORDS } from './genericWords';
import { tokenizeName } from './tokenizeName';

/** False for the tokens that vary between spellings of a winery, as in "Champagne Pol Roger & Co". */
export function isDistinctiveToken(token: string): boolean {
  return !FUNCTION_WORDS.has(token) && !TRADE_WORDS.has(token) && token !== 'champagne';
}

/** Equal for spellings of one winery, such as "Bodegas Muga" and "MUGA". */
export function getWineryKey(wineryName: string): string {
  const tokens = tokenizeName(wineryName);
  return tokens.filter(isDistinctiveToken).join('') || tokens.join('') || wineryName;
}
