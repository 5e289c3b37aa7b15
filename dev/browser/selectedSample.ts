// The page and the app's iframe share one sessionStorage.
const STORAGE_KEY = 'selectedScanSample';

/** Returns the URL of the picture that replaces the webcam, or null. */
export function getSelectedSampleUrl(): string | null {
  return sessionStorage.getItem(STORAGE_KEY);
}

export function setSelectedSampleUrl(url: string | null): void {
  if (url) {
    sessionStorage.setItem(STORAGE_KEY, url);
  } else {
    sessionStorage.removeItem(STORAGE_KEY);
  }
}
