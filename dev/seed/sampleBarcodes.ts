import { calculateCheckDigit } from '@corklight/core/barcode';
import type { Wine } from '@corklight/core/wine';

/** GS1 reserves the prefix 200 for in-store use, so these codes belong to no real product. */
const FIRST_SAMPLE_NUMBER = 200_000_000_001;

/** Gives the curated wines, in id order, the EAN-13 codes 2000000000015, 2000000000022 and so on. */
export function addSampleBarcodes<Item extends Wine>(wines: Item[]): Item[] {
  const curatedIds = wines.flatMap(wine => (wine.curatedTier ? [wine.id] : [])).sort();
  return wines.map(wine => {
    if (!wine.curatedTier) {
      return wine;
    }
    const digits = `0${FIRST_SAMPLE_NUMBER + curatedIds.indexOf(wine.id)}`;
    return { ...wine, barcodes: [...wine.barcodes, `${digits}${calculateCheckDigit(digits)}`] };
  });
}
