import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { buildWine } from './catalog';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import { readCsvFile } from '../../functions/src/transfer/reading/readImportFile';
import {
  NO_RECORDS,
  type MemberRecords,
} from '../../functions/src/transfer/planning/memberRecords';
import { planImport, type PlanOptions } from '../../functions/src/transfer/planning/planImport';
import type { AnyFields } from '../../functions/src/transfer/planning/recordChange';

export const CATALOG = createCatalogIndex([
  buildWine({ wineryName: 'Heron Ridge', name: 'Solstice', grapes: ['Syrah'] }),
]);
export const NO_CHANGES = {
  cellarCollections: [],
  privateWines: [],
  cellarBottles: [],
  tastings: [],
  winePhotos: [],
  favorites: [],
};
export const IMPORT_ID = 'earlier-import';

export function planLines(
  lines: string[],
  {
    records = NO_RECORDS,
    catalog = CATALOG,
    today = '2026-03-01',
    answers = {},
    sameFileImportIds = [],
  }: Partial<PlanOptions> = {},
) {
  const file = readCsvFile(Buffer.from(`${lines.join('\n')}\n`));
  return planImport(file, { userId: 'owner', today, records, catalog, answers, sameFileImportIds });
}

/** Returns the records of an empty account after the import of `lines`. */
export function importLines(lines: string[], catalog = CATALOG) {
  return mapValues(planLines(lines, { catalog }).changes, changes =>
    changes.map(change => ({
      ...change,
      importId: IMPORT_ID,
      isDeleted: false,
      isEdited: false,
      updatedAt: 0,
    })),
  ) as unknown as MemberRecords;
}

export function countBottlesAfter(storedLines: string[], lines: string[], answers = {}) {
  const records = importLines(storedLines);
  const bottles = new Map<string, AnyFields>(
    records.cellarBottles.map(({ id, fields }) => [id, fields]),
  );
  for (const { id, fields } of planLines(lines, { records, answers }).changes.cellarBottles) {
    bottles.set(id, { ...bottles.get(id), ...fields });
  }
  return sumBy([...bottles.values()], bottle => (bottle.isDeleted ? 0 : bottle.quantity));
}
