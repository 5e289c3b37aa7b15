import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { AppSettings } from '../settings';

export type AuthPersistence = Persistence;

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

let clients: FirebaseClients | null = null;

function createClients(settings: AppSettings, persistence: AuthPersistence): FirebaseClients {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence });
  // The lite SDK has no write queue or cache of its own, so a failed request is reported as failed.
  const firestore = getFirestore(app);
  // At the default level, the SDK logs the body of each failed request.
  setLogLevel('error');
  return { auth, firestore, functions: getFunctions(app), functionsUrl: settings.functionsUrl };
}

/** A repeated call returns the clients of the first one. */
export function initializeFirebase(
  settings: AppSettings,
  persistence: AuthPersistence,
): FirebaseClients {
  clients ??= createClients(settings, persistence);
  return clients;
}

export function getFirebase(): FirebaseClients {
  if (!clients) {
    throw new Error('getFirebase() was called before initializeFirebase().');
  }
  return clients;
}
