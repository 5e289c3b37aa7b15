import { hash } from 'node:crypto';

/** Returns a deterministic document id that does not contain any of `parts`. */
export function deriveId(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 40);
}
