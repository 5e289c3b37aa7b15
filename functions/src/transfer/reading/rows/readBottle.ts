import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_DRUNK_DATES,
  MAX_LOCATION_LENGTH,
} from '@corklight/core/cellar/records';
import round from 'lodash/round';
import { isSizeText } from '../columns/cellShapes';
import { isBottleHeader, isCaseHeader } from '../columns/columnKeys';
import { MONEY_FIELDS, type Field } from '../columns/columnNames';
import type { BottleIdentity, FileBottle } from '../importFile';
import { parseDate } from '../values/parseDate';
import { parseCurrency, parsePrice } from '../values/parseMoney';
import { parseDrinkWindow, parseDrinkYear, parseSizeMl } from '../values/parseValues';
import { countBottles, findCaseSize, isCountedInCases } from './countBottles';
import { readVintage } from './readWine';
import type { RowReader } from './rowReader';
import { readStatus } from './stockCells';

export function readBottleIdentity(reader: RowReader): BottleIdentity {
  const { getCell, getCells } = reader.row;
  const location = [getCell('location'), ...getCells('bin')].filter(Boolean).join(', ');
  const { vintage, isNonVintage } = readVintage(reader);
  const packaging = getCells('caseSize').find(isSizeText);
  return {
    vintage,
    isNonVintage,
    sizeMl:
      reader.readValue('size', text => parseSizeMl(text, reader.format.sizeUnit)) ??
      reader.nameCell.sizeMl ??
      (packaging ? parseSizeMl(packaging) : null),
    location: reader.truncateText(location, MAX_LOCATION_LENGTH),
  };
}

/** Advice such as "Hold" says nothing about stock, but is the member's own. */
function listUnknownStatuses({ row }: RowReader): string[] {
  return readStatus(row) ? [] : row.getLabeledCells('status');
}

function readBottleNote(reader: RowReader, hasTasting: boolean): string {
  const { getCells, getLabeledCells } = reader.row;
  // This score averages the member's notes, which CellarTracker exports with dates in another file.
  const scores = getCells('averagePersonalScore').map(score => `My score: ${score}`);
  if (scores.length > 0) {
    reader.warnings.add(
      'Your score is kept in the bottle’s note. Import your CellarTracker tasting notes to fill your journal.',
    );
  }
  return reader.buildNote([
    ...getCells('note'),
    ...getCells('bottleNote'),
    ...(hasTasting ? [] : [...getCells('tastingNote'), ...getLabeledCells('flavors')]),
    ...getCells('store').map(store => `Bought from ${store}`),
    ...scores,
    ...listUnknownStatuses(reader),
    ...(reader.format.hasOwnScores ? [] : getLabeledCells('rating')),
  ]);
}

function divideAmount(amount: number | null, divisor: number | null): number | null {
  return amount !== null && divisor ? round(amount / divisor, 2) : null;
}

function readAmount(reader: RowReader, field: Field): number | null {
  const { source } = reader.format;
  // These exports never group thousands, so "29.010" is not 29,010.
  const isUngrouped = source === 'cellartracker' || source === 'corklight';
  const amount = reader.readValue(field, text =>
    parsePrice(isUngrouped ? text.replace(/^\d+\.\d{3}$/, '$&0') : text),
  );
  // CellarTracker writes 0 for an unknown amount.
  if (amount === null || (amount === 0 && source === 'cellartracker')) {
    return null;
  }
  const header = reader.table.getHeader(field);
  if (/cents\)?$/i.test(header)) {
    return divideAmount(amount, 100);
  }
  const isOfCase = isCaseHeader(header) || (isCountedInCases(reader) && !isBottleHeader(header));
  return isOfCase ? divideAmount(amount, findCaseSize(reader)) : amount;
}

/** Without a case size, the price of a case stays in the note. */
function readPriceFromCase(reader: RowReader): number | null {
  return reader.readRowValue('casePrice', text =>
    divideAmount(parsePrice(text), findCaseSize(reader)),
  );
}

function readPriceFromTotal(reader: RowReader): number | null {
  return reader.readRowValue('totalPrice', text => {
    const bottles = countBottles(reader);
    return divideAmount(parsePrice(text), 'count' in bottles ? Math.abs(bottles.count) : null);
  });
}

function readMoney(reader: RowReader, quantity: number) {
  const { row, format } = reader;
  const price =
    readAmount(reader, 'price') ?? readPriceFromCase(reader) ?? readPriceFromTotal(reader);
  const value = readAmount(reader, 'valuation');
  // A spreadsheet's "Value" is often the price times the quantity.
  const isRowTotal =
    format.source === 'spreadsheet' && price && value && Math.abs(price * quantity - value) < 0.01;
  const currency =
    reader.readValue('currency', parseCurrency) ??
    MONEY_FIELDS.map(row.getCell).filter(Boolean).map(parseCurrency).find(Boolean) ??
    format.currency;
  const hasCurrency = price !== null || value !== null || format.source === 'corklight';
  return { price, valuation: isRowTotal ? price : value, currency: hasCurrency ? currency : null };
}

function readDrunkDates(reader: RowReader): string[] {
  const { row, format } = reader;
  if (format.source === 'corklight') {
    const dates = row
      .getCell('consumed')
      .split('|')
      .flatMap(text => parseDate(text, format.dateOrder) ?? []);
    return dates.sort().slice(-MAX_DRUNK_DATES);
  }
  const date = reader.readDrunkDate();
  return date ? [date] : [];
}

export function readBottle(reader: RowReader, quantity: number, hasTasting: boolean): FileBottle {
  const drinkWindow = reader.readValue('drinkWindow', parseDrinkWindow);
  const { vintage, isNonVintage, sizeMl, location } = readBottleIdentity(reader);
  const { price, valuation, currency } = readMoney(reader, quantity);
  return {
    vintage,
    isNonVintage,
    sizeMl,
    location,
    price,
    valuation,
    currency,
    quantity,
    collectionName: reader.truncateText(
      reader.row.getCell('collection'),
      MAX_COLLECTION_NAME_LENGTH,
    ),
    drunkOn: readDrunkDates(reader),
    purchaseDate: reader.readDate('purchaseDate') ?? reader.readDate('date'),
    drinkFrom: reader.readValue('drinkFrom', parseDrinkYear)?.year ?? drinkWindow?.from ?? null,
    drinkBy: reader.readValue('drinkBy', parseDrinkYear)?.year ?? drinkWindow?.by ?? null,
    note: readBottleNote(reader, hasTasting),
  };
}
