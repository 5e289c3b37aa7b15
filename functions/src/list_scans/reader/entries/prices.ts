import { max, min, minBy } from 'lodash';
import type { ListLine } from '../layout/lines';
import type { PrintedPrice, ServingLabel } from '../layout/parseRow';
import { classifyServingWord, type Serving } from '../text/rowTokens';
import type { HeadingContext } from './headingContext';

export interface EntryPrices {
  prices: number[];
  price: string | null;
  glassPrice: number | null;
  bottlePrice: number | null;
}

/** A bottle costs at least this many times as much as a glass; a half bottle costs more. */
const MIN_BOTTLE_TO_GLASS_RATIO = 2.4;
/** A price belongs to a column whose title is within this many heights. */
const MAX_COLUMN_DISTANCE = 3;

function findNearestLabel(labels: ServingLabel[], { x }: PrintedPrice): ServingLabel | undefined {
  return minBy(labels, label => Math.abs(label.x - x));
}

function findColumnServing(labels: ServingLabel[], price: PrintedPrice): Serving | undefined {
  const label = findNearestLabel(labels, price);
  return label && Math.abs(label.x - price.x) < MAX_COLUMN_DISTANCE ? label.serving : undefined;
}

/** Finds the label that is printed on the price's own line. */
function findInlineServing({ prices, servingLabels }: ListLine, price: PrintedPrice) {
  if (servingLabels.length === prices.length) {
    return servingLabels[prices.indexOf(price)].serving;
  }
  return servingLabels.find(label => minBy(prices, ({ x }) => Math.abs(label.x - x)) === price)
    ?.serving;
}

function inferServing({ value }: PrintedPrice, prices: PrintedPrice[]): Serving {
  return prices.some(other => other.value >= MIN_BOTTLE_TO_GLASS_RATIO * value)
    ? 'glass'
    : 'bottle';
}

/** Labels untitled price columns by the lines that have both a glass and a bottle price. */
export function inferColumnLabels(lines: ListLine[]): ServingLabel[] {
  return lines.flatMap(({ prices, right }) => {
    const labels = prices.map(price => ({ serving: inferServing(price, prices), x: price.x }));
    const isInColumns = labels.every(({ x }) => x > right);
    return isInColumns && labels.some(({ serving }) => serving === 'glass') ? labels : [];
  });
}

/** Reads the prices of an entry's `lines` and decides which are for a glass and for a bottle. */
export function readPrices(
  lines: ListLine[],
  context: HeadingContext,
  inferredLabels: ServingLabel[],
): EntryPrices {
  const ownPrices = lines.flatMap(line => line.prices);
  const prices = ownPrices.length > 0 ? ownPrices : context.prices;
  const { columnLabels } = context;

  const servings = prices.map((price, index) => {
    const line = lines.find(candidate => candidate.prices.includes(price));
    const labeledServing =
      (line && findInlineServing(line, price)) ??
      (prices.length > 1 && columnLabels.length === prices.length
        ? columnLabels[index].serving
        : findColumnServing(columnLabels, price));
    if (labeledServing) {
      return labeledServing;
    }
    if (prices.some(other => inferServing(other, prices) === 'glass')) {
      return inferServing(price, prices);
    }
    return (
      classifyServingWord(lines[0].tokens[0]) ??
      findColumnServing(inferredLabels, price) ??
      context.serving ??
      'bottle'
    );
  });
  const getValues = (serving: Serving) =>
    prices.filter((_, index) => servings[index] === serving).map(({ value }) => value);
  return {
    prices: prices.map(({ value }) => value),
    price: prices.map(({ text }) => text).join(' / ') || null,
    glassPrice: min(getValues('glass')) ?? null,
    bottlePrice: max(getValues('bottle')) ?? max(getValues('other')) ?? null,
  };
}
