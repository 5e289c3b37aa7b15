// Runs once as iOS and once as Android. It is one file, because each file loads the whole app.
import { createExchange } from '@corklight/core/sommelier/chat';
import {
  acceptStreamRequest,
  app,
  isIos,
  loadApp,
  openApp,
  openLink,
  pressBackButton,
  pressControl,
  queryNativeView,
  resetApp,
  restartApp,
  runAction,
  sendEvent,
  setAppState,
  setConnected,
} from './appDriver';
import {
  APPLE_BUTTON,
  GOOGLE_BUTTON,
  openAsMember,
  openBarcodeSheet,
  openCamera,
  openSignIn,
  waitForRequest,
} from './appFlows';
import { listDocuments } from './fakeFirestore';
import { listRequestBodies, listRequestedMethods, resetServer, WINE } from './fakeServer';
import { camera, CAPTURED_PHOTO, WIDE_LENS_ZOOM } from './nativeCamera';
import {
  connectivity,
  nativeModules,
  readStoredFile,
  selectLibraryPhoto,
  storedFiles,
} from './nativeModules';

jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });

const WINE_PATH = `wines/${WINE.id}`;
const OFFLINE_BANNER = /You’re offline/;

beforeAll(() => {
  resetServer();
  loadApp();
});

afterEach(async () => {
  const errorReports = listRequestBodies('logClientError');
  await resetApp();
  expect(errorReports).toEqual([]);
});

describe('launch', () => {
  test('registers the component name that the native projects start', async () => {
    await openApp();

    expect(app.componentName).toBe('Corklight');
  });

  test('opens on Discover without a network', async () => {
    await setConnected(false);

    await openApp();

    expect(app.screen.getByLabelText('Discover')).toBeSelected();
  });
});

describe('scanning', () => {
  test('a captured label is compressed, sent and answered', async () => {
    await openCamera();

    await pressControl('Take photo');

    const { data } = await waitForRequest('recognizeLabel');
    expect(atob(data.image)).toBe(`${CAPTURED_PHOTO} at 1600 px`);
    expect(await app.screen.findByLabelText(/^Heron Ridge Estate Red/)).toBeOnTheScreen();
  });

  test('a detected barcode opens its wine and releases the camera', async () => {
    await openCamera();
    await pressControl('Barcode');

    await runAction(() => camera.detectBarcode('4006381333931'));

    expect(await app.screen.findByText(WINE.tastingNotes)).toBeOnTheScreen();
    expect(camera.isRunning).toBe(false);
  });

  test('the camera starts on the wide lens of the device that focuses closest', async () => {
    await openCamera();

    expect(camera).toMatchObject(
      isIos
        ? { deviceType: 'dual-wide', zoom: WIDE_LENS_ZOOM }
        : { deviceType: 'wide-angle', zoom: 1 },
    );
  });

  test('the torch follows its switch', async () => {
    await openCamera();

    await pressControl('Torch');
    expect(camera.torchMode).toBe('on');
    await pressControl('Torch');
    expect(camera.torchMode).toBe('off');
  });

  test('with the permission denied, a picked photo is scanned', async () => {
    camera.promptResult = 'denied';
    selectLibraryPhoto({ format: 'jpeg' });
    await openApp('scan');
    await app.screen.findByText('Camera access is off');

    await pressControl('Pick from photos');

    const { data } = await waitForRequest('recognizeLabel');
    expect(atob(data.image)).toBe('jpeg photo at 1600 px');
  });

  test('a picked HEIC photo is sent as a JPEG', async () => {
    selectLibraryPhoto({ format: 'heic' });
    await openCamera();

    await pressControl('Pick from photos');

    const { data } = await waitForRequest('recognizeLabel');
    expect(atob(data.image)).toBe('jpeg photo at 1600 px');
  });

  if (!isIos) {
    test('without a HEIC decoder, as on Android 8, another photo is requested', async () => {
      selectLibraryPhoto({ format: 'heic', hasHeicDecoder: false });
      await openCamera();

      await pressControl('Pick from photos');

      expect(await app.screen.findByText(/^Couldn’t open that photo/)).toBeOnTheScreen();
      expect(listRequestedMethods()).not.toContain('recognizeLabel');
    });
  }

  test('the camera starts after the permission is granted in the system settings', async () => {
    camera.permissionStatus = 'denied';
    app.reactNative.Linking.openSettings.mockImplementationOnce(async () => {
      camera.permissionStatus = 'authorized';
    });
    await openApp('scan');

    await pressControl('Open settings');
    await setAppState('active');

    await app.waitFor(() => expect(camera.isRunning).toBe(true));
  });
});

if (isIos) {
  test('the VoiceOver escape gesture closes a sheet', async () => {
    await sendEvent(await openBarcodeSheet(), 'accessibilityEscape');

    expect(app.screen.queryByLabelText('Barcode number')).toBeNull();
  });
} else {
  describe('the back button', () => {
    test('closes a sheet and keeps its screen', async () => {
      await openBarcodeSheet();

      await pressBackButton();

      expect(app.screen.queryByLabelText('Barcode number')).toBeNull();
      expect(app.screen.getByLabelText('Scan')).toBeSelected();
    });

    test('leads from a linked screen to the tabs', async () => {
      await openApp('privacy');

      await pressBackButton();

      expect(await app.screen.findByLabelText('Discover')).toBeSelected();
    });

    test('asks before it discards an edited form', async () => {
      await openAsMember(WINE_PATH);
      await pressControl('Log tasting');
      await pressControl('4 stars');

      await pressBackButton();
      await pressControl('Keep editing');

      expect(app.screen.getByLabelText('4 stars')).toBeChecked();
    });
  });
}

describe('system pickers', () => {
  test('a picked date fills its field', async () => {
    const selection = { timestamp: new Date(2026, 2, 2, 23, 30).getTime() };
    nativeModules.RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      ...selection,
    });
    await openAsMember(WINE_PATH);
    await pressControl('Log tasting');

    await pressControl(/^Tasted on:/);
    if (isIos) {
      await sendEvent(queryNativeView('RNDateTimePicker'), 'change', { nativeEvent: selection });
      await pressControl('Done');
    }

    expect(await app.screen.findByLabelText('Tasted on: 2 March 2026')).toBeOnTheScreen();
  });

  test('a picked file is sent for an import preview', async () => {
    const text = 'Wine,Qty\nChâteau,2\n';
    const uri = isIos ? 'file:///inbox/My%20wines.csv' : 'content://downloads/1';
    storedFiles.set(isIos ? '/inbox/My wines.csv' : uri, text);
    nativeModules.RNDocumentPicker.pick.mockResolvedValueOnce([
      { uri, name: 'My wines.csv', type: 'text/csv', size: Buffer.byteLength(text) },
    ]);
    await openAsMember('import');

    await pressControl('Choose a file');

    const { data } = await waitForRequest('previewImport');
    expect(Buffer.from(data.content, data.encoding ?? 'base64').toString()).toBe(text);
  });

  test('an export reaches the share sheet as a file', async () => {
    await openAsMember('export');

    await pressControl('Export cellar');

    await app.waitFor(() => expect(nativeModules.RNShare.open).toHaveBeenCalled());
    const [{ url, urls = [url] }] = nativeModules.RNShare.open.mock.lastCall;
    expect(readStoredFile(urls[0])).toContain('Château');
  });
});

describe('the network', () => {
  async function addBottleOffline() {
    await openAsMember(WINE_PATH);
    await pressControl('Add to cellar');
    await setConnected(false);
    await pressControl('Save');
    await openLink('cellar');
    await app.screen.findByText('Pending');
  }

  async function waitForSync() {
    await app.waitFor(() => expect(app.screen.queryByText('Pending')).not.toBeOnTheScreen());
  }

  test('an offline edit is sent when the connection returns', async () => {
    await addBottleOffline();

    await setConnected(true);
    await waitForSync();

    expect(listDocuments('cellarBottles')).toHaveLength(1);
  });

  test('a connection that returned in the background, with no event, is noticed', async () => {
    await openApp();
    await setConnected(false);
    await app.screen.findByText(OFFLINE_BANNER);
    await setAppState('background');

    connectivity.isConnected = true;
    await setAppState('active');

    expect(app.screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('an unsent edit and the sign-in survive a restart', async () => {
    await addBottleOffline();

    await restartApp('cellar');
    await app.screen.findByText('Pending');
    await setConnected(true);
    await waitForSync();

    expect(listDocuments('cellarBottles')).toHaveLength(1);
  });

  test('a sommelier reply is shown while it streams', async () => {
    const toFrame = frame => `data: ${JSON.stringify(frame)}\n\n`;
    await openAsMember('sommelier');
    await sendEvent(await app.screen.findByLabelText('Message'), 'changeText', 'Pizza?');
    await pressControl('Send');
    const stream = await acceptStreamRequest();

    await stream.sendText(toFrame({ message: { text: 'Try a' } }));
    expect(await app.screen.findByText(/^Try a$/)).toBeOnTheScreen();

    const { question, reply } = createExchange({
      id: 'question',
      userId: 'member',
      text: 'Pizza?',
      createdAt: Date.now(),
    });
    const result = {
      question,
      reply: { ...reply, text: 'Try a Chianti.', isComplete: true },
      quota: { remainingCount: 29, resetAt: Date.now() },
      newFact: null,
    };
    await stream.sendText(toFrame({ result }));
    await stream.close();
    expect(await app.screen.findByText('Try a Chianti.')).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  async function readCredential() {
    const { postBody } = await waitForRequest('accounts:signInWithIdp');
    return Object.fromEntries(new URLSearchParams(postBody));
  }

  async function deleteAccount() {
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await app.screen.findByText('Account deleted');
    await pressControl('Got it');
  }

  test('Apple’s button is offered on iOS only', async () => {
    await openSignIn();

    expect(queryNativeView(APPLE_BUTTON) !== null).toBe(isIos);
  });

  test('Google’s button signs in with its ID token', async () => {
    await openAsMember('export', GOOGLE_BUTTON);

    expect(await readCredential()).toEqual({ providerId: 'google.com', id_token: 'google-token' });
  });

  test('deleting a Google account revokes no Apple token', async () => {
    await openAsMember('settings', GOOGLE_BUTTON);

    await deleteAccount();

    expect(listRequestedMethods()).not.toContain('accounts:revokeToken');
  });

  if (isIos) {
    test('Apple’s button signs in with its ID token and nonce', async () => {
      await openAsMember('export', APPLE_BUTTON);

      expect(await readCredential()).toEqual({
        providerId: 'apple.com',
        id_token: 'apple-token',
        nonce: 'apple-nonce',
      });
    });

    test('a new Apple member signs up without typing a name', async () => {
      await openSignIn();
      await sendEvent(queryNativeView(APPLE_BUTTON), 'press');

      await pressControl(/legal drinking age/);
      await pressControl('Create my account');

      expect((await waitForRequest('completeSignUp')).data.displayName).toMatch(/^\w+ \w+$/);
    });

    test('deleting an Apple account revokes its token with a fresh code', async () => {
      await openAsMember('settings', APPLE_BUTTON);
      nativeModules.RNAppleAuthModule.performRequest.mockResolvedValueOnce({
        identityToken: 'apple-token',
        authorizationCode: 'fresh-code',
      });

      await deleteAccount();

      expect(listRequestBodies('accounts:revokeToken')).toMatchObject([
        { providerId: 'apple.com', tokenType: 'CODE', token: 'fresh-code' },
      ]);
    });
  }
});
