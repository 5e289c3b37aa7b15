import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { getWineryKey } from '@corklight/core/names/wineryKey';

/** Words that several wineries have in their names, with the winery that the word alone means. */
const WINERIES_BY_SHORT_NAME = new Map([
  ['drouhin', 'Joseph Drouhin'],
  ['lafite', 'Château Lafite Rothschild'],
  ['latour', 'Château Latour'],
  ['lynch', 'Château Lynch-Bages'],
  ['martini', 'Martini & Rossi'],
  ['mondavi', 'Robert Mondavi'],
  ['mouton', 'Château Mouton Rothschild'],
  ['mumm', 'G.H. Mumm'],
  ['palmer', 'Château Palmer'],
  ['roederer', 'Louis Roederer'],
]);

/** What each way of naming a winery adds to a score, beside a text quality of about 1. */
const WEIGHTS = { wholeName: 0.15, shortName: 0.4 };

/** Returns all of `tokens` if each is generic, as in the name "Le Clos". */
export function listNameTokens(tokens: string[]): string[] {
  const nameTokens = tokens.filter(token => !isGenericWord(token));
  return nameTokens.length > 0 ? nameTokens : tokens;
}

export function includesWinery(tokens: string[], wineryName: string): boolean {
  return listNameTokens(tokenizeName(wineryName)).every(token => tokens.includes(token));
}

/** Scores how surely a query's `tokens` mean this winery. */
export function scoreWineryName(tokens: string[], wineryName: string): number {
  const usualWinery = WINERIES_BY_SHORT_NAME.get(tokens.join(' '));
  if (usualWinery && getWineryKey(usualWinery) === getWineryKey(wineryName)) {
    return WEIGHTS.shortName;
  }
  return includesWinery(tokens, wineryName) ? WEIGHTS.wholeName : 0;
}
