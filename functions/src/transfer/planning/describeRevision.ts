import type { BottleFields, TastingFields } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import type { EntryChange } from '@corklight/core/transfer/imports';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';
import uniq from 'lodash/uniq';
import type { Revision } from './mergePairs';
import type { WineResolver } from './wineResolver';

/** The fields whose old and new values are shown. */
const VALUE_LABELS: Record<string, string> = {
  wineId: 'Wine',
  quantity: 'Bottles',
  location: 'Location',
  vintage: 'Vintage',
  sizeMl: 'Size in ml',
  price: 'Price',
  valuation: 'Value',
  currency: 'Currency',
  purchaseDate: 'Bought on',
  drinkFrom: 'Drink from',
  drinkBy: 'Drink by',
  rating: 'Stars',
  tastedOn: 'Tasted on',
};

const CHANGE_TEXTS: Record<string, string> = {
  collectionId: 'Moved to another collection',
  note: 'New note',
  notes: 'New notes',
  drunkOn: 'New dates of drunk bottles',
};

/** Names the entry and each change to it, in the member's words. */
export function describeRevision(
  { record, change }: Revision<BottleFields | TastingFields>,
  getWine: WineResolver['getWine'],
): EntryChange {
  const storedFields: Record<string, unknown> = record.fields;

  function formatValue(key: string, value: unknown): string {
    if (key !== 'wineId') {
      return String(value ?? '') || 'none';
    }
    const wine = getWine(String(value));
    return wine ? formatWineTitle(wine) : 'Unknown wine';
  }

  const title = appendVintage(formatValue('wineId', record.fields.wineId), record.fields);
  if (change.kind === 'removed') {
    const place = storedFields.location ? ` from ${storedFields.location}` : '';
    const bottles = formatCount(Number(storedFields.quantity), 'bottle');
    return { title, details: [`${bottles} removed${place}`] };
  }
  const details = Object.entries(change.fields).map(([key, value]) =>
    VALUE_LABELS[key]
      ? `${VALUE_LABELS[key]}: ${formatValue(key, storedFields[key])} → ${formatValue(key, value)}`
      : (CHANGE_TEXTS[key] ?? 'Other details'),
  );
  return { title, details: uniq(details) };
}
