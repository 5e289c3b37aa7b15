import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { MAX_GRAPE_COUNT, MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { tasteSchema, type Taste, type TasteAxis } from '@corklight/core/taste';
import { tokenizeText } from '@corklight/core/text';
import { UNKNOWN_VINTAGE, type Vintage } from '@corklight/core/vintage';
import type { WineType } from '@corklight/core/wine';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { parseDecimal } from '../../../../server_core/tables/parseDecimal';
import { parseAbv, parseVintage } from '../../../../server_core/wineValues';
import type { Field } from './columnNames';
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
/** At the end, at the start, then inside, where an early year is more likely part of a brand. */
const VINTAGE_IN_NAME_PATTERNS = [
  /,? \(?((?:19|20)\d\d|N\.?V\.?|['’]\d\d)\)?$/i,
  /^((?:19|20)\d\d|N\.?V\.?)(?= )/i,
  /(?<!\bbin),? \(?(19[6-9]\d|20[0-4]\d)\)?(?=,? )/i,
];

/** True for a name such as "Reds" or "France" that is only a type, a place or a grape. */
export function isCategoryName(name: string): boolean {
  const { types, countries, regions, grapes } = findWineTerms(name);
  const tokenCount = tokenizeText(name).length;
  return [...types, ...countries, ...regions, ...grapes].some(
    term => term.tokens.length === tokenCount,
  );
}

/** Separates the vintage from the name cell, unless the vintage column states another one. */
function splitNameCell({ row, format }: RowReader): { name: string; vintageText: string } {
  const name = row.getCell('name').replace(/\s+/g, ' ');
  const statedVintage = row.getCell('vintage');
  const canHoldVintage = format.source === 'spreadsheet' || !format.hasField('vintage');
  const match = (canHoldVintage ? VINTAGE_IN_NAME_PATTERNS : [])
    .map(pattern => pattern.exec(name))
    .find(candidate => candidate && (!statedVintage || candidate[1] === statedVintage));
  return match
    ? { name: name.replace(match[0], '').trim(), vintageText: match[1] }
    : { name, vintageText: '' };
}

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

function removeWineryPrefix(name: string, wineryName: string): string {
  const hasPrefix = name.toLowerCase().startsWith(`${wineryName.toLowerCase()} `);
  return hasPrefix ? name.slice(wineryName.length).replace(/^[\s\-–]+/, '') : name;
}

/** Spreadsheets often hold the grape in their type column. */
function readGrapes({ row }: RowReader, typeText: string): string[] {
  const grapes = row.getCell('grapes');
  return grapes ? parseGrapes(grapes) : findWineTerms(typeText).grapes.map(({ label }) => label);
}

function readNames(reader: RowReader): Pick<FileWine, 'name' | 'wineryName'> {
  const { row, format } = reader;
  if (format.source === 'corklight') {
    return { name: row.getCell('name'), wineryName: row.getCell('winery') };
  }
  // Home-made spreadsheets often call the producer "Vineyard".
  const isVineyardWinery = format.source === 'spreadsheet' && !format.hasField('winery');
  const wineryName = row.getCell(isVineyardWinery ? 'vineyard' : 'winery').replace(/\s+/g, ' ');
  const { name } = splitNameCell(reader);
  if (name) {
    return { name: removeWineryPrefix(name, wineryName) || wineryName, wineryName };
  }
  const typeText = row.getCell('type').slice(0, MAX_WINE_NAME_LENGTH);
  const styleName = parseWineType(typeText) ? '' : typeText;
  const parts = [
    row.getCell('grapes') || styleName || row.getCell('region') || typeText,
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
  const typeText = truncateName(uniq(getCells('type')).join(' '));
  return {
    ...mapValues(readNames(reader), truncateName),
    type: parseWineType(typeText),
    country: truncateName(getCell('country') || localeCountry),
    region: truncateName(localeRegions.at(-1) ?? region),
    grapes: readGrapes(reader, typeText).slice(0, MAX_GRAPE_COUNT).map(truncateName),
    abv: reader.readValue('abv', parseAbv),
    exportedId: getCell('wineId'),
    knownTaste: taste.body === null ? undefined : tasteSchema.safeParse(taste).data,
  };
}

export function readVintage(reader: RowReader): Vintage {
  const vintage = reader.row.getCell('vintage')
    ? reader.readValue('vintage', parseVintage)
    : parseVintage(splitNameCell(reader).vintageText);
  return vintage ?? UNKNOWN_VINTAGE;
}
