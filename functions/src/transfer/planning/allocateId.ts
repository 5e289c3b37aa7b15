import { deriveId } from '../../platform/deriveId';

/**
 * Returns the first id derived from `keyParts` that is not in `usedIds`, and adds it to `usedIds`.
 * Concurrent imports of one file therefore choose the same ids and cannot create duplicates.
 */
export function allocateId(usedIds: Set<string>, keyParts: string[], prefix = ''): string {
  for (let attempt = 0; ; attempt += 1) {
    const id = prefix + deriveId(...keyParts, String(attempt));
    if (!usedIds.has(id)) {
      usedIds.add(id);
      return id;
    }
  }
}
