import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import type { WineType } from '../wine';
import { parseListCell } from './tables/rows';
import type { StyleRow, StyleRuleCell } from './tables/styleRow';
import { STYLE_ROWS } from './tables/styleRows';

/** A parsed `StyleRuleCell`. An empty list sets no condition. */
export interface StyleRule extends Pick<StyleRuleCell, 'color' | 'sweetness'> {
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
  };
}

const getRulesByType = once(() =>
  groupBy(
    STYLE_ROWS.flatMap(row => row.rules.map(cell => parseStyleRule(row.id, cell))),
    rule => getStyleType(getStyleRow(rule.styleId)),
  ),
);

export function listStyleRules(type: WineType): StyleRule[] {
  return getRulesByType()[type] ?? [];
}
