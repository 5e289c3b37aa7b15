import { normalizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import { findFieldByStem, findKnownField } from '../columns/columnKeys';
import { QUANTITY_FIELDS, STORAGE_FIELDS, TITLE_FIELDS, type Field } from '../columns/columnNames';
import { isOpinionHeader } from '../columns/ratingHeaders';
import { isCategoryText } from '../values/parseWineFacts';
import {
  isOutflow,
  isStoragePlace,
  parseHeadingStatus,
  type StockStatus,
} from '../values/stockWords';
import { listHeaderFields } from './findLayout';
import { isSimilarHeader, type SheetTable } from './findTables';

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** Never empty. */
  tables: SheetTable[];
}

export interface SheetSelection {
  mainSheets: Sheet[];
  /** The tasting logs beside `mainSheets`. They have their own columns, and give no bottles. */
  logSheets: Sheet[];
}

const KEY_FIELDS: Field[] = [...TITLE_FIELDS, 'vintage'];
const YEAR_PATTERN = /20\d\d/;
const COPY_NAME_PATTERN = /\(\d\)|\b([ck]op(y|ie|ia)|old|backup|ancien(ne)?|alt|oud)\b/i;
const MIN_REPEATED_WINE_SHARE = 0.5;
const NEGATED_NAME_PATTERN = /\b(un(opened|drunk|tasted)|not|non|nicht|niet)\b/i;
/** The fields whose word stems also name a tasting log, such as "Ratings". */
const LOG_NAME_FIELDS: (Field | undefined)[] = ['rating', 'tastingNote', 'tastingDate', 'consumed'];

function listFields({ tables }: Sheet): Field[] {
  return listHeaderFields(tables[0].header);
}

function hasAnyField(sheet: Sheet, fields: Field[]): boolean {
  return intersection(listFields(sheet), fields).length > 0;
}

function hasQuantity(sheet: Sheet): boolean {
  return hasAnyField(sheet, QUANTITY_FIELDS);
}

function getStatus({ name }: Sheet): StockStatus {
  return parseHeadingStatus(name) ?? 'inStock';
}

/** True for opinions under a name such as "Drunk", and for dated ratings without quantities. */
function isTastingLog(sheet: Sheet): boolean {
  if (!hasAnyField(sheet, TITLE_FIELDS) || NEGATED_NAME_PATTERN.test(sheet.name)) {
    return false;
  }
  if (isOutflow(getStatus(sheet)) || LOG_NAME_FIELDS.includes(findFieldByStem(sheet.name))) {
    return sheet.tables[0].header.some(isOpinionHeader);
  }
  return (
    hasAnyField(sheet, ['rating', 'tastingNote']) &&
    hasAnyField(sheet, ['tastingDate', 'date']) &&
    !hasAnyField(sheet, [...QUANTITY_FIELDS, ...without(STORAGE_FIELDS, 'location')])
  );
}

/** Returns the sheets that satisfy `isPreferred`, or all if none does. */
function preferSheets(sheets: Sheet[], isPreferred: (sheet: Sheet) => boolean): Sheet[] {
  const preferredSheets = sheets.filter(isPreferred);
  return preferredSheets.length > 0 ? preferredSheets : sheets;
}

function listWineKeys({ tables }: Sheet, keyFields: Field[]): string[] {
  return tables.flatMap(({ header, rows }) => {
    const fields = header.map(findKnownField);
    const indexes = keyFields.map(field => fields.indexOf(field));
    return rows.map(({ cells }) => normalizeText(indexes.map(index => cells[index]).join(' ')));
  });
}

function hasCounts(sheet: Sheet): boolean {
  return listWineKeys(sheet, QUANTITY_FIELDS).some(Boolean);
}

/** True for a sheet such as "Whites" or "Offsite". */
function isCellarPart({ name }: Sheet): boolean {
  return isStoragePlace(name) || isCategoryText(name);
}

/** A copy, a filtered view or last year's inventory repeats the wines of an earlier sheet. */
function dropRepeatedSheets(sheets: Sheet[]): Sheet[] {
  const seenKeys = new Set<string>();
  const isPartition = sheets.every(isCellarPart);
  // Two places can hold the same wines, but rarely in the same numbers.
  const hasVersions = sheets.some(
    ({ name }) => YEAR_PATTERN.test(name) || COPY_NAME_PATTERN.test(name),
  );
  const keyFields = hasVersions ? KEY_FIELDS : [...KEY_FIELDS, ...QUANTITY_FIELDS];
  return sheets.filter(sheet => {
    const keys = isPartition ? [] : listWineKeys(sheet, keyFields).filter(Boolean);
    const isRepeated = meanBy(keys, key => seenKeys.has(key)) >= MIN_REPEATED_WINE_SHARE;
    keys.forEach(key => seenKeys.add(key));
    return !isRepeated;
  });
}

/** The most detailed, recent and complete stock list comes first. */
function rankSheets(sheets: Sheet[]): Sheet[] {
  return sortBy(sheets, [
    sheet => isTastingLog(sheet) || !hasAnyField(sheet, [...QUANTITY_FIELDS, 'vintage']),
    sheet => !hasQuantity(sheet) || listFields(sheet).length <= 2,
    sheet => -listFields(sheet).length,
    ({ name }) => COPY_NAME_PATTERN.test(name),
    ({ name }) => -Number(YEAR_PATTERN.exec(name)?.[0] ?? Infinity),
    ({ tables }) => -tables[0].rows.length,
  ]);
}

/** The main sheet and those like it, such as Reds and Whites, but no summary or wish list. */
function selectMainSheets(wineSheets: Sheet[]): Sheet[] {
  const hasStockSheet = wineSheets.some(
    sheet => getStatus(sheet) === 'inStock' && hasQuantity(sheet),
  );
  if (!hasStockSheet && wineSheets.some(sheet => getStatus(sheet) === 'purchased')) {
    return wineSheets.filter(
      sheet => getStatus(sheet) === 'purchased' || isOutflow(getStatus(sheet)),
    );
  }
  const candidates = rankSheets(preferSheets(wineSheets, sheet => getStatus(sheet) === 'inStock'));
  const [mainSheet] = candidates;
  const isMainSheetCounted = hasCounts(mainSheet);
  const similarSheets = candidates.filter(
    sheet =>
      (!isMainSheetCounted || hasCounts(sheet) || isCellarPart(sheet)) &&
      isTastingLog(sheet) === isTastingLog(mainSheet) &&
      isSimilarHeader(sheet.tables[0].header, mainSheet.tables[0].header),
  );
  return intersection(wineSheets, dropRepeatedSheets(similarSheets));
}

/** Selects the sheets in `sheetNames`, or by default the main sheets and the tasting logs. */
export function selectSheets(sheets: Sheet[], sheetNames?: string[] | null): SheetSelection {
  if (sheets.length <= 1) {
    return { mainSheets: sheets, logSheets: [] };
  }
  const wineSheets = preferSheets(
    preferSheets(sheets, sheet => !sheet.isHidden),
    sheet => hasAnyField(sheet, KEY_FIELDS),
  );
  const defaultMainSheets = selectMainSheets(wineSheets);
  const selectedSheets = sheetNames
    ? sheets.filter(({ name }) => sheetNames.includes(name))
    : wineSheets.filter(sheet => defaultMainSheets.includes(sheet) || isTastingLog(sheet));
  const logSheets = difference(selectedSheets, defaultMainSheets).filter(isTastingLog);
  return { mainSheets: difference(selectedSheets, logSheets), logSheets };
}
