import type { UnhandledErrorListener } from '../types';

/** The longest time by which a listener can delay the default handler. */
const LISTENER_TIMEOUT_MS = 1000;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

export function watchUnhandledErrors(listener: UnhandledErrorListener): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal = false) => {
    // The default handler ends the process on a fatal error, so the listener runs first.
    const timeout = new Promise<void>(resolve => setTimeout(resolve, LISTENER_TIMEOUT_MS));
    void Promise.race([listener(error, isFatal), timeout]).finally(() =>
      defaultHandler(error, isFatal),
    );
  });

  // Hermes has one tracker. React Native installs it only in a debug build, for LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => listener(error, false),
    });
  }
}
