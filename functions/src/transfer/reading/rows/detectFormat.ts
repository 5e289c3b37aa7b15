import { MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { normalizeText } from '@corklight/core/text';
import type {
  DateOrder,
  FileKind,
  ImportAnswers,
  ImportChoices,
  ImportSource,
} from '@corklight/core/transfer/imports';
import type { WineType } from '@corklight/core/wine';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { areMostCells, isVerdict } from '../columns/cellShapes';
import { isPersonalHeader } from '../columns/columnKeys';
import { MONEY_FIELDS, QUANTITY_FIELDS, STORAGE_FIELDS, type Field } from '../columns/columnNames';
import { detectStockFormat, type StockFormat } from './detectStockFormat';
import type { ImportTable } from './importTable';
import { detectDateOrder } from '../values/parseDate';
import { parseCurrency } from '../values/parseMoney';
import { detectRatingScale, parseRating } from '../values/parseRating';
import { parseWineType } from '../values/parseWineFacts';
import { hasDrunkMark } from './stockCells';

/** The conventions that apply to every row of a file. */
export interface FileFormat extends StockFormat {
  source: ImportSource;
  fileKind: FileKind;
  /** Whether a rated row is a tasting of the member's. */
  hasOwnScores: boolean;
  /** The current answer to each question that the file raises. */
  choices: ImportChoices;
  /** Set for a table that holds neither the member's bottles nor their tastings. */
  skipReason: string | null;
  hasField(field: Field): boolean;
  /** The types that the type column uses. */
  statedTypes: WineType[];
  /** The unit that the size column's header names. */
  sizeUnit: string | undefined;
  /** The currency that the header of the price or the valuation names. */
  currency: string | null;
  ratingScale: number;
  dateOrder: DateOrder;
  isDateOrderProven: boolean;
}

const DATE_FIELDS: Field[] = ['purchaseDate', 'deliveryDate', 'tastingDate', 'consumed', 'date'];

const CELLARTRACKER_SKIP_REASONS = [
  { columnKey: 'listname', reason: 'On a list, not in your cellar' },
  { columnKey: 'publication', reason: 'A critic’s review, not your own' },
];

function hasValues(table: ImportTable, field: Field): boolean {
  return table.rows.some(row => row.getCell(field) !== '');
}

function listStatedTypes({ rows }: ImportTable): WineType[] {
  const cells = uniq(rows.flatMap(row => row.getCells('type')));
  return uniq(cells.flatMap(cell => parseWineType(cell.slice(0, MAX_WINE_NAME_LENGTH)) ?? []));
}

/** Scores out of 100 are usually a critic's. */
function hasCriticScores({ rows, getHeader }: ImportTable): boolean {
  return (
    !isPersonalHeader(getHeader('rating')) &&
    rows.some(row => parseRating(row.getCell('rating'), 20)?.scale === 100)
  );
}

/** A critic scores unopened wines too. A member rates those that they have drunk. */
function areOnlyDrunkWinesRated(table: ImportTable): boolean {
  const [drunkRows, otherRows] = partition(
    table.rows.filter(row => !row.skipReason),
    row => hasDrunkMark(row) || QUANTITY_FIELDS.map(row.getCell).find(Boolean) === '0',
  );
  return (
    table.source === 'spreadsheet' &&
    drunkRows.length > 0 &&
    otherRows.length > 0 &&
    !otherRows.some(row => parseRating(row.getCell('rating'), 20)) &&
    !hasCriticScores(table)
  );
}

/** Returns null unless the file is a stock list with scores. */
function detectScoreAuthor(table: ImportTable, fileKind: FileKind, answers: ImportAnswers) {
  if (fileKind === 'journal' || !hasValues(table, 'rating')) {
    return null;
  }
  const [{ header, samples }] = table.columnsByField.rating;
  const isStated =
    isPersonalHeader(header) || areMostCells(samples, isVerdict) || hasValues(table, 'tastingDate');
  return answers.scoreAuthor ?? (isStated || areOnlyDrunkWinesRated(table) ? 'member' : 'other');
}

function detectSizeUnit(header: string): string | undefined {
  return /\b(ml|cl|dl|l)(it(er|re|ro)s?)?\b/.exec(normalizeText(header))?.[1];
}

/** `isAmbiguous` marks ratings, dates or notes without quantities, which can be of either kind. */
function detectFileKind(table: ImportTable): { fileKind: FileKind; isAmbiguous: boolean } {
  const { source, rows, hasField, columnKeys } = table;
  const isHistory = hasField('tastingDate') || hasField('wishlistDate');
  if (source === 'vivino' && isHistory && !columnKeys.includes('usercellarcount')) {
    return { fileKind: 'journal', isAmbiguous: false };
  }
  if (source === 'cellartracker') {
    const hasStock = QUANTITY_FIELDS.some(hasField) || hasField('location') || hasField('size');
    const hasNotes = hasField('rating') || hasField('tastingNote');
    const isJournal = hasField('tastingDate') || (hasNotes && !hasStock && !hasField('consumed'));
    return { fileKind: isJournal ? 'journal' : 'cellar', isAmbiguous: false };
  }
  const ratedRowCount = rows.filter(row => row.getCell('rating')).length;
  const hasTastings = ratedRowCount > 0 || hasValues(table, 'tastingDate');
  if (QUANTITY_FIELDS.some(hasField) || hasField('caseCount')) {
    return { fileKind: 'cellar', isAmbiguous: false };
  }
  if (!hasTastings) {
    const canBeDiary =
      source === 'spreadsheet' && !without(STORAGE_FIELDS, 'location').some(hasField);
    const hasNotes = hasField('note') || hasField('tastingNote');
    const isPurchaseLog = hasField('price') && !hasField('tastingNote');
    const isDiary = canBeDiary && hasField('date') && hasNotes && !isPurchaseLog;
    return {
      fileKind: isDiary ? 'journal' : 'cellar',
      isAmbiguous: canBeDiary && (hasField('date') || hasNotes),
    };
  }
  const isMostlyUnrated = ratedRowCount < rows.length / 2;
  // Beside a date and a rating, a location is where the wine was tasted.
  const storageFields = hasField('date') ? without(STORAGE_FIELDS, 'location') : STORAGE_FIELDS;
  const isCellar =
    !hasValues(table, 'tastingDate') &&
    (isMostlyUnrated ||
      storageFields.some(hasField) ||
      areOnlyDrunkWinesRated(table) ||
      (!hasField('date') && hasCriticScores(table)));
  return { fileKind: isCellar ? 'cellar' : 'journal', isAmbiguous: source !== 'corklight' };
}

export function detectFormat(
  table: ImportTable,
  answers: ImportAnswers,
  knownKind?: FileKind,
): FileFormat {
  const { source, rows, columnKeys, hasField, getHeader } = table;
  const { fileKind: detectedKind, isAmbiguous } = knownKind
    ? { fileKind: knownKind, isAmbiguous: false }
    : detectFileKind(table);
  const fileKind = isAmbiguous ? (answers.fileKind ?? detectedKind) : detectedKind;
  const scoreAuthor = detectScoreAuthor(table, fileKind, answers);
  const provenDateOrder = detectDateOrder(
    DATE_FIELDS.filter(hasField).flatMap(field => rows.flatMap(row => row.getCells(field))),
  );
  const skipReasons = source === 'cellartracker' ? CELLARTRACKER_SKIP_REASONS : [];
  const ratingCells = rows
    .filter(row => !row.skipReason)
    .flatMap(row => row.getCell('rating') || []);
  const stockFormat = detectStockFormat(table, answers);
  return {
    ...stockFormat,
    source,
    fileKind,
    hasOwnScores: scoreAuthor !== 'other',
    choices: { fileKind: isAmbiguous ? fileKind : null, scoreAuthor, ...stockFormat.stockChoices },
    skipReason: skipReasons.find(({ columnKey }) => columnKeys.includes(columnKey))?.reason ?? null,
    hasField,
    statedTypes: listStatedTypes(table),
    sizeUnit: detectSizeUnit(getHeader('size')),
    currency: MONEY_FIELDS.map(getHeader).map(parseCurrency).find(Boolean) ?? null,
    ratingScale: detectRatingScale(getHeader('rating'), ratingCells),
    dateOrder: provenDateOrder ?? answers.dateOrder ?? 'monthFirst',
    isDateOrderProven: provenDateOrder !== null,
  };
}
