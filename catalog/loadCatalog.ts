import { AppError } from '@corklight/core/errors';
import type { Winery } from '@corklight/core/wine';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { getPrecedence } from './merging/mergeRecords';
import { completeWine, type ImportedWine, type WineRecord } from './merging/wineRecord';
import { WineRegistry } from './merging/wineRegistry';
import { buildWineries } from '../server_core/wineries';
import { listCatalogFiles, readCatalogFile } from './catalogFiles';
import { BC_PRICE_LIST_FORMAT } from './formats/bcPriceList';
import { readRows } from './formats/catalogFormat';

export interface SkippedRow {
  filePath: string;
  rowNumber: number;
  reason: string;
}

export interface Catalog {
  wines: ImportedWine[];
  wineries: Winery[];
  skippedRows: SkippedRow[];
}

const getStarterRecords = once(() => readCatalogRecords(['starter']).records);

/** Reads one record for each usable row, without merging. */
function readCatalogRecords(paths: string[]): {
  records: WineRecord[];
  skippedRows: SkippedRow[];
} {
  const files = uniq(paths.flatMap(listCatalogFiles)).map(readCatalogFile);
  let records: WineRecord[] = [];
  let skippedRows: SkippedRow[] = [];
  const getKnownWines = () => [...getStarterRecords(), ...records];

  // The BC list is read last, because the other sources show where its winery names end.
  for (const { filePath, format, rows } of sortBy(
    files,
    file => file.format === BC_PRICE_LIST_FORMAT,
  )) {
    const result = readRows(rows, format.createRowReader({ rows, getKnownWines }));
    const [firstSkippedRow] = result.skippedRows;
    if (result.values.length === 0 && firstSkippedRow) {
      const { rowNumber, reason } = firstSkippedRow;
      throw new AppError(
        'invalid-argument',
        `${filePath}: No row is a usable wine. Row ${rowNumber}: ${reason}.`,
      );
    }
    records = records.concat(result.values);
    skippedRows = skippedRows.concat(result.skippedRows.map(row => ({ filePath, ...row })));
  }
  return { records, skippedRows };
}

/**
 * Reads catalog files and merges each wine across sources, vintages and sizes. Each of `paths` is a
 * file, a directory or the word `starter`. Rejects with an AppError if any file is unusable.
 */
export async function loadCatalog(paths: string[]): Promise<Catalog> {
  const { records, skippedRows } = readCatalogRecords(paths);
  const registry = new WineRegistry();
  // Within a source a later record wins, so the latest vintage is added last.
  for (const record of sortBy(records, getPrecedence, ({ vintage }) => vintage ?? 0)) {
    registry.addRecord(record);
  }
  const wines = registry.listRecords().map(record => ({ ...completeWine(record), record }));
  return { wines, wineries: buildWineries(wines), skippedRows };
}
