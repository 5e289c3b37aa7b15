import { estimateWine, type WineEstimateInput } from '@corklight/core/knowledge/estimateWine';
import { normalizeText } from '@corklight/core/text';
import type { CatalogSource, WineType } from '@corklight/core/wine';
import uniq from 'lodash/uniq';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import { createWineRecord, type WineRecord } from '../merging/wineRecord';
import type { TableRow } from '../../server_core/tables/readTable';
import { RowError, type CatalogFormat } from './catalogFormat';
import {
  dropPlaceholder,
  parseCountry,
  parseOptionalName,
  parseRegion,
  parseRequiredText,
  parseRowId,
} from './cells';
import { refineType } from './refineType';

const COLORS: WineType[] = ['red', 'white', 'rose'];
const SOURCES: CatalogSource[] = ['lwin'];

const normalizeColor = memoizeByKey(normalizeText);
const parseProducer = memoizeByKey((text: string) => parseOptionalName(text, 'producer'));

function getValue(row: TableRow, columnKey: string): string {
  return dropPlaceholder(row.getCell(columnKey));
}

function joinValues(row: TableRow, columnKeys: string[]): string {
  return uniq(columnKeys.map(columnKey => getValue(row, columnKey)))
    .join(' ')
    .trim();
}

/** DISPLAY_NAME is "Producer, Wine, Appellation". Unlike WINE, it includes the site and the rank. */
function readDisplayName(row: TableRow): string {
  const cell = getValue(row, 'displayname');
  if (!cell) {
    return '';
  }
  const producerPartCount = getValue(row, 'producername').split(',').length;
  return cell.split(',').slice(producerPartCount).join(' ').trim();
}

function readName(row: TableRow): string {
  const displayName = readDisplayName(row);
  if (!displayName) {
    return joinValues(row, ['wine', 'subregion', 'site', 'parcel']) || getValue(row, 'region');
  }
  const wine = getValue(row, 'wine');
  return normalizeText(displayName).includes(normalizeText(wine))
    ? displayName
    : `${wine} ${displayName}`;
}

function readType(row: TableRow, wine: WineEstimateInput): WineType {
  const color = normalizeColor(getValue(row, 'colour'));
  if (color === 'mixed' || /\bassortment\b/i.test(wine.name)) {
    throw new RowError('An assortment, not one wine');
  }
  if (/fortified/i.test(getValue(row, 'type'))) {
    return 'fortified';
  }
  if (/sparkling|champagne/i.test(getValue(row, 'subtype'))) {
    return 'sparkling';
  }
  const type = COLORS.find(candidate => candidate === color) ?? estimateWine(wine).type;
  if (!type) {
    throw new RowError('The color is missing');
  }
  return refineType(type, ['dessert'], wine);
}

function readRow(row: TableRow): WineRecord {
  if (!/^live$/i.test(row.getCell('status'))) {
    throw new RowError(`The status is "${row.getCell('status')}", not Live`);
  }
  if (!/^(fortified )?wine$/i.test(row.getCell('type'))) {
    throw new RowError(`Not a wine (${row.getCell('type')})`);
  }
  const producerName = parseRequiredText(getValue(row, 'producername'), 'producer');
  const wineryName = parseProducer(`${getValue(row, 'producertitle')} ${producerName}`);
  const name = parseOptionalName(readName(row), 'name') || wineryName;
  const country = parseCountry(row.getCell('country'));
  const region = parseRegion(getValue(row, 'subregion') || getValue(row, 'region'));
  return createWineRecord({
    wineryName,
    name,
    country,
    region,
    type: readType(row, { wineryName, name, country, region }),
    sources: SOURCES,
    rowKeys: [`lwin:${parseRowId(row.getCell('lwin'), 'LWIN')}`],
  });
}

export const LWIN_FORMAT: CatalogFormat = {
  requiredColumnKeys: ['lwin', 'status', 'producername', 'type'],
  createRowReader: () => readRow,
};
