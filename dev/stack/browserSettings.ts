import type { DevSettings } from './addresses';

/** The values that the launcher compiles into the browser build as `BROWSER_SETTINGS`. */
export interface BrowserSettings {
  app: DevSettings;
  hasModelServer: boolean;
}
