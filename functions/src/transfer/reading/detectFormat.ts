import type {
  DateOrder,
  FileKind,
  ImportAnswers,
  ImportSource,
} from '@corklight/core/transfer/imports';
import { QUANTITY_FIELDS, STORAGE_FIELDS, type Field } from './columnNames';
import { isTotalRow, type ImportTable } from './importTable';
import { detectDateOrder } from './parseDate';
import { detectRatingScale } from './parseRating';

/** The conventions that apply to every row of a file. */
export interface FileFormat {
  source: ImportSource;
  fileKind: FileKind;
  isFileKindAmbiguous: boolean;
  /** Set for a table that holds neither the member's bottles nor their tastings. */
  skipReason: string | null;
  hasField(field: Field): boolean;
  /** Null means one bottle a row. */
  quantityField: Field | null;
  /** The unit that the size column's header names. */
  sizeUnit: string | undefined;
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

/** `isAmbiguous` marks a spreadsheet of ratings without quantities, which can be of either kind. */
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
  if (!hasTastings || QUANTITY_FIELDS.some(hasField)) {
    return { fileKind: 'cellar', isAmbiguous: false };
  }
  const isMostlyUnrated = ratedRowCount < rows.length / 2;
  const isCellar =
    !hasValues(table, 'tastingDate') && (isMostlyUnrated || STORAGE_FIELDS.some(hasField));
  return { fileKind: isCellar ? 'cellar' : 'journal', isAmbiguous: source !== 'corklight' };
}

export function detectFormat(table: ImportTable, answers: ImportAnswers): FileFormat {
  const { source, rows, columnKeys, hasField, getHeader } = table;
  const { fileKind, isAmbiguous } = detectFileKind(table);
  const provenDateOrder = detectDateOrder(rows.flatMap(row => DATE_FIELDS.flatMap(row.getCells)));
  const skipReasons = source === 'cellartracker' ? CELLARTRACKER_SKIP_REASONS : [];
  const ratingCells = rows.filter(row => !isTotalRow(row)).map(row => row.getCell('rating'));
  return {
    source,
    fileKind: isAmbiguous ? (answers.fileKind ?? fileKind) : fileKind,
    isFileKindAmbiguous: isAmbiguous,
    skipReason: skipReasons.find(({ columnKey }) => columnKeys.includes(columnKey))?.reason ?? null,
    hasField,
    quantityField: QUANTITY_FIELDS.find(field => hasValues(table, field)) ?? null,
    sizeUnit: /\b(ml|cl|l)\b/.exec(getHeader('size').toLowerCase())?.[1],
    ratingScale: detectRatingScale(getHeader('rating'), ratingCells),
    dateOrder: provenDateOrder ?? answers.dateOrder ?? 'monthFirst',
    isDateOrderProven: provenDateOrder !== null,
  };
}
