import uniq from 'lodash/uniq';
import { createTaste, type Taste, TASTE_AXES } from '../taste';
import type { WineType } from '../wine';
import { removePercentage } from './blend';
import { convertSugarToSweetness } from './estimateSweetness';
import { estimateTaste } from './estimateTaste';
import { findFamousRegion } from './famousRegion';
import { listFlavors } from './flavors';
import { identifyWine, type WineDescription, type WineIdentity } from './identifyWine';
import { matchStyleId } from './matchStyle';

export interface WineEstimateInput extends WineDescription {
  sugarGramsPerLiter?: number | null;
  knownTaste?: Partial<Taste>;
}

export interface WineEstimate {
  type: WineType | null;
  /** The most specific style. Null when `type` is. */
  styleId: string | null;
  taste: Taste;
  flavors: string[];
  /** 0–1; 0 when nothing was recognized. */
  confidence: number;
  /** Only grapes that are given, named or near-certain from the appellation. */
  grapes: string[];
  /** Empty when unknown. */
  region: string;
  /** Empty when unknown. */
  country: string;
}

/** Outside this range `abv` is a data error or a de-alcoholized wine, and says nothing of taste. */
const MIN_ABV = 4;
const MAX_ABV = 24;

/** Each piece of evidence removes its share of the remaining uncertainty. */
function calculateConfidence(identity: WineIdentity, knownTaste: Partial<Taste>): number {
  const knownAxisCount = TASTE_AXES.filter(axis => typeof knownTaste[axis] === 'number').length;
  const evidenceShares = [
    identity.styleType ? 0.2 : 0,
    identity.country ? 0.05 : 0,
    identity.region ? 0.1 : 0,
    identity.statedGrapes.length > 0 || identity.regionStyle?.certainGrapes.length ? 0.5 : 0,
    identity.regionStyle ? 0.3 : 0,
    identity.styleTerms.some(term => term.taste) ? 0.6 : 0,
    identity.sweetnessTerm || identity.styleTerms.length > 0 ? 0.1 : 0,
    knownAxisCount / TASTE_AXES.length,
  ];
  const uncertainty = evidenceShares.reduce((product, share) => product * (1 - share), 1);
  return Math.round(100 * (1 - uncertainty)) / 100;
}

function listGrapeNames(wine: WineEstimateInput, { statedGrapes, regionStyle }: WineIdentity) {
  if (wine.grapes?.length) {
    return uniq(wine.grapes.map(removePercentage).filter(Boolean));
  }
  const grapes = statedGrapes.length > 0 ? statedGrapes : (regionStyle?.certainGrapes ?? []);
  return grapes.map(grape => grape.label);
}

/**
 * A famous name stands for its region, unless the wine's origin, type or grape contradicts it. It
 * also narrows a top-level region in the name: "Château Talbot, Bordeaux" is a Saint-Julien.
 */
function identifyWithFamousRegion(wine: WineDescription): WineIdentity {
  const identity = identifyWine(wine);
  const region = wine.region
    ? undefined
    : findFamousRegion(`${wine.wineryName ?? ''} ${wine.name}`);
  if (!region || (identity.country && identity.country.name !== region.country)) {
    return identity;
  }
  const regionalIdentity = identifyWine({ ...wine, region: region.name });
  const agreesWithNamedRegion =
    !identity.region ||
    (region.path.at(-1) === identity.region.name &&
      regionalIdentity.styleType === identity.styleType);
  return regionalIdentity.regionStyle && agreesWithNamedRegion ? regionalIdentity : identity;
}

/** Like `estimateWine`, with the wine's identity in place of its flavors and confidence. */
export function estimateWineFacts(wine: WineEstimateInput) {
  const { name, wineryName, type, country, region, grapes } = wine;
  const { sugarGramsPerLiter, knownTaste = {} } = wine;
  const abv = wine.abv && wine.abv >= MIN_ABV && wine.abv <= MAX_ABV ? wine.abv : undefined;
  const identity = identifyWithFamousRegion({
    name,
    wineryName,
    type,
    country,
    region,
    grapes,
    abv,
  });
  const taste = estimateTaste(identity, abv);
  if (typeof sugarGramsPerLiter === 'number' && sugarGramsPerLiter >= 0) {
    taste.sweetness = convertSugarToSweetness(sugarGramsPerLiter);
  }
  const facts = {
    type: type ?? identity.styleType,
    styleId: matchStyleId(identity, knownTaste.sweetness ?? taste.sweetness),
    taste: createTaste(axis => knownTaste[axis] ?? taste[axis]),
    grapes: listGrapeNames(wine, identity),
    region: region || (identity.region?.name ?? ''),
    country: identity.country?.name ?? country ?? '',
  };
  return { facts, identity };
}

/** Estimates what `wine` leaves out. A given type, region, grape, sugar level or taste is kept. */
export function estimateWine(wine: WineEstimateInput): WineEstimate {
  const { facts, identity } = estimateWineFacts(wine);
  return Object.assign(facts, {
    flavors: listFlavors(identity),
    confidence: calculateConfidence(identity, wine.knownTaste ?? {}),
  });
}
