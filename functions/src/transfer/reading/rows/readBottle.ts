import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_DRUNK_DATES,
  MAX_LOCATION_LENGTH,
} from '@corklight/core/cellar/records';
import round from 'lodash/round';
import type { Field } from '../columns/columnNames';
import type { BottleIdentity, FileBottle } from '../importFile';
import { parseDate } from '../values/parseDate';
import { parseCurrency, parsePrice } from '../values/parseMoney';
import { parseDrinkWindow, parseDrinkYear, parseSizeMl } from '../values/parseValues';
import { readCaseSize } from './readStock';
import { readVintage } from './readWine';
import type { RowReader } from './rowReader';
import { splitNameCell } from './splitNameCell';

export function readBottleIdentity(reader: RowReader): BottleIdentity {
  const { getCell, getCells } = reader.row;
  const location = [getCell('location'), ...getCells('bin')].filter(Boolean).join(', ');
  return {
    ...readVintage(reader),
    sizeMl:
      reader.readValue('size', text => parseSizeMl(text, reader.format.sizeUnit)) ??
      splitNameCell(reader).sizeMl,
    location: reader.truncateText(location, MAX_LOCATION_LENGTH),
  };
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
    ...(reader.format.hasOwnScores ? [] : getLabeledCells('rating')),
  ]);
}

function readAmount(reader: RowReader, field: Field): number | null {
  const { source } = reader.format;
  // These exports never group thousands, so "29.010" is not 29,010.
  const isUngrouped = source === 'cellartracker' || source === 'corklight';
  const amount = reader.readValue(field, text =>
    parsePrice(isUngrouped ? text.replace(/^\d+\.\d{3}$/, '$&0') : text),
  );
  // CellarTracker writes 0 for an unknown amount.
  return amount === 0 && source === 'cellartracker' ? null : amount;
}

/** Without a case size, the price of a case stays in the note. */
function readPriceFromCase(reader: RowReader): number | null {
  return reader.readValue('casePrice', text => {
    const [casePrice, caseSize] = [parsePrice(text), readCaseSize(reader.row)];
    return casePrice !== null && caseSize ? round(casePrice / caseSize, 2) : null;
  });
}

function readMoney(reader: RowReader, quantity: number) {
  const { row, format } = reader;
  const price = readAmount(reader, 'price') ?? readPriceFromCase(reader);
  const value = readAmount(reader, 'valuation');
  // A spreadsheet's "Value" is often the price times the quantity.
  const isRowTotal =
    format.source === 'spreadsheet' && price && value && Math.abs(price * quantity - value) < 0.01;
  const currency =
    reader.readValue('currency', parseCurrency) ??
    parseCurrency(row.getCell('price')) ??
    parseCurrency(row.getCell('valuation')) ??
    format.currency;
  const hasCurrency = price !== null || value !== null || format.source === 'corklight';
  return { price, valuation: isRowTotal ? price : value, currency: hasCurrency ? currency : null };
}

function readDrunkDates(reader: RowReader): string[] {
  const { row, format } = reader;
  const cell = row.getCell('consumed');
  if (format.source === 'corklight') {
    const dates = cell.split('|').flatMap(text => parseDate(text, format.dateOrder) ?? []);
    return dates.sort().slice(-MAX_DRUNK_DATES);
  }
  const date = parseDate(cell, format.dateOrder) && reader.readDate('consumed');
  return date ? [date] : [];
}

export function readBottle(reader: RowReader, quantity: number, hasTasting: boolean): FileBottle {
  const drinkWindow = reader.readValue('drinkWindow', parseDrinkWindow);
  return {
    ...readBottleIdentity(reader),
    ...readMoney(reader, quantity),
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
