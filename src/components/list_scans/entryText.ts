import { formatListPrice } from '@corklight/core/list_scans/listPrice';
import type { ListEntry } from '@corklight/core/list_scans/listScan';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';

export const UNKNOWN_STYLE_HINT = 'We can’t tell its style. Ask your server.';
export const UNKNOWN_PRICE_TEXT = 'Ask for the price';

export function getEntryTitle(entry: ListEntry): string {
  return appendVintage(entry.wine ? formatWineTitle(entry.wine) : entry.name, entry);
}

/** Never empty. */
export function listPriceTexts({ prices }: ListEntry, currency: string | null): string[] {
  return prices.length > 0
    ? prices.map(price => formatListPrice(price, currency))
    : [UNKNOWN_PRICE_TEXT];
}
