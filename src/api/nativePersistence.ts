import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The SDK exports this function on React Native only, and its default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Makes Firebase Auth keep the signed-in user, with the refresh token, in `secretStore`. */
export function createNativePersistence(secretStore: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence(secretStore);
}
