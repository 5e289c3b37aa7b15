/** The addresses and identifiers that an entry point passes to `App`. */
export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Base URL of the callable functions, without a trailing slash. */
  functionsUrl: string;
  /** Addresses that replace Google's Auth and Firestore endpoints. */
  emulators?: { authUrl: string; firestoreHost: string; firestorePort: number };
  supportEmail: string;
}
