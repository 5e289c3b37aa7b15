import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import { normalizeText, tokenizeText } from '../text';
import type { WineType } from '../wine';
import { findTermsInTokens, type WineTerms } from './findWineTerms';
import type { Grape } from './grapes';
import type { StyleTerm, SweetnessTerm } from './labelTerms';
import {
  type Country,
  getCountriesByName,
  getRegionsByName,
  type Region,
  type RegionStyle,
} from './regions';

export interface WineDescription {
  /** The wine's name, or any free text about it. */
  name: string;
  wineryName?: string | null;
  type?: WineType | null;
  country?: string | null;
  region?: string | null;
  grapes?: string[] | null;
}

/** The canonical records that a `WineDescription` resolves to. */
export interface WineIdentity {
  type: WineType | null;
  /** The types that the name states, such as both `sparkling` and `rose`. */
  namedTypes: WineType[];
  country?: Country;
  region?: Region;
  /** The region's usual style for `type`, if `grapes` agree with it. */
  regionStyle?: RegionStyle;
  /** The grapes that are given or named. */
  grapes: Grape[];
  sweetnessTerm?: SweetnessTerm;
  styleTerms: StyleTerm[];
}

/** These outrank a colour word, in this order: a "Brut Rosé" is sparkling. */
const SPECIAL_TYPES: WineType[] = ['fortified', 'sparkling', 'dessert'];

function findFieldTerms(field?: string | null): WineTerms {
  return findTermsInTokens(field ? tokenizeText(field) : []);
}

function findNameTerms({ name, wineryName }: WineDescription): WineTerms {
  const paddedName = ` ${normalizeText(name)} `;
  const nameWithoutWinery = wineryName
    ? paddedName.replace(` ${normalizeText(wineryName)} `, ' ')
    : paddedName;
  return findTermsInTokens(nameWithoutWinery.trim().split(' '));
}

function isStyleCompatible(style: RegionStyle, grapes: Grape[]): boolean {
  return (
    grapes.length === 0 ||
    style.usualGrapes.length === 0 ||
    style.usualGrapes.some(({ name }) => name === grapes[0].name)
  );
}

function inferType(terms: WineTerms, grapes: Grape[], region?: Region): WineType | null {
  const regionType = region?.styles.find(style => isStyleCompatible(style, grapes))?.type;
  const candidates = [
    ...terms.types.map(term => term.type),
    ...[...terms.styleTerms, ...terms.sweetnessTerms].map(term => term.impliedType),
    regionType,
    grapes[0]?.colour,
  ];
  return SPECIAL_TYPES.find(type => candidates.includes(type)) ?? candidates.find(Boolean) ?? null;
}

/** Searches `region`, then the regions that contain it. */
function findRegionStyle(region: Region, type: WineType | null, grapes: Grape[]) {
  return region.path
    .flatMap(name => getRegionsByName().get(name)?.styles ?? [])
    .find(style => style.type === type && isStyleCompatible(style, grapes));
}

export function identifyWine(wine: WineDescription): WineIdentity {
  const nameTerms = findNameTerms(wine);
  const regionTerms = findFieldTerms(wine.region);
  const country: Country | undefined =
    findFieldTerms(wine.country).countries[0] ?? nameTerms.countries[0];
  const regions = [...nameTerms.regions, ...regionTerms.regions].filter(
    candidate => !country || candidate.country === country.name,
  );
  const region = maxBy(regions, candidate => candidate.path.length);
  const givenGrapes = (wine.grapes ?? []).flatMap(name => findFieldTerms(name).grapes);
  const grapes = uniqBy([...nameTerms.grapes, ...givenGrapes], grape => grape.name);
  const type = wine.type ?? inferType(nameTerms, grapes, region);
  return {
    type,
    namedTypes: nameTerms.types.map(term => term.type),
    country: region ? getCountriesByName().get(region.country) : country,
    region,
    regionStyle: region && findRegionStyle(region, type, grapes),
    grapes,
    sweetnessTerm: nameTerms.sweetnessTerms[0],
    styleTerms: nameTerms.styleTerms,
  };
}
