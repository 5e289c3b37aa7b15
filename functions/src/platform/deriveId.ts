import { createHash } from 'node:crypto';

/** Returns a deterministic document id that does not contain any of `parts`. */
export function deriveId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);
}
