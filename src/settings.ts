/** The addresses and identifiers that an entry point passes to `App`. */
export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Base URL of the callable functions, without a trailing slash. */
  functionsUrl: string;
  /** Base URL of the Firebase Auth REST API, without a trailing slash. */
  authApiUrl: string;
  supportEmail: string;
}
