import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_NOTE_LENGTH,
  type BottleFields,
  type TastingFields,
} from '@corklight/core/cellar/records';
import { TASTE_AXES, tasteSchema, type Taste } from '@corklight/core/taste';
import type { Vintage } from '@corklight/core/vintage';
import uniq from 'lodash/uniq';
import { parseDecimal } from '../../../../server_core/tables/parseDecimal';
import { isTotalRow } from './importTable';
import { parseDate } from './parseDate';
import { parseRating, STAR_SCALE, type Rating } from './parseRating';
import {
  parseCount,
  parseDrinkWindow,
  parseDrinkYear,
  parsePrice,
  parseSizeMl,
} from './parseValues';
import { findQuantityWarning, ON_WISH_LIST, readStock, type Stock } from './readStock';
import { isCategoryName, readVintage, readWine, type FileWine } from './readWine';
import type { RowReader } from './rowReader';

type BottleIdentity = Vintage & Pick<BottleFields, 'sizeMl' | 'location'>;
export type FileBottle = Omit<BottleFields, 'wineId' | 'collectionId'> & {
  collectionName: string;
};
export type FileTasting = Vintage &
  Partial<Taste> &
  Pick<TastingFields, 'rating' | 'notes'> & { tastedOn: string | undefined };

/** What one row contributes. A row can give a record and a `skipReason` for the rest of it. */
export interface RowContent {
  wine: FileWine;
  bottle?: FileBottle;
  tasting?: FileTasting;
  /** A bottle that the member no longer has. */
  depletedBottle?: BottleIdentity & Pick<Stock, 'depletion'>;
  skipReason: string | null;
}

function buildNote(reader: RowReader, paragraphs: string[]): string {
  const note = uniq([...paragraphs, ...reader.unparsedCells]).join('\n');
  return reader.truncateText(note, MAX_NOTE_LENGTH);
}

function readBottleIdentity(reader: RowReader): BottleIdentity {
  const { getCell, getCells } = reader.row;
  const location = [getCell('location'), ...getCells('bin')].filter(Boolean).join(', ');
  return {
    ...readVintage(reader),
    sizeMl: reader.readValue('size', text => parseSizeMl(text, reader.format.sizeUnit)),
    location: reader.truncateText(location, MAX_LOCATION_LENGTH),
  };
}

function readBottleNote(reader: RowReader, hasTasting: boolean): string {
  const { getCells } = reader.row;
  // This score averages the member's notes, which CellarTracker exports with dates in another file.
  const scores = getCells('averagePersonalScore').map(score => `My score: ${score}`);
  if (scores.length > 0) {
    reader.warnings.add(
      'Your score is kept in the bottle’s note. Import your CellarTracker tasting notes to fill your journal.',
    );
  }
  return buildNote(reader, [
    ...getCells('note'),
    ...getCells('bottleNote'),
    ...(hasTasting ? [] : getCells('tastingNote')),
    ...getCells('store').map(store => `Bought from ${store}`),
    ...scores,
  ]);
}

function readBottle(reader: RowReader, quantity: number, hasTasting: boolean): FileBottle {
  const drinkWindow = reader.readValue('drinkWindow', parseDrinkWindow);
  const price = reader.readValue('price', parsePrice);
  return {
    ...readBottleIdentity(reader),
    quantity,
    collectionName: reader.truncateText(
      reader.row.getCell('collection'),
      MAX_COLLECTION_NAME_LENGTH,
    ),
    // CellarTracker writes 0 for an unknown price.
    price: price === 0 && reader.format.source === 'cellartracker' ? null : price,
    valuation: null,
    currency: null,
    drunkOn: [],
    purchaseDate: reader.readDate('purchaseDate') ?? reader.readDate('date'),
    drinkFrom: reader.readValue('drinkFrom', parseDrinkYear)?.year ?? drinkWindow?.from ?? null,
    drinkBy: reader.readValue('drinkBy', parseDrinkYear)?.year ?? drinkWindow?.by ?? null,
    // Must be last: it includes the unparsed cells of the fields above.
    note: readBottleNote(reader, hasTasting),
  };
}

function readRating(reader: RowReader): Rating | null {
  const { fileKind, ratingScale, hasField } = reader.format;
  const field = fileKind === 'journal' && !hasField('rating') ? 'averagePersonalScore' : 'rating';
  const isUnrated = parseDecimal(reader.row.getCell(field)) === 0;
  return isUnrated ? null : reader.readValue(field, text => parseRating(text, ratingScale));
}

function readTastingDate(reader: RowReader): string | undefined {
  const hasConsumedDate = parseDate(reader.row.getCell('consumed'), reader.format.dateOrder);
  const date =
    reader.readDate('tastingDate') ?? reader.readDate(hasConsumedDate ? 'consumed' : 'date');
  if (!date) {
    reader.warnings.add('A tasting with no date gets the day of the import.');
  }
  return date ?? undefined;
}

/** Other sources use their own scales for these columns. */
function readTaste({ row, format }: RowReader): Taste | undefined {
  if (format.source !== 'corklight') {
    return undefined;
  }
  const entries = TASTE_AXES.map(axis => [axis, parseDecimal(row.getCell(axis))]);
  return tasteSchema.safeParse(Object.fromEntries(entries)).data;
}

function readTasting(reader: RowReader): FileTasting | undefined {
  const rating = readRating(reader);
  if (!rating) {
    return undefined;
  }
  const { stars, score, scale } = rating;
  const isConverted = scale !== STAR_SCALE || score !== stars;
  if (isConverted) {
    const conversion =
      scale === STAR_SCALE ? 'Half stars round down' : `Scores out of ${scale} become stars`;
    reader.warnings.add(`${conversion}. The original stays in the notes.`);
  }
  return {
    ...readVintage(reader),
    ...readTaste(reader),
    rating: stars,
    tastedOn: readTastingDate(reader),
    notes: buildNote(reader, [
      ...(isConverted ? [`Original rating: ${score}/${scale}`] : []),
      ...reader.row.getCells('tastingNote'),
      ...reader.row.getCells('note'),
    ]),
  };
}

function describeUnratedRow({ row, format, unparsedCells }: RowReader): string {
  if (row.getCell('rating') && unparsedCells.length > 0) {
    return 'The rating isn’t stars or a score';
  }
  if (row.getCell('wishlistDate')) {
    return ON_WISH_LIST;
  }
  return format.source === 'vivino' ? 'Scanned but unrated' : 'No rating';
}

function readJournalRow(reader: RowReader, wine: FileWine): RowContent {
  if (reader.format.source === 'vivino' && parseCount(reader.row.getCell('remainingQuantity'))) {
    reader.warnings.add(
      'A Vivino history adds no bottles. Import your Vivino cellar file for those.',
    );
  }
  const tasting = readTasting(reader);
  return { wine, tasting, skipReason: tasting ? null : describeUnratedRow(reader) };
}

function readCellarRow(reader: RowReader, wine: FileWine): RowContent {
  const { quantity, skipReason, depletion } = readStock(reader.row, reader.format);
  const quantityWarning = findQuantityWarning(reader.row, reader.format);
  if (quantityWarning) {
    reader.warnings.add(quantityWarning);
  }
  const tasting = readTasting(reader);
  return {
    wine,
    tasting,
    bottle: quantity > 0 ? readBottle(reader, quantity, tasting !== undefined) : undefined,
    depletedBottle: depletion && { ...readBottleIdentity(reader), depletion },
    // A bottle that was drunk and rated is imported in full, as a tasting.
    skipReason: tasting && depletion ? null : skipReason,
  };
}

export function readRow(reader: RowReader): RowContent {
  const wine = readWine(reader);
  const skipReason = reader.row.defect ?? reader.format.skipReason;
  if (skipReason) {
    return { wine, skipReason };
  }
  if (!wine.name) {
    return { wine, skipReason: 'No wine name' };
  }
  if (isTotalRow(reader.row)) {
    return { wine, skipReason: 'A total, not a wine' };
  }
  if (reader.row.hasSingleCell && isCategoryName(wine.name)) {
    return { wine, skipReason: 'A heading, not a wine' };
  }
  return reader.format.fileKind === 'journal'
    ? readJournalRow(reader, wine)
    : readCellarRow(reader, wine);
}
