import noop from 'lodash/noop';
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

const queueTails = new Map<string, Promise<unknown>>();

/**
 * Runs the operations on one key in call order; the native module would run them on concurrent
 * threads. Other keys do not wait, so a photo is read while a large table is being written.
 */
function enqueueOperation<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(queueTails.get(key)).then(operation);
  // The tail discards the result, which would otherwise keep every image in memory.
  queueTails.set(key, result.then(noop, noop));
  return result;
}

export const blobStore: KeyValueStore = {
  getItem: key => enqueueOperation(key, () => readBlob(key)),
  setItem: (key, value) => enqueueOperation(key, () => writeBlob(key, value)),
  removeItem: key => enqueueOperation(key, () => deleteBlob(key)),
};
