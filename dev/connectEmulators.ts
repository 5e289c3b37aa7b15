import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { initializeFirebase, type AuthPersistence } from '../src/api/firebase';
import type { DevSettings } from './stack/addresses';

/** Creates the app's Firebase clients and points them at the emulators. Call before `App` renders. */
export function connectEmulators(settings: DevSettings, persistence: AuthPersistence): void {
  const { auth, firestore } = initializeFirebase(settings, persistence);
  const { authUrl, firestoreHost, firestorePort } = settings.emulators;
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, firestoreHost, firestorePort);
}
