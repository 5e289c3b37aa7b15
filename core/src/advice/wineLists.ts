import zip from 'lodash/zip';

/** Highest score first, then ascending id. Calls `getScore` once for each item. */
export function sortByScore<Item extends { id: string }>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort(
      (first, second) => second.score - first.score || (first.item.id < second.item.id ? -1 : 1),
    )
    .map(({ item }) => item);
}

/** Takes the first item of each list, then the second of each, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  return zip(...lists).flatMap(items => items.filter(item => item !== undefined));
}
