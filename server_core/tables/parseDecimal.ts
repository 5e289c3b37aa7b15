/** Parses a number with a decimal point or comma ("13.5", "13,5"). Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const decimal = text.normalize('NFKC').trim().replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]\d\d?)?$/i.test(decimal) ? Number(decimal) : null;
}
