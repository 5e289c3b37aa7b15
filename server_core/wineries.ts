import type { WinerySummary } from '@corklight/core/catalog';
import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import { formatCount, tokenizeText } from '@corklight/core/text';
import { WINE_TYPE_LABELS, type Wine, type Winery } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import { memoizeByKey } from './memoizeByKey';

type WineryWine = Pick<Wine, 'wineryId' | 'wineryName' | 'type' | 'country' | 'region' | 'grapes'>;

const MAX_LISTED_VALUE_COUNT = 3;
const getListFormat = once(() => new Intl.ListFormat('en-GB'));

/** The distinct non-empty `values`, most frequent first, then in alphabetical order. */
export function sortByFrequency(values: string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values.filter(Boolean)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return orderBy([...counts.keys()].sort(), value => counts.get(value), 'desc');
}

function groupByWinery(wines: readonly WineryWine[]) {
  return Object.entries(groupBy(wines, wine => wine.wineryId));
}

/** The region and those that contain it, smallest first. */
const getRegionPath = memoizeByKey((region: string): string[] => {
  const { regions } = findTermsInTokens(tokenizeText(region), 'region');
  return maxBy(regions, ({ path }) => path.length)?.path ?? [region];
});

/** The smallest region that holds most of `wines`: Burgundy, for a house with a few wines from elsewhere. */
function findHomeRegion(wines: WineryWine[]): string {
  const regions = wines.map(wine => wine.region).filter(Boolean);
  if (regions.every(region => region === regions[0])) {
    return regions[0] ?? '';
  }
  const paths = regions.map(region => getRegionPath(region));
  const wineCounts = countBy(paths.flat());
  const majorityPaths = paths.map(path => path.filter(name => wineCounts[name] > paths.length / 2));
  return (
    maxBy(majorityPaths, 'length')?.[0] ?? sortByFrequency(paths.flatMap(path => path.slice(-1)))[0]
  );
}

function getWineryFacts(wines: WineryWine[]) {
  const [name = ''] = sortByFrequency(wines.map(wine => wine.wineryName));
  const [country = ''] = sortByFrequency(wines.map(wine => wine.country));
  const domesticWines = wines.filter(wine => wine.country === country);
  return { name, country, region: findHomeRegion(domesticWines) };
}

function formatExamples(label: string, values: string[]): string {
  const examples = sortByFrequency(values).slice(0, MAX_LISTED_VALUE_COUNT);
  return examples.length > 0 ? ` ${label} include ${getListFormat().format(examples)}.` : '';
}

/** States only what the winery's catalog wines show. */
function writeDescription(name: string, wines: WineryWine[]): string {
  const types = sortByFrequency(wines.map(wine => WINE_TYPE_LABELS[wine.type].toLowerCase()));
  return (
    `We list ${formatCount(wines.length, `${getListFormat().format(types)} wine`)} from ${name.replace(/\.$/, '')}.` +
    formatExamples(
      'Regions',
      wines.map(wine => wine.region),
    ) +
    formatExamples(
      'Grapes',
      wines.flatMap(wine => wine.grapes),
    )
  );
}

export function summarizeWineries(wines: readonly WineryWine[]): WinerySummary[] {
  return groupByWinery(wines).map(([id, wineryWines]) => ({
    id,
    ...getWineryFacts(wineryWines),
    wineCount: wineryWines.length,
  }));
}

export function buildWineries(wines: readonly WineryWine[]): Winery[] {
  return groupByWinery(wines).map(([id, wineryWines]) => {
    const facts = getWineryFacts(wineryWines);
    return { id, ...facts, description: writeDescription(facts.name, wineryWines) };
  });
}
