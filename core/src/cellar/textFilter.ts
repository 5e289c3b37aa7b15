import memoize from 'lodash/memoize';
import { normalizeText } from '../text';
import { WINE_TYPE_LABELS, type WineSummary } from '../wine';
import { isWineUnavailable } from './wineLookup';

/** Each keystroke and each edit filters and sorts the same few thousand strings again. */
export const normalizeCached = memoize(normalizeText);

export function getWineSearchText(wine: WineSummary): string {
  if (isWineUnavailable(wine)) {
    return wine.name;
  }
  const { wineryName, name, region, country, grapes, type } = wine;
  return [wineryName, name, region, country, ...grapes, WINE_TYPE_LABELS[type]].join(' ');
}

/**
 * Keeps the items in whose text each word of `query` starts a word. A single character counts only
 * directly after the previous query word: "Rack B" must not find a Barolo in Rack A.
 */
export function filterByText<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const phrases = normalizeText(query).match(/\S+( \S(?!\S))*/g);
  if (!phrases) {
    return items;
  }
  return items.filter(item => {
    const text = ` ${normalizeCached(getText(item))}`;
    return phrases.every(phrase => text.includes(` ${phrase}`));
  });
}
