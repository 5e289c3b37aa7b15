import { deriveId } from '../../platform/deriveId';

/**
 * Returns a function that gives the next id derived from `keyParts` that is not in `storedIds`.
 * Concurrent imports of one file therefore choose the same ids and cannot create duplicates.
 */
export function createIdAllocator(storedIds: Iterable<string>, prefix = '') {
  const usedIds = new Set(storedIds);
  const nextAttempts = new Map<string, number>();
  return function allocateId(...keyParts: string[]): string {
    const deriveCandidate = (attempt: number) => prefix + deriveId(...keyParts, String(attempt));
    const firstId = deriveCandidate(0);
    let attempt = nextAttempts.get(firstId) ?? 0;
    let id = attempt === 0 ? firstId : deriveCandidate(attempt);
    while (usedIds.has(id)) {
      attempt += 1;
      id = deriveCandidate(attempt);
    }
    nextAttempts.set(firstId, attempt + 1);
    return id;
  };
}
