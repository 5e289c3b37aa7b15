import type { AppSettings } from '../../src/settings';

/** The values that the launcher compiles into the browser build as `BROWSER_SETTINGS`. */
export interface BrowserSettings {
  app: AppSettings;
  hasModelServer: boolean;
}
