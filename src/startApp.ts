import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { AppState } from 'react-native';
import { initializeFirebase } from './api/firebase';
import { registerDevice } from './device/deviceRegistry';
import type { Device } from './device/types';
import type { AppSettings } from './settings';
import { getMember } from './stores/account';
import { checkLostSession, handleLostSession } from './stores/accountDeletion';
import { getReplica } from './stores/cellar/cellarStore';
import { loadPersistedStores } from './stores/persistence';
import { startQueryPersistence } from './stores/queryPersistence';
import { watchScans } from './stores/scans/scanLifecycle';
import { watchSession } from './stores/session';
import { registerErrorReporter, type ErrorReporter } from './utils/errorReporting';

/** What an entry point passes to `App`. */
export interface AppDependencies {
  device: Device;
  settings: AppSettings;
  errorReporter: ErrorReporter;
}

/** Lets the first screen render once, with the member's records. The first sync repeats a failed load. */
async function loadReplica(): Promise<void> {
  const member = getMember();
  if (member) {
    await Promise.allSettled([getReplica(member.id).load()]);
  }
}

/** Connects the services and loads stored state. It never waits for the network. */
export const startApp = once(
  async ({ device, settings, errorReporter }: AppDependencies): Promise<void> => {
    registerDevice(device);
    registerErrorReporter(errorReporter);
    device.watchUnhandledErrors((error, isFatal) =>
      errorReporter.captureError(error, { kind: isFatal ? 'crash' : 'unhandled' }),
    );
    initializeFirebase(settings, device.authPersistence);
    onlineManager.setEventListener(device.subscribeToConnectivity);
    AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));

    await Promise.all([
      loadPersistedStores().then(loadReplica),
      startQueryPersistence(device.blobStore),
    ]);
    watchScans();
    watchSession(handleLostSession);
    void checkLostSession();
    void errorReporter.sendReports();
    onlineManager.subscribe(isOnline => {
      if (isOnline) {
        void checkLostSession();
        void errorReporter.sendReports();
      }
    });
  },
);
