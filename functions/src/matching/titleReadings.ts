import { startsWithWineTerm } from '@corklight/core/knowledge/findWineTerms';
import { listAliasReadings } from '@corklight/core/names/aliases';
import { range, uniqBy } from 'lodash';
import { listTerms, tokenizeWineText } from './wineTokens';

type IsWinery = (tokens: string[]) => boolean;

const SHORT_VINTAGE_PATTERN = /['‘’]\d\d(\/\d\d)?\b/g;
const VINTAGE_PATTERN = /\b(19|20)\d\d\b/;
/** Lists give a Champagne house's town as the wine's origin. */
const CHAMPAGNE_TOWN_PATTERN = /(?<=[\s,(])(reims|[ée]pernay)\b/gi;

/** Removes the "(Gaja)" of "Ca' Marcanda (Gaja)", which names the winery's owner. */
function removeOwnerNote(title: string, isWinery: IsWinery): string {
  return title.replace(/\(.*?\)/g, note => {
    const tokens = tokenizeWineText(note);
    return listTerms(tokens).length === 0 && isWinery(tokens) ? ' ' : note;
  });
}

/** Removes the owner from "Concha y Toro Casillero del Diablo" and "Woodbridge by Robert Mondavi". */
function removeBrandOwner(tokens: string[], isWinery: IsWinery): string[] {
  const findWineryEnd = (start: number) =>
    range(start + 1, tokens.length + 1, 1).findLast(end => isWinery(tokens.slice(start, end)));
  const firstEnd = findWineryEnd(0);
  if (!firstEnd) {
    return tokens;
  }
  if (tokens[firstEnd] === 'by') {
    return tokens.slice(0, firstEnd).concat(tokens.slice(findWineryEnd(firstEnd + 1) ?? firstEnd));
  }
  const brandTokens = tokens.slice(firstEnd);
  // The Columbia of "L'Ecole No 41 Columbia Valley Merlot" is a place, although a winery has its name.
  return findWineryEnd(firstEnd) && !startsWithWineTerm(brandTokens) ? brandTokens : tokens;
}

/** Lists write "Graham 1994" for Graham's. */
function addPossessive([first, ...otherTokens]: string[], isWinery: IsWinery): string[][] {
  return isWinery([`${first}s`]) ? [[`${first}s`, ...otherTokens]] : [];
}

/** Returns the token lists that `title` can stand for, the most literal first. */
export function listTitleReadings(title: string, isWinery: IsWinery): string[][] {
  const bareTokens = tokenizeWineText(
    removeOwnerNote(title, isWinery)
      .replace(SHORT_VINTAGE_PATTERN, ' ')
      .replace(CHAMPAGNE_TOWN_PATTERN, 'Champagne'),
  );
  const readings = [
    tokenizeWineText(title),
    bareTokens,
    removeBrandOwner(bareTokens, isWinery),
    ...addPossessive(bareTokens, isWinery),
  ];
  // On a Champagne or a Port, the year takes the place of the word "Vintage".
  const vintageReadings = VINTAGE_PATTERN.test(title)
    ? readings.map(tokens => [...tokens, 'vintage'])
    : [];
  return uniqBy([...readings, ...vintageReadings], String).flatMap(listAliasReadings);
}
