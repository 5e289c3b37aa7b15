// Libraries that export a Jest mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-file-access',
  () => require('react-native-file-access/jest/mock').mockRnfaModule,
);
jest.mock('react-native-quick-crypto', () => require('react-native-quick-crypto/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Libraries that do not.
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {}, trigger: jest.fn() }));
jest.mock('react-native-image-picker');
jest.mock('@bam.tech/react-native-image-resizer');
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({ Images: {} }));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => Buffer.from(text, 'base64'),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  isScannedCode: object => 'cornerPoints' in object,
  useCameraDevices: () => [],
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
