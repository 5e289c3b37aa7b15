import once from 'lodash/once';
import type { Taste } from '../taste';
import type { WineType } from '../wine';
import { getGrapesBySpelling, type Grape } from './grapes';
import { COUNTRY_ROWS } from './tables/countries';
import { EUROPE_ROWS } from './tables/regions/europe';
import { FRANCE_ROWS } from './tables/regions/france';
import { IBERIA_ROWS } from './tables/regions/iberia';
import { ITALY_ROWS } from './tables/regions/italy';
import { NEW_WORLD_ROWS } from './tables/regions/newWorld';
import {
  type Climate,
  parseListCell,
  parseNamesCell,
  parseTasteCell,
  type RegionStyleCell,
} from './tables/rows';

export const REGION_ROWS = [
  ...FRANCE_ROWS,
  ...ITALY_ROWS,
  ...IBERIA_ROWS,
  ...EUROPE_ROWS,
  ...NEW_WORLD_ROWS,
];

export interface Country {
  kind: 'country';
  name: string;
  aliases: string[];
  climate: Climate;
}

export interface RegionStyle {
  type: WineType;
  usualGrapes: Grape[];
  /** The subset of `usualGrapes` that nearly every wine of this style contains. */
  certainGrapes: Grape[];
  taste: Taste | null;
  /** The climate that `taste` already reflects. */
  climate: Climate;
  flavors: string[];
}

export interface Region {
  kind: 'region';
  name: string;
  aliases: string[];
  country: string;
  /** The names of this region and of those that contain it, smallest first. */
  path: string[];
  climate: Climate;
  /** The usual style comes first. Empty where labels name the grape. */
  styles: RegionStyle[];
}

function getRecord<Value>(recordsByName: Map<string, Value>, name: string): Value {
  const record = recordsByName.get(name);
  if (!record) {
    throw new Error(`A region row refers to "${name}", which is not a canonical name.`);
  }
  return record;
}

function parseStyleCell(
  [type, grapes, taste, flavors]: RegionStyleCell,
  climate: Climate,
): RegionStyle {
  const grapeNames = parseListCell(grapes);
  const getGrape = (name: string) => getRecord(getGrapesBySpelling(), name.replace('?', ''));
  return {
    type,
    usualGrapes: grapeNames.map(getGrape),
    certainGrapes: grapeNames.filter(name => !name.endsWith('?')).map(getGrape),
    taste: taste ? parseTasteCell(taste) : null,
    climate,
    flavors: parseListCell(flavors),
  };
}

function listStylesOnPath(
  regions: Map<string, Region>,
  path: string[],
  type: WineType,
): RegionStyle[] {
  for (const name of path) {
    const styles = getRecord(regions, name).styles.filter(style => style.type === type);
    if (styles.length > 0) {
      return styles;
    }
  }
  return [];
}

export const getCountriesByName = once(() => {
  const countries = new Map<string, Country>();
  for (const [names, climate] of COUNTRY_ROWS) {
    const { name, aliases } = parseNamesCell(names);
    countries.set(name, { kind: 'country', name, aliases, climate });
  }
  return countries;
});

export const getRegionsByName = once(() => {
  const regions = new Map<string, Region>();
  for (const [names, parentName, ownClimate, ...styleCells] of REGION_ROWS) {
    const { name, aliases } = parseNamesCell(names);
    const parent = regions.get(parentName);
    const country = getRecord(getCountriesByName(), parent?.country ?? parentName);
    const climate = ownClimate ?? parent?.climate ?? country.climate;
    const styles = styleCells.flatMap(cell =>
      typeof cell === 'string'
        ? listStylesOnPath(regions, parent?.path ?? [], cell)
        : parseStyleCell(cell, climate),
    );
    regions.set(name, {
      kind: 'region',
      name,
      aliases,
      country: country.name,
      path: [name, ...(parent?.path ?? [])],
      climate,
      styles: styles.length > 0 ? styles : (parent?.styles ?? []),
    });
  }
  return regions;
});

export function isStyleCompatible({ usualGrapes }: RegionStyle, mainGrape?: Grape): boolean {
  return !mainGrape || usualGrapes.some(({ name }) => name === mainGrape.name);
}

/** Searches `region`, then the regions that contain it. */
export function findRegionStyle(
  region: Region,
  type: WineType | null,
  mainGrape?: Grape,
): RegionStyle | undefined {
  for (const name of region.path) {
    const { styles } = getRecord(getRegionsByName(), name);
    const match = styles.find(style => style.type === type && isStyleCompatible(style, mainGrape));
    if (match) {
      return match;
    }
  }
  return undefined;
}

/** Returns the styles of `type` of the smallest region on the path of `region` that has any. */
export function listNearestStyles(region: Region, type: WineType): RegionStyle[] {
  return listStylesOnPath(getRegionsByName(), region.path, type);
}
