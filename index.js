import React from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { parseSettings } from './src/device/native/parseSettings';
import { createSocialSignIn } from './src/device/native/socialSignIn';
import { serverErrorReporter } from './src/stores/serverErrorReporter';

const { appSettings, googleClientIds } = parseSettings(Config);
const device = createNativeDevice(createSocialSignIn(googleClientIds));

function Root() {
  return <App device={device} settings={appSettings} errorReporter={serverErrorReporter} />;
}

AppRegistry.registerComponent(appName, () => Root);
