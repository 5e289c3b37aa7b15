import { compact, intersection } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getFraction, getQuantile } from '../statistics';
import {
  continuesPhrase,
  hasPrice,
  hasVintage,
  haveSameStyle,
  INNER_GAP_RATIO,
  isMoreProminent,
  haveSameFormat,
  measureEntryGap,
} from './lineStyle';

/** A lone number this many heights below the last text is a page number. */
const MAX_PRICE_GAP = 3;
/** A dated line this short is a wine even if it is in lowercase. */
const MAX_CUVEE_WORD_COUNT = 5;
const MIN_TYPICAL_ENTRY_COUNT = 4;
const MIN_MARKED_FRACTION = 0.7;

/** With no prices, an entry starts at each vintage, or else at each line in the titles' style. */
function findUnpricedAnchors(lines: ListLine[], title: ListLine): ListLine[] {
  const entryGap = measureEntryGap(lines);
  const titles = lines.filter((line, index) => {
    const previous = lines[index - 1];
    const isContinuation =
      previous &&
      haveSameStyle(previous, line) &&
      (line.gapAbove < INNER_GAP_RATIO * entryGap || continuesPhrase(previous, line));
    const isTitle =
      (!line.isProse || title.isProse) && haveSameStyle(line, title) && !isContinuation;
    return line.text !== '' && (isTitle || (line.note !== '' && title.note !== ''));
  });
  const datedLines = lines.filter(
    line => hasVintage(line) && (!line.isProse || line.tokens.length <= MAX_CUVEE_WORD_COUNT),
  );
  if (datedLines.length < titles.length / 2) {
    return titles;
  }
  const areTitlesDated = getFraction(titles, hasVintage) >= 0.5;
  return [...datedLines, ...(areTitlesDated ? titles.filter(line => !line.isGeneric) : [])];
}

/** Finds the wines that are set like the priced ones but whose price is missing or unread. */
function findAnchorsWithoutPrice(
  lines: ListLine[],
  title: ListLine,
  sections: ListLine[][],
): ListLine[] {
  // A short section has too few entries to show how they are set.
  const peerSections = lines.filter(hasPrice).length < MIN_TYPICAL_ENTRY_COUNT ? sections : [lines];
  const pricedTitles = peerSections
    .flat()
    .filter(
      line =>
        hasPrice(line) &&
        line.text !== '' &&
        (!line.isProse || title.isProse) &&
        !isMoreProminent(title, line),
    );
  const entryGap = getQuantile(
    pricedTitles
      .filter(line => peerSections.every(([first]) => first !== line))
      .map(line => line.gapAbove),
    0.5,
  );
  const maxWidth = Math.max(...lines.map(({ left, right }) => right - left));
  const isWrapped = (upper?: ListLine, lower?: ListLine) =>
    upper !== undefined &&
    lower !== undefined &&
    haveSameStyle(upper, lower) &&
    !lower.hasBinNumber &&
    (lower.gapAbove <
      INNER_GAP_RATIO * Math.max(entryGap, upper === lines[0] ? 0 : Math.min(upper.gapAbove, 3)) ||
      continuesPhrase(upper, lower) ||
      upper.hasBinNumber ||
      (upper.right - upper.left > 0.85 * maxWidth && lower.right - lower.left < 0.45 * maxWidth));

  const candidates = peerSections
    .flat()
    .filter(
      line =>
        !hasPrice(line) &&
        line.text !== '' &&
        !line.isProse &&
        pricedTitles.some(priced => haveSameFormat(line, priced)),
    );
  if (candidates.length > 0.5 * pricedTitles.length) {
    return [];
  }
  return intersection(candidates, lines).filter(line => {
    const index = lines.indexOf(line);
    const isPricedBelow =
      lines[index + 1] && hasPrice(lines[index + 1]) && !pricedTitles.includes(lines[index + 1]);
    return (
      (!line.isGeneric || hasVintage(line) || line.hasBinNumber) &&
      !isPricedBelow &&
      Math.min(line.gapAbove, line.gapBelow) < entryGap / INNER_GAP_RATIO &&
      !isWrapped(lines[index - 1], line) &&
      !isWrapped(line, lines[index + 1])
    );
  });
}

/**
 * Where the priced titles each have a vintage or a bin number, a further one starts a wine of its
 * own, unless it completes a priced line beside it.
 */
function findMarkedAnchors(lines: ListLine[], pageLines: ListLine[]): ListLine[] {
  const pricedTitles = pageLines.filter(line => hasPrice(line) && line.text !== '');
  const marks = [hasVintage, (line: ListLine) => line.hasBinNumber].filter(
    hasMark => getFraction(pricedTitles, hasMark) >= MIN_MARKED_FRACTION,
  );
  return lines.filter((line, index) => {
    const pricedNeighbors = compact([lines[index - 1], lines[index + 1]]).filter(hasPrice);
    return (
      line.text !== '' &&
      !line.isProse &&
      pricedTitles.some(priced => !priced.isProse && haveSameFormat(line, priced)) &&
      marks.some(hasMark => hasMark(line) && pricedNeighbors.every(hasMark))
    );
  });
}

/** True for a lone number far below the text, or at its end and under none of the other prices. */
function isPageNumber(line: ListLine, lines: ListLine[]): boolean {
  const otherPrices = lines.filter(other => other !== line).flatMap(({ prices }) => prices);
  const isOutOfLine =
    line.gapBelow === Infinity &&
    /^\d+$/.test(line.rawText) &&
    otherPrices.length > 0 &&
    otherPrices.every(({ x }) => Math.abs(x - line.prices[0].x) > MAX_PRICE_GAP);
  return line.text === '' && !hasVintage(line) && (line.gapAbove >= MAX_PRICE_GAP || isOutOfLine);
}

/** Returns one line of each entry in `lines`, one of the page's `sections`: usually the line with its price. */
export function findAnchors(
  lines: ListLine[],
  title: ListLine,
  sections: ListLine[][],
): ListLine[] {
  const pricedLines = lines.filter(line => hasPrice(line) && !isPageNumber(line, lines));
  const unpricedAnchors = findUnpricedAnchors(lines, title);
  const anchors =
    pricedLines.length > unpricedAnchors.length / 6
      ? [
          ...pricedLines,
          ...findAnchorsWithoutPrice(lines, title, sections),
          ...findMarkedAnchors(lines, sections.flat()),
        ]
      : unpricedAnchors;
  return lines.filter(line => anchors.includes(line));
}
