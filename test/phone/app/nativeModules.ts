import { fileURLToPath } from 'node:url';
import { ENVIRONMENT } from '../../app/environment';

/** File contents by path. */
export const storedFiles = new Map();
export const connectivity = { isConnected: true };
const keychainItems = new Map();

const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };

function toPath(uri) {
  return uri.startsWith('file:') ? fileURLToPath(uri) : uri;
}

export function readStoredFile(uri) {
  if (!storedFiles.has(toPath(uri))) {
    throw new Error(`No file exists at ${uri}.`);
  }
  return storedFiles.get(toPath(uri));
}

/** The native side of the libraries, by module name. Their JavaScript runs unchanged. */
export const nativeModules = {
  FileAccess: {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
    exists: async uri => storedFiles.has(toPath(uri)),
    mkdir: async path => path,
    readFile: async (uri, encoding) => Buffer.from(readStoredFile(uri)).toString(encoding),
    writeFile: async (uri, text) => storedFiles.set(toPath(uri), text),
    unlink: async uri => storedFiles.delete(toPath(uri)),
    async mv(source, target) {
      storedFiles.set(target, readStoredFile(source));
      storedFiles.delete(source);
    },
  },
  ImagePicker: { launchImageLibrary: jest.fn() },
  ImageResizer: {
    async createResizedImage(uri, width) {
      // The picker leaves a photo in this format when the system has no decoder for it.
      if (uri.endsWith('.heic')) {
        throw new Error(`Cannot decode ${uri}.`);
      }
      storedFiles.set('/cache/resized.jpg', `${readStoredFile(uri)} at ${width} px`);
      return { uri: 'file:///cache/resized.jpg' };
    },
  },
  Networking: { ...EVENT_EMITTER_METHODS, sendRequest: jest.fn(), abortRequest() {} },
  RNAppleAuthModule: {
    ...EVENT_EMITTER_METHODS,
    isSupported: true,
    performRequest: jest.fn(async () => ({
      identityToken: 'apple-token',
      nonce: 'apple-nonce',
      authorizationCode: 'sign-in-code',
    })),
  },
  RNCClipboard: EVENT_EMITTER_METHODS,
  RNCConfigModule: { getConfig: () => ({ config: ENVIRONMENT }) },
  RNCDatePicker: { open: jest.fn(), dismiss: async () => true },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCNetInfo: {
    ...EVENT_EMITTER_METHODS,
    configure() {},
    getCurrentState: async () => ({ ...connectivity }),
  },
  RNDocumentPicker: { pick: jest.fn() },
  RNGoogleSignin: {
    getConstants: () => ({ BUTTON_SIZE_WIDE: 1, SIGN_IN_CANCELLED: 'cancelled' }),
    configure: async () => {},
    playServicesAvailable: async () => true,
    signIn: jest.fn(async () => ({ idToken: 'google-token' })),
    signOut: async () => null,
  },
  RNHapticFeedback: { trigger() {} },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
    setGenericPasswordForOptions: async ({ service }, username, password) =>
      keychainItems.set(service, { username, password }),
    resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
};

/**
 * Sets the photo that the next picker returns. Like the library's Utils.java, the picker converts
 * HEIC to JPEG unless the options ask for the current representation or the conversion fails.
 */
export function selectLibraryPhoto({ format, hasHeicDecoder = true }) {
  nativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce((options, respond) => {
    const isConverted = hasHeicDecoder && options.assetRepresentationMode !== 'current';
    const outputFormat = isConverted ? 'jpeg' : format;
    const filePath = `/cache/picked.${outputFormat}`;
    storedFiles.set(filePath, `${outputFormat} photo`);
    respond({ assets: [{ uri: `file://${filePath}` }] });
  });
}
