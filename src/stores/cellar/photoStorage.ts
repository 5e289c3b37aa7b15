import { listLiveRecords, type Tables } from '@corklight/core/cellar/tables';
import type { KeyValueStore } from '../../device/types';
import type { OutboxEntry } from './outboxStorage';

/** The images that a synced photo, or a pending or refused operation, refers to. */
export function listUsedFileIds(tables: Tables, outbox: readonly OutboxEntry[]): string[] {
  return [
    ...listLiveRecords(tables.winePhotos).map(photo => photo.fileId),
    ...outbox.flatMap(({ operation: { change } }) =>
      change.kind === 'setPhoto' ? change.fileId : [],
    ),
  ];
}

/** Stores each image of a member's wine photos as one blob: a JPEG in base64. */
export function createPhotoStorage(blobStore: KeyValueStore, userId: string) {
  /** The blob store cannot list its keys. These are the ones that can exist. */
  let trackedFileIds = new Set<string>();
  let isRemoved = false;
  const getKey = (fileId: string) => `winePhoto-${userId}-${fileId}`;
  const removeFile = (fileId: string) => blobStore.removeItem(getKey(fileId));

  /** Removes each tracked image that is not among `usedFileIds`. */
  async function retainFiles(usedFileIds: string[]): Promise<void> {
    const previousFileIds = [...trackedFileIds];
    trackedFileIds = new Set(usedFileIds);
    await Promise.allSettled(previousFileIds.filter(id => !trackedFileIds.has(id)).map(removeFile));
  }

  return {
    readFile: (fileId: string) => blobStore.getItem(getKey(fileId)),
    async saveFile(fileId: string, base64: string): Promise<void> {
      if (!isRemoved) {
        await blobStore.setItem(getKey(fileId), base64);
      }
    },
    removeFile,
    trackFiles: (fileIds: string[]) => fileIds.forEach(fileId => trackedFileIds.add(fileId)),
    retainFiles,
    /** Later writes are ignored. */
    removeAllFiles(): Promise<void> {
      isRemoved = true;
      return retainFiles([]);
    },
  };
}
export type PhotoStorage = ReturnType<typeof createPhotoStorage>;
