import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { version } from '../../../app.json';
import { createNativePersistence } from '../../api/nativePersistence';
import type { Device, SocialSignInService } from '../types';
import { blobStore } from './blobStore';
import { camera } from './camera';
import { subscribeToConnectivity } from './connectivity';
import { createUuid } from './createUuid';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { playHaptic } from './haptics';
import { keychainStore } from './keychainStore';
import { photos } from './photos';
import { watchUnhandledErrors } from './unhandledErrors';

export function createNativeDevice(socialSignIn: SocialSignInService): Device {
  return {
    appVersion: version,
    camera,
    photos,
    files,
    socialSignIn,
    authPersistence: createNativePersistence(keychainStore),
    blobStore,
    DatePicker,
    createUuid,
    copyText: text => Clipboard.setString(text),
    playHaptic,
    openSettings: () => Linking.openSettings(),
    subscribeToConnectivity,
    watchUnhandledErrors,
  };
}
