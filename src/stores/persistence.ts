import AsyncStorage from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { reportError } from '../utils/errorReporting';
import { getFormatVersion, type StoredFormat } from './formats/storedFormat';
import { parseStoredJson } from './storedJson';

const MEMBER_KEY_PREFIX = 'member:';
const BACKUP_KEY_INFIX = ':unreadable:';

/**
 * AsyncStorage as it was at launch, so that a store that is created later hydrates synchronously.
 * While it is null no store writes, because the write could replace state that has not been read.
 */
let storedTexts: Map<string, string | null> | null = null;
const rehydrators: (() => unknown)[] = [];
const removedKeyPrefixes: string[] = [];

function getMemberKeyPrefix(userId: string): string {
  return `${MEMBER_KEY_PREFIX}${userId}:`;
}

function createStateStorage<State>(format: StoredFormat<State>): PersistStorage<State> {
  /** Unreadable text by backup key. It is saved together with the state that replaces it. */
  let pendingBackup: Record<string, string> = {};

  return {
    getItem(key) {
      const text = storedTexts?.get(key);
      if (!text) {
        return null;
      }
      const state = parseStoredJson(text, format, 'state');
      if (state === null) {
        pendingBackup = { [`${key}${BACKUP_KEY_INFIX}${Date.now()}`]: text };
        return null;
      }
      return { state, version: getFormatVersion(format) };
    },
    async setItem(key, value) {
      if (!storedTexts || removedKeyPrefixes.some(prefix => key.startsWith(prefix))) {
        return;
      }
      try {
        await AsyncStorage.setMany({ ...pendingBackup, [key]: JSON.stringify(value) });
        pendingBackup = {};
      } catch (error) {
        reportError(error, { kind: 'storage', source: format.name });
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

function createStoreAtKey<State extends object>(
  key: string,
  format: StoredFormat<State>,
  initialState: State,
) {
  const store = create<State>()(
    persist(() => initialState, {
      name: key,
      version: getFormatVersion(format),
      storage: createStateStorage(format),
    }),
  );
  rehydrators.push(store.persist.rehydrate);
  return store;
}

/** Creates a small store whose state is saved to AsyncStorage, once for the whole device. */
export function createPersistedStore<State extends object>(
  format: StoredFormat<State>,
  initialState: NoInfer<State>,
) {
  return createStoreAtKey(format.name, format, initialState);
}

/**
 * Like createPersistedStore, with one store for each account. Returns the function that gets a
 * member's store. Its state outlasts a sign-out, and is removed when the account is deleted.
 */
export function createMemberStore<State extends object>(
  format: StoredFormat<State>,
  initialState: NoInfer<State>,
) {
  return memoize((userId: string) =>
    createStoreAtKey(getMemberKeyPrefix(userId) + format.name, format, initialState),
  );
}

/** Reads the state of every persisted store. After a failure, the stores work in memory only. */
export const loadPersistedStores = once(async (): Promise<void> => {
  try {
    const keys = await AsyncStorage.getAllKeys();
    storedTexts = new Map(Object.entries(keys.length > 0 ? await AsyncStorage.getMany(keys) : {}));
  } catch (error) {
    reportError(error, { kind: 'storage', source: 'AsyncStorage' });
  }
  rehydrators.forEach(rehydrate => rehydrate());
});

/** Removes the stores of a deleted account. Later writes to them are ignored. */
export async function removeMemberStores(userId: string): Promise<void> {
  const keyPrefix = getMemberKeyPrefix(userId);
  removedKeyPrefixes.push(keyPrefix);
  // The backup of a device-wide store can hold this member's data too.
  const isDeviceBackup = (key: string) =>
    key.includes(BACKUP_KEY_INFIX) && !key.startsWith(MEMBER_KEY_PREFIX);
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(keyPrefix) || isDeviceBackup(key)) {
      await AsyncStorage.removeItem(key);
    }
  }
}
