import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import { readCatalogFile } from '../../catalog/catalogFiles';
import {
  CORKLIGHT_CSV_FORMAT,
  readStyleCells,
  STARTER_FORMAT,
} from '../../catalog/formats/corklightCsv';
import type { TableRow } from '../../server_core/tables/readTable';
import { getErrorMessage } from '../runCommand';
import type { CreateInspector } from './inspector';

function inspectRow(row: TableRow): object {
  if (row.defect) {
    return { error: row.defect };
  }
  try {
    const cells = readStyleCells(row);
    const { taste, ...style } = estimateWine(cells);
    if (style.confidence === 0) {
      return { error: 'This row has no recognized type, grape, region or taste value' };
    }
    return { winery: cells.wineryName, name: cells.name, ...taste, ...style };
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}

export const createInspector: CreateInspector = async () => async filePath => {
  const { format, listRows } = readCatalogFile(filePath);
  if (format !== CORKLIGHT_CSV_FORMAT && format !== STARTER_FORMAT) {
    throw new Error(`${filePath}: inspect taste needs the columns winery, name and type.`);
  }
  return listRows().map(row => ({ row: row.rowNumber, ...inspectRow(row) }));
};
