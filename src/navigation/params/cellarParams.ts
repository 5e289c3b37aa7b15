import type { CellarFilter } from '@corklight/core/cellar/cellarItems';
import type { WineType } from '@corklight/core/wine';

/** Fills a form with the values of a refused edit. Saving the form dismisses that refusal. */
type RefusalParams = { refusedOperationId?: string };

/** The saved bottle or tasting that gets the chosen wine. */
export type RelinkTarget = { table: 'cellarBottles' | 'tastings'; recordId: string };

/** Replaces the cellar's filter. */
export type CellarTabParams = Partial<CellarFilter> | undefined;

/** `vintage` is a year or "NV". A form edits the record whose id it is given, or creates one. */
export type CellarRouteParams = {
  WinePicker:
    { next: 'BottleForm' | 'TastingForm'; collectionId?: string } | { relinkTarget: RelinkTarget };
  Bottle: { bottleId: string };
  BottleForm: RefusalParams & {
    wineId: string;
    vintage?: string;
    collectionId?: string;
    bottleId?: string;
  };
  CellarSummary: undefined;
  Collections: undefined;
  Journal: undefined;
  Tasting: { tastingId: string };
  TastingForm: RefusalParams & { wineId: string; vintage?: string; tastingId?: string };
  PrivateWineForm: RefusalParams & {
    wineId?: string;
    name?: string;
    wineryName?: string;
    vintage?: string;
    type?: WineType | null;
    abv?: number | null;
    /** The text of a scanned label, as further evidence of the style. */
    labelText?: string;
    /** The screen that receives the saved wine. The default is Wine detail. */
    next?: 'BottleForm' | 'TastingForm';
    collectionId?: string;
    relinkTarget?: RelinkTarget;
  };
};
