import type { CatalogSource } from '@corklight/core/wine';
import union from 'lodash/union';
import type { IdentifiedRecord, WineRecord } from './wineRecord';

/** Where sources disagree, the earlier one wins. A bulk source never renames a starter wine. */
const SOURCE_PRECEDENCE: CatalogSource[] = ['csv', 'starter', 'xwines', 'lwin', 'bc'];

/** Lower is more trusted. */
export function getPrecedence({ sources }: WineRecord): number {
  return SOURCE_PRECEDENCE.findIndex(source => sources.includes(source));
}

export function isFromBulkSource(record: WineRecord): boolean {
  return getPrecedence(record) > SOURCE_PRECEDENCE.indexOf('starter');
}

/** A starter wine leaves out a region or grapes that vary, and a bulk source's guess would restyle it. */
function canSupplyStyleFacts(secondary: WineRecord, primary: WineRecord): boolean {
  return !(isFromBulkSource(secondary) && primary.sources.includes('starter'));
}

/** Combines two records of one wine under the ids of `existing`. `incoming` wins a tie. */
export function mergeRecords(existing: IdentifiedRecord, incoming: WineRecord): IdentifiedRecord {
  const [primary, secondary] =
    getPrecedence(incoming) <= getPrecedence(existing)
      ? [incoming, existing]
      : [existing, incoming];
  const latestVintage = Math.max(existing.vintage ?? 0, incoming.vintage ?? 0) || null;
  const isNonVintage = primary.isNonVintage || (secondary.isNonVintage && !primary.vintage);
  const fallback = canSupplyStyleFacts(secondary, primary) ? secondary : primary;
  return {
    id: existing.id,
    wineryId: existing.wineryId,
    wineryName: primary.wineryName,
    name: primary.name,
    type: primary.type,
    country: primary.country || secondary.country,
    region: primary.region || fallback.region,
    grapes: primary.grapes.length > 0 ? primary.grapes : fallback.grapes,
    abv: primary.abv ?? secondary.abv,
    vintage: isNonVintage ? null : latestVintage,
    isNonVintage,
    imageUrl: primary.imageUrl ?? secondary.imageUrl,
    isFlagship: primary.isFlagship ?? secondary.isFlagship,
    barcodes: union(existing.barcodes, incoming.barcodes),
    sources: SOURCE_PRECEDENCE.filter(
      source => existing.sources.includes(source) || incoming.sources.includes(source),
    ),
    rowKeys: union(existing.rowKeys, incoming.rowKeys),
    // Sources do not compete for the fields below, so the newer value wins.
    curatedTier: incoming.curatedTier ?? existing.curatedTier,
    knownTaste: { ...existing.knownTaste, ...incoming.knownTaste },
    knownNotes: incoming.knownNotes || existing.knownNotes,
    knownPriceUsd: incoming.knownPriceUsd ?? existing.knownPriceUsd,
    labeledTaste: { ...existing.labeledTaste, ...incoming.labeledTaste },
    labeledNotes: incoming.labeledNotes || existing.labeledNotes,
    labeledPriceUsd: incoming.labeledPriceUsd ?? existing.labeledPriceUsd,
    tasteRanges: { ...existing.tasteRanges, ...incoming.tasteRanges },
  };
}
