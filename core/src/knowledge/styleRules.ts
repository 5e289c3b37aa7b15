import flatten from 'lodash/flatten';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import type { WineType } from '../wine';
import { parseListCell } from './tables/rows';
import type { StyleRow, StyleRuleCell } from './tables/styleRow';
import { STYLE_ROWS } from './tables/styleRows';

/** A parsed `StyleRuleCell`. An empty list sets no condition. */
export interface StyleRule extends Pick<StyleRuleCell, 'color' | 'sweetness' | 'isFallback'> {
  styleId: string;
  regions: string[];
  areas: string[];
  countries: string[];
  grapes: string[];
  isGrapeOptional: boolean;
  blendedWith: string[];
  isBlend: boolean;
  terms: string[];
  words: string[];
  priority: number;
}

export const getStyleRowsById = once(() => new Map(STYLE_ROWS.map(row => [row.id, row])));

export function getStyleRow(styleId: string): StyleRow {
  const row = getStyleRowsById().get(styleId);
  if (!row) {
    throw new Error(`No style row has the id "${styleId}".`);
  }
  return row;
}

export function getStyleType(row: StyleRow): WineType {
  return 'type' in row ? row.type : getStyleType(getStyleRow(row.parent));
}

export function parseStyleRule(styleId: string, cell: StyleRuleCell): StyleRule {
  return {
    styleId,
    regions: parseListCell(cell.regions),
    areas: parseListCell(cell.areas),
    countries: parseListCell(cell.countries),
    grapes: parseListCell(cell.grapes?.replace('?', '')),
    isGrapeOptional: cell.grapes?.endsWith('?') ?? false,
    blendedWith: parseListCell(cell.blendedWith),
    isBlend: cell.isBlend ?? cell.blendedWith !== undefined,
    terms: parseListCell(cell.terms),
    words: parseListCell(cell.words),
    color: cell.color,
    sweetness: cell.sweetness,
    priority: cell.priority ?? 0,
    isFallback: cell.isFallback,
  };
}

/** The key of the rules that need no particular place or grape. */
const GENERAL_KEY = '';

/** A wine can match `rule` only if it has one of these place or grape names. */
function listRuleKeys(rule: StyleRule): string[] {
  const requiredGrapes = rule.isGrapeOptional ? [] : rule.grapes;
  const conditions = [rule.regions, rule.areas, requiredGrapes, rule.countries];
  return conditions.find(names => names.length > 0) ?? [GENERAL_KEY];
}

const getRulesByKey = memoize((type: WineType) => {
  const rulesByKey = new Map<string, StyleRule[]>();
  for (const row of STYLE_ROWS.filter(candidate => getStyleType(candidate) === type)) {
    for (const rule of row.rules.map(cell => parseStyleRule(row.id, cell))) {
      listRuleKeys(rule).forEach(key =>
        rulesByKey.set(key, [...(rulesByKey.get(key) ?? []), rule]),
      );
    }
  }
  return rulesByKey;
});

/** Returns the rules that a wine with these place and grape names can match, in the order of `names`. */
export function listCandidateRules(type: WineType, names: string[]): StyleRule[] {
  const rulesByKey = getRulesByKey(type);
  return flatten([...names, GENERAL_KEY].map(key => rulesByKey.get(key) ?? []));
}
