/**
 * Text that a spreadsheet would evaluate. An export prefixes it with an apostrophe. Leading
 * apostrophes match too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
