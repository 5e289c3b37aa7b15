import { CATALOG_PAGE_SIZE } from '@corklight/core/catalog';
import { AppError } from '@corklight/core/errors';

/** Orders results by descending `score`, then descending `weight`, then ascending `id`. */
interface SortKey {
  score: number;
  weight: number;
  id: string;
}

export interface RankedItem<Item> extends SortKey {
  item: Item;
}

export function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    second.score - first.score ||
    second.weight - first.weight ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

function formatCursor({ score, weight, id }: SortKey): string {
  return `${score}:${weight}:${id}`;
}

function parseCursor(cursor: string): SortKey {
  const [, score, weight, id] = /^(\d+(?:\.\d+)?):(\d+(?:\.\d+)?):([\w-]+)$/.exec(cursor) ?? [];
  if (!id) {
    throw new AppError('invalid-argument', 'That page isn’t available. Please search again.');
  }
  return { score: Number(score), weight: Number(weight), id };
}

/** Returns the first `limit` of `items` in `compare` order, without sorting all of them. */
export function selectTop<Item>(
  items: readonly Item[],
  limit: number,
  compare: (first: Item, second: Item) => number,
): Item[] {
  let candidates: Item[] = [];
  let cutoff: Item | undefined;
  for (const item of items) {
    if (cutoff === undefined || compare(item, cutoff) < 0) {
      candidates.push(item);
    }
    if (candidates.length > 2 * limit) {
      candidates = candidates.sort(compare).slice(0, limit);
      cutoff = candidates.at(-1);
    }
  }
  return candidates.sort(compare).slice(0, limit);
}

/** The cursor is the sort key of the last item, so an insertion causes no repeat and no gap. */
export function selectPage<Item>(results: RankedItem<Item>[], cursor?: string | null) {
  const startKey = cursor ? parseCursor(cursor) : null;
  const remaining = startKey
    ? results.filter(result => compareSortKeys(startKey, result) < 0)
    : results;
  const page = selectTop(remaining, CATALOG_PAGE_SIZE, compareSortKeys);
  const lastResult = page.at(-1);
  return {
    items: page.map(({ item }) => item),
    totalCount: results.length,
    nextCursor: lastResult && remaining.length > page.length ? formatCursor(lastResult) : null,
  };
}
