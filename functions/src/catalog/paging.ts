import { CATALOG_PAGE_SIZE } from '@corklight/core/catalog';
import { AppError } from '@corklight/core/errors';
import range from 'lodash/range';

/**
 * Orders `items` by descending score, then descending weight, then ascending id. The arrays are
 * parallel, because an object for each result of a broad query costs more than ranking it.
 */
export interface Ranking<Item extends { id: string } = { id: string }> {
  items: Item[];
  scores: Float64Array;
  weights: Float64Array;
}

interface SortKey {
  score: number;
  weight: number;
  id: string;
}

function formatCursor({ items, scores, weights }: Ranking, position: number): string {
  return `${scores[position]}:${weights[position]}:${items[position].id}`;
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

/** Returns the first `limit` of `positions` in the order of `ranking`. */
export function selectTopPositions(
  { items, scores, weights }: Ranking,
  limit: number,
  positions = range(items.length),
): number[] {
  return selectTop(
    positions,
    limit,
    (first, second) =>
      Math.sign(scores[second] - scores[first] || weights[second] - weights[first]) ||
      (items[first].id < items[second].id ? -1 : 1),
  );
}

function listPositionsAfter({ items, scores, weights }: Ranking, key: SortKey): number[] {
  return range(items.length).filter(position => {
    const difference = key.score - scores[position] || key.weight - weights[position];
    return difference === 0 ? items[position].id > key.id : difference > 0;
  });
}

/** The cursor is the sort key of the last item, so an insertion causes no repeat and no gap. */
export function selectPage<Item extends { id: string }>(
  ranking: Ranking<Item>,
  cursor?: string | null,
) {
  const { items } = ranking;
  const positions = cursor ? listPositionsAfter(ranking, parseCursor(cursor)) : range(items.length);
  const page = selectTopPositions(ranking, CATALOG_PAGE_SIZE, positions);
  const hasNextPage = positions.length > page.length;
  return {
    items: page.map(position => items[position]),
    totalCount: items.length,
    nextCursor: hasNextPage ? formatCursor(ranking, page[page.length - 1]) : null,
  };
}
