import type { WinerySummary } from '@corklight/core/catalog';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import { formatVintage } from '@corklight/core/vintage';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import union from 'lodash/union';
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
  const knownRegion = findWineTerms(region).regions.find(
    known => !country || known.country === country,
  );
  return tokenizeName(union([country, region], knownRegion?.path).join(' '));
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

/** lodash's default cache is slower than a Map at this many keys. */
function cacheTerms(getTerms: (text: string) => string[]): (text: string) => string[] {
  return Object.assign(memoize(getTerms), { cache: new Map() });
}

/** Returns a function from a wine to its search terms, which caches the values that wines share. */
export function createWineTokenizer(): (wine: CatalogEntry) => IndexedTerms {
  const getWordTerms = cacheTerms(tokenizeName);
  const getRegionTokenizer = memoize((country: string) =>
    cacheTerms(region => tokenizeRegion(country, region)),
  );
  const getGrapeTerms = cacheTerms(tokenizeGrape);
  return wine => {
    const wineryTerms = getWordTerms(wine.wineryName);
    const title = [...wineryTerms];
    for (const word of wine.name.split(' ')) {
      title.push(...getWordTerms(word).filter(term => !wineryTerms.includes(term)));
    }
    const context = ['wine', wine.type].concat(
      getRegionTokenizer(wine.country)(wine.region),
      ...wine.grapes.map(grape => getGrapeTerms(grape)),
      getWordTerms(formatVintage(wine)),
    );
    for (const [term, alternative] of ALTERNATIVE_SPELLINGS) {
      if (title.includes(term)) {
        context.push(alternative);
      }
    }
    return { title, context };
  };
}

export function tokenizeWinery({ name, region, country }: WinerySummary): IndexedTerms {
  return { title: tokenizeName(name), context: tokenizeName(`${region} ${country}`) };
}
