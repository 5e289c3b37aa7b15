import { useEffect, useRef } from 'react';

const URL_SYNC_INTERVAL_MS = 500;
const IFRAME_NAME = 'phone';

/** Reloads the app in the phone at `path`. */
export function openAppPath(path: string): void {
  window.open(path, IFRAME_NAME);
}

/** Shows the app in an iframe, which confines its modals and window dimensions to 390×844. */
export function Phone({ initialUrl }: { initialUrl: string }) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  // Copies the app's URL to the address bar, so that a reload returns to the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const appLocation = iframeRef.current?.contentDocument?.location;
      if (appLocation?.origin === location.origin && appLocation.href !== location.href) {
        history.replaceState(null, '', appLocation.href);
      }
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      name={IFRAME_NAME}
      className="phone"
      title="Corklight app"
      src={initialUrl}
    />
  );
}
