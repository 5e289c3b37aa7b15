import { normalizeText } from '@corklight/core/text';
import type { Wine } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

export type ProminenceFields = Partial<Pick<Wine, 'sources' | 'curatedTier'>> & {
  isFlagship?: boolean | null;
};

const CURATED_PROMINENCE = 1;
const WELL_KNOWN_PROMINENCE = 0.75;
const PROMINENCE_PER_EXTRA_SOURCE = 0.1;

/**
 * From 0 to 1: how likely it is that a person means this wine rather than a similar one. The wines
 * that the starter catalog or the operator chose outrank those that only bulk sources list.
 */
export function getProminence({ sources = [], curatedTier }: ProminenceFields): number {
  if (curatedTier) {
    return CURATED_PROMINENCE;
  }
  return sources.length === 0 || sources.includes('starter') || sources.includes('csv')
    ? WELL_KNOWN_PROMINENCE
    : PROMINENCE_PER_EXTRA_SOURCE * (sources.length - 1);
}

export function isWellKnown(wine: ProminenceFields): boolean {
  return getProminence(wine) >= WELL_KNOWN_PROMINENCE;
}

type RangeWine = ProminenceFields &
  Pick<Wine, 'name' | 'wineryName' | 'region' | 'type' | 'grapes'> &
  Partial<Pick<Wine, 'typicalPriceUsd'>>;

const CHATEAU_PATTERN = /^ch[aâ]teau\b/i;
const CLASSIFICATION_PATTERN = /( premier)? (grand )?cru\b.*/;

function removeClassification(text: string): string {
  return normalizeText(text).replace(CLASSIFICATION_PATTERN, '');
}

/** A château's main wine has no name but its appellation or the château's, unlike its second wine. */
function isGrandVin({ wineryName, name, region }: RangeWine): boolean {
  return (
    CHATEAU_PATTERN.test(wineryName) &&
    [region, wineryName].map(removeClassification).includes(removeClassification(name))
  );
}

/**
 * Orders one winery's wines by fame. Unless the catalog names a flagship, the best-known one is
 * usually the grand vin, or else the cheapest, of its main kind. Ties keep the order of `wines`.
 */
export function sortByFame<Item extends RangeWine>(wines: Item[]): Item[] {
  const getKind = ({ type, grapes }: RangeWine) => `${type} ${grapes[0]}`;
  const kindCounts = countBy(wines.filter(isWellKnown), getKind);
  return sortBy(
    wines,
    wine => !wine.isFlagship,
    wine => (isWellKnown(wine) ? -getProminence(wine) : 0),
    wine => -(kindCounts[getKind(wine)] ?? 0),
    wine => !isGrandVin(wine),
    wine => wine.typicalPriceUsd ?? Infinity,
  );
}
