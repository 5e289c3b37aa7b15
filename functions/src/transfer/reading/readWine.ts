import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import {
  MAX_GRAPE_COUNT,
  MAX_WINE_NAME_LENGTH,
  privateWineFieldsSchema,
} from '@corklight/core/privateWine';
import { tasteSchema, type Taste, type TasteAxis } from '@corklight/core/taste';
import type { Vintage } from '@corklight/core/vintage';
import type { WineType } from '@corklight/core/wine';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { parseDecimal } from '../../tables/parseDecimal';
import type { Field } from './columnNames';
import { parseVintage, UNKNOWN_VINTAGE } from './parseValues';
import type { RowReader } from './rowReader';

/** A wine as the file states it. Unstated text is empty. */
export interface FileWine {
  name: string;
  wineryName: string;
  type: WineType | null;
  country: string;
  region: string;
  grapes: string[];
  abv: number | null;
  /** Only Corklight's own exports state the last two. */
  exportedId: string;
  knownTaste: Taste | undefined;
}

/** "White - Sparkling" is sparkling, and "Red - Fortified" is fortified. */
const TYPE_PRECEDENCE: WineType[] = ['fortified', 'sparkling', 'dessert', 'rose', 'white', 'red'];
/** Words that name a type in a type column, but not on a label. */
const TYPE_COLUMN_PATTERNS: Partial<Record<WineType, RegExp>> = {
  fortified: /\b(spirits?|distilled|liqueur|vermouth)\b/i,
  dessert: /^sweet$/i,
  white: /\b(orange|amber|skin.contact)\b/i,
};
const WINE_TASTE_FIELDS: Record<TasteAxis, Field> = {
  sweetness: 'wineSweetness',
  acidity: 'wineAcidity',
  tannin: 'wineTannin',
  body: 'wineBody',
};
const VINTAGE_IN_NAME_PATTERN =
  /^(?:(?:19|20)\d\d|N\.?V\.?)(?= )|(?<= )(?:(?:19|20)\d\d|N\.?V\.?)$/i;

function parseWineType(text: string): WineType | null {
  const namedTypes = findWineTerms(text).types.map(term => term.type);
  const isNamed = (type: WineType) =>
    namedTypes.includes(type) || TYPE_COLUMN_PATTERNS[type]?.test(text);
  return TYPE_PRECEDENCE.find(isNamed) ?? null;
}

/** "Grenache Blend" gives Grenache, and "Red Bordeaux Blend" gives no grape. */
function parseGrapes(text: string): string[] {
  return text
    .split(/[|;/&+]|,(?!\d)/)
    .map(grape => grape.trim())
    .flatMap(grape =>
      /\bblend\b/i.test(grape) ? findWineTerms(grape).grapes.map(({ label }) => label) : grape,
    )
    .filter(Boolean);
}

function parseAbv(text: string): number | null {
  const abv = parseDecimal(text.replace(/%.*/, ''));
  return privateWineFieldsSchema.shape.abv.safeParse(abv).data ?? null;
}

function removeWineryPrefix(name: string, wineryName: string): string {
  const hasPrefix = name.toLowerCase().startsWith(`${wineryName.toLowerCase()} `);
  return hasPrefix ? name.slice(wineryName.length).replace(/^[\s\-–]+/, '') : name;
}

function readNames({ row, format }: RowReader): Pick<FileWine, 'name' | 'wineryName'> {
  if (format.source === 'corklight') {
    return { name: row.getCell('name'), wineryName: row.getCell('winery') };
  }
  // Home-made spreadsheets often call the producer "Vineyard".
  const isVineyardWinery = format.source === 'spreadsheet' && !format.hasField('winery');
  const wineryName = row.getCell(isVineyardWinery ? 'vineyard' : 'winery').replace(/\s+/g, ' ');
  const fullName = row.getCell('name').replace(/\s+/g, ' ');
  if (fullName) {
    const name = format.hasField('vintage')
      ? fullName
      : fullName.replace(VINTAGE_IN_NAME_PATTERN, '');
    return { name: removeWineryPrefix(name.trim(), wineryName) || wineryName, wineryName };
  }
  const parts = [
    row.getCell('grapes') || row.getCell('region'),
    row.getCell('designation'),
    isVineyardWinery ? '' : row.getCell('vineyard'),
  ];
  return { name: wineryName && (parts.filter(Boolean).join(' ') || wineryName), wineryName };
}

/** `name` is empty if the row names no wine. */
export function readWine(reader: RowReader): FileWine {
  const { getCell, getCells } = reader.row;
  const truncateName = (text: string) => reader.truncateText(text, MAX_WINE_NAME_LENGTH);
  // CellarTracker's Locale is "Country, Region, SubRegion, Appellation".
  const [localeCountry, ...localeRegions] = getCell('locale').split(', ');
  const region = getCell('region');
  const taste = mapValues(WINE_TASTE_FIELDS, field => parseDecimal(getCell(field)));
  return {
    ...mapValues(readNames(reader), truncateName),
    type: parseWineType(truncateName(uniq(getCells('type')).join(' '))),
    country: truncateName(getCell('country') || localeCountry),
    region: truncateName(localeRegions.at(-1) ?? region),
    grapes: parseGrapes(getCell('grapes')).slice(0, MAX_GRAPE_COUNT).map(truncateName),
    abv: reader.readValue('abv', parseAbv),
    exportedId: getCell('wineId'),
    knownTaste: taste.body === null ? undefined : tasteSchema.safeParse(taste).data,
  };
}

export function readVintage(reader: RowReader): Vintage {
  const vintage = reader.format.hasField('vintage')
    ? reader.readValue('vintage', parseVintage)
    : parseVintage(VINTAGE_IN_NAME_PATTERN.exec(reader.row.getCell('name'))?.[0] ?? '');
  return vintage ?? UNKNOWN_VINTAGE;
}
