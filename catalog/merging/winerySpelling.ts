import {
  ESTATE_PREFIXES,
  FUNCTION_WORDS,
  isGenericWord,
  TRADE_WORDS,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { createWineryKey, isDistinctiveToken } from '@corklight/core/names/wineryKey';
import type { CatalogSource } from '@corklight/core/wine';
import dropWhile from 'lodash/dropWhile';
import range from 'lodash/range';
import type { WineRecord } from './wineRecord';

/** One way in which `sources` name a winery. */
export interface Spelling {
  tokens: string[];
  /** Equal for spellings that certainly mean one name. */
  fullName: string;
  /** See `getWineryKey`. */
  key: string;
  /** The keys of the name's beginnings and endings: "Sandrone" for "Luciano Sandrone". */
  shortKeys: string[];
  /** Also equal for "Quinta do Vallado" and "Vallado", and for a name with the surname first. */
  looseKey: string;
  country: string;
  sources: CatalogSource[];
}

export function getSpellingKey({ wineryName, country, sources }: WineRecord): string {
  return `${wineryName}|${country}|${sources.join()}`;
}

function listShortKeys(distinctiveTokens: string[]): string[] {
  return range(1, distinctiveTokens.length, 1)
    .flatMap(length => [distinctiveTokens.slice(0, length), distinctiveTokens.slice(length)])
    .filter(part => !part.every(isGenericWord))
    .map(part => part.join(''));
}

function createLooseKey(distinctiveTokens: string[], country: string): string {
  const tokens = distinctiveTokens.filter(
    token => !WINERY_PREFIXES.has(token) && !WINERY_SUFFIXES.has(token),
  );
  // In France, Morey-Coffinet and Coffinet-Morey can be two families' estates.
  return `${country}|${(country === 'France' ? tokens : tokens.sort()).join(' ')}`;
}

export function createSpelling({ wineryName, country, sources }: WineRecord): Spelling {
  const allTokens = tokenizeName(wineryName);
  const tokens = allTokens.filter(token => token !== 'and' && token !== 'et');
  const distinctiveTokens = tokens.filter(isDistinctiveToken);
  // Domaine Louis Jadot is Maison Louis Jadot, whereas Domaine Leroy is not Maison Leroy.
  const isPersonalName = distinctiveTokens.length > 1;
  const nameTokens = isPersonalName ? dropWhile(tokens, token => TRADE_WORDS.has(token)) : tokens;
  return {
    tokens,
    fullName: nameTokens.join(' '),
    key: createWineryKey(allTokens) || wineryName,
    shortKeys: listShortKeys(distinctiveTokens),
    looseKey: createLooseKey(distinctiveTokens, country),
    country,
    sources,
  };
}

export function haveSameCountry(first: Spelling, second: Spelling): boolean {
  return !first.country || !second.country || first.country === second.country;
}

function includesWords(spelling: Spelling, other: Spelling): boolean {
  return other.tokens.every(token => FUNCTION_WORDS.has(token) || spelling.tokens.includes(token));
}

/** Sources confuse "de", "du" and "des", but Château du Barry and Château le Barry are two estates. */
function differByChateauArticle(first: Spelling, second: Spelling): boolean {
  const names = [first, second].map(({ tokens }) => tokens.join(' '));
  return (
    names.some(name => /^chateau (le|les) /.test(name)) &&
    names.some(name => /^chateau (du|des) /.test(name))
  );
}

/** True for "Cantine Lunae" and "Lunae", but not for "Domaine Leroy" and "Maison Leroy". */
export function differOnlyByOmission(first: Spelling, second: Spelling): boolean {
  const [firstPrefixes, secondPrefixes] = [first, second].map(({ tokens }) =>
    tokens.filter(token => ESTATE_PREFIXES.has(token)).join(' '),
  );
  // Château Clos Bel Air is not Château Bel-Air.
  const arePrefixesCompatible =
    !firstPrefixes || !secondPrefixes || firstPrefixes === secondPrefixes;
  return (
    arePrefixesCompatible &&
    !differByChateauArticle(first, second) &&
    (includesWords(first, second) || includesWords(second, first))
  );
}
