import { normalizeText } from '@corklight/core/text';
import type { Vintage } from '@corklight/core/vintage';
import type { CatalogSource, WineType } from '@corklight/core/wine';
import max from 'lodash/max';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import { createWineRecord, type WineRecord } from '../merging/wineRecord';
import type { TableRow } from '../../server_core/tables/readTable';
import { RowError, type CatalogFormat } from './catalogFormat';
import {
  readAbvCell,
  parseCountry,
  parseName,
  parseOptionalName,
  parseRegion,
  parseRowId,
} from './cells';
import { refineType } from './refineType';

const TYPES = new Map<string, WineType>([
  ['red', 'red'],
  ['white', 'white'],
  ['rose', 'rose'],
  ['sparkling', 'sparkling'],
  ['dessert', 'dessert'],
  ['dessert port', 'fortified'],
]);

/** The classes describe a style rather than the wine, so they only bound the estimate. */
const TASTE_RANGES_BY_BODY_CLASS = new Map<string, WineRecord['tasteRanges']>([
  ['very light bodied', { body: [1, 2.2] }],
  ['light bodied', { body: [1, 3] }],
  ['medium bodied', { body: [1.5, 4] }],
  ['full bodied', { body: [2.5, 5] }],
  ['very full bodied', { body: [3.5, 5] }],
]);
const SOURCES: CatalogSource[] = ['xwines'];

const normalizeClassName = memoizeByKey(normalizeText);
const parseWinery = memoizeByKey((text: string) => parseName(text, 'winery'));

/** Reads the strings of a Python list literal, such as `['Syrah', "Nero d'Avola"]`. */
const parseStringList = memoizeByKey((cell: string): string[] =>
  [...cell.matchAll(/(['"])(.+?)\1/g)].map(([, , text = '']) => parseOptionalName(text, 'grape')),
);

/** The list has every year that users reported, with 'N.V.' for bottles that showed none. */
function parseVintages(cell: string, type: WineType): Vintage {
  const latestYear = max(cell.match(/\b(18|19|20)\d\d\b/g)?.map(Number)) ?? null;
  const isNonVintage =
    /N\.?V/i.test(cell) && (!latestYear || type === 'sparkling' || type === 'fortified');
  return { vintage: isNonVintage ? null : latestYear, isNonVintage };
}

function readRow(row: TableRow): WineRecord {
  const listedType = TYPES.get(normalizeClassName(row.getCell('type')));
  if (!listedType) {
    throw new RowError(`The type "${row.getCell('type')}" is not an X-Wines type`);
  }
  const wineryName = parseWinery(row.getCell('wineryname'));
  const name = parseName(row.getCell('winename'), 'name');
  const country = parseCountry(row.getCell('country'));
  const region = parseRegion(row.getCell('regionname'));
  const grapes = parseStringList(row.getCell('grapes'));
  const abv = readAbvCell(row.getCell('abv'));
  const type =
    listedType === 'dessert'
      ? refineType(listedType, ['fortified'], { wineryName, name, country, region, grapes, abv })
      : listedType;
  const { vintage, isNonVintage } = parseVintages(row.getCell('vintages'), type);
  return createWineRecord({
    wineryName,
    name,
    type,
    country,
    region,
    grapes,
    abv,
    vintage,
    isNonVintage,
    tasteRanges: TASTE_RANGES_BY_BODY_CLASS.get(normalizeClassName(row.getCell('body'))),
    sources: SOURCES,
    rowKeys: [`xwines:${parseRowId(row.getCell('wineid'), 'WineID')}`],
  });
}

export const X_WINES_FORMAT: CatalogFormat = {
  requiredColumnKeys: ['wineid', 'winename', 'wineryname', 'type'],
  createRowReader: () => readRow,
};
