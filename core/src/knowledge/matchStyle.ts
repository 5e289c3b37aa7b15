import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { WineType } from '../wine';
import type { Grape } from './grapes';
import type { WineIdentity } from './identifyWine';
import { isWineColor } from './inferWineType';
import { isStyleCompatible, listNearestStyles } from './regions';
import { listCandidateRules, type StyleRule } from './styleRules';
import { TASTE_THRESHOLDS } from './tasteThresholds';

/** The style of a wine about which only the type is known. */
export const ROOT_STYLE_IDS: Record<WineType, string> = {
  red: 'red-wine',
  white: 'white-wine',
  rose: 'rose',
  sparkling: 'sparkling-wine',
  dessert: 'dessert-wine',
  fortified: 'fortified-wine',
};

/** What each condition adds to the specificity of a rule. */
const SPECIFICITY = {
  priority: 1000,
  region: 100,
  regionLevel: 10,
  /** Together less than a level, so that Bolgheri outranks Tuscan Cabernet. */
  grapeInRegion: 5,
  blendInRegion: 2,
  grape: 50,
  /** Shiraz outranks Syrah for a wine that is labelled Shiraz. */
  grapeSynonym: 51,
  labelTerm: 40,
  colorOrSweetness: 35,
  /** More than a country and a blend together. */
  area: 23,
  areaLevel: 1,
  blend: 12,
  country: 10,
  fallback: 1,
};

const MIN_EVEN_BLEND_SIZE = 3;
const MIN_VARIETAL_SHARE = 0.75;

/** The values of one wine that rules compare, computed once for all rules. */
interface StyleEvidence {
  identity: WineIdentity;
  regionPath: string[];
  mainGrape?: Grape;
  /** Empty for a wine that is sold under the name of one grape. */
  otherGrapes: string[];
  /** True for a blend that no grape dominates, which must not take the style of its first grape. */
  isEvenBlend: boolean;
  /** False when grapes are stated and the region is known for none of them. */
  hasRegionalGrapes: boolean;
  sweetness: number;
}

function hasRegionalGrapes({ region, styleType }: WineIdentity, grapes: Grape[]): boolean {
  // A sparkling, dessert or fortified wine is defined by its origin, whatever its grapes.
  if (!region || grapes.length === 0 || !isWineColor(styleType)) {
    return true;
  }
  const styles = listNearestStyles(region, styleType);
  return grapes.some(grape => styles.some(style => isStyleCompatible(style, grape)));
}

function isEvenBlend({ blend, statedGrapes, namedGrapes, regionStyle }: WineIdentity): boolean {
  const mainPart = blend.at(0);
  return (
    mainPart !== undefined &&
    namedGrapes.length !== 1 &&
    statedGrapes.length >= MIN_EVEN_BLEND_SIZE &&
    mainPart.share < MIN_VARIETAL_SHARE &&
    regionStyle?.certainGrapes[0]?.name !== mainPart.grape.name
  );
}

function collectEvidence(identity: WineIdentity, sweetness: number): StyleEvidence {
  const { region, regionStyle, statedGrapes, namedGrapes } = identity;
  const grapes = namedGrapes.length > 0 ? namedGrapes : statedGrapes;
  return {
    identity,
    regionPath: region?.path ?? [],
    mainGrape: grapes[0] ?? regionStyle?.certainGrapes[0],
    otherGrapes: grapes.slice(1).map(grape => grape.name),
    isEvenBlend: isEvenBlend(identity),
    hasRegionalGrapes: hasRegionalGrapes(identity, grapes),
    sweetness,
  };
}

/** Returns the level of the smallest of `names` in `regionPath`: 1 for the largest region, 0 for none. */
function findRegionLevel(names: string[], regionPath: string[]): number {
  const index = regionPath.findIndex(name => names.includes(name));
  return index === -1 ? 0 : regionPath.length - index;
}

function matchesMainGrape({ grapes, isGrapeOptional }: StyleRule, grape?: Grape): boolean {
  return grape ? grapes.includes(grape.name) || grapes.includes(grape.label) : isGrapeOptional;
}

function matchesGrapes(rule: StyleRule, evidence: StyleEvidence): boolean {
  const { mainGrape, otherGrapes } = evidence;
  const isVarietalRule = rule.grapes.length > 0 && !rule.isGrapeOptional && !rule.isBlend;
  return (
    !(isVarietalRule && evidence.isEvenBlend) &&
    (rule.grapes.length === 0 || matchesMainGrape(rule, mainGrape)) &&
    (!rule.isBlend || otherGrapes.length > 0) &&
    (rule.blendedWith.length === 0 || rule.blendedWith.includes(otherGrapes[0] ?? ''))
  );
}

function matchesOrigin(rule: StyleRule, { identity, regionPath }: StyleEvidence): boolean {
  return (
    (rule.regions.length === 0 || findRegionLevel(rule.regions, regionPath) > 0) &&
    (rule.areas.length === 0 || findRegionLevel(rule.areas, regionPath) > 0) &&
    (rule.countries.length === 0 || rule.countries.includes(identity.country?.name ?? ''))
  );
}

/** The first test is redundant, but rejects most names without building a string. */
function containsWord(normalizedName: string, word: string): boolean {
  return normalizedName.includes(word) && ` ${normalizedName} `.includes(` ${word} `);
}

function matchesLabel(rule: StyleRule, { identity }: StyleEvidence): boolean {
  const { color, styleTerms, normalizedName } = identity;
  return (
    (!rule.color || rule.color === color) &&
    (rule.terms.length === 0 || styleTerms.some(term => rule.terms.includes(term.name))) &&
    (rule.words.length === 0 || rule.words.some(word => containsWord(normalizedName, word)))
  );
}

function matchesSweetness(rule: StyleRule, { sweetness }: StyleEvidence): boolean {
  if (rule.sweetness === 'dry') {
    return sweetness < TASTE_THRESHOLDS.sweetness.offDry;
  }
  return !rule.sweetness || sweetness >= TASTE_THRESHOLDS.sweetness[rule.sweetness];
}

/** An optional grape that the wine does not state is no evidence. */
function scoreGrape({ grapes }: StyleRule, { mainGrape }: StyleEvidence): number {
  if (!mainGrape || grapes.length === 0) {
    return 0;
  }
  return grapes.includes(mainGrape.name) ? SPECIFICITY.grape : SPECIFICITY.grapeSynonym;
}

function scoreOriginAndGrape(rule: StyleRule, evidence: StyleEvidence): number {
  const hasGrape = rule.grapes.length > 0;
  const regionLevel = findRegionLevel(rule.regions, evidence.regionPath);
  if (regionLevel > 0 && (hasGrape || evidence.hasRegionalGrapes)) {
    const grapeScore = hasGrape ? SPECIFICITY.grapeInRegion : 0;
    const blendScore = rule.isBlend ? SPECIFICITY.blendInRegion : 0;
    return SPECIFICITY.region + regionLevel * SPECIFICITY.regionLevel + grapeScore + blendScore;
  }
  const areaLevel = regionLevel || findRegionLevel(rule.areas, evidence.regionPath);
  return (
    scoreGrape(rule, evidence) +
    (rule.isBlend ? SPECIFICITY.blend : 0) +
    (areaLevel > 0 ? SPECIFICITY.area + areaLevel * SPECIFICITY.areaLevel : 0) +
    (rule.countries.length > 0 ? SPECIFICITY.country : 0)
  );
}

function scoreSpecificity(rule: StyleRule, evidence: StyleEvidence): number {
  if (rule.isFallback) {
    return SPECIFICITY.fallback;
  }
  return (
    rule.priority * SPECIFICITY.priority +
    scoreOriginAndGrape(rule, evidence) +
    (rule.terms.length > 0 ? SPECIFICITY.labelTerm : 0) +
    (rule.words.length > 0 ? SPECIFICITY.labelTerm : 0) +
    (rule.color ? SPECIFICITY.colorOrSweetness : 0) +
    (rule.sweetness ? SPECIFICITY.colorOrSweetness : 0)
  );
}

/** Returns the id of the style with the most specific matching rule. */
export function matchStyleId(identity: WineIdentity, sweetness: number): string | null {
  if (!identity.styleType) {
    return null;
  }
  const evidence = collectEvidence(identity, sweetness);
  const { regionPath, mainGrape } = evidence;
  const names = uniq(
    compact([...regionPath, mainGrape?.name, mainGrape?.label, identity.country?.name]),
  );
  let best = { styleId: ROOT_STYLE_IDS[identity.styleType], specificity: 0 };
  for (const rule of listCandidateRules(identity.styleType, names)) {
    const isMatch =
      matchesGrapes(rule, evidence) &&
      matchesOrigin(rule, evidence) &&
      matchesSweetness(rule, evidence) &&
      matchesLabel(rule, evidence);
    const specificity = isMatch ? scoreSpecificity(rule, evidence) : 0;
    if (specificity > best.specificity) {
      best = { styleId: rule.styleId, specificity };
    }
  }
  return best.styleId;
}
