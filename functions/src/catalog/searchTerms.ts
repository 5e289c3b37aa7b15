import type { WinerySummary } from '@corklight/core/catalog';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import type { CatalogEntry } from './catalogEntry';
import type { IndexedTerms } from './textIndex';
import { tokenizeName } from './tokenizeName';

const ALTERNATIVE_SPELLINGS = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['ste', 'sainte'],
  ['mount', 'mt'],
  ['mt', 'mount'],
]);

/** Includes the regions that contain it, so that "Bordeaux" finds a Pauillac. */
function tokenizeRegion(country: string, region: string): string[] {
  const regions = findWineTerms(region).regions.filter(
    known => !country || known.country === country,
  );
  return tokenizeName([country, region, ...regions.flatMap(known => known.path)].join(' '));
}

/** The first two spellings of each grape, which are the ones that people type. */
const getCommonSpellingsByGrape = once(() =>
  mapValues(
    groupBy([...getGrapesBySpelling().values()], grape => grape.name),
    synonyms => synonyms.slice(0, 2).map(grape => grape.label),
  ),
);

/** Includes its common synonym, so that "Shiraz" finds a Syrah. */
function tokenizeGrape(grape: string): string[] {
  const synonyms = findWineTerms(grape).grapes.flatMap(
    ({ name }) => getCommonSpellingsByGrape()[name],
  );
  return [...new Set(tokenizeName([grape, ...synonyms].join(' ')))];
}

/** Returns a function from a wine to its search terms, which caches the values that wines share. */
export function createWineTokenizer(): (wine: CatalogEntry) => IndexedTerms {
  const getWineryTerms = memoize(tokenizeName);
  const getRegionTerms = memoize(tokenizeRegion, (country, region) => `${country}|${region}`);
  const getGrapeTerms = memoize(tokenizeGrape);
  return wine => {
    const title = [...new Set([...getWineryTerms(wine.wineryName), ...tokenizeName(wine.name)])];
    const context = ['wine', wine.type, ...getRegionTerms(wine.country, wine.region)];
    for (const grape of wine.grapes) {
      context.push(...getGrapeTerms(grape));
    }
    for (const [term, alternative] of ALTERNATIVE_SPELLINGS) {
      if (title.includes(term)) {
        context.push(alternative);
      }
    }
    if (wine.vintage || wine.isNonVintage) {
      context.push(String(wine.vintage ?? 'nv'));
    }
    return { title, context };
  };
}

export function tokenizeWinery({ name, region, country }: WinerySummary): IndexedTerms {
  return { title: tokenizeName(name), context: tokenizeName(`${region} ${country}`) };
}
