import { isText } from '../columns/cellShapes';
import type { Field } from '../columns/columnNames';
import type { RowContent } from '../importFile';
import { parseRating } from '../values/parseRating';
import { parseCount } from '../values/parseValues';
import { readBottle, readBottleIdentity } from './readBottle';
import { ON_WISH_LIST, readStock } from './readStock';
import { readTasting } from './readTasting';
import { readWine, type FileWine } from './readWine';
import type { RowReader } from './rowReader';
import { isAccessory } from '../values/stockWords';

const UNMATCHED_WITHDRAWAL = 'More bottles out than this file shows you bought';
const NOTE_FIELDS: Field[] = ['tastingNote', 'bottleNote', 'note'];

/** A row with neither a bottle nor a rating is skipped, but the member's words on it are kept. */
function keepNote(reader: RowReader, wine: FileWine, skipReason: string | null): RowContent {
  const { row, format } = reader;
  const hasScoreNote =
    !format.hasOwnScores && parseRating(row.getCell('rating'), format.ratingScale);
  if (!hasScoreNote && !isText(row.getCell('rating')) && !NOTE_FIELDS.some(row.getCell)) {
    return { wine, skipReason };
  }
  const bottle = readBottle(reader, 0, false);
  return { wine, bottle, skipReason: `${skipReason}. Your note is kept under Past wines` };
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
  return tasting
    ? { wine, tasting, skipReason: null }
    : keepNote(reader, wine, describeUnratedRow(reader));
}

function readCellarRow(reader: RowReader, wine: FileWine): RowContent {
  const { quantity, skipReason: stockReason, depletion } = readStock(reader);
  const skipReason = reader.hasUnmatchedWithdrawal ? UNMATCHED_WITHDRAWAL : stockReason;
  const tasting = readTasting(reader);
  if (!depletion) {
    const bottle = quantity > 0 ? readBottle(reader, quantity, tasting !== undefined) : undefined;
    return { wine, tasting, bottle, skipReason };
  }
  if (reader.row.getCell('entryId')) {
    return { wine, bottle: readBottle(reader, 0, false), skipReason: null };
  }
  // A bottle that was drunk and rated is imported in full, as a tasting.
  const content = tasting
    ? { wine, tasting, skipReason: null }
    : keepNote(reader, wine, skipReason);
  return { ...content, depletedBottle: { ...readBottleIdentity(reader), depletion } };
}

export function readRow(reader: RowReader): RowContent {
  const { row, format } = reader;
  const wine = readWine(reader);
  const skipReason = row.skipReason ?? format.skipReason;
  if (skipReason) {
    return { wine, skipReason };
  }
  if (row.source.isHidden && format.stockChoices.hiddenRows === 'skip') {
    return { wine, skipReason: 'Hidden in your spreadsheet' };
  }
  const hasOnlyName =
    format.source === 'spreadsheet' &&
    !wine.wineryName &&
    !row.getCell('vintage') &&
    !reader.nameCell.vintageText;
  if (!wine.name) {
    return { wine, skipReason: 'No wine name' };
  }
  if (hasOnlyName && isAccessory(wine.name)) {
    return { wine, skipReason: 'Not a wine' };
  }
  if (row.isFilledDown) {
    reader.warnings.add('An empty producer, wine or group is read as the one in the row above.');
  }
  return format.fileKind === 'journal' ? readJournalRow(reader, wine) : readCellarRow(reader, wine);
}
