import once from 'lodash/once';
import type { Taste } from '../taste';
import { type WineType, wineTypeSchema } from '../wine';
import { getGrapesByName, type Grape } from './grapes';
import { COUNTRY_ROWS } from './tables/countries';
import { FRANCE_ROWS } from './tables/regions/france';
import { type Climate, parseListCell, parseTasteCell, type RegionStyleCell } from './tables/rows';

export const REGION_ROWS = [...FRANCE_ROWS];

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
  flavours: string[];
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

function parseStyleEntry([type, [grapes, taste, flavours]]: [
  string,
  RegionStyleCell,
]): RegionStyle {
  const grapeNames = parseListCell(grapes);
  const getGrape = (name: string) => getRecord(getGrapesByName(), name.replace('?', ''));
  return {
    type: wineTypeSchema.parse(type),
    usualGrapes: grapeNames.map(getGrape),
    certainGrapes: grapeNames.filter(name => !name.endsWith('?')).map(getGrape),
    taste: taste ? parseTasteCell(taste) : null,
    flavours: parseListCell(flavours),
  };
}

export const getCountriesByName = once(() => {
  const countries = new Map<string, Country>();
  for (const [names, climate] of COUNTRY_ROWS) {
    const [name, ...aliases] = parseListCell(names);
    countries.set(name, { kind: 'country', name, aliases, climate });
  }
  return countries;
});

export const getRegionsByName = once(() => {
  const regions = new Map<string, Region>();
  for (const [names, parentName, styles, climate] of REGION_ROWS) {
    const [name, ...aliases] = parseListCell(names);
    const parent = regions.get(parentName);
    const country = getRecord(getCountriesByName(), parent?.country ?? parentName);
    regions.set(name, {
      kind: 'region',
      name,
      aliases,
      country: country.name,
      path: [name, ...(parent?.path ?? [])],
      climate: climate ?? parent?.climate ?? country.climate,
      styles: styles ? Object.entries(styles).map(parseStyleEntry) : (parent?.styles ?? []),
    });
  }
  return regions;
});
