import { app, openApp, openLink, pressControl, queryNativeView, sendEvent } from './appDriver';
import { listRequestBodies, listRequestedMethods, storeUser } from './fakeServer';

export const APPLE_BUTTON = 'RNAppleAuthButtonViewManagerWhiteSignIn';
export const GOOGLE_BUTTON = 'RNGoogleSigninButton';

export async function openSignIn() {
  await openApp('export');
  await pressControl('Sign up or sign in');
}

export async function openAsMember(path, providerButton = GOOGLE_BUTTON) {
  storeUser();
  await openSignIn();
  await sendEvent(queryNativeView(providerButton), 'press');
  await app.screen.findByLabelText('Export cellar');
  await openLink(path);
}

export async function openCamera() {
  await openApp('scan');
  await app.waitFor(() => expect(app.screen.getByLabelText('Take photo')).toBeEnabled());
}

export async function openBarcodeSheet() {
  await openCamera();
  await pressControl('Barcode');
  await pressControl('Type the number');
  return app.screen.findByLabelText('Barcode number');
}

export async function waitForRequest(method) {
  await app.waitFor(() => expect(listRequestedMethods()).toContain(method));
  return listRequestBodies(method).at(-1);
}
