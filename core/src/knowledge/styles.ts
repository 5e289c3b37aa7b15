import countBy from 'lodash/countBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import type { Tier } from '../tiers';
import type { WineType } from '../wine';
import { getStyleRow, getStyleRowsById, getStyleType, parseStyleRule } from './styleRules';
import { parseListCell } from './tables/rows';
import { SERVING_ADVICE } from './tables/servingAdvice';
import type { StyleRow } from './tables/styleRow';
import { STYLE_ROWS } from './tables/styleRows';
import { describeTypicalWine, type TypicalWine } from './typicalWine';

/** A kind of wine that many producers make: Merlot, Sancerre, Rioja Reserva. */
export interface WineStyle extends TypicalWine {
  id: string;
  name: string;
  type: WineType;
  /** The next broader style. Null for the six root styles, which say no more than the type. */
  parentId: string | null;
  /** The ids of this style and of those that contain it, most specific first. */
  path: string[];
  /** Two or three sentences for a beginner. */
  description: string;
  /** A respelling with the stress in capitals. Null for a name in plain English. */
  pronunciation: string | null;
  pairings: Record<Tier, string>;
  serving: string;
  /** A model-labelled estimate of a US shop's price for 750 ml. */
  typicalPriceUsd: number;
  /** Counted from the vintage, or from the purchase of a wine that has none. */
  keepingYears: { readyFrom: number; bestBy: number };
  nextStyleIds: string[];
  /** What surprises people who order it unawares. */
  warning: string | null;
}

function listPath(row: StyleRow): string[] {
  return 'parent' in row ? [row.id, ...listPath(getStyleRow(row.parent))] : [row.id];
}

function getServingAdvice(row: StyleRow): string {
  if ('type' in row) {
    return SERVING_ADVICE[row.serving];
  }
  return row.serving ? SERVING_ADVICE[row.serving] : getServingAdvice(getStyleRow(row.parent));
}

/** Throws for an unknown id. Use `getStyle` for an id from storage, a link or the network. */
export const requireStyle = memoize((styleId: string): WineStyle => {
  const row = getStyleRow(styleId);
  const type = getStyleType(row);
  const [beginner, intermediate, expert] = row.pairings;
  const [readyFrom, bestBy] = row.years;
  return {
    id: row.id,
    // With the spread first, V8 gives each style its own hidden class, which slows every reader.
    ...describeTypicalWine(type, parseStyleRule(row.id, row.rules[0] ?? {})),
    name: row.name,
    type,
    parentId: 'parent' in row ? row.parent : null,
    path: listPath(row),
    description: row.description,
    pronunciation: row.pronunciation ?? null,
    pairings: { beginner, intermediate, expert },
    serving: getServingAdvice(row),
    typicalPriceUsd: row.priceUsd,
    keepingYears: { readyFrom, bestBy },
    nextStyleIds: parseListCell(row.next),
    warning: row.warning ?? null,
  };
});

/** Returns null for a missing or unknown id, such as one from a newer release. */
export function getStyle(styleId: string | null | undefined): WineStyle | null {
  return styleId && getStyleRowsById().has(styleId) ? requireStyle(styleId) : null;
}

export const listStyles = once((): WineStyle[] => STYLE_ROWS.map(row => requireStyle(row.id)));

export function listChildStyles(styleId: string): WineStyle[] {
  return STYLE_ROWS.filter(row => 'parent' in row && row.parent === styleId).map(row =>
    requireStyle(row.id),
  );
}

/** Omits the root styles. A style is prominent if many others descend from it or lead to it. */
export const listStylesByProminence = once((): WineStyle[] => {
  const styles = listStyles().filter(style => style.parentId !== null);
  const referenceCounts = countBy(styles.flatMap(style => [...style.path, ...style.nextStyleIds]));
  return sortBy(styles, style => -(referenceCounts[style.id] ?? 0));
});
