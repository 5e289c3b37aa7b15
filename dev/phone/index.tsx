/** The entry of a debug build that uses the emulators of `npm run dev`. */
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { serverErrorReporter } from '../../src/stores/serverErrorReporter';
import { connectEmulators } from '../connectEmulators';
import { getAppSettings, getPorts } from '../stack/addresses';

// Apple and Google sign-in need registered client ids, so this entry offers only the e-mailed code.
const device = createNativeDevice({
  providers: [],
  Button: () => null,
  requestCredential: async () => null,
});
const settings = getAppSettings(getPorts(0));
connectEmulators(settings, device.authPersistence);

function Root() {
  return <App device={device} settings={settings} errorReporter={serverErrorReporter} />;
}

AppRegistry.registerComponent(appName, () => Root);
