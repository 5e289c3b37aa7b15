import maxBy from 'lodash/maxBy';
import { memoizeBounded } from '../memoizeBounded';
import { normalizeText } from '../text';
import type { WineType } from '../wine';
import { type BlendPart, createBlend, parseBlend } from './blend';
import { findOrigin } from './findOrigin';
import { findTermsInTokens, type WineTerms } from './findWineTerms';
import type { Grape } from './grapes';
import { findNamedColor, inferWineType, isWineColor, type WineColor } from './inferWineType';
import type { StyleTerm, SweetnessTerm } from './labelTerms';
import {
  type Country,
  findRegionStyle,
  isStyleCompatible,
  type Region,
  type RegionStyle,
} from './regions';
import { AMBIGUOUS_TOKENS } from './tables/properNames';

export interface WineDescription {
  /** The wine's name, or any free text about it. */
  name: string;
  wineryName?: string | null;
  type?: WineType | null;
  country?: string | null;
  region?: string | null;
  /** An entry may include a percentage: "Syrah 60%". */
  grapes?: string[] | null;
  abv?: number | null;
}

/** The canonical records that a `WineDescription` resolves to. */
export interface WineIdentity {
  /** The wine's name without its winery. */
  normalizedName: string;
  /** See `inferWineType`. */
  styleType: WineType | null;
  /** Sparkling, dessert and fortified wines have a color too. */
  color: WineColor;
  country?: Country;
  region?: Region;
  /** The region's usual style for `styleType`, if the main grape agrees with it. */
  regionStyle?: RegionStyle;
  /** The grapes that are given or named. */
  statedGrapes: Grape[];
  /** The grapes that the wine is sold under: those in its name. */
  namedGrapes: Grape[];
  /** The stated grapes, or else the usual grapes of `regionStyle`. */
  blend: BlendPart[];
  sweetnessTerm?: SweetnessTerm;
  styleTerms: StyleTerm[];
}

/** What a label or a style rule states, before the region supplies the rest. */
interface StatedIdentity extends Omit<
  WineIdentity,
  'color' | 'regionStyle' | 'statedGrapes' | 'blend'
> {
  statedColor?: WineColor;
  statedBlend: BlendPart[];
}

/** Sparkling wine from any other red grape is usually pressed white. */
const RED_SPARKLING_GRAPES = ['Lambrusco', 'Brachetto', 'Syrah', 'Croatina', 'Barbera'];

const normalizeWineryName = memoizeBounded(normalizeText);

/** Ignores the winery inside the name, unless nothing else remains: "Château Margaux". */
function normalizeName({ name, wineryName }: WineDescription): string {
  const fullName = normalizeText(name);
  const remainder = ` ${fullName} `
    .replace(` ${normalizeWineryName(wineryName ?? '')} `, ' ')
    .trim();
  return /[a-z]/.test(remainder) ? remainder : fullName;
}

/** A grape whose name is also an ordinary word counts where it is usual: "Touraine Côt". */
function addRegionalGrapes(terms: WineTerms, tokens: string[], region?: Region): WineTerms {
  if (!region || !tokens.some(token => AMBIGUOUS_TOKENS.grape.has(token))) {
    return terms;
  }
  const grapes = findTermsInTokens(tokens, 'grape').grapes.filter(
    grape =>
      terms.grapes.some(({ name }) => name === grape.name) ||
      (!region.path.includes(grape.label) &&
        region.styles.some(style => isStyleCompatible(style, grape))),
  );
  return { ...terms, grapes };
}

/** Some sources take the town of "Vino Nobile di Montepulciano" for the grape. */
function isPlaceName(grape: Grape, region?: Region): boolean {
  return (
    region !== undefined &&
    region.name.endsWith(` ${grape.name}`) &&
    !region.styles.some(style => isStyleCompatible(style, grape))
  );
}

function readStatedBlend(wine: WineDescription, terms: WineTerms, region?: Region): BlendPart[] {
  const givenBlend = parseBlend(wine.grapes ?? []).filter(
    ({ grape }) => !isPlaceName(grape, region),
  );
  const blend = givenBlend.length > 0 ? givenBlend : createBlend(terms.grapes);
  const contradictsType = wine.type === 'red' && blend.every(part => part.grape.color === 'white');
  return contradictsType ? [] : blend;
}

function getUsualColor(styleType: WineType | null, mainGrape?: Grape): WineColor {
  if (styleType === 'sparkling') {
    return mainGrape && RED_SPARKLING_GRAPES.includes(mainGrape.name) ? 'red' : 'white';
  }
  return isWineColor(styleType) ? styleType : (mainGrape?.color ?? 'white');
}

/** A rosé Champagne keeps the taste of Champagne but not its flavors; a white Port keeps neither. */
function adaptStyleToColor(style: RegionStyle, usualColor: WineColor, color: WineColor) {
  if (color === usualColor) {
    return style;
  }
  return color === 'red' || usualColor === 'red' ? undefined : { ...style, flavors: [] };
}

export function completeIdentity(stated: StatedIdentity): WineIdentity {
  const { styleType, region, statedBlend, styleTerms } = stated;
  const mainGrape = statedBlend.at(0)?.grape;
  const usualStyle = region && findRegionStyle(region, styleType, mainGrape);
  const usualColor = getUsualColor(styleType, mainGrape ?? usualStyle?.usualGrapes.at(0));
  const colors = [styleType, stated.statedColor, ...styleTerms.map(term => term.color)];
  const color = colors.find(isWineColor) ?? usualColor;
  const regionStyle = usualStyle && adaptStyleToColor(usualStyle, usualColor, color);
  return {
    normalizedName: stated.normalizedName,
    styleType,
    color,
    country: stated.country,
    region,
    regionStyle,
    statedGrapes: statedBlend.map(part => part.grape),
    namedGrapes: stated.namedGrapes,
    blend: mainGrape ? statedBlend : createBlend(regionStyle?.usualGrapes ?? []),
    sweetnessTerm: stated.sweetnessTerm,
    styleTerms: styleTerms.filter(
      term => (term.requiredType ?? term.impliedType ?? styleType) === styleType,
    ),
  };
}

export function identifyWine(wine: WineDescription): WineIdentity {
  const normalizedName = normalizeName(wine);
  const tokens = normalizedName.split(' ');
  const nameTerms = findTermsInTokens(tokens);
  const { country, region } = findOrigin(wine, tokens, nameTerms);
  const terms = addRegionalGrapes(nameTerms, tokens, region);
  const statedBlend = readStatedBlend(wine, terms, region);
  const mainGrape = statedBlend.at(0)?.grape;
  return completeIdentity({
    normalizedName,
    styleType: inferWineType({ terms, mainGrape, region, givenType: wine.type, abv: wine.abv }),
    statedColor: isWineColor(wine.type) ? wine.type : findNamedColor(terms, mainGrape),
    country,
    region,
    statedBlend,
    namedGrapes: terms.grapes.filter(({ name }) =>
      statedBlend.some(part => part.grape.name === name),
    ),
    sweetnessTerm: maxBy(terms.sweetnessTerms, term => term.tokens.length),
    styleTerms: terms.styleTerms,
  });
}
