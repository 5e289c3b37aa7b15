import { normalizeText } from '@corklight/core/text';
import intersection from 'lodash/intersection';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import { findKnownField } from '../columns/columnKeys';
import { QUANTITY_FIELDS, TITLE_FIELDS, type Field } from '../columns/columnNames';
import { isCategoryText } from '../values/parseWineFacts';
import { isOutflow, isStoragePlace, parseHeadingStatus } from '../values/stockWords';
import { hasTitleField, listHeaderFields } from './findLayout';
import { isSimilarHeader, type SheetTable } from './findTables';

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** Never empty. */
  tables: SheetTable[];
}

const KEY_FIELDS: Field[] = [...TITLE_FIELDS, 'vintage'];
const VERSION_NAME_PATTERN = /20\d\d|\(\d\)|\b([ck]op(y|ie|ia)|old|backup|ancien(ne)?|alt|oud)\b/i;
const MIN_REPEATED_WINE_SHARE = 0.5;

function listFields({ tables }: Sheet): Field[] {
  return listHeaderFields(tables[0].header);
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

/** A copy, a filtered view or last year's inventory repeats the wines of an earlier sheet. */
function dropRepeatedSheets(sheets: Sheet[]): Sheet[] {
  const seenKeys = new Set<string>();
  const isPartition = sheets.every(({ name }) => isStoragePlace(name) || isCategoryText(name));
  // Two places can hold the same wines, but rarely in the same numbers.
  const hasVersions = sheets.some(({ name }) => VERSION_NAME_PATTERN.test(name));
  const keyFields = hasVersions ? KEY_FIELDS : [...KEY_FIELDS, ...QUANTITY_FIELDS];
  return sheets.filter(sheet => {
    const keys = isPartition ? [] : listWineKeys(sheet, keyFields).filter(Boolean);
    const isRepeated = meanBy(keys, key => seenKeys.has(key)) >= MIN_REPEATED_WINE_SHARE;
    keys.forEach(key => seenKeys.add(key));
    return !isRepeated;
  });
}

/** The main sheet and those like it, such as Reds and Whites, but no summary or wish list. */
export function selectDefaultSheets(sheets: Sheet[]): Sheet[] {
  const wineSheets = preferSheets(
    preferSheets(sheets, sheet => !sheet.isHidden),
    sheet => hasTitleField(listFields(sheet)) || listFields(sheet).includes('vintage'),
  );
  const getStatus = ({ name }: Sheet) => parseHeadingStatus(name) ?? 'inStock';
  const hasQuantity = (sheet: Sheet) => intersection(listFields(sheet), QUANTITY_FIELDS).length > 0;
  const hasStockSheet = wineSheets.some(
    sheet => getStatus(sheet) === 'inStock' && hasQuantity(sheet),
  );
  if (!hasStockSheet && wineSheets.some(sheet => getStatus(sheet) === 'purchased')) {
    return wineSheets.filter(
      sheet => getStatus(sheet) === 'purchased' || isOutflow(getStatus(sheet)),
    );
  }
  const candidates = orderBy(
    preferSheets(wineSheets, sheet => getStatus(sheet) === 'inStock'),
    [
      sheet => hasQuantity(sheet) && listFields(sheet).length > 2,
      sheet => listFields(sheet).length,
      ({ name }) => Number(/20\d\d/.exec(name)?.[0] ?? Infinity),
      ({ tables }) => tables[0].rows.length,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );
  const similarSheets = candidates.filter(({ tables }) =>
    isSimilarHeader(tables[0].header, candidates[0].tables[0].header),
  );
  return intersection(sheets, dropRepeatedSheets(similarSheets));
}
