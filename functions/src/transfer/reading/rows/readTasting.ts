import { DISLIKE_REASON_LABELS, DISLIKE_REASONS } from '@corklight/core/advice/dislikeReasons';
import { tastingFieldsSchema } from '@corklight/core/cellar/records';
import { TASTE_AXES, tasteSchema, type Taste } from '@corklight/core/taste';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import type { Field } from '../columns/columnNames';
import type { FileTasting } from '../importFile';
import { parseRating, STAR_SCALE, type Rating } from '../values/parseRating';
import { readVintage } from './readWine';
import type { RowReader } from './rowReader';

const OCCASION_FIELDS: Field[] = ['bottleNote', 'location', 'store', 'price'];

function readRating(reader: RowReader): Rating | null {
  const { fileKind, ratingScale, hasField } = reader.format;
  const field = fileKind === 'journal' && !hasField('rating') ? 'averagePersonalScore' : 'rating';
  const isUnrated = parseDecimal(reader.row.getCell(field)) === 0;
  return isUnrated ? null : reader.readValue(field, text => parseRating(text, ratingScale));
}

function readTastingDate(reader: RowReader): string | undefined {
  const date = reader.readDate('tastingDate') ?? reader.readDrunkDate() ?? reader.readDate('date');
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

function readFlavors(reader: RowReader): string[] {
  const separator = reader.format.source === 'corklight' ? '|' : /[|,;]/;
  const parseFlavors = (text: string) =>
    tastingFieldsSchema.shape.flavors.safeParse(text.split(separator)).data ?? null;
  return reader.readValue('flavors', parseFlavors) ?? [];
}

function parseDislikeReason(text: string) {
  return DISLIKE_REASONS.find(reason => DISLIKE_REASON_LABELS[reason] === text) ?? null;
}

/** A journal's row gives no bottle that could hold these cells. */
function listOccasionCells({ row, format }: RowReader): string[] {
  const isOwnJournal = format.source === 'spreadsheet' && format.fileKind === 'journal';
  return isOwnJournal ? OCCASION_FIELDS.flatMap(row.getLabeledCells) : [];
}

/** Returns null if the file states whole stars. */
function describeConversion({ stars, score, scale, verdict }: Rating): string | null {
  if (verdict) {
    return 'Ratings in words become stars';
  }
  if (scale !== STAR_SCALE) {
    return `Scores out of ${scale} become stars`;
  }
  return score === stars ? null : 'Ratings round to whole stars';
}

/** Returns undefined unless the member rated the row's wine. */
export function readTasting(reader: RowReader): FileTasting | undefined {
  const rating = reader.format.hasOwnScores ? readRating(reader) : null;
  if (!rating) {
    return undefined;
  }
  const conversion = describeConversion(rating);
  if (conversion) {
    reader.warnings.add(`${conversion}. The original stays in the notes.`);
  }
  const originalRating = rating.verdict ?? `${rating.score}/${rating.scale}`;
  return {
    ...readVintage(reader),
    ...readTaste(reader),
    rating: rating.stars,
    tastedOn: readTastingDate(reader),
    flavors: readFlavors(reader),
    dislikeReason: reader.readValue('dislikeReason', parseDislikeReason),
    notes: reader.buildNote([
      ...(conversion ? [`Original rating: ${originalRating}`] : []),
      ...reader.row.getCells('tastingNote'),
      ...reader.row.getCells('note'),
      ...listOccasionCells(reader),
    ]),
  };
}
