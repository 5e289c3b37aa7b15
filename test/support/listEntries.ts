import { createMemberModel, type MemberTaste } from '@corklight/core/advice/memberModel';
import { requireStyle } from '@corklight/core/knowledge/styles';
import type { ListPrice, ServingKind } from '@corklight/core/list_scans/listPrice';
import type { ListEntry } from '@corklight/core/list_scans/listScan';

export function buildPrice(
  amount: number,
  serving: ServingKind = 'bottle',
  ounces?: number,
): ListPrice {
  return {
    amount,
    serving,
    volumeMl: ounces ? Math.round(29.57 * ounces) : null,
    volumeText: ounces ? `${ounces} oz` : null,
  };
}

/** An unmatched entry that is named after its style. A number in `prices` is a bottle price. */
export function buildListEntry(
  styleId: string,
  prices: (number | ListPrice)[] = [40],
  overrides: Partial<ListEntry> = {},
): ListEntry {
  const { name, type, grapes, taste } = requireStyle(styleId);
  return {
    rawText: name,
    name,
    pageIndex: 0,
    description: null,
    tasteWords: [],
    vintage: null,
    isNonVintage: false,
    price: null,
    prices: prices.map(price => (typeof price === 'number' ? buildPrice(price) : price)),
    wineId: null,
    wine: null,
    estimatedStyle: { type, grapes, styleId, ...taste },
    pairingFit: null,
    score: null,
    ...overrides,
  };
}

export function buildMemberModel(taste: Partial<MemberTaste> = {}) {
  return createMemberModel({ palate: null, budgetUsd: null, opinions: [], ...taste });
}
