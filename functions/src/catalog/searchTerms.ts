import type { WinerySummary } from '@corklight/core/catalog';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import { getCountriesByName } from '@corklight/core/knowledge/regions';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { formatVintage } from '@corklight/core/vintage';
import type { WineType } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import union from 'lodash/union';
import type { CatalogEntry } from './catalogEntry';
import type { IndexedTerms } from './textIndex';
import { tokenizeName } from '@corklight/core/names/tokenizeName';

const ALTERNATIVE_SPELLINGS = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['ste', 'sainte'],
  ['mount', 'mt'],
  ['mt', 'mount'],
  ['eiswein', 'icewine'],
  // Taylor Fladgate is Taylor's in the UK, and Wakefield is Taylors in Australia.
  ['fladgate', 'taylors'],
  ['wakefield', 'taylors'],
]);

const TYPE_TRAITS: Record<WineType, string[]> = {
  red: ['red', 'reds'],
  white: ['white', 'whites'],
  rose: ['rose', 'pink', 'blush'],
  sparkling: ['sparkling', 'bubbly', 'bubbles', 'fizz'],
  dessert: ['dessert'],
  fortified: ['fortified'],
};

/** The English names of a region's wines of one type. */
const REGIONAL_NAMES: Partial<Record<WineType, { regionTerm: string; name: string }>> = {
  red: { regionTerm: 'bordeaux', name: 'claret' },
  fortified: { regionTerm: 'jerez', name: 'sherry' },
};

const { sweetness: SWEETNESS, acidity: ACIDITY, body: BODY } = TASTE_THRESHOLDS;
const MAX_SMOOTH_TANNIN = 3;
const TASTE_TRAITS: [terms: string[], hasTrait: (wine: CatalogEntry) => boolean][] = [
  [['dry'], wine => wine.sweetness < SWEETNESS.offDry],
  [['sweet'], wine => wine.sweetness >= SWEETNESS.mediumSweet],
  [['crisp'], wine => wine.type !== 'red' && wine.acidity >= ACIDITY.high],
  [['smooth', 'fruity'], wine => wine.type === 'red' && wine.tannin < MAX_SMOOTH_TANNIN],
  [['light'], wine => wine.body < BODY.medium],
  [['bold', 'full'], wine => wine.body >= BODY.full],
];

function listTraits(wine: CatalogEntry): string[] {
  const traits = [...TYPE_TRAITS[wine.type]];
  for (const [terms, hasTrait] of TASTE_TRAITS) {
    if (hasTrait(wine)) {
      traits.push(...terms);
    }
  }
  return traits;
}

/** Includes the regions that contain it, so that "Bordeaux" finds a Pauillac. */
function tokenizeRegion(country: string, region: string): string[] {
  const knownRegion = findWineTerms(region).regions.find(
    known => !country || known.country === country,
  );
  const [countryAdjective = ''] = getCountriesByName().get(country)?.aliases ?? [];
  return tokenizeName(union([country, countryAdjective, region], knownRegion?.path).join(' '));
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
    for (const term of title) {
      const alternative = ALTERNATIVE_SPELLINGS.get(term);
      if (alternative) {
        context.push(alternative);
      }
    }
    const regionalName = REGIONAL_NAMES[wine.type];
    if (regionalName && context.includes(regionalName.regionTerm)) {
      context.push(regionalName.name);
    }
    return { title, context, traits: listTraits(wine) };
  };
}

export function tokenizeWinery({ name, region, country }: WinerySummary): IndexedTerms {
  return { title: tokenizeName(name), context: tokenizeName(`${region} ${country}`), traits: [] };
}
