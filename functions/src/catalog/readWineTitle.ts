import { COLLECTIONS } from '@corklight/core/collections';
import { formatWineTitle, wineSummarySchema } from '@corklight/core/wine';
import { firestore, readDocumentsById } from '../platform/database';

const wineNameSchema = wineSummarySchema.pick({ name: true, wineryName: true });

/** Omits the ids that the catalog lacks. */
export async function readWineTitles(wineIds: string[]): Promise<Map<string, string>> {
  const wines = await readDocumentsById(
    firestore.collection(COLLECTIONS.wines),
    wineIds,
    wineNameSchema,
  );
  return new Map([...wines].map(([id, wine]) => [id, formatWineTitle(wine)]));
}

/** Returns null if the catalog has no wine with `wineId`. */
export async function readWineTitle(wineId: string): Promise<string | null> {
  return (await readWineTitles([wineId])).get(wineId) ?? null;
}
