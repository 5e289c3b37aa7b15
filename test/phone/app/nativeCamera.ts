import { EventEmitter } from 'node:events';
import { storedFiles } from './nativeModules';

export const CAPTURED_PHOTO = 'captured';
export const WIDE_LENS_ZOOM = 2;

const DEFAULT_DEVICE = {
  position: 'back',
  type: 'wide-angle',
  hasTorch: true,
  zoomLensSwitchFactors: [],
};
const DEVICES_BY_PLATFORM = {
  android: [DEFAULT_DEVICE],
  ios: [
    DEFAULT_DEVICE,
    { ...DEFAULT_DEVICE, type: 'dual', zoomLensSwitchFactors: [3] },
    { ...DEFAULT_DEVICE, type: 'dual-wide', zoomLensSwitchFactors: [WIDE_LENS_ZOOM] },
  ],
};

const INITIAL_STATE = {
  permissionStatus: 'not-determined',
  /** The user's answer to the permission prompt. */
  promptResult: 'authorized',
  isRunning: false,
  deviceType: null,
  torchMode: 'off',
  zoom: 1,
  /** Set by the barcode output. */
  detectBarcode: null,
};

export const camera = { ...INITIAL_STATE };

export function resetCamera() {
  Object.assign(camera, INITIAL_STATE);
}

const ignoreListener = () => ({ remove() {} });

function createController({ input }) {
  const device = input === 'back' ? DEFAULT_DEVICE : input;
  camera.deviceType = device.type;
  return {
    device,
    setTorchMode: async torchMode => Object.assign(camera, { torchMode }),
    setZoom: async zoom => Object.assign(camera, { zoom }),
    addSubjectAreaChangedListener: ignoreListener,
    dispose() {},
  };
}

async function createCameraSession() {
  const events = new EventEmitter();
  const createSubscriber = eventName => listener => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
  async function setRunning(isRunning) {
    if (camera.isRunning !== isRunning) {
      camera.isRunning = isRunning;
      setTimeout(() => events.emit(isRunning ? 'started' : 'stopped'));
    }
  }
  return {
    configure: async connections => connections.map(createController),
    start: () => setRunning(true),
    stop: () => setRunning(false),
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: ignoreListener,
  };
}

function createCameraFactory(platform) {
  return {
    get cameraPermissionStatus() {
      return camera.permissionStatus;
    },
    async requestCameraPermission() {
      camera.permissionStatus = camera.promptResult;
      return camera.permissionStatus === 'authorized';
    },
    createDeviceFactory: async () => ({
      cameraDevices: DEVICES_BY_PLATFORM[platform],
      addOnCameraDevicesChangedListener: ignoreListener,
    }),
    createCameraSession,
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    createPhotoOutput: () => ({
      async capturePhotoToFile() {
        storedFiles.set('/cache/capture.jpg', CAPTURED_PHOTO);
        return { filePath: '/cache/capture.jpg' };
      },
    }),
    createObjectOutput() {
      if (platform !== 'ios') {
        throw new Error('The object output exists on iOS only.');
      }
      return {
        setOnObjectsScannedCallback(onScanned) {
          camera.detectBarcode = value => onScanned([{ type: 'ean-13', value, cornerPoints: [] }]);
        },
      };
    },
  };
}

function createBarcodeScannerFactory(platform) {
  if (platform !== 'android') {
    throw new Error('BarcodeScannerFactory is linked on Android only.');
  }
  return {
    createBarcodeScannerOutput({ onBarcodeScanned }) {
      camera.detectBarcode = rawValue => onBarcodeScanned([{ format: 'ean-13', rawValue }]);
      return {};
    },
  };
}

/** Replaces react-native-nitro-modules, through which vision-camera reaches its native objects. */
export function createNitroModules(platform) {
  const factories = {
    CameraFactory: createCameraFactory,
    BarcodeScannerFactory: createBarcodeScannerFactory,
  };
  return {
    NitroModules: { createHybridObject: name => factories[name]?.(platform) ?? {} },
    getHostComponent: name => name,
    callback: listener => listener,
  };
}
