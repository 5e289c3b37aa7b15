import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import {
  MAX_GRAPE_COUNT,
  MAX_WINE_NAME_LENGTH,
  type PrivateWineFields,
} from '@corklight/core/privateWine';
import { tasteSchema, type Taste, type TasteAxis } from '@corklight/core/taste';
import { UNKNOWN_VINTAGE, type Vintage } from '@corklight/core/vintage';
import type { WineType } from '@corklight/core/wine';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { parseAbv, parseVintage } from '../../../../../server_core/wineValues';
import type { Field } from '../columns/columnNames';
import { parseGrapes, parseWineType } from '../values/parseWineFacts';
import type { ImportRow } from './importRow';
import { isLegalCategory, readNames, type WineNames } from './readNames';
import type { RowReader } from './rowReader';

/** A wine as the file states it. Unstated text is empty. */
export interface FileWine extends WineNames {
  type: WineType | null;
  country: string;
  region: string;
  grapes: string[];
  abv: number | null;
  /** True if `shortName` also fits another wine of the file. */
  hasNamesake?: boolean;
  /** Only Corklight's own exports state the fields below. */
  exportedId: string;
  knownTaste?: Taste;
  /** The complete private wine, in a backup. */
  privateFields?: PrivateWineFields;
}

export type WineDescription = Pick<
  FileWine,
  'name' | 'wineryName' | 'type' | 'country' | 'region' | 'grapes'
>;

const WINE_TASTE_FIELDS: Record<TasteAxis, Field> = {
  sweetness: 'wineSweetness',
  acidity: 'wineAcidity',
  tannin: 'wineTannin',
  body: 'wineBody',
};
const MAX_GRAPE_TEXT_LENGTH = MAX_GRAPE_COUNT * MAX_WINE_NAME_LENGTH;
/** "Non millésimé", "sans année", "ohne Jahrgang", "senza annata" and their abbreviations. */
const NON_VINTAGE_PATTERN =
  /^(n\.?m\.?|b?s[./]?a\.?|o\.? ?j\.?|(non|sans|ohne|senza|sin|sem) (mill|ann|jahr|añ|saf).*)$/i;

/** Spreadsheets often hold the grape in their type column, or one grape in each of several. */
function readGrapes({ row, format }: RowReader, typeText: string): string[] {
  const cells = row.getCells('grapes');
  const text = (format.source === 'spreadsheet' ? uniq(cells) : cells.slice(0, 1)).join('|');
  return text
    ? parseGrapes(text.slice(0, MAX_GRAPE_TEXT_LENGTH))
    : findFieldTerms(typeText).grapes.map(({ label }) => label);
}

/** A spreadsheet's color column calls Champagne and Sauternes white, and Port red. */
function refineColor(
  { format }: RowReader,
  color: WineType,
  wine: Pick<FileWine, 'name' | 'region'>,
): WineType {
  if (format.source !== 'spreadsheet') {
    return color;
  }
  // A style term alone is weak evidence: a German Blanc de Noir is still.
  const { regions, types } = findFieldTerms(wine.name);
  const places = [...regions, ...findFieldTerms(wine.region, 'region').regions];
  const candidateTypes = [...types, ...places.flatMap(place => place.styles.slice(0, 1))]
    .map(term => term.type)
    .filter(type => !isWineColor(type) && !format.statedTypes.includes(type));
  const type = candidateTypes.find(candidate => color !== 'red' || candidate === 'fortified');
  return type && estimateWine(wine).type === type ? type : color;
}

function readKnownTaste({ getCell }: ImportRow): Taste | undefined {
  return getCell('wineBody')
    ? tasteSchema.safeParse(mapValues(WINE_TASTE_FIELDS, field => parseDecimal(getCell(field))))
        .data
    : undefined;
}

/** `name` is empty if the row names no wine. */
export function readWine(reader: RowReader): FileWine {
  const { getCell, getCells } = reader.row;
  const truncateName = (text: string) => reader.truncateText(text, MAX_WINE_NAME_LENGTH);
  // CellarTracker's Locale is "Country, Region, SubRegion, Appellation".
  const [localeCountry, ...localeRegions] = getCell('locale').split(', ');
  const places = [...getCells('appellation'), ...getCells('region')];
  const region = truncateName(
    localeRegions.at(-1) ?? places.find(place => !isLegalCategory(place)) ?? getCell('region'),
  );
  const typeText = truncateName(uniq(getCells('type')).join(' '));
  const blendText =
    /\bblend\b/i.test(getCell('grapes')) && reader.format.source === 'spreadsheet'
      ? truncateName(getCell('grapes'))
      : '';
  const type = parseWineType(typeText || blendText);
  const grapes = readGrapes(reader, typeText).slice(0, MAX_GRAPE_COUNT).map(truncateName);
  const names = readNames(reader, { type, typeText, region, grapes });
  const name = truncateName(names.name);
  return {
    name,
    shortName: truncateName(names.shortName),
    wineryName: truncateName(names.wineryName),
    type: type && isWineColor(type) ? refineColor(reader, type, { name, region }) : type,
    country: truncateName(getCell('country') || localeCountry),
    region,
    grapes,
    abv: reader.readValue('abv', parseAbv),
    exportedId: getCell('wineId'),
    knownTaste: readKnownTaste(reader.row),
  };
}

/** Also parses "c. 2015", "2015?" and "2015er". A year in a date format is the first of January. */
function parseVintageCell(text: string): Vintage | null {
  return parseVintage(
    text
      .replace(NON_VINTAGE_PATTERN, 'NV')
      .replace(/^(?:ca?\.? ?|[(~])?(\d{4})(?:-01-01|er|[ ?*.()]*)$/, '$1'),
  );
}

export function readVintage(reader: RowReader): Vintage {
  const { vintageText } = reader.nameCell;
  const vintage =
    reader.readValue('vintage', parseVintageCell) ?? (vintageText && parseVintage(vintageText));
  return vintage || UNKNOWN_VINTAGE;
}
