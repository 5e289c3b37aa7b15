import { Dirs, FileSystem } from 'react-native-file-access';
import type { KeyValueStore } from '../types';

const KEY_PATTERN = /^[\w-]+$/;

/**
 * A value is written to `partial`, then renamed to `staged` and to `committed`. On iOS,
 * `FileSystem.mv` deletes its target first; `staged` holds the value if the app dies in between.
 */
function getPaths(key: string) {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`Blob key "${key}" does not match ${KEY_PATTERN}.`);
  }
  const committed = `${Dirs.DocumentDir}/${key}.blob`;
  return { partial: `${committed}.partial`, staged: `${committed}.staged`, committed };
}

async function readBlob(key: string): Promise<string | null> {
  const { staged, committed } = getPaths(key);
  for (const path of [staged, committed]) {
    if (await FileSystem.exists(path)) {
      return FileSystem.readFile(path);
    }
  }
  return null;
}

async function writeBlob(key: string, value: string): Promise<void> {
  const { partial, staged, committed } = getPaths(key);
  await FileSystem.writeFile(partial, value);
  await FileSystem.mv(partial, staged);
  await FileSystem.mv(staged, committed);
}

async function deleteBlob(key: string): Promise<void> {
  const { partial, staged, committed } = getPaths(key);
  for (const path of [partial, committed, staged]) {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  }
}

let queueTail: Promise<unknown> = Promise.resolve();

/** Runs operations in call order. The native module would run them on concurrent threads. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = queueTail.then(operation);
  queueTail = Promise.allSettled([result]);
  return result;
}

export const blobStore: KeyValueStore = {
  getItem: key => enqueueOperation(() => readBlob(key)),
  setItem: (key, value) => enqueueOperation(() => writeBlob(key, value)),
  removeItem: key => enqueueOperation(() => deleteBlob(key)),
};
