import { readFile } from 'node:fs/promises';
import { isPrivateWineId } from '@corklight/core/wine';
import { formatISO } from 'date-fns/formatISO';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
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
    const file = await readImportFile(await readFile(filePath), {}, catalog);
    const { preview, changes } = planImport(file, {
      userId: 'inspect',
      today,
      records: NO_RECORDS,
      catalog,
    });
    const { bottleCount, tastingCount, skippedRows, ...details } = preview;
    const wines = uniqBy(
      preview.rows.map(row => row.wine),
      'id',
    );
    const [privateWines, matchedWines] = partition(wines, wine => isPrivateWineId(wine.id));
    const counts = { bottles: bottleCount, tastings: tastingCount };
    const records = [...changes.cellarBottles, ...changes.tastings].map(change => change.fields);
    return [{ ...counts, skipped: skippedRows, matchedWines, privateWines, ...details, records }];
  };
};
