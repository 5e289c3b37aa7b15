import type { EntryAdvice } from '@corklight/core/list_scans/assessEntries';
import { formatListPrice } from '@corklight/core/list_scans/listPrice';
import type { ListEntry } from '@corklight/core/list_scans/listScan';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle, WINE_TYPE_LABELS } from '@corklight/core/wine';
import { joinDetails } from '../../utils/joinDetails';

export const UNKNOWN_STYLE_HINT = 'We can’t tell its style. Ask your server.';
export const UNKNOWN_PRICE_TEXT = 'Ask for the price';

export function getEntryTitle(entry: ListEntry): string {
  return appendVintage(entry.wine ? formatWineTitle(entry.wine) : entry.name, entry);
}

/** Never empty. */
export function listPriceTexts({ prices }: ListEntry, currency: string | null): string[] {
  return prices.length > 0
    ? prices.map(price => formatListPrice(price, currency, prices))
    : [UNKNOWN_PRICE_TEXT];
}

/** "Red · Mendoza Malbec", or only the type if no narrower style is known. */
export function describeEntryStyle({ wine, style }: EntryAdvice): string {
  return joinDetails(WINE_TYPE_LABELS[wine.type], style.parentId && style.name);
}
