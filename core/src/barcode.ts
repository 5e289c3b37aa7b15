const GTIN_LENGTH = 14;

/** The GS1 check digit for `payload`, which is a code without its last digit. */
export function calculateCheckDigit(payload: string): number {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

function toGtin(digits: string): string | null {
  const isValid =
    /^\d{8,14}$/.test(digits) &&
    Number(digits) > 0 &&
    calculateCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
  return isValid ? digits.padStart(GTIN_LENGTH, '0') : null;
}

/** GS1 zero-suppression rules: each UPC-E pattern with the UPC-A code that it stands for. */
const UPC_E_EXPANSIONS: Array<[RegExp, string]> = [
  [/^([01]\d\d)(\d{3})([0-2])(\d)$/, '$01$030000$02$04'],
  [/^([01]\d{3})(\d\d)3(\d)$/, '$0100000$02$03'],
  [/^([01]\d{4})(\d)4(\d)$/, '$0100000$02$03'],
  [/^([01]\d{5})([5-9])(\d)$/, '$010000$02$03'],
];

function expandUpcE(digits: string): string {
  const expansion = UPC_E_EXPANSIONS.find(([pattern]) => pattern.test(digits));
  return expansion ? digits.replace(...expansion) : digits;
}

/**
 * Converts an EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14, with or without leading zeros, spaces and
 * hyphens, to a 14-digit GTIN. Returns null if the length or the check digit is wrong.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return toGtin(expandUpcE(digits)) ?? toGtin(digits);
}
