import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { AppState } from 'react-native';
import { initializeFirebase } from './api/firebase';
import { registerDevice } from './device/deviceRegistry';
import type { Device } from './device/types';
import type { AppSettings } from './settings';
import { loadPersistedStores } from './stores/persistence';
import { startQueryPersistence } from './stores/queryCache';
import { watchSession } from './stores/session';

/** Connects the services and loads stored state. It never waits for the network. */
export const startApp = once(async (device: Device, settings: AppSettings): Promise<void> => {
  registerDevice(device);
  initializeFirebase(settings, device.authPersistence);
  onlineManager.setEventListener(device.subscribeToConnectivity);
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));

  // An unreadable cache is deleted by its persister, and must not prevent the start.
  await Promise.allSettled([
    loadPersistedStores(),
    startQueryPersistence(device.blobStore, device.appVersion),
  ]);
  watchSession();
});
