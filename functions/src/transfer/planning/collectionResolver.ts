import { DEFAULT_COLLECTION_NAME, getDefaultCollectionId } from '@corklight/core/cellar/records';
import type { ImportFile } from '../reading/importFile';
import { createIdAllocator } from './idAllocator';
import type { MemberRecords } from './memberRecords';
import { buildCreation } from './recordChange';

/** Maps a file's collection names to the member's collections, or to new ones. */
export function createCollectionResolver(
  userId: string,
  storedCollections: MemberRecords['cellarCollections'],
) {
  const defaultId = getDefaultCollectionId(userId);
  const liveCollections = storedCollections.filter(collection => !collection.isDeleted);
  const storedById = new Map(storedCollections.map(collection => [collection.id, collection]));
  const allocateId = createIdAllocator(storedById.keys());
  const idsByName = new Map([[DEFAULT_COLLECTION_NAME.toLowerCase(), defaultId]]);
  // A renamed collection still answers to its imported name, unless another one now has that name.
  for (const { id, fields, importedFields } of liveCollections) {
    idsByName.set({ ...fields, ...importedFields }.name.toLowerCase(), id);
  }
  liveCollections.forEach(({ id, fields }) => idsByName.set(fields.name.toLowerCase(), id));
  const creations = storedById.has(defaultId)
    ? []
    : [buildCreation(defaultId, { name: DEFAULT_COLLECTION_NAME, isDefault: true })];

  function resolveCollectionId(name: string): string {
    const nameKey = name.toLowerCase();
    const existingId = idsByName.get(nameKey);
    if (existingId) {
      return existingId;
    }
    const id = allocateId(userId, nameKey);
    idsByName.set(nameKey, id);
    creations.push(buildCreation(id, { name, isDefault: false }));
    return id;
  }

  /** Returns the ids of an export's collections. One that was renamed since keeps its new name. */
  function registerCollections(
    collections: ImportFile['collections'],
    shouldRestoreDeleted: boolean,
  ): string[] {
    return collections.flatMap(({ id = '', name }) => {
      const storedCollection = storedById.get(id);
      if (storedCollection && !storedCollection.isDeleted) {
        idsByName.set(name.toLowerCase(), id);
      }
      return storedCollection?.isDeleted && !shouldRestoreDeleted ? [] : resolveCollectionId(name);
    });
  }

  return { resolveCollectionId, registerCollections, creations };
}
