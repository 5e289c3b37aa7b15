import { estimateWine, type WineEstimateInput } from '@corklight/core/knowledge/estimateWine';
import { normalizeText } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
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

const parseProducer = memoizeByKey((text: string) => parseOptionalName(text, 'producer'));

function getValue(row: TableRow, columnKey: string): string {
  return dropPlaceholder(row.getCell(columnKey));
}

function joinValues(row: TableRow, columnKeys: string[]): string {
  return [...new Set(columnKeys.map(columnKey => getValue(row, columnKey)))].join(' ').trim();
}

/** DISPLAY_NAME is "Producer, Wine, Appellation". Unlike WINE, it includes the site and the rank. */
function readName(row: TableRow): string {
  const producerPartCount = getValue(row, 'producername').split(',').length;
  const displayName = getValue(row, 'displayname')
    .split(',')
    .slice(producerPartCount)
    .join(' ')
    .trim();
  const wine = getValue(row, 'wine');
  if (!displayName) {
    return joinValues(row, ['wine', 'subregion', 'site', 'parcel']) || getValue(row, 'region');
  }
  return normalizeText(displayName).includes(normalizeText(wine))
    ? displayName
    : `${wine} ${displayName}`;
}

function readType(row: TableRow, wine: WineEstimateInput): WineType {
  const color = normalizeText(getValue(row, 'colour'));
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
  const facts = {
    wineryName,
    name: parseOptionalName(readName(row), 'name') || wineryName,
    country: parseCountry(row.getCell('country')),
    region: parseRegion(getValue(row, 'subregion') || getValue(row, 'region')),
  };
  return createWineRecord({
    type: readType(row, facts),
    sources: ['lwin'],
    rowKeys: [`lwin:${parseRowId(row.getCell('lwin'), 'LWIN')}`],
    ...facts,
  });
}

export const LWIN_FORMAT: CatalogFormat = {
  requiredColumnKeys: ['lwin', 'status', 'producername', 'type'],
  createRowReader: () => readRow,
};
