import type { RowName } from '../../catalog/loadCatalog';
import type { UndescribedWine } from '../../catalog/merging/wineRecord';

/** Returns the JSON lines for one input. The caller adds `input` and `ms`, and reports a rejection. */
export type InspectInput = (input: string) => Promise<object[]>;

/** Does the untimed set-up. `loadWines` reads the catalog that `--catalog` selects. */
export type CreateInspector = (
  loadWines: () => Promise<UndescribedWine[]>,
  listRowNames: () => RowName[],
) => Promise<InspectInput>;
