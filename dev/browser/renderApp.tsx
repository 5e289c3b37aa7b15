import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { serverErrorReporter } from '../../src/stores/serverErrorReporter';
import { connectEmulators } from '../connectEmulators';
import { browserDevice } from './device/browserDevice';

// React Native has this global, but Safari does not.
window.requestIdleCallback ??= callback => window.setTimeout(callback);

export function renderApp(root: Root): void {
  connectEmulators(BROWSER_SETTINGS.app, browserDevice.authPersistence);
  root.render(
    <App
      device={browserDevice}
      settings={BROWSER_SETTINGS.app}
      errorReporter={serverErrorReporter}
    />,
  );
}
