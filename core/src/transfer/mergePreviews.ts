import mergeWith from 'lodash/mergeWith';
import type { ImportPreview } from './imports';

function mergeValues(merged: unknown, value: unknown): unknown {
  if (typeof merged === 'number' && typeof value === 'number') {
    return merged + value;
  }
  if (Array.isArray(merged)) {
    return merged.concat(value);
  }
  // For undefined, lodash merges recursively.
  return value === null ? merged : undefined;
}

/** Joins the previews of the parts of one backup: counts are summed, and lists concatenated. */
export function mergePreviews(previews: ImportPreview[]): ImportPreview {
  if (previews.length === 1) {
    return previews[0];
  }
  const merged: ImportPreview = mergeWith({}, ...previews, mergeValues);
  // Every part lists all of the cellar's collections.
  const { collectionCount } = previews[0].additions;
  return { ...merged, additions: { ...merged.additions, collectionCount } };
}
