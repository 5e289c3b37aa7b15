import { DEFAULT_COLLECTION_NAME, getDefaultCollectionId } from '@corklight/core/cellar/records';
import { allocateId } from './allocateId';
import { buildCreation, type MemberRecords } from './memberRecords';

/** Maps a file's collection names to the member's collections, or to new ones. */
export function createCollectionResolver(
  userId: string,
  storedCollections: MemberRecords['cellarCollections'],
) {
  const defaultId = getDefaultCollectionId(userId);
  const liveCollections = storedCollections.filter(collection => !collection.isDeleted);
  const usedIds = new Set(liveCollections.map(collection => collection.id));
  const idsByName = new Map([[DEFAULT_COLLECTION_NAME.toLowerCase(), defaultId]]);
  // A renamed collection still answers to its imported name, unless another one now has that name.
  for (const { id, fields, importedFields } of liveCollections) {
    idsByName.set({ ...fields, ...importedFields }.name.toLowerCase(), id);
  }
  liveCollections.forEach(({ id, fields }) => idsByName.set(fields.name.toLowerCase(), id));
  const creations = usedIds.has(defaultId)
    ? []
    : [buildCreation(defaultId, { name: DEFAULT_COLLECTION_NAME, isDefault: true })];

  function resolveCollectionId(name: string): string {
    const nameKey = name.toLowerCase();
    const existingId = idsByName.get(nameKey);
    if (existingId) {
      return existingId;
    }
    const id = allocateId(usedIds, [userId, nameKey]);
    idsByName.set(nameKey, id);
    creations.push(buildCreation(id, { name, isDefault: false }));
    return id;
  }

  return { resolveCollectionId, creations };
}
