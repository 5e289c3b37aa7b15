import memoize from 'lodash/memoize';
import { removePercentage } from '../knowledge/blend';
import { getGrapesBySpelling } from '../knowledge/grapes';
import { getWineStyle } from '../knowledge/resolveStyle';
import { requireStyle, type WineStyle } from '../knowledge/styles';
import { TASTE_THRESHOLDS } from '../knowledge/tasteThresholds';
import type { TasteAxis } from '../taste';
import type { WineType } from '../wine';
import type { AdviceWine } from './adviceWine';
import type { Feature } from './ridgeRegression';

/** A set of wines that one member tends to rate alike. */
export interface WineGroup {
  kind: 'style' | 'parentStyle' | 'grape' | 'region' | 'countryAndTaste' | 'taste';
  key: string;
  /** A singular noun, such as "Rioja" or "light red". */
  noun: string;
  /** Follows the noun, as in "light reds from Italy". Can be empty. */
  origin: string;
}

export interface WineTraits {
  style: WineStyle;
  /** The wine type, with its sweet wines apart. */
  family: string;
  /** The canonical name. Empty when unknown. */
  mainGrape: string;
  /** Narrowest first. */
  groups: WineGroup[];
  /** The last of `groups`: all wines of this type and weight. */
  tasteGroup: WineGroup;
  features: Feature[];
}

const TYPE_NOUNS: Record<WineType, string> = {
  red: 'red',
  white: 'white',
  rose: 'rosé',
  sparkling: 'sparkling wine',
  dessert: 'dessert wine',
  fortified: 'fortified wine',
};

/** The standard deviation, in stars, of one member's liking for each kind of trait. */
const DEVIATIONS = {
  member: 0.13,
  family: 0.14,
  style: 0.32,
  parentStyle: 0.22,
  grape: 0.3,
  region: 0.17,
  countryAndTaste: 0.2,
  taste: 0.1,
  tasteLevel: 0.17,
};

/** Every wine has it, so its coefficient is how generously the member rates. */
export const MEMBER_FEATURE: Feature = { key: 'member', value: DEVIATIONS.member };

export function isSweetWine(wine: AdviceWine): boolean {
  return wine.sweetness >= TASTE_THRESHOLDS.sweetness.mediumSweet;
}

const COMMON_FIRST_WORD =
  /^(Red|White(?! Zinfandel)|Rosé|Orange|Sweet|Dry|Off|Late(?! Bottled)|Noble|Aged|Oaked|Unoaked|Sparkling|Alcohol|Low|Cool|Traditional|Mulled|Dessert|Fortified)(?=[ -]|$)/;

/** The style's name as it is written inside a sentence: "red Burgundy", but "Rioja". */
export function getStyleNoun(style: WineStyle): string {
  return style.name
    .replace(COMMON_FIRST_WORD, word => word.toLowerCase())
    .replace(' and ', ' or ')
    .replace(/(sparkling|harvest)$/, '$& wine');
}

/** "light red", "sweet white" or "sparkling wine". */
function getTasteNoun(wine: AdviceWine): string {
  const typeNoun = TYPE_NOUNS[wine.type];
  if (isSweetWine(wine) && wine.type !== 'dessert') {
    return `sweet ${typeNoun}`;
  }
  if (wine.type !== 'red' && wine.type !== 'white') {
    return typeNoun;
  }
  const { medium, full } = TASTE_THRESHOLDS.body;
  if (wine.body < medium) {
    return `light ${typeNoun}`;
  }
  return `${wine.body < full ? 'medium' : 'full'}-bodied ${typeNoun}`;
}

function findMainGrape(wine: AdviceWine, style: WineStyle): { name: string; label: string } {
  const [spelling = ''] = removePercentage(wine.grapes?.[0] ?? style.grapes[0] ?? '').split('/');
  return getGrapesBySpelling().get(spelling) ?? { name: spelling, label: spelling };
}

/** Interpolates between the two nearest whole levels, so that a liking can peak at any level. */
function listLevelFeatures(family: string, axis: TasteAxis, level: number): Feature[] {
  const lowerLevel = Math.floor(level);
  return [lowerLevel, lowerLevel + 1].map(knot => ({
    key: `${family}:${axis}:${knot}`,
    value: DEVIATIONS.tasteLevel * (1 - Math.abs(level - knot)),
  }));
}

/** Cached for each wine object. */
export const getWineTraits = memoize((wine: AdviceWine): WineTraits => {
  const { type, region, country } = wine;
  const style = getWineStyle(wine);
  const family = isSweetWine(wine) ? `sweet ${type}` : type;
  const grape = findMainGrape(wine, style);
  const tasteNoun = getTasteNoun(wine);

  const groups = style.path.slice(0, -1).map((styleId, index): WineGroup => ({
    kind: index === 0 ? 'style' : 'parentStyle',
    key: `style:${styleId}`,
    noun: getStyleNoun(requireStyle(styleId)),
    origin: '',
  }));
  if (grape.name) {
    const noun = `${grape.label} ${type === 'red' || type === 'white' ? 'wine' : TYPE_NOUNS[type]}`;
    groups.push({ kind: 'grape', key: `${family}:grape:${grape.name}`, noun, origin: '' });
  }
  if (region) {
    const key = `${family}:region:${region}`;
    groups.push({ kind: 'region', key, noun: TYPE_NOUNS[type], origin: region });
  }
  if (country) {
    const key = `${tasteNoun}:country:${country}`;
    groups.push({ kind: 'countryAndTaste', key, noun: tasteNoun, origin: country });
  }
  const tasteGroup: WineGroup = {
    kind: 'taste',
    key: `taste:${tasteNoun}`,
    noun: tasteNoun,
    origin: '',
  };
  groups.push(tasteGroup);

  // Only red wines vary in tannin.
  const structureAxis = type === 'red' ? 'tannin' : 'acidity';
  const features = [
    MEMBER_FEATURE,
    { key: family, value: DEVIATIONS.family },
    ...groups.map(({ key, kind }) => ({ key, value: DEVIATIONS[kind] })),
    ...listLevelFeatures(family, 'body', wine.body),
    ...listLevelFeatures(family, structureAxis, wine[structureAxis]),
  ];
  return { style, family, mainGrape: grape.name, groups, tasteGroup, features };
});
getWineTraits.cache = new WeakMap();
