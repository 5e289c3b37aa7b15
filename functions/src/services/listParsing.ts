import type { Vintage } from '@corklight/core/vintage';
import type { WineSummary, WineType } from '@corklight/core/wine';

export interface ParsedListEntry<WineRecord extends WineSummary = WineSummary> extends Vintage {
  /** The entry's lines as they were read. */
  rawText: string;
  /** Display text: no bin number, prices or leaders, plus a producer or grape from a heading. */
  name: string;
  /** Every price of the entry, in printed order. */
  prices: number[];
  /** The prices as printed, such as `9,50 € / 38 €`. */
  price: string | null;
  glassPrice: number | null;
  bottlePrice: number | null;
  type: WineType | null;
  /** The catalog record, only when the match is sure. */
  wine: WineRecord | null;
}

export interface ListParsingService {
  /**
   * Reads the photos of one wine list and matches its entries against `wines`. Entries are in
   * reading order, and one that appears in two photos is returned once. Resolves with an empty
   * array if no photo lists a wine. Rejects with an `invalid-argument` AppError if an image cannot
   * be decoded, or if the number of photos or entries is past its limit.
   */
  parseList<WineRecord extends WineSummary>(
    images: Buffer[],
    wines: readonly WineRecord[],
    onProgress?: (completedPageCount: number) => void,
  ): Promise<ParsedListEntry<WineRecord>[]>;
}
