import { formatCount } from '@corklight/core/text';
import type { ImportCounts } from '@corklight/core/transfer/imports';

/** Returns text such as "6 bottles and 1 tasting". A count of 0 is omitted. */
export function describeCounts({ bottleCount, tastingCount }: ImportCounts): string {
  return [
    bottleCount > 0 && formatCount(bottleCount, 'bottle'),
    tastingCount > 0 && formatCount(tastingCount, 'tasting'),
  ]
    .filter(Boolean)
    .join(' and ');
}
