import { EventEmitter } from 'node:events';
import * as asyncStorage from '@react-native-async-storage/async-storage/jest';
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { fetchFromServer, resetServer } from './fakeServer';
import { createNitroModules, resetCamera } from './nativeCamera';
import { connectivity, nativeModules } from './nativeModules';

export const isIos = Platform.OS === 'ios';

/** In fake time, so that a slow machine does not fail a test. */
const QUERY_TIMEOUT_MS = 3000;
const systemEvents = new EventEmitter().setMaxListeners(0);

/** The modules of the running app. A restart replaces them, so a test must not keep one. */
export const app = {};

function addSystemListener(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

/** Evaluates index.js, as a phone does at launch. */
export function loadApp() {
  global.fetch = fetchFromServer;
  // Its automatic cleanup would register a Jest hook during a test that restarts the app.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  jest.doMock('react-native-nitro-image', () => ({}));
  jest.doMock('react-native-nitro-modules', () => createNitroModules(Platform.OS));
  jest.doMock('react-native-quick-base64', () => ({}));
  jest.doMock('react-native-quick-crypto', () => require('react-native-quick-crypto/jest'));
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );

  const reactNative = require('react-native');
  const { AppState, Linking, NativeModules } = reactNative;
  Object.assign(NativeModules, isIos ? nativeModules : omit(nativeModules, 'RNAppleAuthModule'));
  AppState.currentState = 'active';
  AppState.addEventListener = addSystemListener;
  Linking.addEventListener = addSystemListener;
  // eslint-disable-next-line @react-native/no-deep-imports -- the Jest preset skips its installation
  global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  const registerComponent = jest.fn();
  jest.spyOn(reactNative, 'AppRegistry', 'get').mockReturnValue({ registerComponent });
  require('../../../index');

  const [componentName, getRoot] = registerComponent.mock.lastCall;
  const testingLibrary = require('@testing-library/react-native');
  testingLibrary.configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
  const { act, fireEvent, render, waitFor } = testingLibrary;
  const rootElement = require('react').createElement(getRoot());
  Object.assign(app, { componentName, rootElement, reactNative, act, fireEvent, render, waitFor });
}

/** Runs `action`, and then the promises and immediate timers that it starts. */
export async function runAction(action) {
  await app.act(async () => action());
  await app.act(() => jest.advanceTimersByTimeAsync(0));
}

export async function openApp(path = '') {
  app.reactNative.Linking.getInitialURL.mockResolvedValue(`corklight://${path}`);
  app.screen = app.render(app.rootElement);
  await app.screen.findAllByLabelText('Discover', { includeHiddenElements: true });
}

export function openLink(path) {
  return runAction(() => systemEvents.emit('url', { url: `corklight://${path}` }));
}

/** Discards all JavaScript state. Files, AsyncStorage and the keychain remain. */
export async function restartApp(path) {
  app.screen.unmount();
  jest.clearAllTimers();
  systemEvents.removeAllListeners();
  jest.resetModules();
  loadApp();
  await openApp(path);
}

/** Returns to an online guest without loading the modules again. */
export async function resetApp() {
  app.screen.unmount();
  await setConnected(true);
  await runAction(require('../../../src/stores/session').signOut);
  resetCamera();
  resetServer();
}

export function setConnected(isConnected) {
  connectivity.isConnected = isConnected;
  return emitNativeEvent('netInfo.networkStatusDidChange', { isConnected });
}

export function setAppState(state) {
  app.reactNative.AppState.currentState = state;
  return runAction(() => systemEvents.emit('change', state));
}

function emitNativeEvent(name, payload) {
  return runAction(() => app.reactNative.DeviceEventEmitter.emit(name, payload));
}

/** Does not wait for an asynchronous handler, which may need the test's next step to finish. */
export function sendEvent(element, eventName, ...eventArguments) {
  return runAction(() => {
    app.fireEvent(element, eventName, ...eventArguments);
  });
}

/** Waits until the control with `label` is enabled, and presses it. */
export async function pressControl(label) {
  await app.waitFor(() => expect(app.screen.getByLabelText(label)).toBeEnabled());
  await sendEvent(app.screen.getByLabelText(label), 'press');
}

export function queryNativeView(viewName) {
  return app.screen.UNSAFE_root.findAll(node => node.type === viewName).at(-1) ?? null;
}

/** Android sends the key to the topmost dialog window if there is one, and else to the activity. */
export function pressBackButton() {
  const modal = queryNativeView('Modal');
  return modal ? sendEvent(modal, 'requestClose') : emitNativeEvent('hardwareBackPress');
}

/** Answers the latest XMLHttpRequest as the native networking module does. */
export async function acceptStreamRequest() {
  const { sendRequest } = nativeModules.Networking;
  await app.waitFor(() => expect(sendRequest).toHaveBeenCalled());
  let requestId = 1;
  let isIncremental;
  if (isIos) {
    const [request, assignRequestId] = sendRequest.mock.lastCall;
    isIncremental = request.incrementalUpdates;
    assignRequestId(requestId);
  } else {
    [, , requestId, , , , isIncremental] = sendRequest.mock.lastCall;
  }
  if (!isIncremental) {
    throw new Error('The request did not ask for incremental updates.');
  }
  await emitNativeEvent('didReceiveNetworkResponse', [requestId, 200, {}]);
  return {
    sendText: text => emitNativeEvent('didReceiveNetworkIncrementalData', [requestId, text, 0, -1]),
    close: () => emitNativeEvent('didCompleteNetworkResponse', [requestId, null]),
  };
}
