import type { ImportPreview } from '@corklight/core/transfer/imports';
import type { ImportFile } from '../reading/readImportFile';
import { buildPreview } from './buildPreview';
import { createCollectionResolver } from './collectionResolver';
import type { ImportTableName, MemberRecords, RecordChange } from './memberRecords';
import { planBottles, planTastings } from './planRecords';
import { createWineResolver, type ImportCatalog } from './wineResolver';

interface PlanOptions {
  userId: string;
  today: string;
  records: MemberRecords;
  catalog: ImportCatalog;
}

export interface ImportPlan {
  preview: ImportPreview;
  changes: Record<ImportTableName, RecordChange[]>;
}

/**
 * Returns the writes that bring `records` up to date with `file`. The plan of a partly written
 * import holds only the remaining writes, and that of a repeated import holds none.
 */
export function planImport(file: ImportFile, options: PlanOptions): ImportPlan {
  const { userId, today, records, catalog } = options;
  const wines = createWineResolver(userId, records, catalog);
  const collections = createCollectionResolver(userId, records.cellarCollections);
  const context = {
    userId,
    today,
    records,
    rows: file.rows,
    resolveWine: wines.resolveWine,
    resolveCollectionId: collections.resolveCollectionId,
  };
  const bottles = planBottles(context);
  const tastings = planTastings(context);
  const referencedIds = new Set(
    [...bottles.changes, ...tastings.changes].flatMap(({ fields }) => [
      fields.wineId,
      fields.collectionId,
    ]),
  );
  return {
    preview: buildPreview({ file, bottles, tastings }),
    changes: {
      cellarCollections: collections.creations.filter(({ id }) => referencedIds.has(id)),
      privateWines: wines.creations.filter(({ id }) => referencedIds.has(id)),
      cellarBottles: bottles.changes,
      tastings: tastings.changes,
    },
  };
}
