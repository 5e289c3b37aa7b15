import { normalizeBarcode } from '@corklight/core/barcode';
import { parseNumberText } from '@corklight/core/cellar/numberText';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import { TASTE_AXES, type Taste } from '@corklight/core/taste';
import { normalizeText } from '@corklight/core/text';
import { tierSchema, TIERS, type Tier } from '@corklight/core/tiers';
import type { Vintage } from '@corklight/core/vintage';
import { WINE_TYPES, type WineType } from '@corklight/core/wine';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import { hashText } from '../../server_core/hashText';
import { parseVintage } from '../../server_core/wineValues';
import { createWineRecord, type WineRecord } from '../merging/wineRecord';
import { parseDecimal } from '../../server_core/tables/parseDecimal';
import type { TableRow } from '../../server_core/tables/readTable';
import { RowError, type CatalogFormat } from './catalogFormat';
import {
  dropPlaceholder,
  readAbvCell,
  parseCountry,
  parseDigits,
  parseName,
  parseOptionalName,
  parseRequiredText,
  parseText,
} from './cells';

const REQUIRED_COLUMN_KEYS = ['winery', 'name', 'type'];
const MAX_NOTES_LENGTH = 2000;
const MAX_PRICE_USD = 100_000;
/** Older years at the end of a name, as in "Solera 1927", are part of the name. */
const TRAILING_VINTAGE = /^(.+?),? \(?(19[89]\d|20[0-4]\d)\)?$/;
const imageUrlSchema = z.url({ protocol: /^https?$/ }).max(1000);
const flagshipSchema = z.stringbool().optional();

function splitList(cell: string): string[] {
  return uniq(
    dropPlaceholder(cell)
      .split('|')
      .map(value => value.trim())
      .filter(Boolean),
  );
}

const parseType = memoize((cell: string): WineType | null => {
  const text = `${cell} wine`;
  return (
    WINE_TYPES.find(type => type === normalizeText(cell)) ??
    (findWineTerms(text).types.length > 0 ? estimateWine({ name: text }).type : null)
  );
});

function parseTaste(row: TableRow): Partial<Taste> {
  const taste: Partial<Taste> = {};
  for (const axis of TASTE_AXES.filter(key => dropPlaceholder(row.getCell(key)))) {
    const value = parseDecimal(row.getCell(axis));
    if (value === null || value < 1 || value > 5) {
      throw new RowError(`The ${axis} "${row.getCell(axis)}" is not a number from 1 to 5`);
    }
    taste[axis] = value;
  }
  return taste;
}

function readVintageCell(cell: string): Vintage {
  const vintage = parseVintage(parseDigits(cell, 'vintage'));
  if (!vintage) {
    throw new RowError(`The vintage "${cell}" is not a year or NV`);
  }
  return vintage;
}

function parseBarcode(text: string): string {
  const barcode = normalizeBarcode(parseDigits(text, 'barcode'));
  if (!barcode) {
    throw new RowError(`The barcode "${text}" has a wrong length or check digit`);
  }
  return barcode;
}

function parseImageUrl(cell: string): string | null {
  if (cell && !imageUrlSchema.safeParse(cell).success) {
    throw new RowError('The imageUrl is not a web address');
  }
  return cell || null;
}

function parsePriceUsd(cell: string): number | null {
  if (!cell) {
    return null;
  }
  const amount = cell.replace(/USD?/i, '').trim();
  // A spreadsheet can save a computed price with all of its decimals.
  const roundedAmount = /^\d+\.\d{4,}$/.test(amount) ? Number(amount).toFixed(2) : amount;
  const price = /[€£¥%]/.test(cell) ? NaN : parseNumberText(roundedAmount);
  if (!(price >= 1 && price <= MAX_PRICE_USD)) {
    throw new RowError(`The priceUsd "${cell}" is not a dollar amount from 1 to ${MAX_PRICE_USD}`);
  }
  return price;
}

function parseTier(cell: string): Tier | null {
  const { data: tier = null } = tierSchema.safeParse(cell.toLowerCase());
  if (cell && !tier) {
    throw new RowError(`The tier "${cell}" is not one of ${TIERS.join(', ')}`);
  }
  return tier;
}

/** An empty cell is unknown. A spreadsheet's checkbox is saved as TRUE or FALSE. */
function parseFlagship(cell: string): boolean | undefined {
  const { data: isFlagship } = flagshipSchema.safeParse(cell || undefined);
  if (cell && isFlagship === undefined) {
    throw new RowError(`The flagship "${cell}" is not yes or no`);
  }
  return isFlagship;
}

/** Reads the cells that determine a wine's style. None is required. Throws a RowError for a bad value. */
export function readStyleCells(row: TableRow) {
  return {
    wineryName: parseText(row.getCell('winery'), 'winery'),
    name: parseText(row.getCell('name'), 'name'),
    type: parseType(row.getCell('type')),
    country: parseCountry(row.getCell('country')),
    region: parseOptionalName(row.getCell('region'), 'region'),
    grapes: splitList(row.getCell('grapes')).map(grape => parseOptionalName(grape, 'grape')),
    abv: readAbvCell(row.getCell('abv')),
    knownTaste: parseTaste(row),
  };
}

/** Moves a trailing year out of the name, so that the rows of several vintages merge. */
function splitVintage(fullName: string, vintageCell: string) {
  const [, bareName, year] = TRAILING_VINTAGE.exec(fullName) ?? [];
  return bareName && year && (vintageCell === '' || vintageCell === year)
    ? { name: bareName, ...readVintageCell(year) }
    : { name: fullName, ...readVintageCell(vintageCell) };
}

/** Ignores what a spreadsheet changes: letter case, leading zeros and a trailing ".0". */
function readKey(row: TableRow): string {
  const key = parseDigits(parseText(dropPlaceholder(row.getCell('key')), 'key'), 'key');
  return key.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

function readRow(row: TableRow, source: 'csv' | 'starter'): WineRecord {
  const { type, ...cells } = readStyleCells(row);
  const getOptionalCell = (...columnKeys: string[]) => dropPlaceholder(row.getCell(...columnKeys));
  const wineryName = parseName(cells.wineryName, 'winery');
  const { name, ...vintage } = splitVintage(
    parseName(cells.name, 'name'),
    getOptionalCell('vintage'),
  );
  if (!type) {
    const typeCell = parseRequiredText(row.getCell('type'), 'type');
    throw new RowError(`The type "${typeCell}" is not one of ${WINE_TYPES.join(', ')}`);
  }
  const key = readKey(row);
  const identity = [wineryName, name, type, cells.country, cells.region, cells.grapes.join()];
  return createWineRecord({
    ...cells,
    ...vintage,
    wineryName,
    name,
    type,
    barcodes: uniq(splitList(getOptionalCell('barcodes', 'barcode')).map(parseBarcode)),
    imageUrl: parseImageUrl(getOptionalCell('imageurl')),
    knownNotes: parseText(getOptionalCell('tastingnotes'), 'tasting note', MAX_NOTES_LENGTH),
    knownPriceUsd: parsePriceUsd(getOptionalCell('priceusd', 'typicalpriceusd')),
    curatedTier: parseTier(getOptionalCell('tier')),
    isFlagship: parseFlagship(getOptionalCell('flagship')),
    sources: [source],
    // The operator's key comes first, so that it decides which wine an edited row updates.
    rowKeys: [
      ...(key ? [`key:${key}`] : []),
      `${source}:${hashText(identity.map(normalizeText).join('|'))}`,
    ],
  });
}

export const CORKLIGHT_CSV_FORMAT: CatalogFormat = {
  requiredColumnKeys: REQUIRED_COLUMN_KEYS,
  createRowReader() {
    const firstRowsByKey = new Map<string, { rowNumber: number; contentKey: string }>();
    return row => {
      const record = readRow(row, 'csv');
      const [key, contentKey = key] = record.rowKeys;
      const firstRow = firstRowsByKey.get(key) ?? { rowNumber: row.rowNumber, contentKey };
      if (firstRow.contentKey !== contentKey) {
        throw new RowError(`Its key already belongs to another wine, in row ${firstRow.rowNumber}`);
      }
      firstRowsByKey.set(key, firstRow);
      return record;
    };
  },
};

/** The same columns, but the tastes, notes and prices are model-labelled and so count as estimates. */
export const STARTER_FORMAT: CatalogFormat = {
  requiredColumnKeys: REQUIRED_COLUMN_KEYS,
  createRowReader: () => row => {
    const { knownTaste, knownNotes, knownPriceUsd, ...fields } = readRow(row, 'starter');
    return createWineRecord({
      ...fields,
      labeledTaste: knownTaste,
      labeledNotes: knownNotes,
      labeledPriceUsd: knownPriceUsd,
    });
  },
};
