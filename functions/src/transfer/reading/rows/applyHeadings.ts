import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import omit from 'lodash/omit';
import type { Field } from '../columns/columnNames';
import { findHeadings } from './findHeadings';
import type { ImportRow } from './importRow';
import { parseHeading, type HeadingCells } from './parseHeading';
import { cleanName } from './splitNameCell';

export const HEADING_SKIP_REASON = 'A heading, not a wine';
const MAX_LEVEL_COUNT = 6;

/** True if the row's own words state `field`, so that a heading could contradict them. */
function isStatedByRow(row: ImportRow, field: Field, headingText: string): boolean {
  const cells = [row.getCell('name'), row.getCell('appellation'), row.getCell('region')];
  const text = cleanName([...cells, row.getCell('grapes')].join(', '));
  const { types, regions, grapes } = findFieldTerms(text);
  switch (field) {
    case 'type':
      return (
        types.length > 0 ||
        ([WINE_TYPE_LABELS.red, WINE_TYPE_LABELS.white].includes(headingText) &&
          grapes.length > 0 &&
          grapes.every(({ color }) => WINE_TYPE_LABELS[color] !== headingText))
      );
    case 'country':
    case 'region':
      return regions.length > 0;
    case 'grapes':
      return grapes.length > 0;
    case 'vintage':
      return /\b(19|20)\d\d\b/.test(text) || Boolean(row.getCell('date'));
    default:
      return false;
  }
}

/**
 * Consecutive headings are nested, outermost first. They replace as many of the innermost `levels`,
 * and every level from the first that states one of their fields.
 */
function replaceLevels(levels: HeadingCells[], headings: HeadingCells[]): HeadingCells[] {
  const fields = new Set(headings.flatMap(Object.keys));
  if (fields.size === 0 && levels.at(-1)?.status) {
    // An unknown heading must not turn drunk wines into stock.
    return levels;
  }
  const outerLevels = levels.slice(0, -headings.length);
  const endIndex = outerLevels.findIndex(level => Object.keys(level).some(key => fields.has(key)));
  return [...(endIndex === -1 ? outerLevels : outerLevels.slice(0, endIndex)), ...headings];
}

function fillRow(row: ImportRow, cells: HeadingCells): void {
  for (const [field, text] of Object.entries(cells) as [Field, string][]) {
    if (!row.getCell(field) && !isStatedByRow(row, field, text)) {
      row.setCells(field, [text]);
    }
  }
}

/** Returns what the sheet's name, the titles and the headings above each wine of `rows` state. */
function listHeadingCells(rows: ImportRow[]): [ImportRow, HeadingCells][] {
  const headings = findHeadings(rows);
  const { sheetName, titles } = rows[0].source;
  const sheetCells = parseHeading(sheetName) ?? {};
  let pendingHeadings = titles.flatMap(title => parseHeading(cleanName(title)) ?? []);
  let levels: HeadingCells[] = [];
  let cells = sheetCells;
  return rows.flatMap(row => {
    const heading = headings.get(row);
    if (heading) {
      row.skipReason = HEADING_SKIP_REASON;
      pendingHeadings.push(heading);
      return [];
    }
    if (pendingHeadings.length > 0) {
      levels = replaceLevels(levels, pendingHeadings).slice(-MAX_LEVEL_COUNT);
      cells = Object.assign({}, sheetCells, ...levels);
      pendingHeadings = [];
    }
    return [[row, cells]];
  });
}

/** Skips the headings of each of `lists`, and fills the rows below them with what they state. */
export function applyHeadings(lists: ImportRow[][]): void {
  const entries = lists.flatMap(listHeadingCells);
  // A single place, such as the title "Cellar", names the file and locates nothing.
  const hasLocations = new Set(entries.flatMap(([, cells]) => cells.location ?? [])).size > 1;
  for (const [row, cells] of entries) {
    fillRow(row, cells.location && !hasLocations ? omit(cells, 'location') : cells);
  }
}
