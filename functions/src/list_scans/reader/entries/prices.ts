import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { compact, differenceWith, isEqual, map, max, maxBy, min, minBy } from 'lodash';
import type { ListPrice, ServingKind } from '@corklight/core/list_scans/listPrice';
import type { ListLine } from '../layout/lines';
import type { PrintedPrice, ServingLabel } from '../layout/parseRow';
import { getMedian } from '../statistics';
import { findCurrency } from '../text/currency';
import { tokenizeRow } from '../text/rowTokens';
import { createServing, toBottledServing, type Serving } from '../text/servings';
import type { ListItem } from './collectItems';
import { hasPrice } from './lineStyle';

export interface EntryPrices {
  prices: ListPrice[];
  price: string | null;
}

/** `serving` is undefined until a label or a comparison with other prices settles it. */
interface LabeledPrice extends PrintedPrice {
  serving: Serving | undefined;
}

/** A bottle costs at least this many times as much as a glass. */
const MIN_BOTTLE_TO_GLASS_RATIO = 2.4;
const MIN_CARAFE_TO_BOTTLE_RATIO = 0.4;
/** A price belongs to a column whose title is within this many heights. */
const MAX_COLUMN_DISTANCE = 3;
/** A section of bottles has a higher median price than this, by currency. */
const MAX_GLASS_PRICES: Record<string, number> = { $: 19, '£': 12, '€': 8, CHF: 16, R$: 45 };
const DEFAULT_MAX_GLASS_PRICE = 13;
/** A bottle costs about as much as this many glasses. */
const USUAL_BOTTLE_TO_GLASS_RATIO = 4;

function findNearestByX<Item extends { x: number }>(items: Item[], { x }: { x: number }) {
  return minBy(items, item => Math.abs(item.x - x));
}

/** Lists repeat their column titles, so another section supplies those that were misread in this one. */
function completeColumnLabels(labels: ServingLabel[], items: ListItem[]): ServingLabel[] {
  const isSameLabel = (first: ServingLabel, second: ServingLabel) =>
    isEqual(first.serving, second.serving) && Math.abs(first.x - second.x) < MAX_COLUMN_DISTANCE;
  const supersets = items
    .map(({ context }) => context.columnLabels)
    .filter(
      others => labels.length > 0 && differenceWith(labels, others, isSameLabel).length === 0,
    );
  return maxBy(supersets, 'length') ?? labels;
}

/** Finds the title of the column that `price`, one of an entry's `prices`, stands in. */
function findColumnServing(
  { context }: ListItem,
  labels: ServingLabel[],
  price: PrintedPrice,
  prices: PrintedPrice[],
) {
  const nearestLabel = findNearestByX(labels, price);
  const isInColumn =
    nearestLabel &&
    Math.abs(nearestLabel.x - price.x) < MAX_COLUMN_DISTANCE &&
    findNearestByX(prices, nearestLabel) === price;
  const hasEveryColumn = prices.length > 1 && labels.length === prices.length;
  const label = hasEveryColumn
    ? labels[prices.indexOf(price)]
    : isInColumn
      ? nearestLabel
      : undefined;
  // The column "Bottle" under the heading "Half bottles".
  const isSizedByHeading =
    label?.serving.serving === 'bottle' &&
    ['half', 'magnum'].includes(context.serving?.serving ?? '');
  return isSizedByHeading ? undefined : label?.serving;
}

/** Finds the label that is printed on the price's own line. */
function findInlineServing({ prices, servingLabels }: ListLine, price: PrintedPrice) {
  if (servingLabels.length === prices.length) {
    return servingLabels[prices.indexOf(price)].serving;
  }
  return servingLabels.findLast(label => findNearestByX(prices, label) === price)?.serving;
}

/** Finds a size inside a name: "Sauternes 37.5cl, France", "Magnum Krug", "Coupe de Champagne". */
function findTitleServing({ lines }: ListItem): Serving | undefined {
  const tokens = lines.filter(line => !line.isProse).flatMap(({ rawText }) => tokenizeRow(rawText));
  const token = tokens.find(
    ({ serving, text }, index) =>
      serving &&
      (serving.serving === 'magnum' ||
        /[\d -]/.test(text) ||
        (index === 0 && FUNCTION_WORDS.has(tokens[1]?.text.toLowerCase()))),
  );
  return token?.serving ?? undefined;
}

/** Compares a price with the entry's others. Only a wide spread tells a glass from a bottle. */
function compareWithinEntry({ value }: LabeledPrice, prices: LabeledPrice[]): Serving | undefined {
  const lowest = Math.min(...prices.map(price => price.value));
  const bottleValue = Math.max(
    ...prices
      .filter(({ serving }) => !serving || serving.serving === 'bottle')
      .map(price => price.value),
  );
  if (bottleValue < MIN_BOTTLE_TO_GLASS_RATIO * lowest) {
    return undefined;
  }
  const isGlass = value === lowest || value < MIN_CARAFE_TO_BOTTLE_RATIO * bottleValue;
  return createServing(value === bottleValue ? 'bottle' : isGlass ? 'glass' : 'carafe');
}

function labelPrices(item: ListItem, columnLabels: ServingLabel[]): LabeledPrice[] {
  const { lines, context } = item;
  const ownLines = lines.filter(hasPrice);
  const pricedLines = ownLines.length > 0 ? ownLines : compact([context.pricedHeading]);
  const prices = pricedLines.flatMap(line => line.prices);
  const findServing = (line: ListLine, price: PrintedPrice) => {
    const isOnlyPrice = prices.length === 1;
    const serving =
      findInlineServing(line, price) ?? (isOnlyPrice ? findTitleServing(item) : undefined);
    // A wine that is poured into carafes is also sold in another size.
    const isBottled = serving && isOnlyPrice && context.serving?.serving !== 'carafe';
    return isBottled
      ? toBottledServing(serving)
      : (serving ?? findColumnServing(item, columnLabels, price, prices));
  };
  return pricedLines
    .flatMap(line => line.prices.map(price => ({ ...price, serving: findServing(line, price) })))
    .map((price, _, labeledPrices) => ({
      ...price,
      serving: price.serving ?? compareWithinEntry(price, labeledPrices),
    }));
}

function listValues(prices: LabeledPrice[], kind: ServingKind): number[] {
  return prices.filter(({ serving }) => serving?.serving === kind).map(({ value }) => value);
}

/** True if `value` is among the page's glass prices, and below all of its bottle prices. */
function isPricedLikeGlass(value: number, pagePrices: LabeledPrice[]): boolean {
  const highestGlass = max(listValues(pagePrices, 'glass')) ?? 0;
  const lowestBottle = min(listValues(pagePrices, 'bottle')) ?? highestGlass + 1;
  return value < Math.min(lowestBottle, Math.sqrt(highestGlass * lowestBottle));
}

/** Of two close prices that are not for glasses, a magnum costs at least twice as much. */
function inferBottleKind(value: number, values: number[]): ServingKind {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  if (highest >= 2 * lowest) {
    return value === highest ? 'magnum' : 'bottle';
  }
  return value === highest ? 'bottle' : 'half';
}

/** Reads the prices of a page's `items`, and decides what each one buys. */
export function readPrices(items: ListItem[]): EntryPrices[] {
  const pricesByItem = items.map(item =>
    labelPrices(item, completeColumnLabels(item.context.columnLabels, items)),
  );
  const pagePrices = pricesByItem.flat();
  const maxGlassPrice =
    MAX_GLASS_PRICES[findCurrency(pagePrices.map(({ text }) => text)) ?? ''] ??
    DEFAULT_MAX_GLASS_PRICE;

  return items.map(({ context }, itemIndex) => {
    const prices = pricesByItem[itemIndex];
    const values = prices.map(({ value }) => value);
    const sectionPrices = pricesByItem.filter((_, index) => items[index].context === context);
    const sectionMedian = getMedian(sectionPrices.flatMap(row => max(map(row, 'value')) ?? []));
    const inferServing = ({ value }: PrintedPrice): Serving => {
      // Under "Wines by the glass", a wine can be sold by the bottle only.
      const isPricedLikeBottle = value >= Math.min(...listValues(sectionPrices.flat(), 'bottle'));
      if (context.serving && context.serving.serving !== 'bottle' && !isPricedLikeBottle) {
        return prices.length === 1 ? context.serving : createServing(context.serving.serving);
      }
      const isOutlier =
        value > Math.max(maxGlassPrice, USUAL_BOTTLE_TO_GLASS_RATIO * sectionMedian);
      const isGlass =
        !context.serving &&
        !isOutlier &&
        (sectionMedian <= maxGlassPrice || isPricedLikeGlass(Math.min(...values), pagePrices));
      return createServing(isGlass ? 'glass' : inferBottleKind(value, values));
    };
    return {
      prices: prices.map(price => ({
        amount: price.value,
        ...(price.serving ?? inferServing(price)),
      })),
      price: prices.map(({ text }) => text).join(' / ') || null,
    };
  });
}
