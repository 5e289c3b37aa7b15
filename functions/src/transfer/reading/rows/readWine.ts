import { estimateWine } from '@corklight/core/knowledge/estimateWine';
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
import type { ImportRow } from './importTable';
import { parseGrapes, parseWineType } from '../values/parseWineFacts';
import { readNames, type WineNames } from './readNames';
import type { RowReader } from './rowReader';
import { isSectionHeading } from './sectionHeadings';
import { splitNameCell } from './splitNameCell';

/** A wine as the file states it. Unstated text is empty. */
export interface FileWine extends WineNames {
  type: WineType | null;
  country: string;
  region: string;
  grapes: string[];
  abv: number | null;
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

/** The type in a section heading or sheet name applies unless the row suggests another. */
function readHeadingType(
  { heading, sheetName }: ImportRow,
  wine: Omit<WineDescription, 'type' | 'country'>,
): WineType | null {
  const headingType = parseWineType(heading);
  // A row of one cell can also be a wine.
  if (!headingType || (heading !== sheetName && !isSectionHeading(heading))) {
    return null;
  }
  const estimatedType = estimateWine(wine).type ?? headingType;
  return estimatedType === headingType ? headingType : null;
}

/** A spreadsheet's color column calls Champagne and Sauternes white. */
function refineWhiteType({ format }: RowReader, wine: Pick<FileWine, 'name' | 'region'>): WineType {
  const estimatedType = format.hasColorColumn ? estimateWine(wine).type : null;
  if (estimatedType !== 'sparkling' && estimatedType !== 'dessert') {
    return 'white';
  }
  // A style term alone is weak evidence: a German Blanc de Noir is still.
  const { regions, types } = findFieldTerms(wine.name);
  const name = [...regions, ...types].flatMap(term => term.tokens).join(' ');
  return estimateWine({ ...wine, name }).type === estimatedType ? estimatedType : 'white';
}

/** `name` is empty if the row names no wine. */
export function readWine(reader: RowReader): FileWine {
  const { getCell, getCells } = reader.row;
  const truncateName = (text: string) => reader.truncateText(text, MAX_WINE_NAME_LENGTH);
  // CellarTracker's Locale is "Country, Region, SubRegion, Appellation".
  const [localeCountry, ...localeRegions] = getCell('locale').split(', ');
  const region = truncateName(
    localeRegions.at(-1) ?? (getCell('appellation') || getCell('region')),
  );
  const taste = mapValues(WINE_TASTE_FIELDS, field => parseDecimal(getCell(field)));
  const typeText = truncateName(uniq(getCells('type')).join(' '));
  const type = parseWineType(typeText);
  const grapes = readGrapes(reader, typeText).slice(0, MAX_GRAPE_COUNT).map(truncateName);
  const names = mapValues(readNames(reader, { type, typeText, region, grapes }), truncateName);
  const statedType =
    type === 'white' ? refineWhiteType(reader, { name: names.name, region }) : type;
  return {
    ...names,
    type: statedType ?? readHeadingType(reader.row, { ...names, region, grapes }),
    country: truncateName(getCell('country') || localeCountry),
    region,
    grapes,
    abv: reader.readValue('abv', parseAbv),
    exportedId: getCell('wineId'),
    knownTaste: taste.body === null ? undefined : tasteSchema.safeParse(taste).data,
  };
}

export function readVintage(reader: RowReader): Vintage {
  const vintage = reader.row.getCell('vintage')
    ? reader.readValue('vintage', text => parseVintage(text.replace(NON_VINTAGE_PATTERN, 'NV')))
    : parseVintage(splitNameCell(reader).vintageText);
  return vintage ?? UNKNOWN_VINTAGE;
}
