import type { ListPrice } from '@corklight/core/list_scans/listPrice';
import type { PageStatus } from '@corklight/core/list_scans/listScan';
import type { Vintage } from '@corklight/core/vintage';
import type { WineSummary, WineType } from '@corklight/core/wine';

export interface ParsedListEntry<WineRecord extends WineSummary = WineSummary> extends Vintage {
  /** The entry's lines as they were read, without `description`. */
  rawText: string;
  /** The printed name: no bin number, prices or description, plus a heading's producer or grape. */
  name: string;
  /** The list's own tasting note. */
  description: string | null;
  /** A heading that groups the entry by taste, such as "Light and crisp". */
  tasteHeading: string | null;
  /** Every price of the entry, in printed order. */
  prices: ListPrice[];
  /** The prices as printed, such as `9,50 € / 38 €`. */
  price: string | null;
  type: WineType | null;
  /** The most specific style that the match, the entry's text and its headings support. */
  styleId: string | null;
  /** The catalog record, only when the match is sure. */
  wine: WineRecord | null;
}

export interface ParsedList<WineRecord extends WineSummary = WineSummary> {
  /** In reading order. An entry that appears in two photos is returned once. */
  entries: (ParsedListEntry<WineRecord> & { pageIndex: number })[];
  /** One for each photo, in order. */
  pageStatuses: PageStatus[];
  /** The sign or code that the list prints, such as `$`, `€` or `CHF`. */
  currency: string | null;
}

export interface ListParsingService {
  /**
   * Reads the photos of one wine list and matches its entries against `wines`. Rejects with an
   * `invalid-argument` AppError if an image cannot be decoded, or if the number of photos or
   * entries is past its limit.
   */
  parseList<WineRecord extends WineSummary>(
    images: Buffer[],
    wines: readonly WineRecord[],
    onProgress?: (completedPageCount: number) => void,
  ): Promise<ParsedList<WineRecord>>;
}
