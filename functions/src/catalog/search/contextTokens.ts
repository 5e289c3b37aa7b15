import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import { getCountriesByName, getRegionsByName } from '@corklight/core/knowledge/regions';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { formatVintage } from '@corklight/core/vintage';
import type { WineSummary, WineType } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';

/** The English names of a region's wines of one type. */
const REGIONAL_NAMES: Partial<Record<WineType, { regionToken: string; name: string }>> = {
  red: { regionToken: 'bordeaux', name: 'claret' },
  fortified: { regionToken: 'jerez', name: 'sherry' },
};
/** "English", "Tuscan". A region's other aliases include its villages, which would match too much. */
const ADJECTIVE_PATTERN = /^\p{L}+(ish|an)$/u;

/** Includes the regions that contain it, so that "Bordeaux" finds a Pauillac. */
function tokenizeOrigin(country: string, region: string): string[] {
  const path = findTermsInTokens(tokenizeName(region), 'region')
    .regions.filter(known => !country || known.country === country)
    .flatMap(known => known.path);
  const [countryAdjective = '', ...countryAliases] =
    getCountriesByName().get(country)?.aliases ?? [];
  const adjectives = path
    .flatMap(name => getRegionsByName().get(name)?.aliases ?? [])
    .concat(countryAliases)
    .filter(alias => ADJECTIVE_PATTERN.test(alias));
  return tokenizeName([country, countryAdjective, region, ...path, ...adjectives].join(' '));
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
  const synonyms = findTermsInTokens(tokenizeName(grape), 'grape').grapes.flatMap(
    ({ name }) => getCommonSpellingsByGrape()[name],
  );
  return tokenizeName([grape, ...synonyms].join(' '));
}

/** Returns a function that lists the tokens which find a wine although its title may lack them. */
export function createContextTokenizer(): (
  wine: Omit<WineSummary, 'ratingAvg' | 'ratingCount'>,
) => string[] {
  const getOriginTokenizer = memoizeByKey((country: string) =>
    memoizeByKey((region: string) => tokenizeOrigin(country, region)),
  );
  const getGrapeTokens = memoizeByKey(tokenizeGrape);
  const getVintageTokens = memoizeByKey(tokenizeName);
  return wine => {
    const originTokens = getOriginTokenizer(wine.country)(wine.region);
    const regionalName = REGIONAL_NAMES[wine.type];
    return originTokens.concat(
      ...wine.grapes.map(grape => getGrapeTokens(grape)),
      getVintageTokens(formatVintage(wine)),
      regionalName && originTokens.includes(regionalName.regionToken) ? [regionalName.name] : [],
    );
  };
}
