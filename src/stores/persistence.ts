import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key. */
  name: string;
  /** A change to `schema` that rejects stored state needs a new version and a migration. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

/** Creates a small store whose state is saved to AsyncStorage and validated when it loads. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>) {
  return create<State>()(
    persist(() => initialState, {
      name,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
}
