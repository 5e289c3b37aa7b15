import { areRegionsCompatible, findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import type { WineType } from '@corklight/core/wine';
import { compareType } from './compareTerms';
import { isContradicted, type TextEvidence, type WineComparison } from './compareWine';
import type { WineProfile } from './wineProfile';

/** What a heading or another column states about a wine. A fact can refuse a wine, but names none. */
export interface StatedFacts {
  type?: WineType | null;
  region?: string | null;
  country?: string | null;
  grapes?: string[] | null;
}

type Match = WineComparison & { profile: WineProfile };

function isTypeCompatible(text: TextEvidence, type: WineType, profile: WineProfile): boolean {
  if (
    profile.type === 'sparkling' &&
    isWineColor(type) &&
    identifyWine({ name: text.normalizedText }).styleType !== 'sparkling'
  ) {
    return false;
  }
  return !isContradicted([compareType(type, profile)]);
}

/** Sources file one wine under different regions, so the region decides only what the name leaves open. */
function isRegionCompatible(
  regionText: string,
  { profile, cuveeCoverage, foundTerms }: Match,
): boolean {
  const { region } = profile.identity;
  const { regions } = findFieldTerms(regionText, 'region');
  return (
    !region ||
    regions.length === 0 ||
    cuveeCoverage !== null ||
    foundTerms.some(term => term.kind === 'region' && term.name === region.name) ||
    regions.some(other => areRegionsCompatible(other, region))
  );
}

function areDisjoint(first: { name: string }[], second: { name: string }[]): boolean {
  const isShared = ({ name }: { name: string }) => second.some(other => other.name === name);
  return first.length > 0 && second.length > 0 && !first.some(isShared);
}

export function areFactsCompatible(text: TextEvidence, facts: StatedFacts, match: Match): boolean {
  const { country, statedGrapes } = match.profile.identity;
  const { countries } = findFieldTerms(facts.country ?? '');
  const grapes = (facts.grapes ?? []).flatMap(grape => findFieldTerms(grape, 'grape').grapes);
  return (
    (!facts.type || isTypeCompatible(text, facts.type, match.profile)) &&
    isRegionCompatible(facts.region ?? '', match) &&
    !areDisjoint(countries, country ? [country] : []) &&
    !areDisjoint(grapes, statedGrapes)
  );
}
