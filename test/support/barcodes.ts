import { randomInt } from 'node:crypto';
import { calculateCheckDigit } from '@corklight/core/barcode';

/** A valid, random EAN-13 in the range that GS1 reserves for in-store use. */
export function createBarcode(): string {
  const payload = `29${String(randomInt(10 ** 10)).padStart(10, '0')}`;
  return `${payload}${calculateCheckDigit(payload)}`;
}
