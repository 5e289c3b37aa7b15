import { inRange, minBy, range } from 'lodash';
import type { PrintedPrice } from './parseRow';
import { getFraction, getMedian } from '../statistics';

const MIN_PEER_COUNT = 3;
/** Logarithms of the factor by which a price departs from its usual ratio to the entry's last price. */
const DEVIATIONS = { maxUsual: Math.log(1.3), minMisread: Math.log(2.2) };
const MIN_USUAL_FRACTION = 0.6;

/** A currency sign or a bar can be read as a first digit, a digit doubled, and a decimal point lost. */
const CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  [/^\d(?=[1-9])/, ''],
  [/(\d)\1/, '$1'],
  [/(?<=^\d+)(?=\d\d$)/, '.'],
];

function listCorrections(price: PrintedPrice): PrintedPrice[] {
  return CORRECTIONS.filter(([pattern]) => pattern.test(price.text)).map(
    ([pattern, replacement]) => {
      const text = price.text.replace(pattern, replacement);
      return { ...price, text, value: parseFloat(text.replace(',', '.')) };
    },
  );
}

function listLogRatios(prices: PrintedPrice[]): number[] {
  return prices.map(({ value }) => Math.log(value / prices[prices.length - 1].value));
}

/**
 * A list prices its glasses as a nearly fixed share of the bottle. Corrects the one price that breaks
 * the ratios of `pagePrices`, as the 67.95 of "5.75 67.95 22.00" does.
 */
export function correctPriceRatios(
  prices: PrintedPrice[],
  pagePrices: PrintedPrice[][],
): PrintedPrice[] {
  const peers = pagePrices.filter(other => other !== prices && other.length === prices.length);
  if (prices.length < 2 || peers.length < MIN_PEER_COUNT) {
    return prices;
  }
  const peerRatios = peers.map(listLogRatios);
  const usualRatios = range(prices.length).map(index =>
    getMedian(peerRatios.map(ratios => ratios[index])),
  );
  const measureDeviation = (row: PrintedPrice[]) =>
    Math.max(...listLogRatios(row).map((ratio, index) => Math.abs(ratio - usualRatios[index])));
  const isUsual = (row: PrintedPrice[]) => measureDeviation(row) <= DEVIATIONS.maxUsual;
  // A carafe and a bottle, or a bottle and a magnum, are closer in price than a glass and a bottle.
  const canBeOtherServings =
    prices.length === 2 && inRange(listLogRatios(prices)[0], usualRatios[0], 0);
  if (
    canBeOtherServings ||
    measureDeviation(prices) < DEVIATIONS.minMisread ||
    getFraction(peers, isUsual) < MIN_USUAL_FRACTION
  ) {
    return prices;
  }
  const correctedRows = prices.flatMap((price, index) =>
    listCorrections(price).map(correction => prices.with(index, correction)),
  );
  return minBy(correctedRows.filter(isUsual), measureDeviation) ?? prices;
}
