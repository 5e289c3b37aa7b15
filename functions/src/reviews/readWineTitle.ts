import { formatWineTitle, wineSummarySchema } from '@corklight/core/wine';
import { firestore, readDocument } from '../platform/database';

const wineNameSchema = wineSummarySchema.pick({ name: true, wineryName: true });

/** Returns null if the catalog has no wine with `wineId`. */
export async function readWineTitle(wineId: string): Promise<string | null> {
  const wine = await readDocument(firestore.collection('wines').doc(wineId), wineNameSchema);
  return wine && formatWineTitle(wine);
}
