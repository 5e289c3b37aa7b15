declare const BROWSER_SETTINGS: import('../stack/browserSettings').BrowserSettings;
