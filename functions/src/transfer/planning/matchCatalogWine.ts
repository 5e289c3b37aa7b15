import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { FUNCTION_WORDS, TRADE_WORDS } from '@corklight/core/names/genericWords';
import { containsPhrase } from '@corklight/core/text';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { appendToGroup } from '../../../../server_core/appendToGroup';
import { hashText } from '../../../../server_core/hashText';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { getWineIndex } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { tokenizeWineText } from '../../matching/wineTokens';
import { isCategoryName } from '../reading/rows/readNames';
import type { FileWine } from '../reading/rows/readWine';
import { parseCountry } from '../reading/values/parseWineFacts';

type CatalogEntries = CatalogIndex['entries'];
type CatalogEntry = CatalogEntries[number];

/** The matcher can drop or expand numbers and shorter tokens. */
const WORD_PATTERN = /^[a-z]{5,}$/;
const MAX_CACHED_MATCH_COUNT = 100_000;

/** A match accounts for every word, so one unknown word spares all queries for most private wines. */
function hasUnknownWord({ wineryName, shortName }: FileWine, entries: CatalogEntries): boolean {
  const { correctTokens, isKnown } = getWineIndex(entries).getSpeller();
  return correctTokens(tokenizeWineText(`${wineryName} ${shortName.split(',')[0]}`)).some(
    token => WORD_PATTERN.test(token) && !isKnown(token) && !isKnown(`${token}s`),
  );
}

function findMatch(fileWine: FileWine, entries: CatalogEntries) {
  if (hasUnknownWord(fileWine, entries)) {
    return undefined;
  }
  const { name, shortName, wineryName, type, region, grapes, hasNamesake } = fileWine;
  const country = parseCountry(fileWine.country);
  const texts = [
    name,
    // Without its appellation, a bare grape would match the producer's basic wine.
    shortName === name || hasNamesake || isCategoryName(shortName) ? name : shortName,
    grapes.length === 1 && !containsPhrase(name, grapes[0]) ? `${name} ${grapes[0]}` : name,
  ];
  const matcher = getWineMatcher(entries);
  for (const text of uniq(texts)) {
    const wine = matcher.matchText({ text, wineryName, type, region, grapes, country });
    if (wine) {
      return wine;
    }
  }
  return undefined;
}

const getMatchCache = memoize(
  (_entries: CatalogEntries) => new Map<string, CatalogEntry | undefined>(),
);
getMatchCache.cache = new WeakMap();

/** Returns the sure match of `fileWine`. Cached, since each answer and commit plans a file again. */
export function matchCatalogWine(fileWine: FileWine, entries: CatalogEntries) {
  const cache = getMatchCache(entries);
  const key = hashText(JSON.stringify(fileWine));
  if (!cache.has(key)) {
    if (cache.size >= MAX_CACHED_MATCH_COUNT) {
      cache.clear();
    }
    cache.set(key, findMatch(fileWine, entries));
  }
  return cache.get(key);
}

/** The words of `name` besides those for the producer, origin, color and grapes of `wine`. */
function listCuveeTokens(name: string, wine: CatalogEntry): string[] {
  const facts = [wine.wineryName, wine.region, wine.country, ...wine.grapes];
  const typeTokens = findFieldTerms(name).types.flatMap(term => term.tokens);
  const factTokens = new Set([...tokenizeWineText(facts.join(' ')), ...typeTokens]);
  return tokenizeWineText(name).filter(
    token => ![factTokens, FUNCTION_WORDS, TRADE_WORDS].some(words => words.has(token)),
  );
}

/** Matches the wines of one file. Of different names that fit one wine, only the closest keeps it. */
export function matchCatalogWines(fileWines: FileWine[], entries: CatalogEntries) {
  const fileWinesByMatch = new Map<CatalogEntry | undefined, FileWine[]>();
  for (const fileWine of fileWines) {
    appendToGroup(fileWinesByMatch, matchCatalogWine(fileWine, entries), fileWine);
  }
  return [...fileWinesByMatch].flatMap(([wine, group]) => {
    if (!wine || group.length === 1) {
      return wine ? { fileWine: group[0], wine } : [];
    }
    const countDifferences = (first: string, second: string) =>
      xor(listCuveeTokens(first, wine), listCuveeTokens(second, wine)).length;
    const [closest] = sortBy(group, ({ name }) => countDifferences(name, wine.name));
    return group
      .filter(({ name }) => countDifferences(name, closest.name) === 0)
      .map(fileWine => ({ fileWine, wine }));
  });
}
