import { browserLocalPersistence } from 'firebase/auth';
import { version } from '../../../package.json';
import type { Device } from '../../../src/device/types';
import { blobStore } from './blobStore';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { showDialog } from './DeviceDialog';
import { files } from './files';
import { photos } from './photos';
import { socialSignIn } from './socialSignIn';

export const browserDevice: Device = {
  appVersion: version,
  camera,
  photos,
  files,
  socialSignIn,
  authPersistence: browserLocalPersistence,
  blobStore,
  DatePicker,
  createUuid: () => crypto.randomUUID(),
  copyText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  playHaptic() {},
  async openSettings() {
    await showDialog({
      title: 'Camera access',
      submitLabel: 'OK',
      children: (
        <p>A phone opens its settings here. In a browser, use the icon in the address bar.</p>
      ),
    });
  },
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
  watchUnhandledErrors(listener) {
    window.addEventListener('error', event => listener(event.error, false));
    window.addEventListener('unhandledrejection', event => listener(event.reason, false));
  },
};
