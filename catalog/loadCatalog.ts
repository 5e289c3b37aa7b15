import { AppError } from '@corklight/core/errors';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { getPrecedence } from './merging/mergeRecords';
import { addDescriptions, estimateMissingFacts, type WineRecord } from './merging/wineRecord';
import { WineRegistry } from './merging/wineRegistry';
import { buildWineries } from '../server_core/wineries';
import { listCatalogFiles, readCatalogFile, type CatalogFile } from './catalogFiles';
import { BC_PRICE_LIST_FORMAT } from './formats/bcPriceList';
import { readRows } from './formats/catalogFormat';

export interface SkippedRow {
  filePath: string;
  rowNumber: number;
  reason: string;
}

/** A row's own spelling. Its wine shows that of the most trusted source. */
export interface RowName {
  wineId: string;
  wineryName: string;
  name: string;
}

const getStarterRecords = once(() => readCatalogRecords(['starter']).records);

/** Reads one record for each usable row, without merging. */
function readCatalogRecords(paths: string[]): {
  records: WineRecord[];
  skippedRows: SkippedRow[];
} {
  let records: WineRecord[] = [];
  let skippedRows: SkippedRow[] = [];
  const getKnownWines = () => [...getStarterRecords(), ...records];

  function addFile({ filePath, format, visitRows, listRows }: CatalogFile): void {
    const result = readRows(visitRows, format.createRowReader({ listRows, getKnownWines }));
    if (result.values.length === 0) {
      const skippedRow = result.skippedRows.at(0);
      const message = skippedRow
        ? `No row is a usable wine. Row ${skippedRow.rowNumber}: ${skippedRow.reason}.`
        : 'This file has a header but no rows.';
      throw new AppError('invalid-argument', `${filePath}: ${message}`);
    }
    records = records.concat(result.values);
    skippedRows = skippedRows.concat(result.skippedRows.map(row => ({ filePath, ...row })));
  }

  // The BC list is read last, because the other sources show where its winery names end.
  const priceLists: CatalogFile[] = [];
  for (const filePath of uniq(paths.flatMap(listCatalogFiles))) {
    const file = readCatalogFile(filePath);
    if (file.format === BC_PRICE_LIST_FORMAT) {
      priceLists.push(file);
    } else {
      addFile(file);
    }
  }
  priceLists.forEach(addFile);
  return { records, skippedRows };
}

/** The most trusted source comes first. Within a source a later record wins, so the latest vintage comes last. */
function sortForMerging(records: WineRecord[]): WineRecord[] {
  return records.sort(
    (first, second) =>
      getPrecedence(first) - getPrecedence(second) || (first.vintage ?? 0) - (second.vintage ?? 0),
  );
}

/**
 * Reads catalog files and merges each wine across sources, vintages and sizes. Each of `paths` is a
 * file, a directory or the word `starter`. Throws an AppError if any file is unusable.
 */
export function readMergedRecords(paths: string[]) {
  const { records, skippedRows } = readCatalogRecords(paths);
  const registry = new WineRegistry();
  const rows = sortForMerging(records);
  const rowNames = registry.addRecords(rows).map((wineId, index): RowName => ({
    wineId,
    wineryName: rows[index].wineryName,
    name: rows[index].name,
  }));
  return { records: registry.listRecords(), rowNames, skippedRows };
}

/** Like `readMergedRecords`, with estimates of what the sources lack. */
export function readCatalog(paths: string[]) {
  const { records, ...rows } = readMergedRecords(paths);
  return { wines: records.map(estimateMissingFacts), ...rows };
}

/** Like `readCatalog`, with notes, pairings and wineries. */
export async function loadCatalog(paths: string[]) {
  const { wines, skippedRows } = readCatalog(paths);
  return { wines: wines.map(addDescriptions), wineries: buildWineries(wines), skippedRows };
}
