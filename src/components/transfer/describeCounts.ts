import { formatCount } from '@corklight/core/text';
import { TIER_LABELS } from '@corklight/core/tiers';
import type { ImportAdditions, ImportCounts } from '@corklight/core/transfer/imports';

function listCount(count: number, singular: string, plural?: string): string[] {
  return count > 0 ? [formatCount(count, singular, plural)] : [];
}

/** Joins "a", "b" and "c" into "a, b and c". */
function joinPhrases(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

function listCounts({ bottleCount, tastingCount }: ImportCounts): string[] {
  return [...listCount(bottleCount, 'bottle'), ...listCount(tastingCount, 'tasting')];
}

function listOtherAdditions(additions: ImportAdditions): string[] {
  return [
    ...listCount(additions.pastWineCount, 'past wine'),
    ...listCount(additions.collectionCount, 'collection'),
    ...listCount(additions.favoriteCount, 'favorite'),
    ...listCount(additions.photoCount, 'photo'),
    ...(additions.hasPalate ? ['your palate'] : []),
    ...(additions.hasBudget ? ['your budget'] : []),
    ...(additions.tier ? [`your ${TIER_LABELS[additions.tier]} tier`] : []),
  ];
}

/** Returns text such as "6 bottles and 1 tasting". A count of 0 is omitted. */
export function describeCounts(counts: ImportCounts): string {
  return joinPhrases(listCounts(counts));
}

/** What an import adds besides bottles and tastings. */
export function describeOtherAdditions(additions: ImportAdditions): string {
  return joinPhrases(listOtherAdditions(additions));
}

/** Empty if the import adds nothing. Private wines are named only if nothing else refers to them. */
export function describeAdditions(additions: ImportAdditions): string {
  return (
    joinPhrases([...listCounts(additions), ...listOtherAdditions(additions)]) ||
    joinPhrases(listCount(additions.privateWineCount, 'wine of your own', 'wines of your own'))
  );
}

export function describeEntries(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
