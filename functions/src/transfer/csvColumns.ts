import { DISLIKE_REASON_LABELS } from '@corklight/core/advice/dislikeReasons';
import type { BottleFields, TastingFields } from '@corklight/core/cellar/records';
import { TASTE_AXES } from '@corklight/core/taste';
import { EXPORT_FORMAT_VERSION } from '@corklight/core/transfer/exports';
import { formatVintage, type Vintage } from '@corklight/core/vintage';
import { WINE_TYPE_LABELS, type WineSummary } from '@corklight/core/wine';
import capitalize from 'lodash/capitalize';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formulaEscape';
import { serializeOrigin, type RecordOrigin } from './recordOrigin';

/** Only a private wine has `abv` and `isTasteEstimated`. */
export type ExportedWine = WineSummary & { abv?: number | null; isTasteEstimated?: boolean };

interface WineRow extends Vintage {
  origin: RecordOrigin;
  wineId: string;
  /** Undefined if the catalog no longer has the wine. */
  wine: ExportedWine | undefined;
}
type Cell = string | number | null | undefined;
type Column<Row> = [header: string, getCell: (row: Row) => Cell];

const NAME_COLUMNS: Column<WineRow>[] = [
  ['Winery', ({ wine }) => wine?.wineryName],
  ['Wine', ({ wine, wineId }) => wine?.name ?? wineId],
  ['Vintage', formatVintage],
];

const WINE_DETAIL_COLUMNS: Column<WineRow>[] = [
  ['Type', ({ wine }) => wine && WINE_TYPE_LABELS[wine.type]],
  ['Country', ({ wine }) => wine?.country],
  ['Region', ({ wine }) => wine?.region],
  ['Grapes', ({ wine }) => wine?.grapes.join('|')],
  ['ABV', ({ wine }) => wine?.abv],
  ...TASTE_AXES.map((axis): Column<WineRow> => [
    `Wine ${axis}`,
    ({ wine }) => (wine?.isTasteEstimated === false ? wine[axis] : null),
  ]),
  ['Corklight wine ID', row => row.wineId],
  ['Corklight entry ID', row => serializeOrigin(row.origin)],
  ['Corklight format', () => EXPORT_FORMAT_VERSION],
];

export const CELLAR_COLUMNS: Column<WineRow & BottleFields & { collectionName: string }>[] = [
  ...NAME_COLUMNS,
  ['Quantity', row => row.quantity],
  ['Size (ml)', row => row.sizeMl],
  ['Collection', row => row.collectionName],
  ['Location', row => row.location],
  ['Price', row => row.price],
  ['Purchase date', row => row.purchaseDate],
  ['Drink from', row => row.drinkFrom],
  ['Drink by', row => row.drinkBy],
  ['Note', row => row.note],
  ...WINE_DETAIL_COLUMNS,
  ['Currency', row => row.currency],
  ['Valuation', row => row.valuation],
  ['Drunk on', row => row.drunkOn.join('|')],
];

export const JOURNAL_COLUMNS: Column<WineRow & TastingFields>[] = [
  ['Tasting date', row => row.tastedOn],
  ...NAME_COLUMNS,
  ['Rating', row => row.rating],
  ['Notes', row => row.notes],
  ...TASTE_AXES.map((axis): Column<TastingFields> => [capitalize(axis), row => row[axis]]),
  ...WINE_DETAIL_COLUMNS,
  ['Flavors', row => row.flavors.join('|')],
  ['Dislike reason', row => row.dislikeReason && DISLIKE_REASON_LABELS[row.dislikeReason]],
];

function formatCsvRow(cells: Cell[]): string {
  return Papa.unparse([cells], {
    escapeFormulae: FORMULA_PATTERN,
    // Some locales split unquoted text at these characters, which could start a formula cell.
    quotes: cell => /[;\t]/.test(cell),
  });
}

/** A cellar row without a wine, which keeps an empty collection. */
export function formatCollectionRow(name: string, origin: RecordOrigin): string {
  const cells: Record<string, Cell> = {
    Collection: name,
    'Corklight entry ID': serializeOrigin(origin),
    'Corklight format': EXPORT_FORMAT_VERSION,
  };
  return formatCsvRow(CELLAR_COLUMNS.map(([header]) => cells[header]));
}

export function formatCsvRows<Row>(columns: Column<Row>[], rows: NoInfer<Row>[]) {
  return {
    header: formatCsvRow(columns.map(([header]) => header)),
    rows: rows.map(row => formatCsvRow(columns.map(([, getCell]) => getCell(row)))),
  };
}
