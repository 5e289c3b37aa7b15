import { readFile } from 'node:fs/promises';
import { formatISO } from 'date-fns/formatISO';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import { NO_RECORDS } from '../../functions/src/transfer/planning/memberRecords';
import { planImport } from '../../functions/src/transfer/planning/planImport';
import { readImportFile } from '../../functions/src/transfer/reading/readImportFile';
import type { CreateInspector } from './inspector';

/** Previews each file as an import into an empty account. */
export const createInspector: CreateInspector = async loadWines => {
  const catalog = createCatalogIndex(await loadWines());
  const today = formatISO(Date.now(), { representation: 'date' });
  return async filePath => {
    const file = readImportFile(await readFile(filePath));
    const { preview } = planImport(file, {
      userId: 'inspect',
      today,
      records: NO_RECORDS,
      catalog,
    });
    const { bottleCount, tastingCount, skippedRows, ...details } = preview;
    return [{ bottles: bottleCount, tastings: tastingCount, skipped: skippedRows, ...details }];
  };
};
